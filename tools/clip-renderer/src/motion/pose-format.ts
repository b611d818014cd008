/** Pose data. Units: cm and degrees. Axes: +x is the figure's left, +y up, +z front; the mat is y = 0. */
export type Triple = [number, number, number];

export const DIRECTIONS = {
  left: [1, 0, 0],
  right: [-1, 0, 0],
  up: [0, 1, 0],
  down: [0, -1, 0],
  front: [0, 0, 1],
  back: [0, 0, -1],
} satisfies Record<string, Triple>;
export type Direction = keyof typeof DIRECTIONS | Triple;

/** Positive `pitch` bends forward, positive `roll` leans left and positive `yaw` turns left. */
export type Rotation = { pitch?: number; roll?: number; yaw?: number };

export const ROTATION_AXES = ['pitch', 'roll', 'yaw'] as const;

export type Limb = {
  /** World position of the wrist or ankle. `[x, z]` plants the hand or foot on the mat. */
  target?: [number, number] | Triple;
  /** Alternative to `target`: world direction from the shoulder or hip. */
  reach?: Direction;
  /** Elbow or knee flexion. With `target`, the solver moves the pelvis to satisfy it. */
  flexion?: number;
  /** Height of the shoulder or hip. The solver moves the pelvis to satisfy it. */
  rootHeight?: number;
  /** Height of the elbow or knee. The solver moves the pelvis to satisfy it. */
  jointHeight?: number;
  /** Direction in which the elbow or kneecap points. */
  pole: Direction;
  /** Direction of the fingers or toes. */
  direction: Direction;
  /** Outward normal of the palm or sole. */
  normal: Direction;
  /** Finger or toe flexion; negative values extend. */
  curl?: number;
};

export const LIMB_NAMES = ['leftArm', 'rightArm', 'leftLeg', 'rightLeg'] as const;
export type LimbName = (typeof LIMB_NAMES)[number];
export type Contact =
  `${'left' | 'right'}${'Hand' | 'Foot' | 'Knee' | 'Elbow'}` | 'pelvis' | 'shoulders' | 'head';

export type Pose = Record<LimbName, Limb> & {
  /** Midpoint of the hip joints; an initial estimate when a limb sets a flexion or height constraint. */
  position: Triple;
  /** World rotation. Each spine segment below is relative to the previous one. */
  pelvis?: Rotation;
  lumbar?: Rotation;
  thoracic?: Rotation;
  neck?: Rotation;
  /** Added to the automatic shoulder girdle rotation. */
  shoulders?: { elevation?: number; protraction?: number };
  /** Torso expansion: 0 is exhaled, 1 is inhaled. */
  breath?: number;
  /** Default `'open'`. */
  eyes?: 'open' | 'closed';
  /** Regions that must touch the mat, in addition to planted hands and feet. */
  contacts?: Contact[];
};

export function resolveDirection(direction: Direction): Triple {
  return typeof direction === 'string' ? DIRECTIONS[direction] : direction;
}

export function isPlanted(limb: Limb): boolean {
  return limb.target?.length === 2;
}

function mirrorDirection(direction: Direction): Triple {
  const [x, y, z] = resolveDirection(direction);
  return [-x, y, z];
}

function mirrorRotation({ pitch = 0, roll = 0, yaw = 0 }: Rotation = {}): Rotation {
  return { pitch, roll: -roll, yaw: -yaw };
}

export function mirrorLimb(limb: Limb): Limb {
  return {
    ...limb,
    target: limb.target?.with(0, -limb.target[0]) as Limb['target'],
    reach: limb.reach && mirrorDirection(limb.reach),
    pole: mirrorDirection(limb.pole),
    direction: mirrorDirection(limb.direction),
    normal: mirrorDirection(limb.normal),
  };
}

export function createArms(leftArm: Limb): Pick<Pose, 'leftArm' | 'rightArm'> {
  return { leftArm, rightArm: mirrorLimb(leftArm) };
}

export function createLegs(leftLeg: Limb): Pick<Pose, 'leftLeg' | 'rightLeg'> {
  return { leftLeg, rightLeg: mirrorLimb(leftLeg) };
}

export function mirrorPose(pose: Pose): Pose {
  return {
    ...pose,
    position: mirrorDirection(pose.position),
    pelvis: mirrorRotation(pose.pelvis),
    lumbar: mirrorRotation(pose.lumbar),
    thoracic: mirrorRotation(pose.thoracic),
    neck: mirrorRotation(pose.neck),
    leftArm: mirrorLimb(pose.rightArm),
    rightArm: mirrorLimb(pose.leftArm),
    leftLeg: mirrorLimb(pose.rightLeg),
    rightLeg: mirrorLimb(pose.leftLeg),
    contacts: pose.contacts?.map(
      (contact) =>
        contact.replace(/left|right/, (side) => (side === 'left' ? 'right' : 'left')) as Contact,
    ),
  };
}

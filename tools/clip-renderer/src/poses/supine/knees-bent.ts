import type { Exercise } from '../../motion/exercise-format.ts';
import { type Limb, type Pose, createArms, createLegs } from '../../motion/pose-format.ts';

/** Returns the pose on the back with the feet flat and the palms down beside the hips. */
export function createKneesBent(hipZ: number): Pose {
  return {
    position: [0, 9.3, hipZ],
    pelvis: { pitch: -104 },
    lumbar: { pitch: 17 },
    thoracic: { pitch: -5 },
    neck: { pitch: 0 },
    shoulders: { protraction: -8 },
    ...createArms({
      target: [23, hipZ + 6.2],
      pole: [1, -0.3, 0],
      direction: 'front',
      normal: 'down',
    }),
    ...createLegs({
      target: [10, hipZ + 36],
      pole: [0, 1, 0.3],
      direction: 'front',
      normal: 'down',
    }),
    contacts: ['shoulders', 'head', 'pelvis'],
  };
}

export const KNEES_BENT = createKneesBent(12);
export const SUPINE_STAGING = { view: 'side', matLength: 160 } as const;

/** A planted hand spreads its fingers, so these relaxed hands have world targets. */
export const ARMS_WIDE: Pose = {
  ...KNEES_BENT,
  ...createArms({
    target: [65.5, 1.6, -27],
    pole: 'front',
    direction: [1, -0.05, 0.1],
    normal: 'up',
    curl: 12,
  }),
  contacts: ['shoulders', 'head', 'pelvis', 'leftHand', 'rightHand'],
};

const BELLY_ARM: Limb = {
  target: [15.6, 17, -4.6],
  pole: [0.82, -0.57, -0.21],
  direction: [-0.83, 0.39, 0.4],
  normal: [-0.41, -0.91, 0],
  curl: 13,
};

const CONSTRUCTIVE_REST: Pose = { ...KNEES_BENT, ...createArms(BELLY_ARM), eyes: 'closed' };

const HANDS_LIFTED: Pose = {
  ...KNEES_BENT,
  ...createArms({
    ...BELLY_ARM,
    target: [29, 27, 1],
    pole: [1, -0.15, 0],
    direction: [-0.5, 0.6, 0.8],
  }),
};

const BACK_ARCHED: Pose = {
  ...ARMS_WIDE,
  position: [0, 9.3, 12.3],
  pelvis: { pitch: -78 },
  lumbar: { pitch: -19 },
  thoracic: { pitch: -2 },
  neck: { pitch: 16 },
  breath: 1,
};

const BACK_FLAT: Pose = {
  ...ARMS_WIDE,
  position: [0, 10, 11],
  pelvis: { pitch: -118 },
  lumbar: { pitch: 31 },
  thoracic: { pitch: -2 },
  neck: { pitch: -2 },
};

/** The arm constraints keep the shoulders in position while the hips lift. */
const BRIDGE_START: Pose = {
  ...KNEES_BENT,
  ...createArms({ ...KNEES_BENT.leftArm, flexion: 6, rootHeight: 5.6, pole: [0.6, -1, 0] }),
  ...createLegs({ ...KNEES_BENT.leftLeg, target: [10, 43.5], pole: [0, 1, 1] }),
};

const BRIDGE: Pose = {
  ...BRIDGE_START,
  position: [0, 33, 4],
  pelvis: { pitch: -122 },
  lumbar: { pitch: 5 },
  thoracic: { pitch: -8 },
  neck: { pitch: 55 },
  ...createArms({ ...BRIDGE_START.leftArm, rootHeight: 6.8 }),
  contacts: ['shoulders', 'head'],
};

export const CONSTRUCTIVE_REST_EXERCISE: Exercise = {
  ...SUPINE_STAGING,
  motion: 'hold',
  camera: { elevation: 20 },
  matWidth: 78,
  entry: [
    { pose: KNEES_BENT, duration: 1.6 },
    { pose: HANDS_LIFTED, duration: 1.4, waypoint: true },
  ],
  pose: CONSTRUCTIVE_REST,
  // The hands rise with the belly.
  inhale: createArms({ ...BELLY_ARM, target: [15.9, 18.1, -4.6] }),
};

export const PELVIC_TILTS_EXERCISE: Exercise = {
  ...SUPINE_STAGING,
  motion: 'flow',
  // A low camera shows the gap under the lower back.
  camera: { azimuth: 84, elevation: 6 },
  matLength: 150,
  keyframes: [
    { pose: BACK_FLAT, duration: 3 },
    { pose: BACK_ARCHED, duration: 3 },
  ],
  posterTime: 3,
};

export const BRIDGE_EXERCISE: Exercise = {
  ...SUPINE_STAGING,
  motion: 'hold',
  entry: [{ pose: BRIDGE_START, duration: 3 }],
  pose: BRIDGE,
};

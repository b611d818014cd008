/** Orients a hand or foot, poses its digits and finds the height at which it rests on the mat. */
import { MathUtils, Quaternion, Vector3 } from 'three';
import { type Direction, type Limb, type LimbName, resolveDirection } from './pose-format.ts';
import {
  type Bone,
  type Skeleton,
  Y_AXIS,
  Z_AXIS,
  createFrame,
  createRotation,
} from '../figure/skeleton.ts';

const { lerp, smoothstep } = MathUtils;
/** Abduction from thumb to little finger, in degrees. */
const FINGER_ABDUCTIONS = { planted: [42, 11, 0, -10, -22], free: [17, -1, 0, 1, 1] };
/** Flexion that brings each fingertip down to the plane of the palm, in degrees. */
const FINGER_PRESS_FLEXIONS = [9, 4, 6.5, 8, 10];
/** Angle between the wrist-to-knuckle line and the palm surface, in degrees. */
const PALM_TILT = 9;
/** Depth by which a planted palm or sole sinks into the mat, in cm. */
const COMPRESSION = { hand: 0.6, foot: 0.3 };

export type LimbRig = {
  isArm: boolean;
  /** 1 for a left limb, -1 for a right limb. */
  sign: number;
  suffix: string;
  getBone: (name: string) => Bone;
  /** Root, root twist bone, middle joint, its twist bone, and wrist or ankle. */
  chain: Bone[];
};

export type Extremity = {
  vertices: number[];
  /** Direction of the fingers or toes in the rest pose. */
  restDirection: Vector3;
  computeRotation: (limb: Limb) => Quaternion;
  /** `plantedFraction` is 1 on the mat and 0 in the air. */
  poseExtremity: (rotation: Quaternion, curl: number, plantedFraction: number) => void;
  /** Returns the height of the wrist or ankle when the lowest vertex touches the mat. */
  computePlantedHeight: (rotation: Quaternion, curl: number) => number;
};

export function parseDirection(direction: Direction): Vector3 {
  return new Vector3(...resolveDirection(direction)).normalize();
}

export function getLimbRig(skeleton: Skeleton, name: LimbName): LimbRig {
  const isArm = name.endsWith('Arm');
  const [suffix, sign] = name.startsWith('left') ? ['L', 1] : ['R', -1];
  const getBone = (boneName: string): Bone => skeleton.getBone(`${boneName}.${suffix}`);
  const boneNames = isArm
    ? ['upperarm01', 'upperarm02', 'lowerarm01', 'lowerarm02', 'wrist']
    : ['upperleg01', 'upperleg02', 'lowerleg01', 'lowerleg02', 'foot'];
  return { isArm, sign, suffix, getBone, chain: boneNames.map(getBone) };
}

/** Returns the digits' direction and the palm's or sole's normal in the rest pose. */
function computeRestAxes({ isArm, sign, getBone }: LimbRig): Vector3[] {
  if (!isArm) return [Z_AXIS, Y_AXIS.clone().negate()];
  const direction = getBone('wrist').getRestOffset(getBone('finger3-1')).normalize();
  const normal = getBone('finger2-1')
    .getRestOffset(getBone('finger5-1'))
    .cross(direction)
    .setLength(sign);
  const tilt = createRotation(normal.clone().cross(direction), PALM_TILT);
  return [direction.applyQuaternion(tilt), normal.applyQuaternion(tilt)];
}

export function createExtremity(skeleton: Skeleton, rig: LimbRig): Extremity {
  const { isArm, sign, suffix, getBone } = rig;
  const [twistBone, end] = rig.chain.slice(-2);
  const [restDirection, restNormal] = computeRestAxes(rig);
  const inverseRestFrame = createFrame(restDirection, restNormal).invert();
  const curlAxis = restDirection.clone().cross(restNormal);
  const vertices = skeleton.findVertices(
    new RegExp(`^(${isArm ? 'wrist|metacarpal|finger' : 'foot|toe'}).*${suffix}$`),
  );

  function poseFinger(digit: number, curl: number, spread: number, press: number): void {
    const abduction = createRotation(
      restNormal,
      sign * lerp(FINGER_ABDUCTIONS.free[digit], FINGER_ABDUCTIONS.planted[digit], spread),
    );
    let phalanx = getBone(`finger${digit + 1}-1`);
    for (const curlFlexion of digit === 0 ? [4, 4 + curl / 2] : [curl + 1, curl * 2 + 3]) {
      const flexion = lerp(curlFlexion, Math.max(curlFlexion, FINGER_PRESS_FLEXIONS[digit]), press);
      const direction = restDirection
        .clone()
        .applyQuaternion(createRotation(curlAxis, flexion))
        .applyQuaternion(abduction);
      const restAxis = phalanx.getRestOffset(phalanx.children[0]).normalize();
      phalanx.setRotation(
        new Quaternion().setFromUnitVectors(restAxis, direction).premultiply(end.rotation),
      );
      phalanx = phalanx.children[0];
    }
  }

  function poseDigits(rotation: Quaternion, curl: number, spread: number, press: number): void {
    end.setRotation(rotation);
    for (let digit = 0; digit < 5; digit++) {
      if (isArm) poseFinger(digit, curl, spread, press);
      else getBone(`toe${digit + 1}-1`).appendRotation(createRotation(curlAxis, curl));
    }
  }

  return {
    vertices,
    restDirection,
    computeRotation: ({ direction, normal }) =>
      createFrame(parseDirection(direction), parseDirection(normal)).multiply(inverseRestFrame),
    poseExtremity(rotation, curl, plantedFraction) {
      const palmDownFraction = smoothstep(-restNormal.clone().applyQuaternion(rotation).y, 0.97, 1);
      poseDigits(rotation, curl, plantedFraction, plantedFraction * palmDownFraction);
    },
    computePlantedHeight(rotation, curl) {
      poseDigits(rotation, curl, 1, 0);
      const point = new Vector3();
      const heights = vertices.map((vertex) => {
        const dominantBone = skeleton.bones[skeleton.body.skinIndices[vertex * 4]];
        const bone = dominantBone === twistBone ? end : dominantBone;
        point.fromArray(skeleton.body.positions, vertex * 3);
        return point.sub(bone.restPosition).applyQuaternion(bone.rotation).add(bone.position).y;
      });
      return end.position.y - Math.min(...heights) - (isArm ? COMPRESSION.hand : COMPRESSION.foot);
    },
  };
}

/** Left limbs shared by the kneeling poses. */
import { MathUtils } from 'three';
import type { Limb } from '../../motion/pose-format.ts';
import { POINTED_FOOT } from '../limb-presets.ts';

type FootOrientation = Pick<Limb, 'direction' | 'normal'>;

const SHIN_LENGTH = 41;
/** Offset from the ankle to the ball of a flat foot. */
const BALL_OFFSET = { forward: 12.5, down: 4.5 };

export const PALM_DOWN = { direction: 'front', normal: 'down' } satisfies Partial<Limb>;

export function createSupportArm(wristZ: number): Limb {
  return { ...PALM_DOWN, target: [18, wristZ], flexion: 6, pole: [0.4, 0, -1] };
}

/** Returns an arm whose palm is planted ahead of the shoulder, without a flexion constraint. */
export function createForwardArm(wristZ: number): Limb {
  return { ...PALM_DOWN, target: [18, wristZ], pole: [1, -0.5, -0.5] };
}

/** Returns an arm halfway through a step of the hand. */
export function createLiftedArm(wristZ: number): Limb {
  return { ...createForwardArm(wristZ), target: [18, 11, wristZ], curl: 4 };
}

export function createKneelingLeg(kneeZ: number, ankleX = 10): Limb {
  return {
    ...POINTED_FOOT,
    target: [ankleX, kneeZ - SHIN_LENGTH],
    jointHeight: 3,
    pole: [0, -1, 1],
  };
}

/** A `pitch` of 0 is a flat foot; 90 points the toes down. */
export function createFootOrientation(pitch: number): FootOrientation {
  const sine = Math.sin(MathUtils.degToRad(pitch));
  const cosine = Math.cos(MathUtils.degToRad(pitch));
  return { direction: [0, -sine, cosine], normal: [0, -cosine, -sine] };
}

/** Returns a foot with its ball planted at `[x, ballZ]` and its heel lifted by `pitch` degrees. */
export function createTuckedFoot([x, ballZ]: [number, number], pitch: number): Omit<Limb, 'pole'> {
  const radians = MathUtils.degToRad(pitch);
  const ankleZ =
    ballZ - BALL_OFFSET.forward * Math.cos(radians) + BALL_OFFSET.down * Math.sin(radians);
  return { ...createFootOrientation(pitch), target: [x, ankleZ], curl: -pitch };
}

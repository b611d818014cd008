/** The wide stance and the entry shared by the poses that turn the left toes out. */
import { LEVEL_ARM, PARALLEL_LEG, RELAXED_ARM } from './limbs.ts';
import type { Keyframe } from '../../motion/exercise-format.ts';
import { type Limb, type Pose, createArms, createLegs } from '../../motion/pose-format.ts';

/** Hangs far enough out to clear an abducted thigh. */
export const WIDE_STANCE_ARM: Limb = {
  ...RELAXED_ARM,
  reach: [0.36, -1, 0.1],
  direction: [0.34, -1, 0.16],
};

export const WIDE_STANCE: Pose = {
  position: [0, 77, 1],
  ...createArms(WIDE_STANCE_ARM),
  ...createLegs({ ...PARALLEL_LEG, target: [54, 0], flexion: 4 }),
};

/** The left foot pivots on its heel with the toes lifted. */
const HEEL_PIVOT: Pose = {
  ...WIDE_STANCE,
  pelvis: { yaw: 4 },
  lumbar: { yaw: -2 },
  thoracic: { yaw: -2 },
  ...createArms({ ...LEVEL_ARM, reach: [1, -0.7, 0.06], direction: [1, -0.7, 0.08], curl: 5 }),
  leftLeg: {
    target: [55, -1.5],
    flexion: 5,
    pole: [1, 0.5, 1],
    direction: [1, 0.25, 1],
    normal: 'down',
  },
};

export const TURNED_OUT_STANCE: Pose = {
  ...WIDE_STANCE,
  position: [1, 76, 0],
  pelvis: { yaw: 8 },
  lumbar: { yaw: -4 },
  thoracic: { yaw: -4 },
  shoulders: { elevation: -5 },
  ...createArms(LEVEL_ARM),
  leftLeg: { target: [57, -3], flexion: 6, pole: [1, 1, 0], direction: 'left', normal: 'down' },
};

export const TURN_OUT_KEYFRAMES: Keyframe[] = [
  { pose: WIDE_STANCE, duration: 0.75 },
  { pose: HEEL_PIVOT, duration: 0.75, waypoint: true },
];

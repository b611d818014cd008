/** Half Sun Salutation, whose opening and closing the full salutation shares. */
import { FORWARD_FOLD_POSE, HALFWAY_LIFT_POSE, HIP_HINGE } from './folds.ts';
import { ARM_SWEEP_MIDPOINT, MOUNTAIN_POSE, UPWARD_SALUTE_POSE } from './upright.ts';
import type { FlowExercise, Keyframe } from '../../motion/exercise-format.ts';
import { type Pose, createArms } from '../../motion/pose-format.ts';

const HINGE_WITH_ARMS_WIDE: Pose = {
  ...HIP_HINGE,
  ...createArms({
    reach: [1, -0.1, 0.25],
    flexion: 18,
    pole: [0, -0.1, -1],
    direction: [1, -0.1, 0.3],
    normal: [0, -1, 0.3],
    curl: 4,
  }),
  breath: 0.5,
};

/** 12 s: reach up, fold and lift halfway. The next keyframe must be Halfway Lift. */
export const OPENING_KEYFRAMES: Keyframe[] = [
  { pose: MOUNTAIN_POSE, duration: 2 },
  { pose: ARM_SWEEP_MIDPOINT, duration: 2, waypoint: true },
  { pose: UPWARD_SALUTE_POSE, duration: 1.8 },
  { pose: HINGE_WITH_ARMS_WIDE, duration: 2.2, waypoint: true },
  { pose: FORWARD_FOLD_POSE, duration: 3 },
  { pose: HALFWAY_LIFT_POSE, duration: 1 },
];

/** 8 s: rise from the fold, reach up and lower the arms. */
export const CLOSING_KEYFRAMES: Keyframe[] = [
  { pose: FORWARD_FOLD_POSE, duration: 2.2 },
  { pose: HINGE_WITH_ARMS_WIDE, duration: 1.8, waypoint: true },
  { pose: UPWARD_SALUTE_POSE, duration: 2 },
  { pose: ARM_SWEEP_MIDPOINT, duration: 2, waypoint: true },
];

export const HALF_SUN_SALUTATION: FlowExercise = {
  motion: 'flow',
  view: 'side',
  camera: { azimuth: 62 },
  keyframes: [...OPENING_KEYFRAMES, { pose: HALFWAY_LIFT_POSE, duration: 4 }, ...CLOSING_KEYFRAMES],
  posterTime: 4,
};

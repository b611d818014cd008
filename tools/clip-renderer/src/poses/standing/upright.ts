/** Mountain and the exercises that keep its legs. */
import {
  OVERHEAD_ARM,
  PALM_FORWARD_ARM,
  RELAXED_ARM,
  STANDING_LEG,
  SWEEPING_ARM,
} from './limbs.ts';
import type { FlowExercise, HoldExercise } from '../../motion/exercise-format.ts';
import { type Pose, createArms, createLegs, mirrorLimb } from '../../motion/pose-format.ts';

export const NEUTRAL_STANCE: Pose = {
  position: [0, 90, 2],
  ...createArms(RELAXED_ARM),
  ...createLegs(STANDING_LEG),
};

export const MOUNTAIN_POSE: Pose = {
  ...NEUTRAL_STANCE,
  thoracic: { pitch: -1 },
  shoulders: { elevation: -3, protraction: -3 },
  ...createArms(PALM_FORWARD_ARM),
};

export const ARM_SWEEP_MIDPOINT: Pose = {
  ...MOUNTAIN_POSE,
  ...createArms(SWEEPING_ARM),
  breath: 0.5,
};

export const UPWARD_SALUTE_POSE: Pose = {
  ...NEUTRAL_STANCE,
  thoracic: { pitch: -4 },
  neck: { pitch: -6 },
  shoulders: { elevation: -4 },
  ...createArms(OVERHEAD_ARM),
  breath: 1,
};

const SLOUCHED_STANCE: Pose = {
  ...NEUTRAL_STANCE,
  thoracic: { pitch: 7 },
  neck: { pitch: 8 },
  shoulders: { protraction: 8 },
};

const SHOULDERS_LIFTED: Pose = { ...NEUTRAL_STANCE, shoulders: { elevation: 11 }, breath: 1 };

const SIDE_BEND_ARMS_MIDPOINT: Pose = {
  ...NEUTRAL_STANCE,
  leftArm: {
    target: [25, 96, 2],
    pole: [1, 0, -0.7],
    direction: [-0.1, -0.8, 0.6],
    normal: 'right',
    curl: 12,
  },
  rightArm: mirrorLimb(SWEEPING_ARM),
};

const SIDE_BEND_UPRIGHT: Pose = {
  ...NEUTRAL_STANCE,
  shoulders: { elevation: -3 },
  leftArm: {
    target: [18.5, 102, -0.8],
    pole: [1, 0, -0.45],
    direction: [-0.05, -0.54, 0.84],
    normal: [-0.91, -0.39, -0.13],
    curl: 20,
  },
  rightArm: mirrorLimb(OVERHEAD_ARM),
};

const SIDE_BEND_POSE: Pose = {
  ...SIDE_BEND_UPRIGHT,
  position: [-3, 90, 2],
  lumbar: { roll: 14 },
  thoracic: { roll: 16 },
  neck: { roll: 3 },
  leftArm: { ...SIDE_BEND_UPRIGHT.leftArm, target: [15.9, 101, -0.9] },
  rightArm: {
    reach: [0.62, 1, 0.08],
    flexion: 18,
    pole: [-1, 0.6, 0.5],
    direction: [0.9, 0.9, 0.05],
    normal: [1, -1, 0],
  },
};

export const MOUNTAIN: HoldExercise = {
  motion: 'hold',
  view: 'front',
  entry: [
    { pose: SLOUCHED_STANCE, duration: 1.5 },
    { pose: SHOULDERS_LIFTED, duration: 1.5 },
  ],
  pose: MOUNTAIN_POSE,
};

export const ARM_SWEEPS: FlowExercise = {
  motion: 'flow',
  view: 'front',
  keyframes: [
    { pose: MOUNTAIN_POSE, duration: 2 },
    { pose: ARM_SWEEP_MIDPOINT, duration: 2, waypoint: true },
    { pose: UPWARD_SALUTE_POSE, duration: 2 },
    { pose: ARM_SWEEP_MIDPOINT, duration: 2, waypoint: true },
  ],
  posterTime: 2.75,
};

export const STANDING_SIDE_BEND: HoldExercise = {
  motion: 'hold',
  view: 'front',
  sided: true,
  entry: [
    { pose: NEUTRAL_STANCE, duration: 1 },
    { pose: SIDE_BEND_ARMS_MIDPOINT, duration: 1, waypoint: true },
    { pose: SIDE_BEND_UPRIGHT, duration: 1.75 },
  ],
  pose: SIDE_BEND_POSE,
};

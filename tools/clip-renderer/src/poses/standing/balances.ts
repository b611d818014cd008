/** Poses on one leg. */
import { PARALLEL_LEG, PRAYER_ARM, RELAXED_ARM, STANDING_LEG } from './limbs.ts';
import { NEUTRAL_STANCE } from './upright.ts';
import type { HoldExercise } from '../../motion/exercise-format.ts';
import { type Pose, createArms, mirrorLimb } from '../../motion/pose-format.ts';

const TREE_FOOT_LIFTED: Pose = {
  ...NEUTRAL_STANCE,
  position: [-11, 90, 2],
  leftLeg: { target: [8, 20, 2], pole: [0.4, 0, 1], direction: [0.3, -0.5, 1], normal: 'down' },
  ...createArms({
    ...RELAXED_ARM,
    reach: [0.45, -1, 0.2],
    flexion: 30,
    direction: [0.35, -1, 0.45],
  }),
};

const TREE_FOOT_PLACED: Pose = {
  ...TREE_FOOT_LIFTED,
  pelvis: { roll: -1, yaw: 4 },
  lumbar: { roll: 1, yaw: -4 },
  leftLeg: {
    target: [-3, 34, -0.5],
    pole: [1, 0, 0.55],
    direction: [-0.05, -1, 0.08],
    normal: [-1, 0, -0.15],
  },
};

const TREE_HANDS_RISING: Pose = {
  ...TREE_FOOT_PLACED,
  ...createArms({
    reach: [0, -0.9, 1],
    flexion: 88,
    pole: [0.7, -0.6, -0.6],
    direction: [-0.2, 0.35, 1],
    normal: 'right',
  }),
};

const TREE_POSE: Pose = {
  ...TREE_FOOT_PLACED,
  shoulders: { elevation: -3 },
  leftArm: { ...PRAYER_ARM, target: [-8.4, 118, 23] },
  rightArm: { ...mirrorLimb(PRAYER_ARM), target: [-13.6, 118, 23] },
};

const WARRIOR_3_FOOT_LIFTED: Pose = {
  ...NEUTRAL_STANCE,
  position: [8, 89.5, 1],
  pelvis: { pitch: 14 },
  ...createArms({ ...RELAXED_ARM, reach: [0.22, -1, -0.1] }),
  leftLeg: { ...STANDING_LEG, flexion: 10 },
  rightLeg: { ...PARALLEL_LEG, target: [-7, 21, -20], direction: [0, -0.5, 1] },
};

const WARRIOR_3_POSE: Pose = {
  position: [8, 89.5, -4],
  pelvis: { pitch: 76 },
  lumbar: { pitch: 17 },
  thoracic: { pitch: -9 },
  neck: { pitch: -6 },
  shoulders: { elevation: -3, protraction: -4 },
  ...createArms({
    reach: [0.2, -0.06, -1],
    pole: [0.4, 1, 0],
    direction: [0.12, 0, -1],
    normal: 'right',
  }),
  leftLeg: { ...STANDING_LEG, flexion: 9 },
  rightLeg: { reach: 'back', flexion: 4, pole: 'down', direction: [0, -1, -0.05], normal: 'back' },
};

export const TREE: HoldExercise = {
  motion: 'hold',
  view: 'front',
  sided: true,
  entry: [
    { pose: NEUTRAL_STANCE, duration: 1 },
    { pose: TREE_FOOT_LIFTED, duration: 1.25, waypoint: true },
    { pose: TREE_FOOT_PLACED, duration: 1 },
    { pose: TREE_HANDS_RISING, duration: 0.75, waypoint: true },
  ],
  pose: TREE_POSE,
};

export const WARRIOR_3: HoldExercise = {
  motion: 'hold',
  view: 'side',
  sided: true,
  entry: [
    { pose: NEUTRAL_STANCE, duration: 1.25 },
    { pose: WARRIOR_3_FOOT_LIFTED, duration: 2.5, waypoint: true },
  ],
  pose: WARRIOR_3_POSE,
};

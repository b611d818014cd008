import { KNEES_BENT, SUPINE_STAGING } from './knees-bent.ts';
import { LEGS_LIFTED, PELVIS_TUCKED } from './leg-holds.ts';
import type { Exercise } from '../../motion/exercise-format.ts';
import type { Limb, Pose } from '../../motion/pose-format.ts';
import { createFootOrientation } from '../kneeling/limbs.ts';

/** The left hand passes between the thighs, under the left shin. */
const THREADING_ARM: Limb = {
  target: [3.5, 32.5, 7.5],
  pole: [1, 0, -0.3],
  direction: [-0.15, 0.2, 1],
  normal: [-1, -0.4, 0],
  curl: 6,
};

const CROSSED_LEG: Limb = {
  target: [-13.5, 43.5, 20.5],
  pole: [1, 0.5, 0.12],
  direction: [0, 1, 0.2],
  normal: [-1, 0, 0],
};

const ANKLE_LIFTED: Pose = {
  ...KNEES_BENT,
  leftArm: { ...LEGS_LIFTED.leftArm, target: [33, 21, 7] },
  leftLeg: {
    target: [6, 43, 37],
    pole: [0.6, 1, -0.5],
    direction: [0, 1, 0.6],
    normal: [-0.5, -0.4, 0.7],
  },
};

const ANKLE_ABOVE_THIGH: Pose = {
  ...KNEES_BENT,
  leftArm: { ...THREADING_ARM, target: [28, 31, -14], direction: [-0.2, 1, 0.5], normal: 'right' },
  leftLeg: { ...CROSSED_LEG, target: [-4, 50, 21], pole: [1, 0.4, -0.25], normal: [-1, 0, 0.3] },
};

const ANKLE_CROSSED: Pose = {
  ...KNEES_BENT,
  leftArm: { ...THREADING_ARM, target: [14, 32, -9] },
  leftLeg: CROSSED_LEG,
};

const THIGH_RISING: Pose = {
  ...LEGS_LIFTED,
  leftArm: THREADING_ARM,
  leftLeg: {
    ...CROSSED_LEG,
    target: [-14, 45.3, 6],
    pole: [1, 0.4, -0.2],
    direction: [0, 1, -0.2],
  },
  rightLeg: { ...createFootOrientation(-35), target: [-10, 28, 51], pole: [0, 1, -0.4] },
};

const FIGURE_FOUR: Pose = {
  ...PELVIS_TUCKED,
  leftArm: {
    target: [0.2, 33.7, 9.2],
    pole: [1, 0.16, 0],
    direction: [-0.66, 0.31, 0.68],
    normal: [-0.75, -0.31, -0.59],
    curl: 40,
  },
  rightArm: {
    target: [-21.7, 35.6, 4.6],
    pole: [-1, -0.25, 0],
    direction: [0.56, 0.38, 0.73],
    normal: [0.81, -0.08, -0.58],
    curl: 24,
  },
  leftLeg: {
    ...CROSSED_LEG,
    target: [-15, 42.5, -5.5],
    pole: [1, 0.4, -0.34],
    direction: [0, 1, -0.6],
  },
  rightLeg: { ...createFootOrientation(-60), target: [-10, 44, 43.5], pole: [-0.03, 1, -1] },
};

export const FIGURE_FOUR_EXERCISE: Exercise = {
  ...SUPINE_STAGING,
  motion: 'hold',
  sided: true,
  camera: { azimuth: 62, elevation: 30 },
  entry: [
    { pose: KNEES_BENT, duration: 0.9 },
    { pose: ANKLE_LIFTED, duration: 0.5, waypoint: true },
    { pose: ANKLE_ABOVE_THIGH, duration: 0.5, waypoint: true },
    { pose: ANKLE_CROSSED, duration: 1.1 },
    { pose: THIGH_RISING, duration: 1, waypoint: true },
  ],
  pose: FIGURE_FOUR,
};

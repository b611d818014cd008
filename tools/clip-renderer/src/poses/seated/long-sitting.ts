import type { HoldExercise } from '../../motion/exercise-format.ts';
import {
  type Limb,
  type Pose,
  createArms,
  createLegs,
  mirrorLimb,
} from '../../motion/pose-format.ts';

const STAGING = { motion: 'hold', view: 'side', matLength: 140 } as const;

const STRAIGHT_LEG: Limb = {
  target: [9, 45.2],
  pole: 'up',
  direction: [0.05, 1, 0.1],
  normal: 'front',
};

const UPRIGHT: Pose = {
  position: [0, 8, -38],
  pelvis: { pitch: -8 },
  lumbar: { pitch: 10 },

  ...createArms({
    target: [23, -37],
    pole: [0.2, 0, -1],
    direction: [0.15, -0.08, 1],
    normal: 'down',
  }),
  ...createLegs(STRAIGHT_LEG),
  contacts: ['pelvis'],
};

const RELAXED: Pose = {
  ...UPRIGHT,
  pelvis: { pitch: -26 },
  lumbar: { pitch: 28 },
  thoracic: { pitch: 14 },
  neck: { pitch: -8 },
  ...createLegs({
    ...STRAIGHT_LEG,
    target: [9, 37],
    direction: [0.1, 0.5, 1],
    normal: [0, -1, 0.5],
  }),
};

export const STAFF: HoldExercise = {
  ...STAGING,
  entry: [{ pose: RELAXED, duration: 2.5 }],
  pose: UPRIGHT,
  inhale: { thoracic: { pitch: -2.5 } },
};

const RAISED_ARMS = createArms({
  target: [15, 25, -8],
  pole: [0.7, -1, -0.3],
  direction: [0, -0.1, 1],
  normal: 'down',
  curl: 6,
});
const HAND_ON_SHIN: Limb = {
  target: [14.5, 15.5, 23],
  pole: [1, -0.6, -0.2],
  direction: [-0.1, -0.35, 1],
  normal: [-0.7, -1, 0],
  curl: 12,
};

const FOLDED: Pose = {
  ...UPRIGHT,
  pelvis: { pitch: 16 },
  lumbar: { pitch: 28 },
  thoracic: { pitch: 10 },
  neck: { pitch: -4 },
  ...createArms(HAND_ON_SHIN),
};

export const SEATED_FORWARD_FOLD: HoldExercise = {
  ...STAGING,
  entry: [
    { pose: UPRIGHT, duration: 1.25 },
    { pose: { ...UPRIGHT, pelvis: { pitch: 0 }, ...RAISED_ARMS }, duration: 2, waypoint: true },
  ],
  pose: FOLDED,
};

const SOLE_AGAINST_THIGH: Limb = {
  target: [-6.6, -12],
  pole: [-1, 0.4, 0.2],
  direction: [0.25, -0.1, 1],
  normal: [1, 0.1, -0.2],
};

/** The pelvis opens toward the bent knee, and the spine turns back to face the straight leg. */
const RIGHT_KNEE_BENT: Pose = {
  ...UPRIGHT,
  pelvis: { pitch: -12, yaw: -24 },
  lumbar: { pitch: 14, roll: 5, yaw: 10 },
  thoracic: { yaw: 12 },
  leftArm: { ...RAISED_ARMS.leftArm, target: [11, 20.5, -14] },
  rightArm: { ...RAISED_ARMS.rightArm, target: [-24, 25, -16] },
  leftLeg: { ...STRAIGHT_LEG, target: [9, 49.2] },
  rightLeg: SOLE_AGAINST_THIGH,
};

export const HEAD_TO_KNEE: HoldExercise = {
  ...STAGING,
  sided: true,
  view: 'front',
  matAxis: 'z',
  matLength: 126,
  matWidth: 84,
  camera: { azimuth: -42, elevation: 18 },
  entry: [{ pose: RIGHT_KNEE_BENT, duration: 3 }],
  pose: {
    ...RIGHT_KNEE_BENT,
    pelvis: { pitch: -4, yaw: -24 },
    lumbar: { pitch: 38, roll: 20, yaw: 10 },
    thoracic: { pitch: 14, roll: 4, yaw: 10 },
    leftArm: { ...HAND_ON_SHIN, target: [14.5, 15, 26] },
    rightArm: { ...mirrorLimb(HAND_ON_SHIN), target: [3, 15, 26] },
  },
};

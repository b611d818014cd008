import type { HoldExercise } from '../../motion/exercise-format.ts';
import { type Limb, type Pose, createArms } from '../../motion/pose-format.ts';

export const CROSS_LEGGED_STAGING = { view: 'front', matLength: 118 } as const;

export const HAND_ON_KNEE: Limb = {
  target: [27, 24.3, 13],
  pole: [0.25, -0.5, -1],
  direction: [0.15, -0.08, 1],
  normal: 'down',
  curl: 22,
};

export const CROSS_LEGGED: Pose = {
  position: [0, 7, -14],
  pelvis: { pitch: -6 },
  lumbar: { pitch: 8 },
  ...createArms(HAND_ON_KNEE),
  leftLeg: {
    target: [-9, 22.5],
    pole: [1, 0.3, 0.5],
    direction: [-1, -0.1, 0.35],
    normal: [-0.2, 0.2, -1],
  },
  rightLeg: {
    target: [8, 8],
    pole: [-1, 0.3, 0.6],
    direction: [1, -0.1, 0.3],
    normal: [0.2, 0.2, -1],
  },
  contacts: ['pelvis'],
};

const SLOUCHED: Pose = {
  ...CROSS_LEGGED,
  pelvis: { pitch: -20 },
  lumbar: { pitch: 26 },
  thoracic: { pitch: 16 },
  neck: { pitch: -12 },
  shoulders: { protraction: 8 },
};

export const EASY_SEAT: HoldExercise = {
  ...CROSS_LEGGED_STAGING,
  motion: 'hold',
  camera: { azimuth: 14 },
  entry: [{ pose: SLOUCHED, duration: 2.5 }],
  pose: { ...CROSS_LEGGED, eyes: 'closed' },
};

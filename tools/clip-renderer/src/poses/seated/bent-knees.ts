import type { HoldExercise } from '../../motion/exercise-format.ts';
import { type Pose, createArms, createLegs } from '../../motion/pose-format.ts';

const FEET_FLAT: Pose = {
  position: [0, 8.5, -20],
  pelvis: { pitch: -24 },
  lumbar: { pitch: 16 },
  neck: { pitch: 6 },
  ...createArms({
    target: [19, 31, 0],
    pole: [0.6, -1, -0.5],
    direction: [-0.1, -0.05, 1],
    normal: 'right',
    curl: 8,
  }),
  ...createLegs({ target: [8, 38], pole: 'up', direction: 'front', normal: 'down' }),
  contacts: ['pelvis'],
};

const RECLINED: Pose = {
  ...FEET_FLAT,
  pelvis: { pitch: -42 },
  lumbar: { pitch: 14 },
  thoracic: { pitch: -3 },
  neck: { pitch: 22 },
};

export const BOAT: HoldExercise = {
  motion: 'hold',
  view: 'side',
  matLength: 140,
  entry: [
    { pose: FEET_FLAT, duration: 1.25 },
    { pose: RECLINED, duration: 2.25 },
  ],
  pose: {
    ...RECLINED,
    ...createArms({
      reach: [0.09, -0.03, 1],
      pole: [0.3, -1, 0],
      direction: 'front',
      normal: 'right',
    }),
    ...createLegs({
      target: [7, 43, 45],
      pole: 'up',
      direction: [0, 0.75, 1],
      normal: [0, -1, 0.75],
    }),
  },
};

const SOLES_TOGETHER: Pose = {
  position: [0, 7.5, -16],
  pelvis: { pitch: -14 },
  lumbar: { pitch: 27 },
  thoracic: { pitch: -2 },
  neck: { pitch: -9 },
  ...createArms({
    target: [9.5, 15.5, 12],
    pole: [1, 0.2, -0.6],
    direction: [-0.15, -0.45, 1],
    normal: 'down',
    curl: 24,
  }),
  ...createLegs({
    target: [7, 15],
    pole: [1, 0.52, 0],
    direction: [-0.05, -0.05, 1],
    normal: [-1, 0.2, 0],
  }),
  contacts: ['pelvis'],
};

const KNEES_RAISED: Pose = {
  ...SOLES_TOGETHER,
  pelvis: { pitch: -20 },
  lumbar: { pitch: 22 },
  thoracic: { pitch: 8 },
  ...createArms({ ...SOLES_TOGETHER.leftArm, target: [8, 18.5, 14], pole: [1, 0.7, 0] }),
  ...createLegs({ ...SOLES_TOGETHER.leftLeg, pole: [1, 0.9, 0], normal: [-1, -0.4, 0] }),
};

export const BUTTERFLY: HoldExercise = {
  motion: 'hold',
  view: 'front',
  matLength: 126,
  entry: [{ pose: KNEES_RAISED, duration: 2.5 }],
  pose: SOLES_TOGETHER,
};

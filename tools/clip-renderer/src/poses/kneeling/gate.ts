import { createUprightKneel } from './upright-kneel.ts';
import type { Exercise } from '../../motion/exercise-format.ts';
import { type Pose, createArms, mirrorLimb } from '../../motion/pose-format.ts';
import { LEVEL_ARM, OVERHEAD_ARM } from '../standing/limbs.ts';

const KNEEL = createUprightKneel(-30, 24);

const LEG_LIFTED: Pose = {
  ...KNEEL,
  position: [-31, 46.5, 24],
  pelvis: { roll: -8 },
  lumbar: { pitch: 3, roll: 7 },
  ...createArms({
    ...LEVEL_ARM,
    reach: [1, -0.8, 0],
    flexion: 20,
    direction: [1, -0.8, 0],
    normal: [-0.8, -1, 0],
  }),
  leftLeg: {
    target: [18, 29, 8],
    pole: [0.7, 0.1, 1],
    direction: [0.85, -0.5, -0.05],
    normal: [-0.3, -0.5, -1],
  },
  contacts: ['rightKnee'],
};

const ARMS_LEVEL: Pose = {
  ...LEG_LIFTED,
  position: [-30.3, 45.6, 24],
  pelvis: { roll: -2 },
  lumbar: { pitch: 3, roll: 2 },
  leftArm: { ...LEVEL_ARM, target: [35, 90, 26] },
  rightArm: mirrorLimb(LEVEL_ARM),
  leftLeg: { target: [52.6, 25], pole: [0.4, 1, 0.3], direction: [1, 0, 0.3], normal: 'down' },
};

const GATE: Pose = {
  ...ARMS_LEVEL,
  position: [-32.5, 43.3, 24],
  pelvis: { roll: 12 },
  lumbar: { pitch: 3, roll: 18 },
  thoracic: { roll: 18 },
  neck: { roll: 2, yaw: -10 },
  leftArm: {
    target: [26.8, 27.3, 26.6],
    pole: [0.2, 0, -1],
    direction: [0.86, -0.49, 0.14],
    normal: [-0.38, -0.8, -0.46],
    curl: 8,
  },
  rightArm: {
    reach: [0.85, 0.75, 0.08],
    flexion: 18,
    pole: [-0.6, 1, 0.5],
    direction: [1, 0.45, 0],
    normal: [0.45, -1, 0],
  },
};

const ARM_RAISED: Pose = {
  ...ARMS_LEVEL,
  position: [-31.3, 44.6, 24],
  pelvis: { roll: 4 },
  lumbar: { pitch: 3, roll: 9 },
  thoracic: { roll: 7 },
  leftArm: { ...GATE.leftArm, target: [31, 54, 28] },
  rightArm: mirrorLimb({ ...OVERHEAD_ARM, reach: [0.4, 1, 0.1], direction: [0.35, 1, 0.1] }),
};

export const GATE_EXERCISE: Exercise = {
  motion: 'hold',
  sided: true,
  view: 'front',
  matLength: 170,
  matWidth: 84,
  entry: [
    { pose: KNEEL, duration: 0.8 },
    { pose: LEG_LIFTED, duration: 0.9, waypoint: true },
    { pose: ARMS_LEVEL, duration: 1.1 },
    { pose: ARM_RAISED, duration: 1.2, waypoint: true },
  ],
  pose: GATE,
};

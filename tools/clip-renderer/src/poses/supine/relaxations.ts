import { ARMS_WIDE, createKneesBent } from './knees-bent.ts';
import type { Exercise } from '../../motion/exercise-format.ts';
import {
  type Limb,
  type Pose,
  createArms,
  createLegs,
  mirrorLimb,
} from '../../motion/pose-format.ts';
import { createFootOrientation } from '../kneeling/limbs.ts';

const TWIST_START: Pose = {
  ...ARMS_WIDE,
  ...createLegs({ ...ARMS_WIDE.leftLeg, target: [6, 48], pole: [-0.05, 1, 0.3] }),
};

const KNEES_LOWERING: Pose = {
  ...TWIST_START,
  position: [-3, 12, 12],
  pelvis: { pitch: -104, yaw: 25 },
  lumbar: { pitch: 12, yaw: -7 },
  thoracic: { pitch: -4, yaw: -18 },
  neck: { pitch: 12 },
  leftLeg: {
    target: [15, 17, 48],
    pole: [0.6, 1, -0.2],
    direction: [0.2, 0.1, 1],
    normal: [-0.5, -1, 0],
  },
  rightLeg: {
    target: [5, 23, 47],
    pole: [0.7, 1, -0.3],
    direction: [0.2, 0.1, 1],
    normal: [-0.5, -1, 0],
  },
};

const SUPINE_TWIST: Pose = {
  ...TWIST_START,
  position: [-2.8, 15.2, 12],
  pelvis: { pitch: -104, yaw: 62 },
  lumbar: { pitch: 7, yaw: -15 },
  thoracic: { pitch: -2, yaw: -44 },
  neck: { pitch: 21, yaw: -12 },
  leftLeg: {
    target: [21, 51],
    pole: [1, 0.02, -0.4],
    direction: [0.8, 0, 0.7],
    normal: [-0.7, 0, 0.8],
  },
  rightLeg: {
    target: [17, 13.3, 50],
    pole: [1, 0, -0.5],
    direction: [0.8, -0.1, 0.7],
    normal: [-0.7, -0.1, 0.8],
  },
  eyes: 'closed',
};

const RELAXATION_START = createKneesBent(-5);
const EXTENDING_LEG: Limb = {
  ...createFootOrientation(-25),
  target: [13, 14, 57],
  pole: [0.1, 1, 0],
};
const EXTENDED_LEG: Limb = {
  target: [18, 77.95],
  pole: [0.5, 1, 0],
  direction: [0.55, 0.8, 0.5],
  normal: [-0.2, -0.45, 1],
};

const FINAL_RELAXATION: Pose = {
  ...RELAXATION_START,
  ...createArms({
    target: [37, 1.6, -2.7],
    pole: [0.5, -1, 0],
    direction: [0.42, -0.12, 1],
    normal: [-0.3, 1, 0.2],
    curl: 14,
  }),
  shoulders: { protraction: -3 },
  ...createLegs(EXTENDED_LEG),
  eyes: 'closed',
  contacts: ARMS_WIDE.contacts,
};

const LEFT_LEG_EXTENDED: Pose = { ...RELAXATION_START, leftLeg: EXTENDED_LEG };
const LEGS_EXTENDED: Pose = { ...RELAXATION_START, ...createLegs(EXTENDED_LEG) };
const PALMS_TURNING: Pose = {
  ...LEGS_EXTENDED,
  ...createArms({
    reach: [0.28, 0.12, 1],
    flexion: 16,
    pole: [0.7, -1, 0],
    direction: [0.25, 0.15, 1],
    normal: 'right',
    curl: 8,
  }),
};

export const SUPINE_TWIST_EXERCISE: Exercise = {
  motion: 'hold',
  sided: true,
  view: 'side',
  camera: { azimuth: 112, elevation: 40 },
  matWidth: 78,
  matLength: 160,
  entry: [
    { pose: TWIST_START, duration: 1.6 },
    { pose: KNEES_LOWERING, duration: 1.9, waypoint: true },
  ],
  pose: SUPINE_TWIST,
};

export const FINAL_RELAXATION_EXERCISE: Exercise = {
  motion: 'hold',
  view: 'side',
  camera: { azimuth: 72, elevation: 44 },
  matLength: 195,
  matWidth: 100,
  entry: [
    { pose: RELAXATION_START, duration: 0.7 },
    { pose: { ...RELAXATION_START, leftLeg: EXTENDING_LEG }, duration: 0.7, waypoint: true },
    { pose: LEFT_LEG_EXTENDED, duration: 0.7 },
    {
      pose: { ...LEFT_LEG_EXTENDED, rightLeg: mirrorLimb(EXTENDING_LEG) },
      duration: 0.7,
      waypoint: true,
    },
    { pose: LEGS_EXTENDED, duration: 0.6 },
    { pose: PALMS_TURNING, duration: 0.6, waypoint: true },
  ],
  pose: FINAL_RELAXATION,
};

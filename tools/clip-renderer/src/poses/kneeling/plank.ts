import { HANDS_AND_KNEES } from './hands-and-knees.ts';
import { createFootOrientation, createTuckedFoot } from './limbs.ts';
import type { Exercise } from '../../motion/exercise-format.ts';
import { type Limb, type Pose, createLegs, mirrorLimb } from '../../motion/pose-format.ts';

const PLANK_LEG: Limb = { ...createTuckedFoot([10, -76], 72), pole: 'down' };
const STEPPING_LEG: Limb = {
  ...createFootOrientation(118),
  target: [10, 24, -57],
  pole: [0, -1, 0.4],
  curl: -20,
};

export const PLANK: Pose = {
  ...HANDS_AND_KNEES,
  position: [0, 41, 3],
  pelvis: { pitch: 64 },
  lumbar: { pitch: 17 },
  thoracic: { pitch: -7 },
  neck: { pitch: -4 },
  ...createLegs({ ...PLANK_LEG, flexion: 3, rootHeight: 41 }),
  contacts: [],
};

const LEFT_FOOT_LIFTED: Pose = {
  ...HANDS_AND_KNEES,
  leftLeg: STEPPING_LEG,
  contacts: ['rightKnee'],
};
const LEFT_FOOT_BACK: Pose = { ...LEFT_FOOT_LIFTED, leftLeg: { ...PLANK_LEG, flexion: 8 } };
const RIGHT_FOOT_LIFTED: Pose = {
  ...LEFT_FOOT_BACK,
  rightLeg: mirrorLimb(STEPPING_LEG),
  contacts: [],
};

const SIDE_PLANK_STEP: Pose = {
  ...HANDS_AND_KNEES,

  rightLeg: {
    target: [-8, 26, -56],
    pole: [-0.2, -1, 0.4],
    direction: [-0.7, -0.7, -0.2],
    normal: [0.5, -0.3, -0.8],
  },
  contacts: ['leftKnee'],
};

const KNEELING_SIDE_PLANK: Pose = {
  ...SIDE_PLANK_STEP,
  position: [12, 54, -1],
  pelvis: { pitch: 68, yaw: -78 },
  lumbar: { pitch: 2, yaw: -4 },
  thoracic: { pitch: -10, yaw: -6 },
  neck: { yaw: -8 },
  leftArm: { ...HANDS_AND_KNEES.leftArm, pole: [0.6, 0, -1] },
  leftLeg: { ...HANDS_AND_KNEES.leftLeg, pole: [-0.09, -1, 1] },
  rightArm: {
    reach: [-0.05, 1, -0.05],
    pole: [0.6, 0, -1],
    direction: [0, 1, -0.05],
    normal: 'right',
  },
  rightLeg: {
    target: [-4, -65],
    flexion: 5,
    pole: [-1, 0, 0.1],
    direction: [-1, 0, 0.1],
    normal: 'down',
  },
};

const SIDE_PLANK_FOOT_DOWN: Pose = {
  ...SIDE_PLANK_STEP,
  position: [3, 50, 0],
  pelvis: { pitch: 82, yaw: -30 },
  lumbar: { pitch: 8, yaw: 12 },
  thoracic: { pitch: -4, yaw: 18 },
  rightArm: { ...HANDS_AND_KNEES.rightArm, target: [-18, 14, 45], flexion: undefined },
  rightLeg: { ...KNEELING_SIDE_PLANK.rightLeg, flexion: undefined, pole: [-1, -0.6, 0.4] },
};

const SIDE_PLANK_TURN: Pose = {
  ...KNEELING_SIDE_PLANK,
  position: [8, 53, 0],
  pelvis: { pitch: 72, yaw: -58 },
  lumbar: { pitch: 5, yaw: 3 },
  thoracic: { pitch: -5, yaw: 8 },
  neck: { pitch: -3, yaw: -4 },
  rightArm: {
    reach: [-1, -0.1, 0.05],
    flexion: 45,
    pole: [0, 0.2, -1],
    direction: [-1, 0, 0.3],
    normal: 'down',
  },
  rightLeg: SIDE_PLANK_FOOT_DOWN.rightLeg,
};

export const PLANK_EXERCISE: Exercise = {
  motion: 'hold',
  view: 'side',
  entry: [
    { pose: HANDS_AND_KNEES, duration: 0.8 },
    { pose: LEFT_FOOT_LIFTED, duration: 0.8, waypoint: true },
    { pose: LEFT_FOOT_BACK, duration: 0.9 },
    { pose: RIGHT_FOOT_LIFTED, duration: 1, waypoint: true },
  ],
  pose: PLANK,
};

export const KNEELING_SIDE_PLANK_EXERCISE: Exercise = {
  motion: 'hold',
  sided: true,
  // The chest turns toward -x, so the mirrored front view is filmed from there.
  view: 'front',
  camera: { azimuth: -84 },
  matAxis: 'z',
  matLength: 165,
  entry: [
    { pose: HANDS_AND_KNEES, duration: 0.8 },
    { pose: SIDE_PLANK_STEP, duration: 0.9, waypoint: true },
    { pose: SIDE_PLANK_FOOT_DOWN, duration: 1.1, waypoint: true },
    { pose: SIDE_PLANK_TURN, duration: 1.2, waypoint: true },
  ],
  pose: KNEELING_SIDE_PLANK,
};

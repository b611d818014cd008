import { createHandsAndKnees } from './hands-and-knees.ts';
import { createForwardArm, createKneelingLeg, createLiftedArm } from './limbs.ts';
import type { Exercise } from '../../motion/exercise-format.ts';
import {
  type Limb,
  type Pose,
  createArms,
  createLegs,
  mirrorLimb,
} from '../../motion/pose-format.ts';

const KNEE_Z = -10;
const EXTENDED_ARM = createForwardArm(49);
const LIFTED_ARM = createLiftedArm(41);
/** The big toes are together and each `pole` parts the knees, so that the torso fits between the thighs. */
const WIDE_LEG: Limb = {
  ...createKneelingLeg(KNEE_Z),
  target: [8, KNEE_Z - 39.5],
  direction: [-0.2, -0.5, -1],
};

const START: Pose = {
  ...createHandsAndKnees(KNEE_Z),
  position: [0, 44, KNEE_Z],
  ...createLegs({ ...WIDE_LEG, pole: [0.55, -1, 1] }),
};

const LEFT_HAND_LIFTED: Pose = { ...START, leftArm: LIFTED_ARM };
const LEFT_HAND_FORWARD: Pose = {
  ...START,
  pelvis: { pitch: 63 },
  leftArm: EXTENDED_ARM,
  rightArm: { ...START.rightArm, flexion: undefined },
};
const RIGHT_HAND_LIFTED: Pose = { ...LEFT_HAND_FORWARD, rightArm: mirrorLimb(LIFTED_ARM) };
const HANDS_FORWARD: Pose = {
  ...LEFT_HAND_FORWARD,
  ...createArms({ ...EXTENDED_ARM, flexion: 12 }),
};

const CHILDS_POSE: Pose = {
  position: [0, 21, -47],
  pelvis: { pitch: 53 },
  lumbar: { pitch: 38 },
  thoracic: { pitch: 19 },
  ...createArms(EXTENDED_ARM),
  ...createLegs({ ...WIDE_LEG, pole: [0.3, -0.2, 1] }),
  eyes: 'closed',
  contacts: ['leftKnee', 'rightKnee', 'head'],
};

export const CHILDS_POSE_EXERCISE: Exercise = {
  motion: 'hold',
  view: 'side',
  matLength: 160,
  entry: [
    { pose: START, duration: 0.4 },
    { pose: LEFT_HAND_LIFTED, duration: 0.4, waypoint: true },
    { pose: LEFT_HAND_FORWARD, duration: 0.4 },
    { pose: RIGHT_HAND_LIFTED, duration: 0.4, waypoint: true },
    { pose: HANDS_FORWARD, duration: 2.4 },
  ],
  pose: CHILDS_POSE,
};

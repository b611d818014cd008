import { createHandsAndKnees } from './hands-and-knees.ts';
import { createForwardArm, createLiftedArm } from './limbs.ts';
import type { Exercise } from '../../motion/exercise-format.ts';
import { type Pose, mirrorLimb } from '../../motion/pose-format.ts';

const EXTENDED_ARM = createForwardArm(68);

const START = createHandsAndKnees(-25);
const LEFT_HAND_LIFTED: Pose = { ...START, leftArm: createLiftedArm(33) };
const LEFT_HAND_HALFWAY: Pose = {
  ...START,
  pelvis: { pitch: 74 },
  leftArm: createForwardArm(49),
  rightArm: { ...START.rightArm, flexion: undefined },
};
const RIGHT_HAND_LIFTED: Pose = {
  ...LEFT_HAND_HALFWAY,
  pelvis: { pitch: 83 },
  rightArm: mirrorLimb(createLiftedArm(43)),
};
const RIGHT_HAND_FORWARD: Pose = {
  ...LEFT_HAND_HALFWAY,
  pelvis: { pitch: 98.5 },
  rightArm: mirrorLimb(EXTENDED_ARM),
};
const LEFT_HAND_FOLLOWING: Pose = { ...RIGHT_HAND_FORWARD, leftArm: createLiftedArm(60) };
const HANDS_FORWARD: Pose = { ...RIGHT_HAND_FORWARD, leftArm: EXTENDED_ARM };

const PUPPY: Pose = {
  ...HANDS_FORWARD,
  pelvis: { pitch: 119 },
  lumbar: { pitch: 11 },
  thoracic: { pitch: -16 },
  neck: { pitch: -2 },
  eyes: 'closed',
  contacts: ['leftKnee', 'rightKnee', 'head'],
};

export const PUPPY_EXERCISE: Exercise = {
  motion: 'hold',
  view: 'side',
  entry: [
    { pose: START, duration: 0.45 },
    { pose: LEFT_HAND_LIFTED, duration: 0.45, waypoint: true },
    { pose: LEFT_HAND_HALFWAY, duration: 0.7 },
    { pose: RIGHT_HAND_LIFTED, duration: 0.8, waypoint: true },
    { pose: RIGHT_HAND_FORWARD, duration: 0.4 },
    { pose: LEFT_HAND_FOLLOWING, duration: 0.4, waypoint: true },
    { pose: HANDS_FORWARD, duration: 1.05 },
  ],
  pose: PUPPY,
};

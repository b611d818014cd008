/** Sun Salutation. The hands and toes keep Plank's spacing throughout the floor sequence. */
import { HALFWAY_LIFT_POSE } from './folds.ts';
import { CLOSING_KEYFRAMES, OPENING_KEYFRAMES } from './half-sun-salutation.ts';
import {
  FINGERTIPS_LIFTED,
  FINGERTIP_FOLD,
  FINGERTIP_LUNGE,
  LEFT_FOOT_BESIDE_RIGHT,
  LEFT_FOOT_MIDSTEP,
  RIGHT_FOOT_BEHIND_HANDS,
  RIGHT_FOOT_BETWEEN_HANDS,
  RIGHT_FOOT_MIDSTEP,
  STANDING_Z,
} from './salutation-steps.ts';
import { translatePose } from './translation.ts';
import type { FlowExercise, Keyframe } from '../../motion/exercise-format.ts';
import { type Limb, type Pose, createArms, createLegs } from '../../motion/pose-format.ts';
import { DOWNWARD_DOG } from '../kneeling/downward-dog.ts';
import { HANDS_AND_KNEES } from '../kneeling/hands-and-knees.ts';
import { createFootOrientation, createKneelingLeg, createTuckedFoot } from '../kneeling/limbs.ts';
import { PLANK } from '../kneeling/plank.ts';
import { COBRA, PRONE_HANDS_DOWN } from '../prone/backbends.ts';

/** Must equal the position of the ball of the foot in `PLANK`. */
const BALL_POSITION: [number, number] = [10, -76];
const KNEE_Z = -32;
const KNEELING_LEG = createKneelingLeg(KNEE_Z);
const TUCKED_KNEELING_LEG: Limb = {
  ...KNEELING_LEG,
  ...createTuckedFoot(BALL_POSITION, 84),
  jointHeight: 2.9,
};
/** The foot clears the mat while the toes tuck or untuck. */
const LIFTED_KNEELING_LEG: Limb = {
  ...TUCKED_KNEELING_LEG,
  ...createFootOrientation(114),
  target: [10, 22, KNEE_Z - 36.5],
  curl: -35,
};

const KNEES_DOWN: Pose = {
  ...HANDS_AND_KNEES,
  position: [0, 31, -1],
  pelvis: { pitch: 54 },
  lumbar: { pitch: 14 },
  ...createLegs(TUCKED_KNEELING_LEG),
};
const TOES_UNTUCKING: Pose = { ...KNEES_DOWN, ...createLegs(LIFTED_KNEELING_LEG) };
const KNEELING_PLANK: Pose = { ...KNEES_DOWN, ...createLegs(KNEELING_LEG) };

const HALF_LOWERED: Pose = {
  ...KNEELING_PLANK,
  position: [0, 21, 5.5],
  pelvis: { pitch: 70 },
  lumbar: { pitch: 8 },
  thoracic: { pitch: -4 },
  shoulders: { protraction: -5 },
  ...createArms(COBRA.leftArm),
};

const LONG_HANDS_AND_KNEES: Pose = {
  ...HANDS_AND_KNEES,
  position: [0, 42, -16],
  ...createLegs(KNEELING_LEG),
};
const TOES_TUCKING: Pose = { ...LONG_HANDS_AND_KNEES, ...createLegs(LIFTED_KNEELING_LEG) };
const TOES_TUCKED: Pose = { ...LONG_HANDS_AND_KNEES, ...createLegs(TUCKED_KNEELING_LEG) };

const LONG_DOWNWARD_DOG: Pose = {
  ...DOWNWARD_DOG,
  position: [0, 73, -26],
  pelvis: { pitch: 118 },
  ...createLegs({ ...DOWNWARD_DOG.leftLeg, ...createTuckedFoot(BALL_POSITION, 32) }),
};

function moveToFrontOfMat(keyframes: Keyframe[]): Keyframe[] {
  return keyframes.map((keyframe) => ({
    ...keyframe,
    pose: translatePose(keyframe.pose, STANDING_Z),
  }));
}

/** 12 s to 20 s. */
const STEP_BACK_KEYFRAMES: Keyframe[] = [
  { pose: translatePose(HALFWAY_LIFT_POSE, STANDING_Z), duration: 1.75 },
  { pose: FINGERTIP_FOLD, duration: 0.75 },
  { pose: LEFT_FOOT_BESIDE_RIGHT, duration: 0.75, waypoint: true },
  { pose: LEFT_FOOT_MIDSTEP, duration: 0.75, waypoint: true },
  { pose: FINGERTIP_LUNGE, duration: 0.75 },
  { pose: RIGHT_FOOT_BETWEEN_HANDS, duration: 0.75, waypoint: true },
  { pose: RIGHT_FOOT_BEHIND_HANDS, duration: 0.75, waypoint: true },
  { pose: RIGHT_FOOT_MIDSTEP, duration: 0.75, waypoint: true },
  { pose: PLANK, duration: 1 },
];

/** 20 s to 30 s. */
const LOWER_TO_COBRA_KEYFRAMES: Keyframe[] = [
  { pose: { ...PLANK, breath: 1 }, duration: 1.5 },
  { pose: KNEES_DOWN, duration: 0.5 },
  { pose: TOES_UNTUCKING, duration: 0.5, waypoint: true },
  { pose: KNEELING_PLANK, duration: 1.75 },
  { pose: HALF_LOWERED, duration: 1.75, waypoint: true },
  { pose: PRONE_HANDS_DOWN, duration: 2.75 },
  { pose: COBRA, duration: 1.25 },
];

/** 30 s to 44 s. */
const DOWNWARD_DOG_KEYFRAMES: Keyframe[] = [
  { pose: COBRA, duration: 1 },
  { pose: HALF_LOWERED, duration: 1.75, waypoint: true },
  { pose: LONG_HANDS_AND_KNEES, duration: 0.5 },
  { pose: TOES_TUCKING, duration: 0.5, waypoint: true },
  { pose: TOES_TUCKED, duration: 2.25 },
  { pose: LONG_DOWNWARD_DOG, duration: 4 },
  { pose: { ...LONG_DOWNWARD_DOG, breath: 1 }, duration: 4 },
];

/** 44 s to 52 s. */
const STEP_FORWARD_KEYFRAMES: Keyframe[] = [
  { pose: LONG_DOWNWARD_DOG, duration: 1.25 },
  { pose: RIGHT_FOOT_MIDSTEP, duration: 0.75, waypoint: true },
  { pose: RIGHT_FOOT_BEHIND_HANDS, duration: 0.75, waypoint: true },
  { pose: RIGHT_FOOT_BETWEEN_HANDS, duration: 0.5, waypoint: true },
  { pose: FINGERTIP_LUNGE, duration: 1 },
  { pose: LEFT_FOOT_MIDSTEP, duration: 1, waypoint: true },
  { pose: LEFT_FOOT_BESIDE_RIGHT, duration: 0.75, waypoint: true },
  { pose: FINGERTIP_FOLD, duration: 1 },
  { pose: FINGERTIPS_LIFTED, duration: 1, waypoint: true },
];

export const SUN_SALUTATION: FlowExercise = {
  motion: 'flow',
  view: 'side',
  camera: { azimuth: 72 },
  matLength: 200,
  keyframes: [
    ...moveToFrontOfMat(OPENING_KEYFRAMES),
    ...STEP_BACK_KEYFRAMES,
    ...LOWER_TO_COBRA_KEYFRAMES,
    ...DOWNWARD_DOG_KEYFRAMES,
    ...STEP_FORWARD_KEYFRAMES,
    ...moveToFrontOfMat(CLOSING_KEYFRAMES),
  ],
  posterTime: 4,
};

import { WRIST_Z, createHandsAndKnees } from './hands-and-knees.ts';
import {
  createFootOrientation,
  createForwardArm,
  createSupportArm,
  createTuckedFoot,
} from './limbs.ts';
import type { Exercise } from '../../motion/exercise-format.ts';
import { type Pose, createArms, createLegs } from '../../motion/pose-format.ts';

const KNEE_Z = -6;
const BALL_POSITION: [number, number] = [10, -48.5];

export const DOWNWARD_DOG: Pose = {
  position: [0, 81, -18],
  pelvis: { pitch: 124 },
  lumbar: { pitch: 24 },
  thoracic: { pitch: -13 },
  neck: { pitch: 5 },
  ...createArms({ ...createForwardArm(WRIST_Z), flexion: 4 }),
  ...createLegs({ ...createTuckedFoot(BALL_POSITION, 14), flexion: 6, pole: [0, -0.5, 1] }),
};

/** The wrists are slightly ahead of the shoulders, which gives Downward Dog its length without a step. */
const START: Pose = {
  ...createHandsAndKnees(KNEE_Z),
  position: [0, 45.3, KNEE_Z + 2],
  ...createArms(createSupportArm(WRIST_Z)),
};

const FEET_LIFTED: Pose = {
  ...START,
  ...createLegs({
    ...START.leftLeg,
    ...createFootOrientation(122),
    target: [10, 19.5, KNEE_Z - 37.7],
    jointHeight: 2.6,
    curl: -35,
  }),
};

const TOES_TUCKED: Pose = {
  ...START,
  ...createLegs({ ...START.leftLeg, ...createTuckedFoot(BALL_POSITION, 82), jointHeight: 2.7 }),
};

const HIPS_RISING: Pose = {
  ...DOWNWARD_DOG,
  position: [0, 65, -16],
  pelvis: { pitch: 96 },
  neck: { pitch: -2 },
  ...createLegs({ ...createTuckedFoot(BALL_POSITION, 52), pole: [0, -0.7, 1] }),
};

export const DOWNWARD_DOG_EXERCISE: Exercise = {
  motion: 'hold',
  view: 'side',
  matLength: 165,
  entry: [
    { pose: START, duration: 0.6 },
    { pose: FEET_LIFTED, duration: 0.5, waypoint: true },
    { pose: TOES_TUCKED, duration: 1.4 },
    { pose: HIPS_RISING, duration: 1.5, waypoint: true },
  ],
  pose: DOWNWARD_DOG,
};

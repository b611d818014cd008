import { createFootOrientation, createKneelingLeg, createSupportArm } from './limbs.ts';
import type { Exercise } from '../../motion/exercise-format.ts';
import { type Pose, createArms, createLegs } from '../../motion/pose-format.ts';

/** Shared by `HANDS_AND_KNEES`, Plank, Downward Dog and Cobra, so that a flow keeps the hands planted. */
export const WRIST_Z = 46;
const KNEE_TO_WRIST_DISTANCE = 44;

/** Returns the pose with a flat back, the wrists under the shoulders and the knees under the hips. */
export function createHandsAndKnees(kneeZ: number): Pose {
  return {
    position: [0, 45.3, kneeZ],
    pelvis: { pitch: 66 },
    lumbar: { pitch: 22 },
    thoracic: { pitch: -8 },
    neck: { pitch: -5 },
    ...createArms(createSupportArm(kneeZ + KNEE_TO_WRIST_DISTANCE)),
    ...createLegs(createKneelingLeg(kneeZ)),
    contacts: ['leftKnee', 'rightKnee'],
  };
}

export const HANDS_AND_KNEES = createHandsAndKnees(WRIST_Z - KNEE_TO_WRIST_DISTANCE);

const CAT_COW_BASE: Pose = { ...HANDS_AND_KNEES, ...createArms(createSupportArm(WRIST_Z - 4)) };

const COW: Pose = {
  ...CAT_COW_BASE,
  pelvis: { pitch: 99 },
  lumbar: { pitch: -13 },
  thoracic: { pitch: -25 },
  neck: { pitch: -38 },
  shoulders: { elevation: -3, protraction: -6 },
  breath: 1,
};

const CAT: Pose = {
  ...CAT_COW_BASE,
  pelvis: { pitch: 28 },
  lumbar: { pitch: 53 },
  thoracic: { pitch: 34 },
  neck: { pitch: 28 },
  shoulders: { elevation: 4, protraction: 8 },
};

const BIRD_DOG: Pose = {
  ...HANDS_AND_KNEES,
  pelvis: { pitch: 70 },
  lumbar: { pitch: 17 },
  rightArm: { reach: [-0.04, 0.1, 1], pole: [-0.6, -1, 0], direction: [0, 0.1, 1], normal: 'left' },
  leftLeg: { ...createFootOrientation(112), reach: [0, 0.02, -1], flexion: 3, pole: 'down' },
  contacts: ['rightKnee'],
};

const BIRD_DOG_LIFT: Pose = {
  ...BIRD_DOG,
  pelvis: { pitch: 67 },
  lumbar: { pitch: 21 },
  rightArm: {
    reach: [-0.04, -1, 0.7],
    flexion: 85,
    pole: [-0.4, -1, -0.8],
    direction: [0, -0.1, 1],
    normal: [0.4, -1, 0],
  },
  leftLeg: { ...createFootOrientation(140), reach: [0, -0.14, -1], flexion: 62, pole: 'down' },
};

export const CAT_COW_EXERCISE: Exercise = {
  motion: 'flow',
  view: 'side',
  matLength: 150,
  keyframes: [
    { pose: CAT, duration: 4 },
    { pose: COW, duration: 4 },
  ],
  posterTime: 4,
};

export const BIRD_DOG_EXERCISE: Exercise = {
  motion: 'hold',
  sided: true,
  view: 'side',
  matLength: 165,
  entry: [
    { pose: HANDS_AND_KNEES, duration: 1.4 },
    { pose: BIRD_DOG_LIFT, duration: 1.6, waypoint: true },
  ],
  pose: BIRD_DOG,
};

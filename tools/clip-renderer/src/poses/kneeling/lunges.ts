import { createHandsAndKnees } from './hands-and-knees.ts';
import { createFootOrientation } from './limbs.ts';
import { createLoweredArm, createUprightKneel } from './upright-kneel.ts';
import type { Exercise, Keyframe } from '../../motion/exercise-format.ts';
import { type Pose, createArms } from '../../motion/pose-format.ts';
import { FORWARD_ARM, OVERHEAD_ARM } from '../standing/limbs.ts';

const STAGING = { view: 'side', matLength: 165 } as const;
const KNEE_Z = -14;
const KNEEL = createUprightKneel(0, KNEE_Z);

const TORSO_RISING: Pose = {
  ...KNEEL,
  position: [0, 45, KNEE_Z - 5],
  pelvis: { pitch: 36 },
  lumbar: { pitch: 14 },
  ...createArms({
    ...createLoweredArm([20, 28, KNEE_Z + 36]),
    direction: [0, -1, 0.9],
    normal: [-0.5, -0.9, -1],
  }),
};

/** The left hip lifts so that the knee and toes clear the mat as they pass under the pelvis. */
const KNEE_LIFTED: Pose = {
  ...KNEEL,
  position: [-1, 46.5, KNEE_Z],
  pelvis: { roll: -8 },
  lumbar: { pitch: 9, roll: 9 },
  leftLeg: { ...createFootOrientation(135), target: [11, 23, KNEE_Z - 17], pole: [0.1, -0.6, 1] },
  contacts: ['rightKnee'],
};

const FOOT_FORWARD: Pose = {
  ...KNEE_LIFTED,
  leftLeg: { ...createFootOrientation(25), target: [11, 21, KNEE_Z + 24], pole: [0.1, 0.6, 1] },
};

const FORWARD_STEP: Keyframe[] = [
  { pose: KNEEL, duration: 0.55 },
  { pose: KNEE_LIFTED, duration: 0.5, waypoint: true },
  { pose: FOOT_FORWARD, duration: 0.7, waypoint: true },
];

const FOOT_DOWN: Pose = {
  ...KNEEL,
  pelvis: { pitch: -4 },
  lumbar: { pitch: 11 },
  leftLeg: { ...createFootOrientation(0), target: [10, KNEE_Z + 60], pole: [0, 1, 1] },
  contacts: ['rightKnee'],
};

const ARMS_FORWARD: Pose = {
  ...FOOT_DOWN,
  position: [0, 44.3, KNEE_Z + 9],
  pelvis: {},
  lumbar: { pitch: 5 },
  thoracic: { pitch: -3 },
  ...createArms({ ...FORWARD_ARM, flexion: 16 }),
};

const LOW_LUNGE: Pose = {
  ...FOOT_DOWN,
  position: [0, 41, KNEE_Z + 17.5],
  pelvis: { pitch: 4 },
  lumbar: { pitch: -1 },
  thoracic: { pitch: -7 },
  ...createArms(OVERHEAD_ARM),
};

const HEEL_DOWN: Pose = {
  ...FOOT_DOWN,
  leftLeg: { ...createFootOrientation(-62), target: [10, KNEE_Z + 73.5], pole: [0, 1, 0.6] },
};

const HIPS_HINGING: Pose = {
  ...HEEL_DOWN,
  pelvis: { pitch: 22 },
  lumbar: { pitch: 17 },
  thoracic: { pitch: -3 },
  ...createArms({
    ...createLoweredArm([23, 34, KNEE_Z + 27]),
    direction: [0, -1, 0.35],
    normal: [-1, -0.3, -1],
  }),
};

const HALF_SPLIT: Pose = {
  ...HEEL_DOWN,
  pelvis: { pitch: 48.5 },
  lumbar: { pitch: 24 },
  thoracic: { pitch: -8 },
  neck: { pitch: -4 },
  ...createArms({
    target: [23, KNEE_Z + 44],
    pole: [0.4, 0, -1],
    direction: [0, -1, 0.85],
    normal: [0, -0.85, -1],
    curl: 16,
  }),
};

export const LOW_LUNGE_EXERCISE: Exercise = {
  ...STAGING,
  motion: 'hold',
  sided: true,
  entry: [
    { pose: createHandsAndKnees(KNEE_Z), duration: 0.6 },
    { pose: TORSO_RISING, duration: 0.65, waypoint: true },
    ...FORWARD_STEP,
    { pose: FOOT_DOWN, duration: 0.85 },
    { pose: ARMS_FORWARD, duration: 0.9, waypoint: true },
  ],
  pose: LOW_LUNGE,
};

export const HALF_SPLIT_EXERCISE: Exercise = {
  ...STAGING,
  motion: 'hold',
  sided: true,
  entry: [
    ...FORWARD_STEP,
    { pose: HEEL_DOWN, duration: 1 },
    { pose: HIPS_HINGING, duration: 1.25, waypoint: true },
  ],
  pose: HALF_SPLIT,
  // The default chest lift would take the fingertips off the mat.
  inhale: { neck: { pitch: -7 } },
};

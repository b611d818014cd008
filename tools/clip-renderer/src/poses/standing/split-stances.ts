/** Poses entered by stepping the right foot back from the front of the mat. */
import { FORWARD_ARM, HANGING_ARM, OVERHEAD_ARM, PARALLEL_LEG } from './limbs.ts';
import { translatePose } from './translation.ts';
import { NEUTRAL_STANCE } from './upright.ts';
import type { HoldExercise, Keyframe } from '../../motion/exercise-format.ts';
import { type Limb, type Pose, createArms, mirrorLimb } from '../../motion/pose-format.ts';
import { createTuckedFoot } from '../kneeling/limbs.ts';

const START_STANCE = translatePose(NEUTRAL_STANCE, 40);
const FRONT_LEG = START_STANCE.leftLeg;

/** Orientation of a right leg whose heel is down and whose toes turn out. */
const ANGLED_BACK_LEG = {
  pole: [-0.55, 0, 1],
  direction: [-0.85, 0, 1],
  normal: 'down',
} satisfies Partial<Limb>;

const FOOT_LIFTED: Pose = {
  ...START_STANCE,
  position: [5, 88, 37],
  pelvis: { pitch: 8 },
  leftLeg: { ...FRONT_LEG, flexion: 24 },
  rightLeg: { ...PARALLEL_LEG, target: [-9, 18, 31], direction: [0, -0.3, 1] },
};

const LUNGE_STEP: Pose = {
  ...START_STANCE,
  position: [4, 80, 22],
  pelvis: { pitch: 21 },
  neck: { pitch: -10 },
  leftLeg: { ...FRONT_LEG, flexion: 50 },
  rightLeg: { ...PARALLEL_LEG, target: [-9.5, 26, -27], direction: [0, -1, 0.6], curl: -15 },
};

const LUNGE_LANDING: Pose = {
  position: [0, 67.6, 1.2],
  pelvis: { pitch: 22 },
  lumbar: { pitch: -4 },
  neck: { pitch: -6 },
  ...createArms({
    ...FORWARD_ARM,
    reach: [0.2, -1, 0.3],
    pole: [0.4, -0.3, -1],
    direction: [0.1, -1, 0.4],
  }),
  leftLeg: { ...FRONT_LEG, flexion: 61 },
  rightLeg: { ...createTuckedFoot([-9.5, -60.1], 58), pole: 'front' },
};

const LUNGE_ARMS_FORWARD: Pose = {
  ...LUNGE_LANDING,
  position: [0, 67.1, 1.7],
  pelvis: { pitch: 14 },
  lumbar: { pitch: -6 },
  neck: { pitch: -3 },
  ...createArms(FORWARD_ARM),
  leftLeg: { ...FRONT_LEG, flexion: 62.5 },
};

const HIGH_LUNGE_POSE: Pose = {
  ...LUNGE_LANDING,
  position: [0, 66.5, 2.5],
  pelvis: { pitch: 11 },
  lumbar: { pitch: -7 },
  thoracic: { pitch: -6 },
  neck: { pitch: -2 },
  shoulders: { elevation: -4 },
  ...createArms(OVERHEAD_ARM),
  leftLeg: { ...FRONT_LEG, flexion: 64 },
};

const WARRIOR_1_STEP: Pose = {
  ...LUNGE_STEP,
  position: [4, 82, 24],
  leftLeg: { ...FRONT_LEG, flexion: 45 },
  rightLeg: { ...ANGLED_BACK_LEG, target: [-13, 21, -20], direction: [-0.5, -0.4, 1] },
};

const WARRIOR_1_LANDING: Pose = {
  ...LUNGE_LANDING,
  position: [0, 71.5, 3.5],
  pelvis: { pitch: 22, yaw: -8 },
  lumbar: { pitch: -4, yaw: 4 },
  thoracic: { yaw: 4 },
  leftLeg: { ...FRONT_LEG, flexion: 53 },
  rightLeg: { ...ANGLED_BACK_LEG, target: [-15, -50], flexion: 5 },
};

const WARRIOR_1_ARMS_FORWARD: Pose = {
  ...WARRIOR_1_LANDING,
  pelvis: { pitch: 13, yaw: -8 },
  ...createArms(FORWARD_ARM),
  leftLeg: { ...FRONT_LEG, flexion: 55 },
};

const WARRIOR_1_POSE: Pose = {
  ...WARRIOR_1_LANDING,
  pelvis: { pitch: 10, yaw: -8 },
  lumbar: { pitch: -6, yaw: 4 },
  thoracic: { pitch: -6, yaw: 4 },
  shoulders: { elevation: -4 },
  ...createArms(OVERHEAD_ARM),
  leftLeg: { ...FRONT_LEG, flexion: 56 },
};

const PYRAMID_STEP: Pose = {
  ...FOOT_LIFTED,
  position: [4, 86, 25],
  pelvis: { pitch: 10 },
  leftLeg: { ...FRONT_LEG, flexion: 28 },
  rightLeg: { ...ANGLED_BACK_LEG, target: [-11, 17, -6], direction: [-0.5, -0.3, 1] },
};

const PYRAMID_STANCE: Pose = {
  ...START_STANCE,
  position: [0, 82, 6],
  pelvis: { pitch: 6 },
  lumbar: { pitch: -4 },
  leftLeg: { ...FRONT_LEG, flexion: 7 },
  rightLeg: { ...ANGLED_BACK_LEG, target: [-12, -28], flexion: 5 },
};

const PYRAMID_HINGE: Pose = {
  ...PYRAMID_STANCE,
  position: [1.6, 82, 6],
  pelvis: { pitch: 65 },
  lumbar: { pitch: 25, roll: 5 },
  thoracic: { pitch: -9 },
  leftArm: { ...HANGING_ARM, reach: [-0.12, -1, -0.26], flexion: 55 },
  rightArm: mirrorLimb({ ...HANGING_ARM, reach: [-0.28, -1, -0.28], flexion: 42 }),
};

const PYRAMID_POSE: Pose = {
  ...PYRAMID_STANCE,
  position: [2, 82, 6],
  pelvis: { pitch: 73.5 },
  lumbar: { pitch: 28, roll: 6 },
  thoracic: { pitch: -11 },
  neck: { pitch: -3 },
  leftArm: {
    target: [15.5, 36.1, 34.7],
    pole: [0.7, 0.3, -1],
    direction: [0.06, -0.98, 0.21],
    normal: [-0.84, -0.14, -0.52],
    curl: 7,
  },
  rightArm: {
    target: [5, 36, 34.6],
    pole: [-0.7, 0.3, -1],
    direction: [0.04, -0.98, 0.17],
    normal: [0.89, -0.02, -0.45],
    curl: 2,
  },
};

/** Returns the keyframes from standing until the right foot lands. */
function createStepBackKeyframes(midstepPose: Pose): Keyframe[] {
  return [
    { pose: START_STANCE, duration: 0.5 },
    { pose: FOOT_LIFTED, duration: 0.75, waypoint: true },
    { pose: midstepPose, duration: 0.75, waypoint: true },
  ];
}

export const HIGH_LUNGE: HoldExercise = {
  motion: 'hold',
  view: 'side',
  camera: { azimuth: 70 },
  sided: true,
  entry: [
    ...createStepBackKeyframes(LUNGE_STEP),
    { pose: LUNGE_LANDING, duration: 1 },
    { pose: LUNGE_ARMS_FORWARD, duration: 1, waypoint: true },
  ],
  pose: HIGH_LUNGE_POSE,
};

export const WARRIOR_1: HoldExercise = {
  ...HIGH_LUNGE,
  entry: [
    ...createStepBackKeyframes(WARRIOR_1_STEP),
    { pose: WARRIOR_1_LANDING, duration: 1 },
    { pose: WARRIOR_1_ARMS_FORWARD, duration: 1, waypoint: true },
  ],
  pose: WARRIOR_1_POSE,
};

export const PYRAMID: HoldExercise = {
  motion: 'hold',
  view: 'side',
  sided: true,
  entry: [
    ...createStepBackKeyframes(PYRAMID_STEP),
    { pose: PYRAMID_STANCE, duration: 2 },
    { pose: PYRAMID_HINGE, duration: 0.5, waypoint: true },
  ],
  pose: PYRAMID_POSE,
};

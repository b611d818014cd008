/** Wide-stance poses with the left toes turned out. */
import { LEVEL_ARM, SWEEPING_ARM } from './limbs.ts';
import { TURNED_OUT_STANCE, TURN_OUT_KEYFRAMES } from './wide-stance.ts';
import type { HoldExercise } from '../../motion/exercise-format.ts';
import type { Pose } from '../../motion/pose-format.ts';

const WARRIOR_2_POSE: Pose = {
  ...TURNED_OUT_STANCE,
  position: [11.3, 68.5, 0],
  pelvis: { pitch: 2, roll: -3, yaw: 14 },
  lumbar: { roll: 3, yaw: -6 },
  thoracic: { pitch: -2, yaw: -7 },
  neck: { pitch: -3, yaw: 74 },
  leftLeg: { ...TURNED_OUT_STANCE.leftLeg, flexion: 60 },
};

const FRONT_PALM_UP: Pose = { ...WARRIOR_2_POSE, leftArm: SWEEPING_ARM };

const REVERSE_WARRIOR_POSE: Pose = {
  ...WARRIOR_2_POSE,
  pelvis: { pitch: 2, roll: -5, yaw: 14 },
  lumbar: { roll: -7, yaw: -6 },
  thoracic: { pitch: -4, roll: -13, yaw: -5 },
  neck: { pitch: -10, roll: -4, yaw: 42 },
  leftArm: {
    reach: [-0.5, 1, 0.1],
    flexion: 14,
    pole: [1, 0.5, 0.5],
    direction: [-0.75, 1, 0.06],
    normal: [-1, -0.75, 0],
  },
  rightArm: {
    target: [-14.8, 62.3, 4.3],
    pole: [-1, 0, -1.2],
    direction: [-0.68, -0.73, 0],
    normal: [0.73, -0.68, 0.08],
    curl: 13,
  },
};

const SIDE_ANGLE_MIDPOINT: Pose = {
  ...WARRIOR_2_POSE,
  pelvis: { pitch: 2, roll: 16, yaw: 12 },
  lumbar: { roll: 7, yaw: -6 },
  thoracic: { roll: 3, yaw: -8 },
  neck: { yaw: 25 },
  leftArm: {
    reach: [0.5, -0.75, 0.4],
    flexion: 60,
    pole: [0.3, -0.6, -1],
    direction: [0.35, -0.3, 1],
    normal: [-1, -0.6, 0],
    curl: 5,
  },
  rightArm: {
    reach: [-0.35, 1, 0.15],
    pole: [-1, -0.3, -0.1],
    direction: [-0.3, 1, 0.12],
    normal: [0.6, 0, 1],
  },
};

const SIDE_ANGLE_POSE: Pose = {
  ...WARRIOR_2_POSE,
  pelvis: { pitch: 3, roll: 33, yaw: 10 },
  lumbar: { roll: 8, yaw: -6 },
  thoracic: { roll: 3, yaw: -10 },
  neck: { yaw: -22 },
  leftArm: {
    target: [42, 64.5, 18],
    pole: [0.1, -1, -1],
    direction: [-0.25, -0.05, 1],
    normal: [-1, -0.4, 0],
    curl: 10,
  },
  rightArm: {
    reach: [1, 0.9, 0.08],
    pole: [-0.7, 0.8, 0.5],
    direction: [1, 0.82, 0.05],
    normal: [0.7, -1, 0],
  },
  leftLeg: { ...WARRIOR_2_POSE.leftLeg, flexion: 72 },
};

const TRIANGLE_REACH: Pose = {
  ...TURNED_OUT_STANCE,
  pelvis: { roll: 42, yaw: 8 },
  lumbar: { pitch: 3, roll: 7, yaw: -4 },
  thoracic: { roll: 2, yaw: -5 },
  neck: { roll: -2, yaw: -16 },
  leftArm: {
    ...LEVEL_ARM,
    reach: [0.5, -1, 0],
    flexion: 36,
    pole: [-0.5, -0.3, -1],
    direction: [1, -0.85, -0.1],
  },
  rightArm: {
    reach: [-0.3, 1, 0],
    pole: [-0.8, -0.3, -0.7],
    direction: [-0.3, 1, 0],
    normal: [-0.3, 0, 1],
  },
};

const TRIANGLE_POSE: Pose = {
  ...TURNED_OUT_STANCE,
  position: [-8, 73, -1],
  pelvis: { roll: 52, yaw: 8 },
  lumbar: { pitch: 4, roll: 9, yaw: -4 },
  thoracic: { roll: 3, yaw: -6 },
  neck: { roll: -3, yaw: -25 },
  leftArm: {
    target: [41.5, 32.2, -1.4],
    pole: [-0.6, 0, -1],
    direction: [0.7, -0.7, -0.13],
    normal: [-0.7, -0.7, 0],
    curl: 7,
  },
  rightArm: { reach: 'up', pole: [-1, 0, -0.6], direction: 'up', normal: 'front' },
};

export const WARRIOR_2: HoldExercise = {
  motion: 'hold',
  view: 'front',
  sided: true,
  entry: [...TURN_OUT_KEYFRAMES, { pose: TURNED_OUT_STANCE, duration: 2 }],
  pose: WARRIOR_2_POSE,
};

export const REVERSE_WARRIOR: HoldExercise = {
  ...WARRIOR_2,
  entry: [
    { pose: TURNED_OUT_STANCE, duration: 1.5 },
    { pose: FRONT_PALM_UP, duration: 2.25 },
  ],
  pose: REVERSE_WARRIOR_POSE,
};

export const SIDE_ANGLE: HoldExercise = {
  ...WARRIOR_2,
  entry: [
    { pose: TURNED_OUT_STANCE, duration: 1.5 },
    { pose: WARRIOR_2_POSE, duration: 1.25 },
    { pose: SIDE_ANGLE_MIDPOINT, duration: 1.25, waypoint: true },
  ],
  pose: SIDE_ANGLE_POSE,
};

export const TRIANGLE: HoldExercise = {
  ...WARRIOR_2,
  entry: [
    ...TURN_OUT_KEYFRAMES,
    { pose: TURNED_OUT_STANCE, duration: 1.85 },
    { pose: TRIANGLE_REACH, duration: 0.65, waypoint: true },
  ],
  pose: TRIANGLE_POSE,
};

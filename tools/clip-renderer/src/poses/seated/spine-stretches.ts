import { CROSS_LEGGED, CROSS_LEGGED_STAGING } from './cross-legged.ts';
import type { HoldExercise } from '../../motion/exercise-format.ts';
import type { Limb, Pose } from '../../motion/pose-format.ts';

const HAND_BESIDE_HIP: Limb = {
  target: [43, -12],
  pole: [0.3, 0, -1],
  direction: [1, 0, 0.5],
  normal: 'down',
};

const SIDE_BEND_MIDPOINT: Pose = {
  ...CROSS_LEGGED,
  lumbar: { pitch: 8, roll: 5 },
  thoracic: { roll: 4 },
  leftArm: { ...HAND_BESIDE_HIP, target: [46, 18, 1], direction: [1, -0.1, 0.8], curl: 8 },
  rightArm: {
    reach: [-1, 0.1, 0.3],
    flexion: 20,
    pole: [0, -0.6, -1],
    direction: [-1, 0.2, 0.4],
    normal: [0.3, 0, 1],
    curl: 6,
  },
};

export const SEATED_SIDE_BEND: HoldExercise = {
  ...CROSS_LEGGED_STAGING,
  motion: 'hold',
  sided: true,
  matLength: 134,
  entry: [
    { pose: CROSS_LEGGED, duration: 1.5 },
    { pose: SIDE_BEND_MIDPOINT, duration: 1.75, waypoint: true },
  ],
  pose: {
    ...CROSS_LEGGED,
    lumbar: { pitch: 8, roll: 16 },
    thoracic: { pitch: -2, roll: 19 },
    neck: { roll: 4 },
    leftArm: HAND_BESIDE_HIP,
    rightArm: {
      reach: [0.72, 1, 0.05],
      flexion: 26,
      pole: [-1, 0.6, 0.3],
      direction: [1, 0.55, 0],
      normal: [0.55, -1, 0],
      curl: 5,
    },
  },
};

const TWIST_MIDPOINT: Pose = {
  ...CROSS_LEGGED,
  lumbar: { pitch: 8, yaw: 4 },
  thoracic: { yaw: 14 },
  neck: { yaw: 10 },
  leftArm: {
    target: [41, 20, -6],
    pole: [-0.2, -0.2, -1],
    direction: [1, 0, 0.6],
    normal: 'down',
    curl: 10,
  },
  rightArm: {
    target: [-4, 33, 17],
    pole: [-1, -0.6, 0],
    direction: [1, -0.1, 0.8],
    normal: 'down',
    curl: 12,
  },
};

export const SEATED_TWIST: HoldExercise = {
  ...CROSS_LEGGED_STAGING,
  motion: 'hold',
  sided: true,
  matWidth: 84,
  camera: { azimuth: 24 },
  entry: [
    { pose: CROSS_LEGGED, duration: 1.25 },
    { pose: TWIST_MIDPOINT, duration: 1.75, waypoint: true },
  ],
  pose: {
    ...CROSS_LEGGED,
    lumbar: { pitch: 8, yaw: 13 },
    thoracic: { yaw: 34 },
    neck: { yaw: 32 },
    shoulders: { elevation: -3 },
    leftArm: { target: [20, -30], pole: [-0.6, 0, -1], direction: [1, -0.3, -0.5], normal: 'down' },
    rightArm: {
      target: [20, 28, 19],
      pole: [-0.6, -0.6, 1],
      direction: [1, -0.2, 0.15],
      normal: 'down',
      curl: 22,
    },
  },
};

import { CROSS_LEGGED, CROSS_LEGGED_STAGING } from './cross-legged.ts';
import type { FlowExercise, Keyframe } from '../../motion/exercise-format.ts';
import { type Limb, type Pose, createArms } from '../../motion/pose-format.ts';

const SHOULDER_ROLL_DURATION = 4;
const SHOULDER_ROLL_KEYFRAME_COUNT = 16;

function createNeckTilt(roll: number): Keyframe[] {
  const tilted: Pose = {
    ...CROSS_LEGGED,
    thoracic: { roll: roll / 12 },
    neck: { pitch: 3, roll },
    shoulders: { elevation: -3 },
  };
  return [
    { pose: CROSS_LEGGED, duration: 2.5 },
    { pose: tilted, duration: 1.25 },
    { pose: tilted, duration: 2.25 },
  ];
}

export const NECK_RELEASE: FlowExercise = {
  ...CROSS_LEGGED_STAGING,
  motion: 'flow',
  keyframes: [...createNeckTilt(34), ...createNeckTilt(-34)],
  posterTime: 2.5,
};

/** Returns a point on the shoulders' circle: forward at `phase` 0, then up, back and down. */
function createShoulderRollPose(phase: number): Pose {
  const [forward, upward] = [Math.cos(phase), Math.sin(phase)];
  return {
    ...CROSS_LEGGED,
    thoracic: { pitch: 1 + 4 * forward },
    neck: { pitch: -3 * forward },
    shoulders: { elevation: 8 + 13 * upward, protraction: 15 * forward },
    breath: (1 + upward) / 2,
  };
}

export const SHOULDER_ROLLS: FlowExercise = {
  ...CROSS_LEGGED_STAGING,
  motion: 'flow',
  camera: { azimuth: 28 },
  keyframes: Array.from({ length: SHOULDER_ROLL_KEYFRAME_COUNT }, (_, index) => ({
    pose: createShoulderRollPose(
      (2 * Math.PI * index) / SHOULDER_ROLL_KEYFRAME_COUNT - Math.PI / 4,
    ),
    duration: SHOULDER_ROLL_DURATION / SHOULDER_ROLL_KEYFRAME_COUNT,
    waypoint: true,
  })),
  posterTime: 1.5,
};

const FORWARD_ARM = {
  reach: [0.1, -0.12, 1],
  flexion: 8,
  pole: [0.7, -1, 0],
} satisfies Partial<Limb>;
const FINGERS_UP: Pose = {
  ...CROSS_LEGGED,
  ...createArms({ ...FORWARD_ARM, direction: [0, 1, 0.4], normal: [0, -0.4, 1] }),
};
const FINGERS_DOWN: Pose = {
  ...CROSS_LEGGED,
  ...createArms({ ...FORWARD_ARM, direction: [0, -1, 0.35], normal: [0, -0.35, -1], curl: 5 }),
};

export const WRIST_RELEASE: FlowExercise = {
  ...CROSS_LEGGED_STAGING,
  motion: 'flow',
  camera: { azimuth: 42 },
  keyframes: [
    { pose: FINGERS_DOWN, duration: 1.75 },
    { pose: FINGERS_UP, duration: 1.25 },
    { pose: FINGERS_UP, duration: 1.75 },
    { pose: FINGERS_DOWN, duration: 1.25 },
  ],
  posterTime: 2,
};

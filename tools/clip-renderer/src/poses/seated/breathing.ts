import { CROSS_LEGGED, CROSS_LEGGED_STAGING, HAND_ON_KNEE } from './cross-legged.ts';
import type { FlowExercise, Keyframe } from '../../motion/exercise-format.ts';
import { type Limb, type Pose, createArms, mirrorLimb } from '../../motion/pose-format.ts';

const EXHALED: Pose = {
  ...CROSS_LEGGED,
  thoracic: { pitch: 3 },
  neck: { pitch: 2 },
  shoulders: { elevation: -2 },
  eyes: 'closed',
};
const INHALED: Pose = {
  ...EXHALED,
  thoracic: { pitch: -4 },
  neck: { pitch: 0 },
  shoulders: { elevation: 3, protraction: -3 },
  breath: 1,
};

const HAND_ON_BELLY: Limb = {
  target: [15.5, 24.5, -4],
  pole: [1, -0.2, -0.6],
  direction: [-1, -0.2, 0.42],
  normal: [-0.4, 0, -1],
  curl: 7,
};
const HAND_ON_INHALED_BELLY: Limb = { ...HAND_ON_BELLY, target: [16.6, 24.8, -3.2] };
const HAND_ON_CHEST: Limb = {
  target: [8, 40.5, 4.4],
  pole: [1, -0.8, -0.1],
  direction: [-1, 0.55, -0.25],
  normal: [0, -0.4, -1],
  curl: 3,
};
const HAND_ON_INHALED_CHEST: Limb = { ...HAND_ON_CHEST, target: [8, 42.2, 3.8] };
const PALM_UP_ON_KNEE: Limb = {
  ...HAND_ON_KNEE,
  target: [27, 22.2, 17],
  pole: [0, -0.6, -1],
  direction: [0.25, -0.1, 1],
  normal: [-0.3, 1, 0.1],
  curl: 16,
};

function createBreathingExercise(azimuth: number, keyframes: Keyframe[]): FlowExercise {
  return {
    ...CROSS_LEGGED_STAGING,
    motion: 'flow',
    camera: { azimuth },
    arcAmplitude: 6,
    keyframes,
    posterTime: keyframes[0].duration,
  };
}

export const BELLY_BREATHING = createBreathingExercise(24, [
  { pose: { ...EXHALED, ...createArms(HAND_ON_BELLY) }, duration: 4 },
  {
    pose: { ...INHALED, ...createArms(HAND_ON_INHALED_BELLY), shoulders: EXHALED.shoulders },
    duration: 4,
  },
]);

export const EQUAL_BREATHING = createBreathingExercise(0, [
  { pose: EXHALED, duration: 5 },
  { pose: INHALED, duration: 5 },
]);

export const LONG_EXHALE = createBreathingExercise(-16, [
  {
    pose: { ...EXHALED, leftArm: HAND_ON_CHEST, rightArm: mirrorLimb(HAND_ON_BELLY) },
    duration: 4,
  },
  {
    pose: {
      ...INHALED,
      leftArm: HAND_ON_INHALED_CHEST,
      rightArm: mirrorLimb(HAND_ON_INHALED_BELLY),
    },
    duration: 6,
  },
]);

const PALMS_UP_EXHALED: Pose = { ...EXHALED, ...createArms(PALM_UP_ON_KNEE) };
const PALMS_UP_INHALED: Pose = { ...INHALED, ...createArms(PALM_UP_ON_KNEE) };

export const BOX_BREATHING = createBreathingExercise(0, [
  { pose: PALMS_UP_EXHALED, duration: 4 },
  { pose: PALMS_UP_INHALED, duration: 4 },
  { pose: PALMS_UP_INHALED, duration: 4 },
  { pose: PALMS_UP_EXHALED, duration: 4 },
]);

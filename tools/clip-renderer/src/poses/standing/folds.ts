/** Forward folds. */
import { HANGING_ARM, STANDING_LEG } from './limbs.ts';
import { translatePose } from './translation.ts';
import { NEUTRAL_STANCE } from './upright.ts';
import { WIDE_STANCE } from './wide-stance.ts';
import type { HoldExercise } from '../../motion/exercise-format.ts';
import { type Pose, createArms, createLegs } from '../../motion/pose-format.ts';

export const HIP_HINGE: Pose = {
  position: [0, 89, -7],
  pelvis: { pitch: 42 },
  lumbar: { pitch: 16 },
  thoracic: { pitch: -6 },
  ...createArms({ ...HANGING_ARM, reach: [0.04, -1, 0], flexion: 20 }),
  ...createLegs({ ...STANDING_LEG, flexion: 18 }),
};

export const FORWARD_FOLD_POSE: Pose = {
  position: [0, 87, -8],
  pelvis: { pitch: 83 },
  lumbar: { pitch: 35 },
  thoracic: { pitch: 14 },
  neck: { pitch: 27 },
  shoulders: { elevation: -4 },
  ...createArms({ ...HANGING_ARM, reach: [0, -1, 0.02], flexion: 42, direction: [0, -1, 0.55] }),
  ...createLegs({ ...STANDING_LEG, flexion: 26 }),
};

const HANDS_NEAR_SHINS: Pose = {
  position: [0, 88.5, -9],
  pelvis: { pitch: 67 },
  lumbar: { pitch: 26.5 },
  thoracic: { pitch: -12 },
  neck: { pitch: -4 },
  ...createArms({ ...HANGING_ARM, reach: [-0.03, -1, -0.4], flexion: 42, direction: 'down' }),
  ...createLegs({ ...STANDING_LEG, flexion: 20 }),
};

export const HALFWAY_LIFT_POSE: Pose = {
  position: [0, 88, -10],
  pelvis: { pitch: 73 },
  lumbar: { pitch: 29 },
  thoracic: { pitch: -13 },
  neck: { pitch: -5 },
  ...createArms({
    target: [11.8, 41.2, 9.8],
    pole: [0.6, 0.4, -1],
    direction: [0, -1, -0.21],
    normal: [-0.35, 0, -1],
    curl: 2,
  }),
  ...createLegs({ ...STANDING_LEG, flexion: 22 }),
};

/** At the back edge of the mat, so that the hands also land on it. */
const WIDE_FOLD_STANCE = translatePose(WIDE_STANCE, -21);

const HANDS_NEAR_FLOOR: Pose = {
  ...WIDE_FOLD_STANCE,
  position: [0, 76, -27],
  pelvis: { pitch: 91 },
  lumbar: { pitch: 26 },
  thoracic: { pitch: -4 },
  ...createArms({
    ...HANGING_ARM,
    reach: [0.03, -1, -0.06],
    flexion: 50,
    direction: [0, -0.3, 1],
    normal: 'down',
  }),
};

const WIDE_FOLD_POSE: Pose = {
  ...WIDE_FOLD_STANCE,
  position: [0, 76, -27],
  pelvis: { pitch: 98 },
  lumbar: { pitch: 28 },
  thoracic: { pitch: -5 },
  ...createArms({ target: [17, 11], pole: [0.4, 0, -1], direction: 'front', normal: 'down' }),
};

export const STANDING_FORWARD_FOLD: HoldExercise = {
  motion: 'hold',
  view: 'side',
  matLength: 140,
  entry: [
    { pose: NEUTRAL_STANCE, duration: 1.5 },
    { pose: HIP_HINGE, duration: 2, waypoint: true },
  ],
  pose: FORWARD_FOLD_POSE,
};

export const HALFWAY_LIFT: HoldExercise = {
  motion: 'hold',
  view: 'side',
  matLength: 140,
  entry: [
    { pose: NEUTRAL_STANCE, duration: 2.75 },
    { pose: HANDS_NEAR_SHINS, duration: 0.5, waypoint: true },
  ],
  pose: HALFWAY_LIFT_POSE,
};

export const WIDE_LEGGED_FOLD: HoldExercise = {
  motion: 'hold',
  view: 'front',
  camera: { azimuth: 42 },
  matWidth: 74,
  entry: [
    { pose: WIDE_FOLD_STANCE, duration: 3 },
    { pose: HANDS_NEAR_FLOOR, duration: 0.5, waypoint: true },
  ],
  pose: WIDE_FOLD_POSE,
};

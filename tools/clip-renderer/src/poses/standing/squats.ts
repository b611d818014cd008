/** Symmetric poses with both knees bent. */
import { FORWARD_ARM, PRAYER_ARM, RELAXED_ARM, STANDING_LEG, SWEEPING_ARM } from './limbs.ts';
import { NEUTRAL_STANCE } from './upright.ts';
import type { HoldExercise } from '../../motion/exercise-format.ts';
import { type Limb, type Pose, createArms, createLegs } from '../../motion/pose-format.ts';

const CHAIR_MIDPOINT: Pose = {
  position: [0, 84, -9],
  pelvis: { pitch: 16 },
  lumbar: { pitch: 4 },
  ...createArms({ ...FORWARD_ARM, reach: [0.1, -0.3, 1], direction: [0.04, -0.25, 1] }),
  ...createLegs({ ...STANDING_LEG, flexion: 44 }),
};

const CHAIR_POSE: Pose = {
  position: [0, 71, -18.5],
  pelvis: { pitch: 28 },
  lumbar: { pitch: 16 },
  thoracic: { pitch: -9 },
  neck: { pitch: -6 },
  shoulders: { elevation: -4 },
  ...createArms({
    reach: [0.12, 0.78, 0.63],
    pole: [1, -0.4, 0.5],
    direction: [0.05, 0.78, 0.63],
    normal: 'right',
  }),
  ...createLegs({ ...STANDING_LEG, flexion: 73 }),
};

const GODDESS_LEG: Limb = {
  target: [44, 0],
  pole: [1, 0, 0.4],
  direction: [1, 0, 0.7],
  normal: 'down',
};

const GODDESS_STANCE: Pose = {
  position: [0, 83, 0],
  ...createArms({ ...RELAXED_ARM, reach: [0.32, -1, 0.08], direction: [0.28, -1, 0.14] }),
  ...createLegs({ ...GODDESS_LEG, flexion: 5 }),
};

const GODDESS_ARMS_OUT: Pose = { ...GODDESS_STANCE, ...createArms(SWEEPING_ARM) };

const GODDESS_POSE: Pose = {
  position: [0, 69, -2],
  pelvis: { pitch: 5 },
  lumbar: { pitch: 4 },
  thoracic: { pitch: -4 },
  neck: { pitch: -3 },
  shoulders: { elevation: -6, protraction: -3 },
  ...createArms({
    reach: [27, 23.5, 5],
    flexion: 90,
    pole: [1, -1, 0.1],
    direction: 'up',
    normal: [-0.2, 0, 1],
  }),
  ...createLegs({ ...GODDESS_LEG, flexion: 59 }),
};

const GARLAND_LEG: Limb = {
  target: [20, 0],
  pole: [0.8, 0.2, 1],
  direction: [0.7, 0, 1],
  normal: 'down',
};

const GARLAND_STANCE: Pose = {
  position: [0, 89, 2],
  ...createArms({ ...PRAYER_ARM, target: [2.6, 116, 23] }),
  ...createLegs({ ...GARLAND_LEG, flexion: 5 }),
};

const GARLAND_MIDPOINT: Pose = {
  position: [0, 58, -17],
  pelvis: { pitch: 28 },
  lumbar: { pitch: 8 },
  thoracic: { pitch: -5 },
  neck: { pitch: -16 },
  ...createArms({ ...PRAYER_ARM, target: [2.6, 77, 26] }),
  ...createLegs({ ...GARLAND_LEG, flexion: 98 }),
};

const GARLAND_POSE: Pose = {
  position: [0, 25, -12.5],
  pelvis: { pitch: 14 },
  lumbar: { pitch: 20 },
  thoracic: { pitch: -8 },
  neck: { pitch: -22 },
  shoulders: { elevation: -3 },
  ...createArms({ ...PRAYER_ARM, target: [2.6, 47, 29], pole: [1, -0.8, 0.1] }),
  ...createLegs({ ...GARLAND_LEG, flexion: 145 }),
};

export const CHAIR: HoldExercise = {
  motion: 'hold',
  view: 'side',
  entry: [
    { pose: NEUTRAL_STANCE, duration: 1.5 },
    { pose: CHAIR_MIDPOINT, duration: 1.5, waypoint: true },
  ],
  pose: CHAIR_POSE,
};

export const GODDESS: HoldExercise = {
  motion: 'hold',
  view: 'front',
  entry: [
    { pose: GODDESS_STANCE, duration: 1.5 },
    { pose: GODDESS_ARMS_OUT, duration: 2 },
  ],
  pose: GODDESS_POSE,
};

export const GARLAND: HoldExercise = {
  motion: 'hold',
  view: 'front',
  camera: { azimuth: 18 },
  matLength: 120,
  entry: [
    { pose: GARLAND_STANCE, duration: 1.75 },
    { pose: GARLAND_MIDPOINT, duration: 1.75, waypoint: true },
  ],
  pose: GARLAND_POSE,
};

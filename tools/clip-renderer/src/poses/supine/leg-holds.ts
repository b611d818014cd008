import { KNEES_BENT, SUPINE_STAGING } from './knees-bent.ts';
import type { Exercise } from '../../motion/exercise-format.ts';
import { type Pose, createArms, createLegs } from '../../motion/pose-format.ts';
import { createFootOrientation } from '../kneeling/limbs.ts';

/** Deep hip flexion tilts the pelvis back and flattens the lower back on to the mat. */
export const PELVIS_TUCKED: Pose = {
  ...KNEES_BENT,
  position: [0, 10.2, 11],
  pelvis: { pitch: -118 },
  lumbar: { pitch: 31 },
  thoracic: { pitch: -2 },
  neck: { pitch: -2.5 },
  shoulders: {},
};

export const LEGS_LIFTED: Pose = {
  ...KNEES_BENT,
  position: [0, 9.8, 11.6],
  pelvis: { pitch: -111 },
  lumbar: { pitch: 23 },
  thoracic: { pitch: -2 },
  neck: { pitch: -1 },
  ...createArms({
    target: [29, 30, 7],
    pole: [1, -0.25, 0],
    direction: [-0.1, 0.8, 1],
    normal: [-1, -0.4, 0.2],
    curl: 6,
  }),
  ...createLegs({ ...createFootOrientation(-35), target: [9, 36, 46], pole: [0.03, 1, -0.5] }),
};

const KNEES_TO_CHEST: Pose = {
  ...PELVIS_TUCKED,
  ...createArms({
    target: [22.1, 40.9, -10.6],
    pole: [1, -0.4, 0.2],
    direction: [-0.82, 0.52, 0.24],
    normal: [-0.5, -0.85, 0.14],
    curl: 30,
  }),
  ...createLegs({ ...createFootOrientation(-40), target: [7, 35, 22], pole: [0.08, 0.5, -1] }),
};

const KNEES_DRAWN_IN: Pose = {
  ...PELVIS_TUCKED,
  ...createArms({
    ...KNEES_TO_CHEST.leftArm,
    target: [28, 42, -5],
    direction: [-0.4, 1, 0.4],
    curl: 10,
  }),
  ...createLegs({ ...KNEES_TO_CHEST.leftLeg, target: [8, 39, 30] }),
};

const HAPPY_BABY: Pose = {
  ...PELVIS_TUCKED,
  ...createArms({
    target: [33.5, 53, -18.6],
    pole: [0.85, -0.1, -0.5],
    direction: [0.31, 0.28, 0.91],
    normal: [-0.94, -0.06, 0.34],
    curl: 43,
  }),
  ...createLegs({
    target: [28, 72.5, -9],
    pole: [0.55, 0, -1],
    direction: [0.25, 0.05, -1],
    normal: 'up',
  }),
};

const SOLES_RISING: Pose = {
  ...PELVIS_TUCKED,
  ...createArms({ ...HAPPY_BABY.leftArm, target: [41, 42, -12], pole: [1, -0.6, -0.2], curl: 10 }),
  ...createLegs({
    target: [21, 68, 21],
    pole: [0.4, 0.3, -1],
    direction: [0.2, 1, -0.5],
    normal: [0, 0.5, 1],
  }),
};

export const KNEES_TO_CHEST_EXERCISE: Exercise = {
  ...SUPINE_STAGING,
  motion: 'hold',
  entry: [
    { pose: KNEES_BENT, duration: 1.4 },
    { pose: LEGS_LIFTED, duration: 1, waypoint: true },
    { pose: KNEES_DRAWN_IN, duration: 1.1, waypoint: true },
  ],
  pose: KNEES_TO_CHEST,
};

export const HAPPY_BABY_EXERCISE: Exercise = {
  ...SUPINE_STAGING,
  motion: 'hold',
  camera: { azimuth: 112, elevation: 20 },
  entry: [
    { pose: KNEES_BENT, duration: 1.4 },
    { pose: LEGS_LIFTED, duration: 1.1, waypoint: true },
    { pose: SOLES_RISING, duration: 1.25, waypoint: true },
  ],
  pose: HAPPY_BABY,
};

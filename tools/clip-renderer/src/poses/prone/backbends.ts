import type { Exercise } from '../../motion/exercise-format.ts';
import { type Limb, type Pose, createArms, createLegs } from '../../motion/pose-format.ts';
import { WRIST_Z } from '../kneeling/hands-and-knees.ts';
import { PALM_DOWN } from '../kneeling/limbs.ts';
import { POINTED_FOOT } from '../limb-presets.ts';

const STAGING = { view: 'side', matLength: 195 } as const;
const COBRA_ARM: Limb = { ...PALM_DOWN, target: [18, WRIST_Z], pole: [0.2, 0.3, -1] };
const SPHINX_ARM: Limb = { ...PALM_DOWN, target: [16, 74.5], pole: [0, -1, -1] };

export const PRONE_HANDS_DOWN: Pose = {
  position: [0, 10.2, 12],
  pelvis: { pitch: 88 },
  lumbar: { pitch: -2 },
  thoracic: { pitch: -2 },
  neck: { pitch: 10 },
  shoulders: { protraction: -12 },
  ...createArms({ ...COBRA_ARM, pole: [0.35, 1, -0.7] }),
  ...createLegs({ ...POINTED_FOOT, target: [10, -71], flexion: 2, rootHeight: 10.2, pole: 'down' }),
  contacts: ['pelvis'],
};

export const COBRA: Pose = {
  ...PRONE_HANDS_DOWN,
  pelvis: { pitch: 85 },
  lumbar: { pitch: -9 },
  thoracic: { pitch: -22 },
  neck: { pitch: -12 },
  shoulders: { elevation: -4, protraction: -10 },
  ...createArms(COBRA_ARM),
};

const SPHINX: Pose = {
  ...PRONE_HANDS_DOWN,
  pelvis: { pitch: 84 },
  lumbar: { pitch: -17 },
  thoracic: { pitch: -29 },
  neck: { pitch: -22 },
  shoulders: { elevation: -4, protraction: -5 },
  ...createArms({ ...SPHINX_ARM, jointHeight: 3.4 }),
  contacts: ['pelvis', 'leftElbow', 'rightElbow'],
};

const SPHINX_START: Pose = {
  ...PRONE_HANDS_DOWN,
  shoulders: {},
  ...createArms({ ...SPHINX_ARM, pole: [1, 0.1, -0.1] }),
};

const SPHINX_RISING: Pose = {
  ...SPHINX_START,
  pelvis: { pitch: 83 },
  lumbar: { pitch: -18 },
  thoracic: { pitch: -28 },
  neck: { pitch: -14 },
  ...createArms({ ...SPHINX_ARM, pole: [1, -0.12, -0.25] }),
};

const LOCUST_START: Pose = {
  ...PRONE_HANDS_DOWN,
  shoulders: {},
  ...createArms({
    target: [24, 8],
    pole: [0.6, 1, 0],
    direction: [0.1, 0, -1],
    normal: 'up',
    curl: 8,
  }),
};

const LOCUST: Pose = {
  ...COBRA,
  pelvis: { pitch: 90 },
  lumbar: { pitch: -16 },
  thoracic: { pitch: -20 },
  neck: { pitch: 2 },
  ...createArms({
    reach: [0.16, 0.06, -1],
    pole: [0.4, 1, 0],
    direction: [0.1, 0.06, -1],
    normal: 'right',
  }),
  ...createLegs({
    ...POINTED_FOOT,
    reach: [0, 0.16, -1],
    flexion: 2,
    pole: 'down',
    direction: [0, -0.25, -1],
  }),
};

export const COBRA_EXERCISE: Exercise = {
  ...STAGING,
  motion: 'hold',
  entry: [{ pose: PRONE_HANDS_DOWN, duration: 3 }],
  pose: COBRA,
};

export const SPHINX_EXERCISE: Exercise = {
  ...STAGING,
  motion: 'hold',
  matWidth: 90,
  entry: [
    { pose: SPHINX_START, duration: 2 },
    { pose: SPHINX_RISING, duration: 1.25 },
  ],
  pose: SPHINX,
};

export const LOCUST_EXERCISE: Exercise = {
  ...STAGING,
  motion: 'hold',
  entry: [{ pose: LOCUST_START, duration: 3 }],
  pose: LOCUST,
};

/** The Sun Salutation's steps between the fold and the poses on the hands and toes. */
import { HANGING_ARM, PARALLEL_LEG } from './limbs.ts';
import {
  type Limb,
  type Pose,
  createArms,
  createLegs,
  mirrorLimb,
} from '../../motion/pose-format.ts';
import { WRIST_Z } from '../kneeling/hands-and-knees.ts';
import { createFootOrientation } from '../kneeling/limbs.ts';
import { PLANK } from '../kneeling/plank.ts';

/** Ankle position while standing at the front of the mat. */
export const STANDING_Z = 37;

/** The fingertips touch the mat where those of the flat hand do. */
const FINGERTIP_ARM: Limb = {
  target: [19, WRIST_Z + 8],
  pole: [0.7, 0, -1],
  direction: [0, -1, 0.7],
  normal: 'down',
  curl: 4,
};
const FRONT_LEG: Limb = { ...PARALLEL_LEG, target: [9.5, STANDING_Z], pole: [0, 0.3, 1] };
const BACK_LEG: Limb = {
  ...PLANK.leftLeg,
  flexion: undefined,
  rootHeight: undefined,
  pole: [0, -1, 0.6],
};

function createLiftedLeg(height: number, z: number, footPitch: number): Limb {
  return { ...createFootOrientation(footPitch), target: [9.5, height, z], pole: [0, -0.4, 1] };
}

export const FINGERTIP_FOLD: Pose = {
  position: [0, 79, STANDING_Z - 16],
  pelvis: { pitch: 82 },
  lumbar: { pitch: 30 },
  thoracic: { pitch: 2 },
  neck: { pitch: -5 },
  ...createArms(FINGERTIP_ARM),
  ...createLegs(FRONT_LEG),
};

export const FINGERTIPS_LIFTED: Pose = {
  ...FINGERTIP_FOLD,
  position: [0, 84, STANDING_Z - 12],
  lumbar: { pitch: 32.5 },
  thoracic: { pitch: 8 },
  neck: { pitch: 11 },
  ...createArms({ ...HANGING_ARM, reach: [0.03, -1, -0.1], flexion: 52, direction: [0, -1, 0.6] }),
};

export const LEFT_FOOT_BESIDE_RIGHT: Pose = {
  ...FINGERTIP_FOLD,
  position: [-2, 76, STANDING_Z - 19],
  pelvis: { pitch: 78 },
  leftLeg: createLiftedLeg(19, STANDING_Z - 18, 25),
};

export const LEFT_FOOT_MIDSTEP: Pose = {
  ...FINGERTIP_FOLD,
  position: [-2, 67, 7],
  pelvis: { pitch: 65 },
  leftLeg: createLiftedLeg(28, -40, 70),
};

export const FINGERTIP_LUNGE: Pose = {
  ...FINGERTIP_FOLD,
  position: [0, 55, -3],
  pelvis: { pitch: 53 },
  lumbar: { pitch: 28 },
  thoracic: { pitch: 3 },
  neck: { pitch: -10 },
  leftLeg: BACK_LEG,
};

export const RIGHT_FOOT_BETWEEN_HANDS: Pose = {
  ...FINGERTIP_LUNGE,
  position: [0, 62, -7],
  pelvis: { pitch: 57.5 },
  lumbar: { pitch: 32 },
  thoracic: { pitch: 6 },
  rightLeg: mirrorLimb(createLiftedLeg(13.5, STANDING_Z - 12, 0)),
};

export const RIGHT_FOOT_BEHIND_HANDS: Pose = {
  ...FINGERTIP_LUNGE,
  position: [0, 69, -12],
  pelvis: { pitch: 64 },
  lumbar: { pitch: 36 },
  thoracic: { pitch: 10 },
  rightLeg: mirrorLimb(createLiftedLeg(18.5, -6, 30)),
};

export const RIGHT_FOOT_MIDSTEP: Pose = {
  ...PLANK,
  position: [0, 62, -8],
  pelvis: { pitch: 80 },
  lumbar: { pitch: 24 },
  thoracic: { pitch: 0 },
  rightLeg: mirrorLimb(createLiftedLeg(28, -44, 78)),
  leftLeg: BACK_LEG,
};

import { createKneelingLeg } from './limbs.ts';
import { type Limb, type Pose, type Triple, mirrorLimb } from '../../motion/pose-format.ts';
import { RELAXED_ARM } from '../standing/limbs.ts';

/** Returns a relaxed left arm whose wrist is at `target`, without constraining the pelvis. */
export function createLoweredArm(target: Triple): Limb {
  return { ...RELAXED_ARM, target, flexion: undefined };
}

/** Only the right knee constrains the pelvis, so that the left leg is free to step. */
export function createUprightKneel(centerX: number, kneeZ: number): Pose {
  return {
    position: [centerX, 45.3, kneeZ],
    lumbar: { pitch: 3 },
    leftArm: createLoweredArm([24 + centerX, 41.5, kneeZ + 7]),
    rightArm: mirrorLimb(createLoweredArm([24 - centerX, 41.5, kneeZ + 7])),
    leftLeg: { ...createKneelingLeg(kneeZ, centerX + 10), jointHeight: undefined },
    rightLeg: createKneelingLeg(kneeZ, centerX - 10),
    contacts: ['leftKnee', 'rightKnee'],
  };
}

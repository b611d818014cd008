import type { Limb, Pose } from '../../motion/pose-format.ts';

function translateLimb(limb: Limb, zOffset: number): Limb {
  if (!limb.target) return limb;
  const zIndex = limb.target.length - 1;
  const target = limb.target.with(zIndex, limb.target[zIndex] + zOffset) as Limb['target'];
  return { ...limb, target };
}

/** Returns `pose` moved along the z axis by `zOffset`. */
export function translatePose(pose: Pose, zOffset: number): Pose {
  const [x, y, z] = pose.position;
  return {
    ...pose,
    position: [x, y, z + zOffset],
    leftArm: translateLimb(pose.leftArm, zOffset),
    rightArm: translateLimb(pose.rightArm, zOffset),
    leftLeg: translateLimb(pose.leftLeg, zOffset),
    rightLeg: translateLimb(pose.rightLeg, zOffset),
  };
}

import type { Limb } from '../motion/pose-format.ts';

/** Foot orientation with the instep on the mat. */
export const POINTED_FOOT = {
  direction: [0, -0.5, -1],
  normal: 'up',
  curl: 2,
} satisfies Partial<Limb>;

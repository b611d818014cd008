/** Left limbs shared by the standing poses. `mirrorLimb` gives the right limb. */
import type { Limb } from '../../motion/pose-format.ts';

export const RELAXED_ARM: Limb = {
  reach: [0.19, -1, 0.05],
  flexion: 16,
  pole: [0.4, 0, -1],
  direction: [0.08, -1, 0.14],
  normal: 'right',
  curl: 10,
};

/** Orientation of an arm that hangs from a torso leaning forward. */
export const HANGING_ARM = {
  pole: [0.5, 0, -1],
  direction: [0, -1, 0.15],
  normal: [-0.6, 0, -1],
  curl: 8,
} satisfies Partial<Limb>;

export const PALM_FORWARD_ARM: Limb = {
  reach: [0.26, -1, 0.04],
  flexion: 8,
  pole: 'back',
  direction: [0.32, -1, 0.08],
  normal: [-0.15, 0, 1],
  curl: 3,
};

/** At shoulder height with the palm turning up, halfway through a sweep overhead. */
export const SWEEPING_ARM: Limb = {
  reach: [1, 0, 0.2],
  flexion: 8,
  pole: [0, -1, -0.7],
  direction: [1, 0.05, 0.2],
  normal: [0, 1, 0.6],
  curl: 3,
};

export const OVERHEAD_ARM: Limb = {
  reach: [0.14, 1, 0.06],
  pole: [1, 0, 0.6],
  direction: [0.06, 1, 0.05],
  normal: 'right',
};

export const FORWARD_ARM: Limb = {
  reach: [0.1, -0.1, 1],
  flexion: 8,
  pole: [0.5, -1, 0],
  direction: [0.04, -0.03, 1],
  normal: 'right',
  curl: 4,
};

/** Out to the side at shoulder height, palm down. */
export const LEVEL_ARM: Limb = {
  reach: 'left',
  pole: [0, -0.3, -1],
  direction: 'left',
  normal: 'down',
};

/** Arm orientation with the palms together, for a wrist `target` at x = 2.6. */
export const PRAYER_ARM = {
  pole: [1, -0.8, -0.1],
  direction: [0, 1, 0.3],
  normal: 'right',
} satisfies Partial<Limb>;

/** Leg orientation with the sole flat and both the kneecap and the toes pointing along +z. */
export const PARALLEL_LEG = {
  pole: 'front',
  direction: 'front',
  normal: 'down',
} satisfies Partial<Limb>;

export const STANDING_LEG: Limb = { ...PARALLEL_LEG, target: [9.5, 0], flexion: 4 };

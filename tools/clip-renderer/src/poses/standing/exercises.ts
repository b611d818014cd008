import { TREE, WARRIOR_3 } from './balances.ts';
import { HALFWAY_LIFT, STANDING_FORWARD_FOLD, WIDE_LEGGED_FOLD } from './folds.ts';
import { HALF_SUN_SALUTATION } from './half-sun-salutation.ts';
import { REVERSE_WARRIOR, SIDE_ANGLE, TRIANGLE, WARRIOR_2 } from './lateral-poses.ts';
import { HIGH_LUNGE, PYRAMID, WARRIOR_1 } from './split-stances.ts';
import { CHAIR, GARLAND, GODDESS } from './squats.ts';
import { SUN_SALUTATION } from './sun-salutation.ts';
import { ARM_SWEEPS, MOUNTAIN, STANDING_SIDE_BEND } from './upright.ts';
import type { Exercise } from '../../motion/exercise-format.ts';

export const STANDING_EXERCISES: Record<string, Exercise> = {
  arm_sweeps: ARM_SWEEPS,
  chair: CHAIR,
  garland: GARLAND,
  goddess: GODDESS,
  half_sun_salutation: HALF_SUN_SALUTATION,
  halfway_lift: HALFWAY_LIFT,
  high_lunge: HIGH_LUNGE,
  mountain: MOUNTAIN,
  pyramid: PYRAMID,
  reverse_warrior: REVERSE_WARRIOR,
  side_angle: SIDE_ANGLE,
  standing_forward_fold: STANDING_FORWARD_FOLD,
  standing_side_bend: STANDING_SIDE_BEND,
  sun_salutation: SUN_SALUTATION,
  tree: TREE,
  triangle: TRIANGLE,
  warrior_1: WARRIOR_1,
  warrior_2: WARRIOR_2,
  warrior_3: WARRIOR_3,
  wide_legged_fold: WIDE_LEGGED_FOLD,
};

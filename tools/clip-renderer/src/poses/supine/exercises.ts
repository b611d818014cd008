import { FIGURE_FOUR_EXERCISE } from './figure-four.ts';
import {
  BRIDGE_EXERCISE,
  CONSTRUCTIVE_REST_EXERCISE,
  PELVIC_TILTS_EXERCISE,
} from './knees-bent.ts';
import { HAPPY_BABY_EXERCISE, KNEES_TO_CHEST_EXERCISE } from './leg-holds.ts';
import { FINAL_RELAXATION_EXERCISE, SUPINE_TWIST_EXERCISE } from './relaxations.ts';
import type { Exercise } from '../../motion/exercise-format.ts';

export const SUPINE_EXERCISES: Record<string, Exercise> = {
  constructive_rest: CONSTRUCTIVE_REST_EXERCISE,
  pelvic_tilts: PELVIC_TILTS_EXERCISE,
  bridge: BRIDGE_EXERCISE,
  figure_four: FIGURE_FOUR_EXERCISE,
  knees_to_chest: KNEES_TO_CHEST_EXERCISE,
  supine_twist: SUPINE_TWIST_EXERCISE,
  happy_baby: HAPPY_BABY_EXERCISE,
  final_relaxation: FINAL_RELAXATION_EXERCISE,
};

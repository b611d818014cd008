import { COBRA_EXERCISE, LOCUST_EXERCISE, SPHINX_EXERCISE } from './backbends.ts';
import type { Exercise } from '../../motion/exercise-format.ts';

export const PRONE_EXERCISES: Record<string, Exercise> = {
  cobra: COBRA_EXERCISE,
  sphinx: SPHINX_EXERCISE,
  locust: LOCUST_EXERCISE,
};

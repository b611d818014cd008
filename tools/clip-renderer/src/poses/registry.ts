import type { Exercise } from '../motion/exercise-format.ts';
import { KNEELING_EXERCISES } from './kneeling/exercises.ts';
import { PRONE_EXERCISES } from './prone/exercises.ts';
import { SEATED_EXERCISES } from './seated/exercises.ts';
import { STANDING_EXERCISES } from './standing/exercises.ts';
import { SUPINE_EXERCISES } from './supine/exercises.ts';

export const EXERCISES: Record<string, Exercise> = {
  ...STANDING_EXERCISES,
  ...KNEELING_EXERCISES,
  ...PRONE_EXERCISES,
  ...SEATED_EXERCISES,
  ...SUPINE_EXERCISES,
};

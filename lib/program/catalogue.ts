import type { Exercise } from '@/lib/program/exercise';
import { BREATHING_EXERCISES } from '@/lib/program/exercises/breathing';
import { COOL_DOWNS } from '@/lib/program/exercises/cool-downs';
import { FLOOR_POSES } from '@/lib/program/exercises/floor-poses';
import { FLOOR_WARM_UPS } from '@/lib/program/exercises/floor-warm-ups';
import { KNEELING_POSES } from '@/lib/program/exercises/kneeling-poses';
import { SALUTATIONS } from '@/lib/program/exercises/salutations';
import { STANDING_POSES } from '@/lib/program/exercises/standing-poses';
import { STANDING_WARM_UPS } from '@/lib/program/exercises/standing-warm-ups';
import { SUPINE_COOL_DOWNS } from '@/lib/program/exercises/supine-cool-downs';
import { WARRIOR_POSES } from '@/lib/program/exercises/warrior-poses';

export const EXERCISES: Exercise[] = [
  ...FLOOR_WARM_UPS,
  ...STANDING_WARM_UPS,
  ...SALUTATIONS,
  ...STANDING_POSES,
  ...WARRIOR_POSES,
  ...KNEELING_POSES,
  ...FLOOR_POSES,
  ...BREATHING_EXERCISES,
  ...COOL_DOWNS,
  ...SUPINE_COOL_DOWNS,
];

export function getExercise(id: string): Exercise {
  const exercise = EXERCISES.find((candidate) => candidate.id === id);
  if (!exercise) throw new Error(`Unknown exercise id "${id}"`);
  return exercise;
}

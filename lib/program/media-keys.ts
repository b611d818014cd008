import type { Exercise } from '@/lib/program/exercise';
import { listDays } from '@/lib/program/list-days';
import { listSides } from '@/lib/program/sides';
import type { ProgramSource, Side } from '@/lib/program/types';

/** Returns `videoKey` without its last segment: "tree_left_hold" gives "tree_left". */
export function getPosterKey(videoKey: string): string {
  return videoKey.replace(/_[^_]+$/, '');
}

/** Returns the key of the clip that shows the way into `exercise`. */
export function getEntryVideoKey(exercise: Exercise, side: Side | null): string {
  return formatVideoKey(exercise, side, 'entry');
}

/** Returns the key of the clip that plays during `exercise`. */
export function getStepVideoKey(exercise: Exercise, side: Side | null): string {
  return formatVideoKey(exercise, side, 'hold');
}

export function getGuideVideoKey(exercise: Exercise): string {
  const [firstSide] = listSides(exercise);
  return getEntryVideoKey(exercise, firstSide);
}

/** Returns each video key that a step uses, once. Every intensity plays the same clips. */
export function listVideoKeys(program: ProgramSource): string[] {
  const steps = listDays(program, 'standard').flatMap((day) => day.steps);
  return [...new Set(steps.flatMap((step) => step.videoKey ?? []))];
}

function formatVideoKey(exercise: Exercise, side: Side | null, suffix: 'entry' | 'hold'): string {
  if (exercise.motion.type === 'flow') return `${exercise.id}_flow`;
  return side ? `${exercise.id}_${side}_${suffix}` : `${exercise.id}_${suffix}`;
}

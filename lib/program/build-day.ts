import { getExercise } from '@/lib/program/catalogue';
import { type DayPlan, listPlannedExercises } from '@/lib/program/day-plan';
import type { Exercise } from '@/lib/program/exercise';
import { buildExerciseStep } from '@/lib/program/exercise-step';
import { getGuideVideoKey, getPosterKey } from '@/lib/program/media-keys';
import { buildRestStep } from '@/lib/program/rest-step';
import { listSides } from '@/lib/program/sides';
import type { Day, Intensity, Step } from '@/lib/program/types';

/** Expands each sided exercise of `plan` to two steps and puts a rest between any two steps. */
export function buildDay(plan: DayPlan, intensity: Intensity): Day {
  const steps: Omit<Step, 'id'>[] = [];
  let previousExercise: Exercise | null = null;

  for (const planned of listPlannedExercises(plan)) {
    const exercise = getExercise(planned.exerciseId);
    for (const side of listSides(exercise)) {
      if (previousExercise) steps.push(buildRestStep(previousExercise, exercise, side, intensity));
      steps.push(buildExerciseStep(planned, side, intensity));
      previousExercise = exercise;
    }
  }

  return {
    index: plan.index,
    title: plan.title,
    level: plan.level,
    intention: plan.intention,
    focus: plan.focus,
    posterKey: getPosterKey(getGuideVideoKey(getExercise(plan.mainExerciseId))),
    steps: steps.map((step, index) => ({ id: `day-${plan.index}-step-${index + 1}`, ...step })),
  };
}

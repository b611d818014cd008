import { getExercise } from '@/lib/program/catalogue';
import type { Exercise } from '@/lib/program/exercise';
import { listDays } from '@/lib/program/list-days';
import { bundledProgram } from '@/lib/program/program';
import { type Day, INTENSITIES, type Intensity, type Step } from '@/lib/program/types';

type DayVariant = Day & { intensity: Intensity };
type ExerciseStep = Step & { exercise: Exercise };

const DAY_VARIANTS: DayVariant[] = INTENSITIES.flatMap((intensity) =>
  listDays(bundledProgram, intensity).map((day) => ({ ...day, intensity })),
);

export function listExerciseSteps(day: Day): ExerciseStep[] {
  return day.steps.flatMap((step) =>
    step.exerciseId ? { ...step, exercise: getExercise(step.exerciseId) } : [],
  );
}

/** Names each day, at each intensity, for which `isValid` is false. */
export function listDayViolations(isValid: (day: DayVariant) => boolean) {
  return DAY_VARIANTS.filter((day) => !isValid(day)).map(
    (day) => `day ${day.index}, ${day.intensity}`,
  );
}

/** Names each step, rests included, at each intensity, for which `isValid` is false. */
export function listStepViolations(
  isValid: (step: Step, index: number, day: DayVariant) => boolean,
) {
  return DAY_VARIANTS.flatMap((day) =>
    day.steps
      .filter((step, index) => !isValid(step, index, day))
      .map((step) => `${step.id}, ${day.intensity}, ${step.durationSec} s: ${step.instruction}`),
  );
}

export function listExerciseStepViolations(
  isValid: (step: ExerciseStep, index: number, day: DayVariant) => boolean,
) {
  return listStepViolations(
    (step, index, day) =>
      !step.exerciseId || isValid({ ...step, exercise: getExercise(step.exerciseId) }, index, day),
  );
}

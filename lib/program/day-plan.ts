import type { Day, ExerciseKind } from '@/lib/program/types';

const SECTION_ORDER: ExerciseKind[] = ['warmup', 'pose', 'breathing', 'cooldown'];

/** `durationSec` is per side, at the standard intensity. */
type PlanEntry = [exerciseId: string, durationSec: number];

export type DayPlan = Omit<Day, 'posterKey' | 'steps'> & {
  /** The exercise whose poster represents the day. */
  mainExerciseId: string;
  sections: Record<ExerciseKind, PlanEntry[]>;
};

export type PlannedExercise = { kind: ExerciseKind; exerciseId: string; durationSec: number };

export function listPlannedExercises(plan: DayPlan): PlannedExercise[] {
  return SECTION_ORDER.flatMap((kind) =>
    plan.sections[kind].map(([exerciseId, durationSec]) => ({ kind, exerciseId, durationSec })),
  );
}

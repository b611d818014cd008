import { buildDay } from '@/lib/program/build-day';
import { type DayPlan, listPlannedExercises } from '@/lib/program/day-plan';
import { FOUNDATIONS_DAYS } from '@/lib/program/days/1-foundations';
import { STANDING_STRONG_DAYS } from '@/lib/program/days/2-standing-strong';
import { HIPS_AND_HAMSTRINGS_DAYS } from '@/lib/program/days/3-hips-and-hamstrings';
import { FINDING_BALANCE_DAYS } from '@/lib/program/days/4-finding-balance';
import { CORE_AND_SPINE_DAYS } from '@/lib/program/days/5-core-and-spine';
import { FULL_FLOW_DAYS } from '@/lib/program/days/6-full-flow';
import { DAY_COUNT, type ProgramSource } from '@/lib/program/types';

export const PROGRAM_VERSION = 1;

export const STAGE_TITLES = [
  'Foundations',
  'Standing strong',
  'Hips and hamstrings',
  'Finding balance',
  'Core and spine',
  'Full flow',
] as const;

const DAY_PLANS: DayPlan[] = [
  ...FOUNDATIONS_DAYS,
  ...STANDING_STRONG_DAYS,
  ...HIPS_AND_HAMSTRINGS_DAYS,
  ...FINDING_BALANCE_DAYS,
  ...CORE_AND_SPINE_DAYS,
  ...FULL_FLOW_DAYS,
];

export const bundledProgram: ProgramSource = {
  getDay: (dayIndex, intensity) => buildDay(getDayPlan(dayIndex), intensity),
};

/** Returns the ids of the day's exercises that no earlier day contains, in order of practice. */
export function getNewExerciseIds(dayIndex: number): string[] {
  const knownIds = new Set(DAY_PLANS.slice(0, dayIndex - 1).flatMap(listExerciseIds));
  return listExerciseIds(getDayPlan(dayIndex)).filter((id) => !knownIds.has(id));
}

function listExerciseIds(plan: DayPlan): string[] {
  return [...new Set(listPlannedExercises(plan).map((planned) => planned.exerciseId))];
}

function getDayPlan(dayIndex: number): DayPlan {
  const plan = DAY_PLANS[dayIndex - 1];
  if (!plan) {
    throw new RangeError(`dayIndex must be an integer from 1 to ${DAY_COUNT}, got ${dayIndex}`);
  }
  return plan;
}

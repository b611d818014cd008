import { sumDurationSec } from '@/lib/program/sections';
import { DAY_COUNT, type Step } from '@/lib/program/types';
import type { Cycle, DayProgress, Progress } from '@/lib/progress/schema';

/** The state before the first cycle starts. It is never stored. */
export const EMPTY_PROGRESS: Progress = { cycles: [], days: [], achievements: [], latestLog: null };

export function startCycle(progress: Progress, cycleId: string, startedAt: string): Progress {
  const number = (progress.cycles.at(-1)?.number ?? 0) + 1;
  return {
    ...progress,
    cycles: [...progress.cycles, { id: cycleId, number, startedAt, completedAt: null }],
    days: Array.from({ length: DAY_COUNT }, (_, index) => ({
      cycleId,
      dayIndex: index + 1,
      state: 'pending',
      resumeStepIndex: 0,
      completedAt: null,
    })),
  };
}

export function getCurrentCycle(cycles: Cycle[]): Cycle {
  return cycles[cycles.length - 1];
}

export function markCycleCompleted(progress: Progress, completedAt: string): Progress {
  const completedCycle = { ...getCurrentCycle(progress.cycles), completedAt };
  return { ...progress, cycles: [...progress.cycles.slice(0, -1), completedCycle] };
}

/** Ignores a completed day, so that a replay changes neither its state nor its position. */
function updateDay(progress: Progress, dayIndex: number, changes: Partial<DayProgress>): Progress {
  if (progress.days[dayIndex - 1].state === 'completed') return progress;
  return {
    ...progress,
    days: progress.days.map((day) => (day.dayIndex === dayIndex ? { ...day, ...changes } : day)),
  };
}

export function markDayInProgress(
  progress: Progress,
  dayIndex: number,
  resumeStepIndex: number,
): Progress {
  const day = progress.days[dayIndex - 1];
  if (day.state === 'in_progress' && day.resumeStepIndex === resumeStepIndex) return progress;
  return updateDay(progress, dayIndex, { state: 'in_progress', resumeStepIndex });
}

export function markDayCompleted(
  progress: Progress,
  dayIndex: number,
  completedAt: string,
): Progress {
  return updateDay(progress, dayIndex, { state: 'completed', resumeStepIndex: 0, completedAt });
}

export function countCompletedDays(days: DayProgress[]): number {
  return days.filter((day) => day.state === 'completed').length;
}

/** Returns the first day that is not completed. Every later day is locked. */
export function getNextDayIndex(days: DayProgress[]): number {
  return days.find((day) => day.state !== 'completed')?.dayIndex ?? DAY_COUNT;
}

/** The saved index can exceed `stepCount` after an update shortens the day. */
export function getResumeStepIndex(day: DayProgress, stepCount: number): number {
  return Math.min(day.resumeStepIndex, stepCount - 1);
}

/** Returns the part of the day's time before its saved step, or null unless it is in progress. */
export function getResumeFraction(day: DayProgress, steps: Step[]): number | null {
  if (day.state !== 'in_progress') return null;
  const finishedSteps = steps.slice(0, getResumeStepIndex(day, steps.length));
  return sumDurationSec(finishedSteps) / sumDurationSec(steps);
}

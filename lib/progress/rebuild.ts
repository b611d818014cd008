import { DAY_COUNT } from '@/lib/program/types';
import { findNewUnlocks } from '@/lib/progress/achievements';
import {
  EMPTY_PROGRESS,
  markCycleCompleted,
  markDayCompleted,
  startCycle,
} from '@/lib/progress/cycle';
import { sortLogsByEnd, sumLogs } from '@/lib/progress/logs';
import type { Progress, SessionLog } from '@/lib/progress/schema';
import { getLongestStreak } from '@/lib/progress/streaks';

/**
 * Derives progress from the logs when none is stored: at first launch, or after the stored value
 * was quarantined. Achievements are dated `now`. `newCycleId` is used if no cycle is under way.
 */
export function rebuildProgress(logs: SessionLog[], newCycleId: string, now: string): Progress {
  let progress = EMPTY_PROGRESS;
  let completedDayCount = 0;
  for (const log of sortLogsByEnd(logs)) {
    if (log.cycleId !== progress.cycles.at(-1)?.id) {
      progress = startCycle(progress, log.cycleId, log.startedAt);
    }
    if (log.completed) {
      progress = markDayCompleted(progress, log.dayIndex, log.endedAt);
      if (log.dayIndex === DAY_COUNT) progress = markCycleCompleted(progress, log.endedAt);
      completedDayCount = Math.max(completedDayCount, log.dayIndex);
    }
  }
  const lastCycle = progress.cycles.at(-1);
  if (!lastCycle || lastCycle.completedAt) progress = startCycle(progress, newCycleId, now);

  const { sessionCount, activeSec } = sumLogs(logs);
  const streak = getLongestStreak(logs);
  const bestMetrics = { sessionCount, streak, completedDayCount, minutes: activeSec / 60 };
  return { ...progress, achievements: findNewUnlocks([], bestMetrics, now) };
}

import { DAY_COUNT } from '@/lib/program/types';
import { calculateMetrics, findNewUnlocks } from '@/lib/progress/achievements';
import { markCycleCompleted, markDayCompleted, startCycle } from '@/lib/progress/cycle';
import { listUnfinishedVisits, sumLogs } from '@/lib/progress/logs';
import type { AchievementId, Progress, SessionLog } from '@/lib/progress/schema';

/** Time and calories cover every visit that made up this run of the day. */
export type CompletionResult = {
  dayIndex: number;
  activeSec: number;
  calories: number;
  streak: number;
  newAchievementIds: AchievementId[];
};

/** Applies a completed `log`. `nextCycleId` is used if the log completes the last day. */
export function applyCompletion(
  previousProgress: Progress,
  previousLogs: SessionLog[],
  log: SessionLog,
  nextCycleId: string,
): { progress: Progress; result: CompletionResult } {
  const { cycleId, dayIndex, endedAt } = log;
  const isReplay = previousProgress.days[dayIndex - 1].state === 'completed';
  const earlierVisits = isReplay ? [] : listUnfinishedVisits(previousLogs, cycleId, dayIndex);
  const { activeSec, calories } = sumLogs([...earlierVisits, log]);

  const { cycles, days, achievements } = markDayCompleted(previousProgress, dayIndex, endedAt);
  const metrics = calculateMetrics(days, [...previousLogs, log], log.localDate);
  const newUnlocks = findNewUnlocks(achievements, metrics, endedAt);
  const progress = { cycles, days, achievements: [...achievements, ...newUnlocks], latestLog: log };

  return {
    progress:
      dayIndex === DAY_COUNT
        ? startCycle(markCycleCompleted(progress, endedAt), nextCycleId, endedAt)
        : progress,
    result: {
      dayIndex,
      activeSec,
      calories,
      streak: metrics.streak,
      newAchievementIds: newUnlocks.map((unlock) => unlock.id),
    },
  };
}

import { DAY_COUNT } from '@/lib/program/types';
import { countCompletedDays } from '@/lib/progress/cycle';
import { sumLogs } from '@/lib/progress/logs';
import {
  ACHIEVEMENT_IDS,
  type AchievementId,
  type AchievementUnlock,
  type DayProgress,
  type SessionLog,
} from '@/lib/progress/schema';
import { getCurrentStreak } from '@/lib/progress/streaks';
import type { LocalDate } from '@/lib/time/local-date';

export type Metrics = {
  sessionCount: number;
  streak: number;
  completedDayCount: number;
  minutes: number;
};

type AchievementDefinition = {
  title: string;
  rule: string;
  congratulation: string;
  metric: keyof Metrics;
  target: number;
};

export type Achievement = AchievementDefinition & {
  id: AchievementId;
  unlockedAt: string | null;
  /** The metric's value, at most `target`. */
  value: number;
};

export const ACHIEVEMENT_DEFINITIONS: Record<AchievementId, AchievementDefinition> = {
  first_session: {
    title: 'First session',
    rule: 'Complete your first session.',
    congratulation: 'You rolled out your mat and began.',
    metric: 'sessionCount',
    target: 1,
  },
  streak_3: {
    title: '3-day streak',
    rule: 'Practise three days in a row.',
    congratulation: 'You practised three days in a row.',
    metric: 'streak',
    target: 3,
  },
  streak_7: {
    title: '7-day streak',
    rule: 'Practise seven days in a row.',
    congratulation: 'You practised every day for a week.',
    metric: 'streak',
    target: 7,
  },
  day_10: {
    title: 'Day 10',
    rule: 'Complete the first ten days.',
    congratulation: 'You are a third of the way there.',
    metric: 'completedDayCount',
    target: 10,
  },
  day_20: {
    title: 'Day 20',
    rule: 'Complete the first twenty days.',
    congratulation: 'Twenty days done, ten to go.',
    metric: 'completedDayCount',
    target: 20,
  },
  day_30: {
    title: 'Day 30',
    rule: 'Complete the final day.',
    congratulation: 'You finished the final session.',
    metric: 'completedDayCount',
    target: 30,
  },
  minutes_300: {
    title: '300 minutes',
    rule: 'Spend 300 minutes on the mat.',
    congratulation: 'You have spent five hours on the mat.',
    metric: 'minutes',
    target: 300,
  },
  first_cycle: {
    title: 'First full cycle',
    rule: 'Follow the whole journey from start to finish.',
    congratulation: 'You followed the journey to its end.',
    metric: 'completedDayCount',
    target: DAY_COUNT,
  },
};

export function calculateMetrics(
  days: DayProgress[],
  logs: SessionLog[],
  today: LocalDate,
): Metrics {
  const { sessionCount, activeSec } = sumLogs(logs);
  return {
    sessionCount,
    streak: getCurrentStreak(logs, today),
    completedDayCount: countCompletedDays(days),
    minutes: Math.floor(activeSec / 60),
  };
}

/** Returns the achievements that `metrics` earn and `unlocks` does not hold yet. */
export function findNewUnlocks(
  unlocks: AchievementUnlock[],
  metrics: Metrics,
  unlockedAt: string,
): AchievementUnlock[] {
  return listAchievements(unlocks, metrics)
    .filter((achievement) => !achievement.unlockedAt && achievement.value === achievement.target)
    .map(({ id }) => ({ id, unlockedAt }));
}

export function listAchievements(unlocks: AchievementUnlock[], metrics: Metrics): Achievement[] {
  return ACHIEVEMENT_IDS.map((id) => {
    const definition = ACHIEVEMENT_DEFINITIONS[id];
    return {
      ...definition,
      id,
      unlockedAt: unlocks.find((unlock) => unlock.id === id)?.unlockedAt ?? null,
      value: Math.min(metrics[definition.metric], definition.target),
    };
  });
}

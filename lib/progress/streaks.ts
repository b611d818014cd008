import type { SessionLog } from '@/lib/progress/schema';
import { addCalendarDays, type LocalDate } from '@/lib/time/local-date';

/** Returns the days that have a completed session. */
export function getPractisedDates(logs: SessionLog[]): Set<LocalDate> {
  return new Set(logs.filter((log) => log.completed).map((log) => log.localDate));
}

export function hasPractisedOn(logs: SessionLog[], date: LocalDate): boolean {
  return logs.some((log) => log.completed && log.localDate === date);
}

/** A streak that ended yesterday is still alive, because today's session may follow. */
export function getCurrentStreak(logs: SessionLog[], today: LocalDate): number {
  const practisedDates = getPractisedDates(logs);
  let date = practisedDates.has(today) ? today : addCalendarDays(today, -1);
  let streak = 0;
  while (practisedDates.has(date)) {
    streak += 1;
    date = addCalendarDays(date, -1);
  }
  return streak;
}

export function getLongestStreak(logs: SessionLog[]): number {
  let longestStreak = 0;
  let streak = 0;
  let expectedDate: LocalDate | null = null;
  for (const date of [...getPractisedDates(logs)].sort()) {
    streak = date === expectedDate ? streak + 1 : 1;
    longestStreak = Math.max(longestStreak, streak);
    expectedDate = addCalendarDays(date, 1);
  }
  return longestStreak;
}

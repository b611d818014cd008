import { roundToMinutes } from '@/lib/format';
import { sortLogsByEnd, sumLogs } from '@/lib/progress/logs';
import type { SessionLog } from '@/lib/progress/schema';
import {
  addCalendarDays,
  getWeekStart,
  listWeekDates,
  type LocalDate,
} from '@/lib/time/local-date';

/** Each figure is rounded once, from the unrounded sum. */
export type WeekTotals = { sessions: number; minutes: number; calories: number };

export type DayActivity = { date: LocalDate; activeSec: number };

export type WeekReport = {
  /** Monday to Sunday. */
  days: DayActivity[];
  /** Newest first. */
  logs: SessionLog[];
  totals: WeekTotals;
  /** The difference from the week before; null if the history starts in this week. */
  change: WeekTotals | null;
};

function listWeekLogs(logs: SessionLog[], weekStart: LocalDate): SessionLog[] {
  const nextWeekStart = addCalendarDays(weekStart, 7);
  return logs.filter((log) => log.localDate >= weekStart && log.localDate < nextWeekStart);
}

function sumWeek(weekLogs: SessionLog[]): WeekTotals {
  const { sessionCount, activeSec, calories } = sumLogs(weekLogs);
  return {
    sessions: sessionCount,
    minutes: roundToMinutes(activeSec),
    calories: Math.round(calories),
  };
}

export function buildWeekReport(logs: SessionLog[], weekStart: LocalDate): WeekReport {
  const weekLogs = listWeekLogs(logs, weekStart);
  const totals = sumWeek(weekLogs);
  const previousTotals = sumWeek(listWeekLogs(logs, addCalendarDays(weekStart, -7)));
  const change = {
    sessions: totals.sessions - previousTotals.sessions,
    minutes: totals.minutes - previousTotals.minutes,
    calories: totals.calories - previousTotals.calories,
  };
  return {
    days: listWeekDates(weekStart).map((date) => ({
      date,
      activeSec: sumLogs(weekLogs.filter((log) => log.localDate === date)).activeSec,
    })),
    logs: sortLogsByEnd(weekLogs).reverse(),
    totals,
    change: logs.some((log) => log.localDate < weekStart) ? change : null,
  };
}

/** Returns the Monday of the first logged week, or of the current week if that is earlier. */
export function getFirstWeekStart(logs: SessionLog[], today: LocalDate): LocalDate {
  const firstDate = logs.reduce(
    (date, log) => (log.localDate < date ? log.localDate : date),
    today,
  );
  return getWeekStart(firstDate);
}

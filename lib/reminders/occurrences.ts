import {
  addCalendarDays,
  getIsoWeekday,
  getLocalDateTime,
  type LocalDate,
  type LocalDateTime,
} from '@/lib/time/local-date';

/** With the six other weekdays, this stays under iOS's limit of 64 pending notifications. */
const REPLACEMENT_WEEK_COUNT = 52;
const DAY_MS = 24 * 60 * 60 * 1000;

export type Occurrences = {
  /** ISO weekdays on which the reminder repeats indefinitely. */
  weekdays: number[];
  /** Dates on which it fires once. */
  dates: LocalDate[];
};

/**
 * Returns the occurrences of a reminder on `weekdays` at `time`, without today's. A weekly trigger
 * cannot skip a week, so a year of dates replaces today's weekday.
 */
export function excludeToday(weekdays: number[], time: string, now: LocalDateTime): Occurrences {
  const currentWeekday = getIsoWeekday(now.date);
  const isDueLaterToday = weekdays.includes(currentWeekday) && now.time < time;
  if (!isDueLaterToday) return { weekdays, dates: [] };
  return {
    weekdays: weekdays.filter((weekday) => weekday !== currentWeekday),
    dates: Array.from({ length: REPLACEMENT_WEEK_COUNT }, (_, weekIndex) =>
      addCalendarDays(now.date, 7 * (weekIndex + 1)),
    ),
  };
}

function parseAsUtcMs({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  return parseAsUtcMs(getLocalDateTime(new Date(instantMs), timeZone)) - instantMs;
}

/**
 * Returns the instant at which clocks in `timeZone` show `localDateTime`. At a daylight saving
 * change, a repeated time gives its first instant and a missing time moves forward by the gap.
 */
export function toInstant(localDateTime: LocalDateTime, timeZone: string): Date {
  const localMs = parseAsUtcMs(localDateTime);
  const earlierOffsetMs = getUtcOffsetMs(localMs - DAY_MS, timeZone);
  const laterOffsetMs = getUtcOffsetMs(localMs - earlierOffsetMs, timeZone);
  const isAfterOffsetChange =
    laterOffsetMs !== earlierOffsetMs &&
    laterOffsetMs === getUtcOffsetMs(localMs - laterOffsetMs, timeZone);
  return new Date(localMs - (isAfterOffsetChange ? laterOffsetMs : earlierOffsetMs));
}

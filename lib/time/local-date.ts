import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { setISODay } from 'date-fns/setISODay';

/** A calendar day as yyyy-MM-dd, with no time zone. String order is chronological order. */
export type LocalDate = string;

/** What a calendar and a wall clock show; `time` is HH:mm. */
export type LocalDateTime = { date: LocalDate; time: string };

/** Monday is 1 and Sunday is 7. */
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Takes `timeZone` explicitly because Hermes caches the zone of `Date` until the app restarts. */
export function getLocalDateTime(instant: Date, timeZone: string): LocalDateTime {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

export function getIsoWeekday(date: LocalDate): number {
  return getISODay(parseISO(date));
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addCalendarDays(date, 1 - getIsoWeekday(date));
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const weekStart = getWeekStart(date);
  return ISO_WEEKDAYS.map((weekday) => addCalendarDays(weekStart, weekday - 1));
}

/** `pattern` is a date-fns format pattern. */
export function formatLocalDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

export function formatIsoWeekday(weekday: number, pattern: string): string {
  return format(setISODay(0, weekday), pattern);
}

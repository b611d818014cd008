import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { parseISO } from 'date-fns/parseISO';
import { addCalendarDays, formatLocalDate, type LocalDate } from '@/lib/time/local-date';

export function getWeekTitle(weekStart: LocalDate, today: LocalDate): string {
  const weekCount = differenceInCalendarISOWeeks(parseISO(today), parseISO(weekStart));
  if (weekCount === 0) return 'This week';
  return weekCount === 1 ? 'Last week' : `${weekCount} weeks ago`;
}

/** Returns "4 – 10 January" or "28 Dec – 3 Jan", with the year if the week ended in an earlier one. */
export function formatWeekRange(weekStart: LocalDate, today: LocalDate): string {
  const weekEnd = addCalendarDays(weekStart, 6);
  const isOneMonth = formatLocalDate(weekStart, 'MM') === formatLocalDate(weekEnd, 'MM');
  const range = isOneMonth
    ? `${formatLocalDate(weekStart, 'd')} – ${formatLocalDate(weekEnd, 'd MMMM')}`
    : `${formatLocalDate(weekStart, 'd MMM')} – ${formatLocalDate(weekEnd, 'd MMM')}`;
  const year = formatLocalDate(weekEnd, 'yyyy');
  return year < formatLocalDate(today, 'yyyy') ? `${range} ${year}` : range;
}

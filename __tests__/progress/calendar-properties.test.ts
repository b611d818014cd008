/** @jest-environment ./__tests__/support/time-zone-environment.js */
import * as fc from 'fast-check';
import { createLog } from '@/__tests__/support/builders';
import { getCurrentStreak, getLongestStreak } from '@/lib/progress/streaks';
import { buildWeekReport } from '@/lib/reports/week-report';
import { formatIsoWeekday, getWeekStart } from '@/lib/time/local-date';

declare function setProcessTimeZone(timeZone: string): void;

/** Each range starts on a Monday, and spans a daylight saving change or the turn of a year. */
const RANGES = [
  ['UTC', '2026-12-14', 0],
  ['Europe/Berlin', '2026-03-16', -60],
  ['America/Los_Angeles', '2026-10-19', 420],
  // Chile's clocks skip midnight itself.
  ['America/Santiago', '2026-08-24', 240],
  ['Australia/Lord_Howe', '2026-03-23', -660],
  ['Pacific/Kiritimati', '2026-12-14', -840],
] as const;

const dayOffset = fc.integer({ min: 0, max: 27 });
const visits = fc.array(
  fc.record({
    offset: dayOffset,
    activeSec: fc.nat(1800),
    calories: fc.nat(90),
    completed: fc.boolean(),
  }),
  { maxLength: 90, size: 'max' },
);

beforeAll(() => fc.configureGlobal({ seed: 30, numRuns: 100 }));

/** The reference works on integer day offsets and uses no dates. */
function countStreakEndingAt(
  history: { offset: number; completed: boolean }[],
  offset: number,
): number {
  const isPractised = history.some((visit) => visit.completed && visit.offset === offset);
  return isPractised ? 1 + countStreakEndingAt(history, offset - 1) : 0;
}

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

describe.each(RANGES)('with the process in %s', (timeZone, firstMonday, utcOffsetMinutes) => {
  const getDate = (offset: number) =>
    new Date(Date.parse(firstMonday) + offset * 86_400_000).toISOString().slice(0, 10);
  const createLogs = (history: { offset: number }[]) =>
    history.map(({ offset, ...fields }) => createLog(getDate(offset), fields));

  beforeAll(() => setProcessTimeZone(timeZone));

  test('Date uses that zone', () => {
    expect(new Date(firstMonday).getTimezoneOffset()).toBe(utcOffsetMinutes);
  });

  test('the current streak matches a naive count', () => {
    fc.assert(
      fc.property(visits, dayOffset, (history, today) => {
        const expected =
          countStreakEndingAt(history, today) || countStreakEndingAt(history, today - 1);
        expect(getCurrentStreak(createLogs(history), getDate(today))).toBe(expected);
      }),
    );
  });

  test('the longest streak matches a naive count', () => {
    fc.assert(
      fc.property(visits, (history) => {
        const expected = Math.max(
          0,
          ...history.map(({ offset }) => countStreakEndingAt(history, offset)),
        );
        expect(getLongestStreak(createLogs(history))).toBe(expected);
      }),
    );
  });

  test('weekly totals match a naive sum', () => {
    fc.assert(
      fc.property(visits, dayOffset, (history, today) => {
        const week = history.filter(
          ({ offset }) => Math.floor(offset / 7) === Math.floor(today / 7),
        );
        expect(buildWeekReport(createLogs(history), getWeekStart(getDate(today))).totals).toEqual({
          sessions: week.filter((visit) => visit.completed).length,
          minutes: Math.round(sumValues(week.map((visit) => visit.activeSec)) / 60),
          calories: sumValues(week.map((visit) => visit.calories)),
        });
      }),
    );
  });

  test('ISO weekday 1 is Monday', () => {
    expect(formatIsoWeekday(1, 'EEEE')).toBe('Monday');
  });
});

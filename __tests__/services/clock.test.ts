import { getCalendars } from 'expo-localization';
import { TICK_INTERVAL_MS } from '@/lib/time/clock';
import { createClock } from '@/services/clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.useFakeTimers();

const clock = createClock();

function setCalendar(calendar: object) {
  jest.mocked(getCalendars).mockReturnValue([calendar]);
}

test('the time zone follows the phone without a restart', () => {
  setCalendar({ timeZone: 'Asia/Singapore' });
  expect(clock.getTimeZone()).toBe('Asia/Singapore');
  setCalendar({ timeZone: 'America/Los_Angeles' });
  expect(clock.getTimeZone()).toBe('America/Los_Angeles');
});

test("the time zone is the runtime's when the system reports none", () => {
  setCalendar({ timeZone: null });
  expect(clock.getTimeZone()).toBe(new Intl.DateTimeFormat().resolvedOptions().timeZone);
});

test.each([
  [true, true],
  [false, false],
  [null, false],
])('a 24-hour preference of %s reads as %s', (uses24hourClock, expected) => {
  setCalendar({ uses24hourClock });
  expect(clock.uses24HourFormat()).toBe(expected);
});

test('changing the date moves the wall-clock time but not the monotonic time', () => {
  const startMs = clock.getMonotonicMs();
  jest.setSystemTime(new Date('2020-01-01T00:00Z'));
  expect(clock.getNow()).toEqual(new Date('2020-01-01T00:00Z'));
  expect(clock.getMonotonicMs()).toBe(startMs);
});

test('the ticker ticks until it is stopped', () => {
  const onTick = jest.fn();
  const stopTicker = clock.startTicker(onTick);
  jest.advanceTimersByTime(3 * TICK_INTERVAL_MS);
  stopTicker();
  jest.advanceTimersByTime(3 * TICK_INTERVAL_MS);
  expect(onTick).toHaveBeenCalledTimes(3);
});

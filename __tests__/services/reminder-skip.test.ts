import { toInstant } from '@/lib/reminders/occurrences';
import { createReminderScheduler } from '@/services/reminder-scheduler';
import { listTriggers, resetNotifications } from './mocks/expo-notifications';

jest.mock('expo-notifications', () => jest.requireActual('./mocks/expo-notifications'));

const DAY_MS = 86_400_000;
const MONDAY_MORNING = '2027-01-11T07:00Z';

beforeEach(resetNotifications);

function createScheduler(now: string, timeZone = 'UTC') {
  return createReminderScheduler({ getNow: () => new Date(now), getTimeZone: () => timeZone });
}

async function scheduleAndSkip(days: number[], now: string, timeZone = 'UTC') {
  const scheduler = createScheduler(now, timeZone);
  await scheduler.schedule(days, '19:00');
  await scheduler.skipToday();
  return scheduler;
}

/** Swedish dates have the form yyyy-MM-dd HH:mm. */
function formatInZone(instant: Date | number, timeZone: string) {
  return new Date(instant).toLocaleString('sv-SE', { timeZone }).slice(0, 16);
}

/** Returns the local times at which the pending triggers fire, over `dayCount` days. */
function listDeliveries(firstDate: string, dayCount: number, timeZone = 'UTC') {
  const days = Array.from(
    { length: dayCount },
    (_, dayIndex) => new Date(Date.parse(firstDate) + dayIndex * DAY_MS),
  );
  const deliveries = listTriggers().flatMap((trigger) => {
    const { type, date, year, month, day, weekday, hour, minute } = trigger;
    if (type === 'date') return formatInZone(date, timeZone);
    if (type === 'calendar') {
      return formatInZone(Date.UTC(year, month - 1, day, hour, minute), 'UTC');
    }
    return days
      .filter((midnight) => midnight.getUTCDay() + 1 === weekday)
      .map((midnight) => formatInZone(new Date(midnight).setUTCHours(hour, minute), 'UTC'));
  });
  const end = formatInZone(Date.parse(firstDate) + dayCount * DAY_MS, 'UTC');
  return deliveries.filter((delivery) => delivery < end).sort();
}

describe.each([
  ['UTC', 'Z'],
  ['Europe/Berlin', '+01:00'],
  ['America/Los_Angeles', '-08:00'],
  ['Asia/Kathmandu', '+05:45'],
  ['Australia/Lord_Howe', '+11:00'],
  ['Pacific/Kiritimati', '+14:00'],
])('after a session on Monday at 07:00 in %s', (timeZone, utcOffset) => {
  const now = `2027-01-11T07:00${utcOffset}`;

  test("that evening's reminder is the only one removed", async () => {
    await scheduleAndSkip([1, 3], now, timeZone);
    expect(listDeliveries('2027-01-11', 8, timeZone)).toEqual([
      '2027-01-13 19:00',
      '2027-01-18 19:00',
    ]);
  });

  test('the next 52 Mondays fire at 19:00, through any daylight saving change', async () => {
    await scheduleAndSkip([1], now, timeZone);
    const expectedDeliveries = Array.from({ length: 52 }, (_, weekIndex) =>
      formatInZone(Date.UTC(2027, 0, 18 + 7 * weekIndex, 19), 'UTC'),
    );
    expect(listDeliveries('2027-01-11', 365, timeZone)).toEqual(expectedDeliveries);
  });
});

test('the skipped day is the local one when UTC is already on the next', async () => {
  await scheduleAndSkip([1, 2], '2027-01-11T18:00-08:00', 'America/Los_Angeles');
  expect(listDeliveries('2027-01-11', 2, 'America/Los_Angeles')).toEqual(['2027-01-12 19:00']);
});

test("a daily reminder with a skip stays under iOS's limit of 64", async () => {
  await scheduleAndSkip([1, 2, 3, 4, 5, 6, 7], MONDAY_MORNING);
  expect(listTriggers()).toHaveLength(58);
});

test('a skip on a day without a reminder keeps the weekly triggers', async () => {
  await scheduleAndSkip([3], MONDAY_MORNING);
  expect(listTriggers()).toMatchObject([{ type: 'weekly', weekday: 4 }]);
});

test("a skip after the reminder's time keeps the weekly triggers", async () => {
  await scheduleAndSkip([1], '2027-01-11T19:00:30Z');
  expect(listTriggers()).toMatchObject([{ type: 'weekly', weekday: 2 }]);
});

test('a second skip on the same day changes nothing', async () => {
  const scheduler = await scheduleAndSkip([1, 3], MONDAY_MORNING);
  const expectedTriggers = listTriggers();
  await scheduler.skipToday();
  expect(listTriggers()).toEqual(expectedTriggers);
});

test('scheduling again restores the weekly trigger', async () => {
  const scheduler = await scheduleAndSkip([1], MONDAY_MORNING);
  await scheduler.schedule([1], '19:00');
  expect(listTriggers()).toMatchObject([{ type: 'weekly', weekday: 2 }]);
});

test('a skip does not bring back cancelled reminders', async () => {
  const scheduler = createScheduler(MONDAY_MORNING);
  await scheduler.schedule([1], '19:00');
  await scheduler.cancelAll();
  await scheduler.skipToday();
  expect(listTriggers()).toEqual([]);
});

describe('the instant of a one-shot trigger on the day that clocks change', () => {
  test.each([
    ['missing', 'Europe/Berlin', '2027-03-28', '02:30', '03:30+02:00'],
    ['missing', 'America/New_York', '2027-03-14', '02:30', '03:30-04:00'],
    ['repeated', 'Europe/Berlin', '2027-10-31', '02:30', '02:30+02:00'],
    ['repeated', 'America/New_York', '2027-11-07', '01:30', '01:30-04:00'],
    ['later', 'America/New_York', '2027-03-14', '03:00', '03:00-04:00'],
    ['later', 'Pacific/Auckland', '2027-04-04', '07:00', '07:00+12:00'],
  ])('a %s time in %s, %s %s, is %s', (_description, timeZone, date, time, expectedTime) => {
    expect(toInstant({ date, time }, timeZone)).toEqual(new Date(`${date}T${expectedTime}`));
  });
});

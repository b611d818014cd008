import { Platform } from 'react-native';
import { createReminderScheduler } from '@/services/reminder-scheduler';
import { listTriggers, notificationState, resetNotifications } from './mocks/expo-notifications';

jest.mock('expo-notifications', () => jest.requireActual('./mocks/expo-notifications'));

const scheduler = createReminderScheduler({
  getNow: () => new Date('2027-01-11T07:00Z'),
  getTimeZone: () => 'Europe/London',
});

beforeEach(resetNotifications);

describe('schedule', () => {
  test('creates a weekly trigger for each day, with Sunday as weekday 1', async () => {
    await scheduler.schedule([1, 6, 7], '07:05');
    expect(listTriggers()).toMatchObject([
      { type: 'weekly', weekday: 2, hour: 7, minute: 5 },
      { type: 'weekly', weekday: 7, hour: 7, minute: 5 },
      { type: 'weekly', weekday: 1, hour: 7, minute: 5 },
    ]);
  });

  test('replaces the previous reminders', async () => {
    await scheduler.schedule([1, 3], '19:00');
    await scheduler.schedule([2], '08:30');
    expect(listTriggers()).toMatchObject([{ weekday: 3, hour: 8, minute: 30 }]);
  });

  test('creates the Android channel that its triggers name', async () => {
    await scheduler.schedule([1], '19:00');
    const [{ channelId }] = listTriggers();
    const expectedChannelIds = Platform.select({ android: [channelId], ios: [] });
    expect([...notificationState.channelIds]).toEqual(expectedChannelIds);
  });
});

test('cancelAll removes weekly and one-shot triggers', async () => {
  await scheduler.schedule([1, 3], '19:00');
  await scheduler.skipToday();
  await scheduler.cancelAll();
  expect(listTriggers()).toEqual([]);
});

describe('permission', () => {
  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['undetermined', 'denied'],
  ])('a prompt that ends as %s resolves to %s', async (status, expected) => {
    notificationState.permission = { status, granted: status === 'granted' };
    expect(await scheduler.requestPermission()).toBe(expected);
  });

  test('is denied when it is granted but notifications are switched off', async () => {
    notificationState.permission = { status: 'denied', granted: true };
    expect(await scheduler.getPermissionStatus()).toBe('denied');
    expect(await scheduler.requestPermission()).toBe('denied');
  });

  test('is requested after the Android channel exists', async () => {
    await scheduler.requestPermission();
    expect(notificationState.channelCountAtPrompt).toBe(Platform.select({ android: 1, ios: 0 }));
  });
});

test('a tap on a reminder is reported until the caller unsubscribes', () => {
  const tapReminder = () => notificationState.responseListeners.forEach((listener) => listener());
  const onOpen = jest.fn();
  const unsubscribe = scheduler.subscribeToOpen(onOpen);
  tapReminder();
  unsubscribe();
  tapReminder();
  expect(onOpen).toHaveBeenCalledTimes(1);
});

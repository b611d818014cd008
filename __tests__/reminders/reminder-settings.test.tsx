import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  advanceSeconds,
  completeNextDay,
  getControl,
  launchApp,
  launchPlayer,
  pickOption,
  returnToForeground,
  runAndSettle,
  tapControls,
} from '@/__tests__/support/app';
import { createProgram } from '@/__tests__/support/builders';
import { TODAY } from '@/dev/fakes/services';

const TOGGLE = 'Remind me to practise';
const GUIDANCE = /Allow them in Settings/;
const REMINDERS_ON = {
  program: createProgram(30),
  settings: { reminderOn: true, reminderTime: '19:00', reminderDays: [1, 3] },
};

test('turning reminders on asks for permission and schedules them', async () => {
  const { reminderScheduler } = await launchApp({ permission: 'undetermined' });

  await tapControls('Profile', TOGGLE);

  expect(reminderScheduler.scheduled).toEqual({
    days: [1, 2, 3, 4, 5, 6, 7],
    time: '07:30',
    isTodaySkipped: false,
  });
});

test('turning reminders off cancels them', async () => {
  const { reminderScheduler } = await launchApp(REMINDERS_ON);

  await tapControls('Profile', TOGGLE);

  expect(reminderScheduler.scheduled).toBeNull();
});

test('a tapped weekday is scheduled', async () => {
  const { reminderScheduler } = await launchApp(REMINDERS_ON);

  await tapControls('Profile', 'Sunday');

  expect(reminderScheduler.scheduled?.days).toEqual([1, 3, 7]);
});

test('the last weekday cannot be cleared', async () => {
  const { reminderScheduler } = await launchApp(REMINDERS_ON);

  await tapControls('Profile', 'Monday', 'Wednesday');

  expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
  expect(reminderScheduler.scheduled?.days).toEqual([3]);
});

test('12:05 AM on a 12-hour phone schedules 00:05', async () => {
  const { reminderScheduler } = await launchApp(REMINDERS_ON);
  await tapControls('Profile', 'Time, 7:00 PM');

  await pickOption('Hour', 0);
  await pickOption('Minute', 5);
  await tapControls('Done');

  expect(getControl('Time, 12:05 AM')).toBeOnTheScreen();
  expect(reminderScheduler.scheduled?.time).toBe('00:05');
});

test('a 24-hour phone shows no AM or PM', async () => {
  const { clock } = await launchApp(REMINDERS_ON);
  clock.is24HourFormat = true;
  await returnToForeground();

  await tapControls('Profile');

  expect(getControl('Time, 19:00')).toBeOnTheScreen();
});

test("completing a session skips today's reminder", async () => {
  const services = await launchApp(REMINDERS_ON);

  await completeNextDay(services);

  expect(services.reminderScheduler.scheduled?.isTodaySkipped).toBe(true);
});

test("leaving a session early keeps today's reminder", async () => {
  const services = await launchPlayer(REMINDERS_ON);
  await advanceSeconds(services, 10);

  await tapControls('Exit session', 'Save and leave');

  expect(services.reminderScheduler.scheduled?.isTodaySkipped).toBe(false);
});

test("changing the days after a session does not bring today's reminder back", async () => {
  const { reminderScheduler } = await launchApp({ ...REMINDERS_ON, sessionDates: [TODAY] });

  await tapControls('Profile', 'Friday');

  expect(reminderScheduler.scheduled).toMatchObject({ days: [1, 3, 5], isTodaySkipped: true });
});

test('the skip ends when the app returns on a later day', async () => {
  const { clock, reminderScheduler } = await launchApp({ ...REMINDERS_ON, sessionDates: [TODAY] });
  clock.setNow('2027-01-14T09:00Z');

  await returnToForeground();

  expect(reminderScheduler.scheduled?.isTodaySkipped).toBe(false);
});

test('a revoked permission turns reminders off on the next foreground', async () => {
  const { reminderScheduler } = await launchApp(REMINDERS_ON);
  reminderScheduler.permission = 'denied';

  await returnToForeground();
  await tapControls('Profile');

  expect(getControl(TOGGLE)).not.toBeChecked();
  expect(screen.getByText(GUIDANCE)).toBeOnTheScreen();
});

test('"Open Settings" opens the system settings', async () => {
  await launchApp({ permission: 'denied' });

  await tapControls('Profile', TOGGLE, 'Open Settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the guidance disappears once permission is granted', async () => {
  const { reminderScheduler } = await launchApp({ permission: 'denied' });
  await tapControls('Profile', TOGGLE);
  reminderScheduler.permission = 'granted';

  await returnToForeground();

  expect(screen.queryByText(GUIDANCE)).toBeNull();
});

test('a scheduling failure can be retried', async () => {
  const { reminderScheduler } = await launchApp();
  jest.spyOn(reminderScheduler, 'schedule').mockRejectedValueOnce(new Error('Simulated failure'));

  await tapControls('Profile', TOGGLE, 'Try again');

  expect(reminderScheduler.scheduled).not.toBeNull();
});

test('tapping a reminder opens Home', async () => {
  const { reminderScheduler } = await launchApp(REMINDERS_ON);
  await tapControls('Reports', 'Go to Day 1');

  await runAndSettle(reminderScheduler.tapReminder);

  expect(getControl('Continue Day 1')).toBeOnTheScreen();
});

test('tapping a reminder leaves a session running', async () => {
  const { reminderScheduler } = await launchPlayer(REMINDERS_ON);

  await runAndSettle(reminderScheduler.tapReminder);

  expect(getControl('Pause')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import {
  completeNextDay,
  getControl,
  launchApp,
  launchPlayer,
  playToCompletion,
  tapControls,
} from '@/__tests__/support/app';
import { createProgram } from '@/__tests__/support/builders';
import { readStoredData } from '@/__tests__/support/services';
import { TODAY } from '@/dev/fakes/services';
import { listPrecedingDates } from '@/dev/sample-history';
import { formatDuration } from '@/lib/format';
import { sumLogs } from '@/lib/progress/logs';

test('5: after Day 1, Day 3 is locked and Day 2 opens', async () => {
  await completeNextDay(await launchApp());

  await tapControls(/^Day 3,/);
  expect(screen.getByText('Finish Day 2 first')).toBeOnTheScreen();

  await tapControls(/^Day 2,/);
  expect(screen.getByRole('heading', { name: 'Day 2' })).toBeOnTheScreen();
});

test('7: consecutive days build a streak, and a missed day restarts it but keeps the best', async () => {
  const services = await launchApp({ program: createProgram(30), now: '2027-01-11T09:00:00Z' });
  await completeNextDay(services);
  services.clock.setNow('2027-01-12T09:00:00Z');
  await completeNextDay(services);
  expect(screen.getByLabelText('Streak: 2 days')).toBeOnTheScreen();

  services.clock.setNow('2027-01-14T09:00:00Z');
  await completeNextDay(services);
  await tapControls('Profile');

  expect(screen.getByLabelText('Current streak: 1 day')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best streak: 2 days')).toBeOnTheScreen();
});

test('8: Day 30 earns "First full cycle" and starts cycle 2 with the totals kept', async () => {
  const services = await launchPlayer({ sessionDates: listPrecedingDates(TODAY, 29) });
  await playToCompletion(services);
  expect(screen.getByText('First full cycle')).toBeOnTheScreen();

  await tapControls('Start new cycle');
  expect(screen.getByText('Cycle 2')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Day \d+, pending/)).toHaveLength(30);

  await tapControls('Profile');
  const { logs } = await readStoredData(services);
  expect(logs).toHaveLength(30);
  expect(
    screen.getByLabelText(`Practice time: ${formatDuration(sumLogs(logs).activeSec)}`),
  ).toBeOnTheScreen();
});

test('11: with permission denied, the reminder toggle reverts and guidance appears', async () => {
  await launchApp({ permission: 'denied' });

  await tapControls('Profile', 'Remind me to practise');

  expect(getControl('Remind me to practise')).not.toBeChecked();
  expect(screen.getByText(/Allow them in Settings/)).toBeOnTheScreen();
});

test('12: with no sessions, Reports shows its empty message and no bars', async () => {
  await launchApp();

  await tapControls('Reports');

  expect(screen.getByText('Complete your first session to see reports')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/, 0 minutes$/)).toHaveLength(7);
  expect(screen.queryAllByTestId('chart-bar')).toEqual([]);
});

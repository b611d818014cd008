import { screen } from '@testing-library/react-native';
import {
  getControl,
  launchApp,
  launchPlayer,
  playToCompletion,
  relaunchApp,
  tapControls,
} from '@/__tests__/support/app';
import { createProgram } from '@/__tests__/support/builders';
import { readStoredData } from '@/__tests__/support/services';
import { TODAY } from '@/dev/fakes/services';
import { listPrecedingDates } from '@/dev/sample-history';

const program = createProgram(30);
const sessionDates = listPrecedingDates(TODAY, 3);

test('after Day 30 the next launch opens a new cycle, with no tap', async () => {
  const services = await launchPlayer({ program, sessionDates: listPrecedingDates(TODAY, 29) });
  await playToCompletion(services);

  const { progress } = await readStoredData(await relaunchApp(services));

  expect(getControl('Continue Day 1')).toBeOnTheScreen();
  expect(progress!.cycles).toMatchObject([
    { number: 1, completedAt: '2027-01-13T09:00:30.000Z' },
    { number: 2, completedAt: null },
  ]);
});

test('a reset starts a new cycle without completing the old one', async () => {
  const services = await launchApp({ sessionDates });

  await tapControls('Profile', 'Reset progress', 'Reset', 'Home');

  expect(screen.getAllByLabelText(/^Day \d+, pending/)).toHaveLength(30);
  expect((await readStoredData(services)).progress!.cycles).toMatchObject([
    { completedAt: null },
    { number: 2 },
  ]);
});

test('a reset keeps the logs, the streak and the achievements', async () => {
  const services = await launchApp({ sessionDates });
  const before = await readStoredData(services);

  await tapControls('Profile', 'Reset progress', 'Reset');

  const after = await readStoredData(services);
  expect(after.logs).toEqual(before.logs);
  expect(after.progress!.achievements).toEqual(before.progress!.achievements);
  expect(screen.getByLabelText('Current streak: 3 days')).toBeOnTheScreen();
});

test('every earlier cycle stays in storage', async () => {
  const services = await launchApp({ sessionDates: listPrecedingDates(TODAY, 90) });

  await tapControls('Profile', 'Reset progress', 'Reset');

  const { cycles } = (await readStoredData(services)).progress!;
  expect(cycles.map((cycle) => cycle.number)).toEqual([1, 2, 3, 4, 5]);
});

test('cancelling a reset changes nothing', async () => {
  await launchApp({ sessionDates });

  await tapControls('Profile', 'Reset progress', 'Cancel', 'Home');

  expect(getControl('Continue Day 4')).toBeOnTheScreen();
});

test('a saved step beyond the end of a shortened day resumes at its last step', async () => {
  await launchPlayer({ program: createProgram(30, 30), resumeStepIndex: 9 });

  expect(screen.getByRole('heading', { name: 'Pose 2' })).toBeOnTheScreen();
});

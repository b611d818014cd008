import { screen } from '@testing-library/react-native';
import {
  completeNextDay,
  getFigure,
  launchApp,
  playToCompletion,
  relaunchApp,
  returnToForeground,
  runAndSettle,
  startNextDay,
  tapControls,
} from '@/__tests__/support/app';
import { createProgram } from '@/__tests__/support/builders';
import { readStoredData } from '@/__tests__/support/services';
import { type FakeServices } from '@/dev/fakes/services';

const program = createProgram(300);

async function completeDaysAt(services: FakeServices, timestamps: string[]) {
  for (const timestamp of timestamps) {
    services.clock.setNow(timestamp);
    await completeNextDay(services);
  }
}

test('a daylight saving change does not break the streak', async () => {
  const services = await launchApp({ program });
  services.clock.timeZone = 'Europe/Berlin';
  await completeDaysAt(services, ['2026-03-28T08:00+01:00', '2026-03-29T08:00+02:00']);
  services.clock.setNow('2026-03-30T08:00+02:00');

  await startNextDay();
  await playToCompletion(services);

  expect(getFigure('day streak')).toHaveTextContent('3day streak');
  expect(screen.getByText('3-day streak')).toBeOnTheScreen();
});

test('travel does not rewrite history', async () => {
  const services = await launchApp({ program });
  services.clock.timeZone = 'Asia/Singapore';
  await completeDaysAt(services, [
    '2027-01-11T07:00+08:00',
    '2027-01-12T20:00+08:00',
    '2027-01-13T20:00+08:00',
  ]);
  services.clock.timeZone = 'America/Los_Angeles';
  services.clock.setNow('2027-01-13T18:00-08:00');

  await relaunchApp(services);
  expect(screen.getByLabelText('Streak: 3 days')).toBeOnTheScreen();
  await tapControls('Reports');
  expect(screen.getAllByLabelText(/(Monday|Tuesday|Wednesday), 5 minutes/)).toHaveLength(3);
});

test('a session that crosses midnight belongs to the day on which it ends', async () => {
  const services = await launchApp({ program });

  await completeDaysAt(services, ['2027-01-31T23:58Z']);

  expect((await readStoredData(services)).logs).toMatchObject([{ localDate: '2027-02-01' }]);
});

test('a streak lapses at midnight while the app is open', async () => {
  const { clock } = await launchApp({ sessionDates: ['2027-01-12'], now: '2027-01-13T23:59:30Z' });
  expect(screen.getByLabelText('Streak: 1 day')).toBeOnTheScreen();

  await runAndSettle(() => clock.advance(30_000), 30_000);

  expect(screen.getByLabelText('Streak: 0 days')).toBeOnTheScreen();
});

test('"You’ve practised today" clears when the app returns on another day', async () => {
  const { clock } = await launchApp({ sessionDates: ['2027-01-13'] });
  expect(screen.getByText('You’ve practised today')).toBeOnTheScreen();
  clock.setNow('2027-01-14T09:00Z');

  await returnToForeground();

  expect(screen.queryByText('You’ve practised today')).toBeNull();
});

import { screen } from '@testing-library/react-native';
import {
  advanceSeconds,
  getControl,
  getFigure,
  getVideoPlayer,
  launchApp,
  launchPlayer,
  playToCompletion,
  renderApp,
  startNextDay,
  tapControls,
} from '@/__tests__/support/app';
import { createProgram } from '@/__tests__/support/builders';
import { listSpokenTexts, readStoredData } from '@/__tests__/support/services';
import { createFakeServices } from '@/dev/fakes/services';

test('1: a fresh install asks to connect, and Retry downloads and opens Home', async () => {
  const services = await createFakeServices({ isFirstLaunch: true });
  services.api.setFault('offline');
  await renderApp(services);
  expect(screen.getByText('Connect once to download sessions')).toBeOnTheScreen();

  services.api.setFault(null);
  await tapControls('Retry');

  expect(screen.getAllByLabelText(/^Day \d+, pending/)).toHaveLength(30);
  expect(screen.getByLabelText('Day 1, pending, open')).toBeOnTheScreen();
});

test('2: Day 1 speaks its first pose, counts down each second and plays its video', async () => {
  const services = await launchPlayer();
  expect(listSpokenTexts(services)).toEqual([expect.stringMatching(/^Easy Seat\. /)]);
  expect(getVideoPlayer()).toMatchObject({
    playing: true,
    uri: expect.stringContaining('easy_seat_hold'),
  });

  await advanceSeconds(services, 1);
  expect(screen.getByRole('timer')).toHaveTextContent('59');
  await advanceSeconds(services, 1);
  expect(screen.getByRole('timer')).toHaveTextContent('58');
});

test('3: a 20 s pause freezes the countdown and is not logged', async () => {
  const services = await launchPlayer({ program: createProgram(30) });
  await advanceSeconds(services, 5);

  await tapControls('Pause');
  await advanceSeconds(services, 20);
  expect(screen.getByRole('timer')).toHaveTextContent('25');

  await tapControls('Resume');
  await advanceSeconds(services, 25);
  expect((await readStoredData(services)).logs).toMatchObject([{ activeSec: 30, completed: true }]);
});

test('4: exiting at step 3 keeps the day in progress, and Resume restarts that step', async () => {
  const services = await launchPlayer({ program: createProgram(30, 30, 30, 30) });
  await advanceSeconds(services, 70);

  await tapControls('Exit session', 'Save and leave');
  await tapControls('Day 1, in progress', 'Resume');

  expect(screen.getByRole('heading', { name: 'Pose 3' })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('30');
});

test('6: 600 s at MET 3 and 70 kg shows 35 calories', async () => {
  const services = await launchPlayer({
    program: createProgram(300, 300),
    settings: { weightKg: 70 },
  });

  await playToCompletion(services);

  expect(getFigure('calories')).toHaveTextContent('35calories');
});

test('9: a whole day plays in airplane mode, with no request made', async () => {
  const services = await launchApp();
  services.api.setFault('offline');

  await startNextDay();
  expect(getVideoPlayer().playing).toBe(true);
  await playToCompletion(services);

  expect(screen.getByText('Day 1 complete')).toBeOnTheScreen();
  expect(services.api.requests).toEqual([]);
});

test('10: a deleted clip shows the banner while text and voice continue', async () => {
  const services = await launchApp();
  const paths = await services.mediaFiles.listPaths();
  await services.mediaFiles.deleteFile(paths.find((path) => path.includes('easy_seat_hold'))!);

  await startNextDay();

  expect(screen.getByText('Video unavailable – re-download in Profile')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Easy Seat' })).toBeOnTheScreen();
  expect(listSpokenTexts(services)[0]).toMatch(/^Easy Seat\. /);
  expect(getControl('Pause')).toBeOnTheScreen();
});

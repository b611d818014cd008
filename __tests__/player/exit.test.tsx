import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  advanceSeconds,
  getFigure,
  launchApp,
  launchPlayer,
  playToCompletion,
  relaunchApp,
  runAndSettle,
  startNextDay,
  tapControls,
} from '@/__tests__/support/app';
import { createProgram } from '@/__tests__/support/builders';
import { readStoredData } from '@/__tests__/support/services';

const program = createProgram(30, 30, 30, 30);

test('the exit confirmation stops the timer until the user keeps practising', async () => {
  const services = await launchPlayer({ program });
  await tapControls('Exit session');
  await advanceSeconds(services, 8);

  await tapControls('Keep practising');
  await advanceSeconds(services, 1);

  expect(screen.getByRole('timer')).toHaveTextContent('29');
});

test('the hardware back button opens the exit confirmation', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchPlayer({ program });
  const [, pressBack] = addListener.mock.calls[0];

  await runAndSettle(pressBack as () => void);

  expect(screen.getByText('Leave this session?')).toBeOnTheScreen();
});

test('leaving with no active time writes no log', async () => {
  const services = await launchPlayer({ program });

  await tapControls('Exit session', 'Save and leave');

  expect((await readStoredData(await relaunchApp(services))).logs).toEqual([]);
});

test('a day finished in two visits counts each second once', async () => {
  const services = await launchPlayer({ program: createProgram(300, 300, 300) });
  await advanceSeconds(services, 300);
  await tapControls('Exit session', 'Save and leave');
  await startNextDay();
  const deliverTick = services.interruptionMonitor.listener!.onHeartbeat;

  await advanceSeconds(services, 600);
  await runAndSettle(deliverTick);

  expect(getFigure('minutes')).toHaveTextContent('15minutes');
  expect(getFigure('calories')).toHaveTextContent('45calories');
  expect((await readStoredData(services)).logs).toMatchObject([
    { activeSec: 300, completed: false },
    { activeSec: 600, completed: true },
  ]);
});

test('a session killed in the background keeps its position and its time', async () => {
  const services = await launchPlayer({ program });
  await advanceSeconds(services, 70);
  await runAndSettle(() => services.interruptionMonitor.listener!.onInterruption('background'));

  const { progress, logs } = await readStoredData(await relaunchApp(services));

  expect(progress!.days[0]).toMatchObject({ state: 'in_progress', resumeStepIndex: 2 });
  expect(logs).toMatchObject([{ activeSec: 70, completed: false }]);
  expect(screen.getByLabelText('Streak: 0 days')).toBeOnTheScreen();
});

test('a crash loses under ten seconds of a session', async () => {
  const services = await launchPlayer({ program });
  await advanceSeconds(services, 29);

  const { logs } = await readStoredData(await relaunchApp(services));

  expect(logs).toMatchObject([{ activeSec: 20 }]);
});

describe('a replay', () => {
  async function leaveReplayAfter40Seconds() {
    const services = await launchApp({ program, sessionDates: ['2027-01-12'] });
    await tapControls('Day 1, completed', 'Start again');
    await advanceSeconds(services, 40);
    await tapControls('Exit session', 'Save and leave');
    return services;
  }

  test('logs its time and changes neither the state nor the position of the day', async () => {
    const { progress, logs } = await readStoredData(await leaveReplayAfter40Seconds());

    expect(progress!.days[0]).toMatchObject({ state: 'completed', resumeStepIndex: 0 });
    expect(logs[1]).toMatchObject({ activeSec: 40, completed: false });
  });

  test('shows only its own time on Completion', async () => {
    const services = await leaveReplayAfter40Seconds();

    await tapControls('Day 1, completed', 'Start again');
    await playToCompletion(services);

    expect(getFigure('minutes')).toHaveTextContent('2minutes');
  });
});

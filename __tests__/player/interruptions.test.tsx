import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  advanceSeconds,
  getControl,
  launchApp,
  launchPlayer,
  returnToForeground,
  runAndSettle,
  startNextDay,
} from '@/__tests__/support/app';
import { createProgram } from '@/__tests__/support/builders';
import { listSpokenTexts } from '@/__tests__/support/services';

const program = createProgram(30, 30);

test.each([
  ['background', 'Paused while you were away'],
  ['audio', 'Paused for a call or other audio'],
] as const)(
  'the "%s" interruption stops speech and says why it paused',
  async (reason, expectedMessage) => {
    const services = await launchPlayer({ program });

    await runAndSettle(() => services.interruptionMonitor.listener!.onInterruption(reason));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.speaker.isSpeaking()).toBe(false);
  },
);

test('returning to the app does not resume the session', async () => {
  const services = await launchPlayer({ program });
  await runAndSettle(() => services.interruptionMonitor.listener!.onInterruption('background'));

  await returnToForeground();
  await advanceSeconds(services, 5);

  expect(screen.getByRole('timer')).toHaveTextContent('30');
});

test('under a locked screen, heartbeats alone drive the timer, the voice and the beeps', async () => {
  const services = await launchApp({ program });
  services.clock.startTicker = () => () => {};
  await startNextDay();

  await runAndSettle(() => {
    for (let second = 0; second < 30; second += 1) {
      services.clock.advance(1000);
      services.interruptionMonitor.listener!.onHeartbeat();
    }
  });

  expect(listSpokenTexts(services).slice(1)).toEqual(['3', '2', '1', 'Pose 2. Stand tall.']);
  expect(services.soundPlayer.playedSounds).toHaveLength(3);
});

test('time during which the system suspended the app is not credited', async () => {
  const services = await launchPlayer({ program });

  await runAndSettle(() => services.clock.advance(600_000, 600_000));

  expect(screen.getByRole('timer')).toHaveTextContent('30');
  expect(getControl('Resume')).toBeOnTheScreen();
});

test('rotating to landscape keeps the session running', async () => {
  const services = await launchPlayer({ program });
  const portrait = Dimensions.get('window');
  await advanceSeconds(services, 5);

  await runAndSettle(() => Dimensions.set({ window: { ...portrait, width: 844, height: 390 } }));
  await advanceSeconds(services, 5);

  expect(screen.getByRole('timer')).toHaveTextContent('20');
  expect(screen.getByText('Next: Pose 2')).toBeOnTheScreen();
  await runAndSettle(() => Dimensions.set({ window: portrait }));
});

test('only the Player may rotate', async () => {
  await launchPlayer({ program });

  const nativeScreens = screen.root.findAll(
    (node) => String(node.type) === 'RNSScreen' && node.props.screenOrientation,
  );

  expect(nativeScreens.map((node) => node.props.screenOrientation)).toEqual([
    'portrait_up',
    'portrait_up',
    'default',
  ]);
});

import { Platform } from 'react-native';
import { lockScreen, resetAppState } from '@/__tests__/support/app-state';
import { createDeviceServices } from '@/services/device-services';
import { audioState, resetAudio } from './mocks/expo-audio';
import { resetSpeech, speechState } from './mocks/expo-speech';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-audio', () => jest.requireActual('./mocks/expo-audio'));
jest.mock('expo-notifications', () => jest.requireActual('./mocks/expo-notifications'));
jest.mock('expo-speech', () => jest.requireActual('./mocks/expo-speech'));
jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllTimers();
  resetAppState();
  resetAudio();
  resetSpeech();
});

/** Calls the three audio adapters in the order that the Player does. */
async function startSession() {
  const { interruptionMonitor, soundPlayer, speaker } = createDeviceServices();
  const listener = { onInterruption: jest.fn(), onHeartbeat: jest.fn() };
  soundPlayer.load();
  const stopMonitor = interruptionMonitor.start('Day 1', listener);
  soundPlayer.play('beep');
  await jest.advanceTimersByTimeAsync(10_000);

  function endSession(closingLine: string | null) {
    soundPlayer.play('chime');
    if (closingLine) speaker.speak(closingLine, 1);
    stopMonitor();
    soundPlayer.release();
  }
  return { endSession, chime: audioState.players[1] };
}

/** A locked phone suspends the app as soon as none of its players is playing. */
async function runUntilSuspended() {
  while (audioState.players.some((player) => !player.paused)) {
    await jest.advanceTimersToNextTimerAsync();
  }
}

test("a session never takes exclusive focus from the user's music", async () => {
  await startSession();
  expect(audioState.hasTakenExclusiveFocus).toBe(false);
});

test('the audio mode allows silent mode, the background and call detection', async () => {
  await startSession();
  expect(audioState.mode).toEqual({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: Platform.select({ ios: 'mixWithOthers', android: 'duckOthers' }),
  });
});

test('the closing line ends before a locked phone suspends the app', async () => {
  const { endSession } = await startSession();
  lockScreen();
  endSession('Well done.');
  await runUntilSuspended();
  expect(speechState.completedTexts).toEqual(['Well done.']);
});

test('the chime of a muted session ends before a locked phone suspends the app', async () => {
  const { endSession, chime } = await startSession();
  lockScreen();
  endSession(null);
  await runUntilSuspended();
  expect(chime.completionCount).toBe(1);
});

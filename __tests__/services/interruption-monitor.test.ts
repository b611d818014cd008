import { Platform } from 'react-native';
import {
  lockScreen,
  removeScreenLockModule,
  resetAppState,
  setAppState,
} from '@/__tests__/support/app-state';
import { createInterruptionMonitor } from '@/services/interruption-monitor';
import { audioState, resetAudio, startPhoneCall } from './mocks/expo-audio';

jest.mock('expo-audio', () => jest.requireActual('./mocks/expo-audio'));
jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllTimers();
  resetAppState();
  resetAudio();
});

async function startMonitor({ isSpeaking = false } = {}) {
  const listener = { onInterruption: jest.fn(), onHeartbeat: jest.fn() };
  const monitor = createInterruptionMonitor({ isSpeaking: () => isSpeaking });
  const stop = monitor.start('Day 1', listener);
  await jest.advanceTimersByTimeAsync(500);
  listener.onHeartbeat.mockClear();
  return { monitor, listener, stop, loop: audioState.players[0] };
}

describe('leaving the foreground', () => {
  test('an app switch is an interruption', async () => {
    const { listener } = await startMonitor();
    setAppState('background');
    expect(listener.onInterruption.mock.calls).toEqual([['background']]);
  });

  test('starting in the background is an interruption', async () => {
    setAppState('background');
    const { listener } = await startMonitor();
    expect(listener.onInterruption.mock.calls).toEqual([['background']]);
  });

  test('a system overlay such as Control Centre is not an interruption', async () => {
    const { listener } = await startMonitor();
    setAppState('inactive');
    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  test('a screen lock is not an interruption', async () => {
    const { listener } = await startMonitor();
    lockScreen();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  test('heartbeats continue five times a second under a locked screen', async () => {
    const { listener } = await startMonitor();
    lockScreen();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(listener.onHeartbeat).toHaveBeenCalledTimes(300);
  });

  test('only Android gets the lock-screen controls that its background playback needs', async () => {
    const { loop } = await startMonitor();
    expect(loop.lockScreenTitle).toBe(Platform.select({ android: 'Day 1', ios: null }));
  });

  test('a screen lock is an interruption without the native module', async () => {
    removeScreenLockModule();
    const { listener } = await startMonitor();
    lockScreen();
    expect(listener.onInterruption.mock.calls).toEqual([['background']]);
  });

  test('a screen lock is an interruption when the loop could not start', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    audioState.isPlaybackRefused = true;
    const { listener } = await startMonitor();
    lockScreen();
    expect(listener.onInterruption.mock.calls).toEqual([['background']]);
  });
});

describe('losing the audio', () => {
  test('a phone call is reported once', async () => {
    const { listener } = await startMonitor();
    startPhoneCall();
    await jest.advanceTimersByTimeAsync(5000);
    expect(listener.onInterruption.mock.calls).toEqual([['audio']]);
  });

  test('the loop does not resume when the call ends', async () => {
    const { loop } = await startMonitor();
    const endPhoneCall = startPhoneCall();
    await jest.advanceTimersByTimeAsync(5000);
    endPhoneCall();
    expect(loop.paused).toBe(true);
  });

  test('buffering between two repetitions of the loop is not an interruption', async () => {
    const { listener, loop } = await startMonitor();
    loop.emitStatus('waitingToPlayAtSpecifiedRate');
    expect(listener.onInterruption).not.toHaveBeenCalled();
  });
});

describe('stopping', () => {
  test('the listener receives nothing more', async () => {
    const { listener, stop } = await startMonitor();
    stop();
    await jest.advanceTimersByTimeAsync(400);
    setAppState('background');
    startPhoneCall();
    await jest.advanceTimersByTimeAsync(400);
    expect(listener.onHeartbeat).not.toHaveBeenCalled();
    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  test('the loop is paused and released after about a second', async () => {
    const { loop, stop } = await startMonitor();
    stop();
    await jest.advanceTimersByTimeAsync(1200);
    expect(loop).toMatchObject({ paused: true, isRegistered: false, isReleased: true });
  });

  test('no timer is left running', async () => {
    const { stop } = await startMonitor();
    stop();
    await jest.advanceTimersByTimeAsync(1200);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('the loop is released after 20 s if speech never ends', async () => {
    const { loop, stop } = await startMonitor({ isSpeaking: true });
    stop();
    await jest.advanceTimersByTimeAsync(20_200);
    expect(loop.isReleased).toBe(true);
  });

  test('rapid restarts leave only the latest loop playing', async () => {
    const { monitor, listener, stop } = await startMonitor();
    stop();
    const stopAgain = monitor.start('Day 1', listener);
    stopAgain();
    monitor.start('Day 1', listener);
    await jest.advanceTimersByTimeAsync(500);
    expect(audioState.players.map((player) => player.paused)).toEqual([true, true, false]);
  });
});

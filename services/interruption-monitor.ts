import { requireOptionalNativeModule } from 'expo';
import { AppState, type AppStateStatus } from 'react-native';
import type { InterruptionMonitor, Speaker } from '@/lib/player/audio-services';
import { startKeepAliveLoop, type KeepAliveLoop } from '@/services/keep-alive-loop';

/**
 * The loop plays on for a grace period after monitoring stops. Otherwise a locked phone would
 * suspend the app before the chime starts or the closing line ends.
 */
const MIN_GRACE_PERIOD_MS = 1000;
const MAX_GRACE_PERIOD_MS = 20_000;

type ScreenLockModule = { isScreenLocked(): boolean };

/** False in Expo Go, which does not contain modules/screen-lock. */
function isScreenLocked(): boolean {
  return requireOptionalNativeModule<ScreenLockModule>('ScreenLock')?.isScreenLocked() ?? false;
}

export function createInterruptionMonitor(
  speaker: Pick<Speaker, 'isSpeaking'>,
): InterruptionMonitor {
  let latestLoop: KeepAliveLoop | null = null;

  function hasGracePeriodEnded(stoppedAtMs: number): boolean {
    const gracePeriodMs = speaker.isSpeaking() ? MAX_GRACE_PERIOD_MS : MIN_GRACE_PERIOD_MS;
    return performance.now() - stoppedAtMs >= gracePeriodMs;
  }

  return {
    start(title, listener) {
      let stoppedAtMs: number | null = null;

      latestLoop?.dispose();
      const loop = startKeepAliveLoop(title, {
        onProgress() {
          if (stoppedAtMs === null) listener.onHeartbeat();
          else if (hasGracePeriodEnded(stoppedAtMs)) loop.dispose();
        },
        onSystemPause() {
          if (stoppedAtMs === null) listener.onInterruption('audio');
        },
      });
      latestLoop = loop;

      // React Native reports both a screen lock and an app switch as `background`.
      function handleAppState(appState: AppStateStatus): void {
        if (stoppedAtMs !== null || appState !== 'background') return;
        const canContinue = loop.isPlaying() && isScreenLocked();
        if (!canContinue) listener.onInterruption('background');
      }
      const subscription = AppState.addEventListener('change', handleAppState);
      // Deferred, so that the caller holds the stop function before its listener runs.
      queueMicrotask(() => handleAppState(AppState.currentState));

      return () => {
        stoppedAtMs ??= performance.now();
        subscription.remove();
      };
    },
  };
}

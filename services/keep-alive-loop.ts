import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';
import { configureAudioSession, disposeAudioPlayer, logAudioError } from '@/services/audio-session';

const STATUS_INTERVAL_MS = 200;

export type KeepAliveListener = {
  /** Called from a native event, which Android delivers while its JavaScript timers are stopped. */
  onProgress(): void;
  /** The system or a lock-screen control paused the loop, which has then disposed of itself. */
  onSystemPause(): void;
};

export type KeepAliveLoop = {
  isPlaying(): boolean;
  /** Idempotent. */
  dispose(): void;
};

/**
 * Loops an inaudible track. Playback keeps the process running under a locked screen, and it is
 * the only way to detect a call: expo-audio has no interruption event and just pauses its players.
 */
export function startKeepAliveLoop(title: string, listener: KeepAliveListener): KeepAliveLoop {
  let state: 'starting' | 'playing' | 'disposed' = 'starting';
  let pausePollInterval: ReturnType<typeof setInterval> | undefined;

  const player = createAudioPlayer(require('@/assets/sounds/quiet-loop.wav'), {
    keepAudioSessionActive: true,
    updateInterval: STATUS_INTERVAL_MS,
  });
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.playing) {
      state = 'playing';
      listener.onProgress();
    } else if (state === 'playing' && status.timeControlStatus === 'paused') {
      handleSystemPause();
    }
  });

  function dispose(): void {
    if (state === 'disposed') return;
    state = 'disposed';
    clearInterval(pausePollInterval);
    subscription.remove();
    disposeAudioPlayer(player);
  }

  function handleSystemPause(): void {
    // expo-audio would resume a player that is only paused when the interruption ends.
    dispose();
    listener.onSystemPause();
  }

  async function startPlayback(): Promise<void> {
    await configureAudioSession();
    if (state === 'disposed') return;
    player.loop = true;
    player.play();
    if (Platform.OS === 'android') {
      // Starts the foreground service. `isLiveStream` hides the track's seek bar.
      player.setActiveForLockScreen(true, { title }, { isLiveStream: true });
    } else {
      // iOS can pause a player without a status event.
      pausePollInterval = setInterval(() => {
        if (player.paused) handleSystemPause();
      }, STATUS_INTERVAL_MS);
    }
  }

  startPlayback().catch((error: unknown) => {
    logAudioError(error);
    dispose();
  });

  return { isPlaying: () => state === 'playing', dispose };
}

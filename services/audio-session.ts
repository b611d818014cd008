import { setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

/**
 * Makes speech and sounds audible in silent mode and under a locked screen, without stopping the
 * user's music. Each platform gets the shared-focus mode in which a call pauses its players.
 */
export function configureAudioSession(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: Platform.OS === 'ios' ? 'mixWithOthers' : 'duckOthers',
  });
}

/** On Android, `release` alone neither abandons the audio focus nor unregisters the player. */
export function disposeAudioPlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}

/** An audio failure never ends a session, which continues with its on-screen text. */
export function logAudioError(error: unknown): void {
  console.warn('Audio call failed:', error);
}

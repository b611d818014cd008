/** Models the native behaviour of expo-audio 57 that the adapters depend on. Uses Jest's timers. */
import type { AudioMode, AudioPlayerOptions } from 'expo-audio';
import { Platform } from 'react-native';

type StatusListener = (status: { playing: boolean; timeControlStatus: string }) => void;

export const SOUND_DURATION_MS = 3000;

function createState() {
  return {
    mode: null as Partial<AudioMode> | null,
    players: [] as MockAudioPlayer[],
    hasTakenExclusiveFocus: false,
    isPlaybackRefused: false,
  };
}

export const audioState = createState();

export function resetAudio() {
  Object.assign(audioState, createState());
}

class MockAudioPlayer {
  loop = false;
  paused = true;
  isRegistered = true;
  isReleased = false;
  completionCount = 0;
  lockScreenTitle: string | null = null;
  private positionMs = 0;
  private listeners = new Set<StatusListener>();
  private statusInterval?: ReturnType<typeof setInterval>;

  constructor(readonly options: AudioPlayerOptions) {}

  addListener(_eventName: string, listener: StatusListener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emitStatus(timeControlStatus: string) {
    const status = { playing: timeControlStatus === 'playing', timeControlStatus };
    this.listeners.forEach((listener) => listener(status));
  }

  play() {
    this.assertNotReleased();
    if (audioState.isPlaybackRefused) throw new Error('Session activation failed');
    const interruptionMode = audioState.mode?.interruptionMode ?? 'doNotMix';
    if (interruptionMode === 'doNotMix') audioState.hasTakenExclusiveFocus = true;
    if (!this.paused || this.hasEnded()) return;

    const { updateInterval = 500 } = this.options;
    this.paused = false;
    this.statusInterval = setInterval(() => this.advancePosition(updateInterval), updateInterval);
  }

  pause() {
    this.assertNotReleased();
    this.paused = true;
    clearInterval(this.statusInterval);
    if (Platform.OS === 'android') this.emitStatus('paused');
  }

  async seekTo(positionSec: number) {
    this.assertNotReleased();
    await Promise.resolve();
    this.positionMs = positionSec * 1000;
  }

  setActiveForLockScreen(isActive: boolean, { title }: { title: string }) {
    this.lockScreenTitle = isActive ? title : null;
  }

  remove() {
    this.assertNotReleased();
    this.isRegistered = false;
  }

  release() {
    this.isReleased = true;
    clearInterval(this.statusInterval);
  }

  private advancePosition(elapsedMs: number) {
    this.positionMs += elapsedMs;
    if (this.hasEnded()) {
      this.completionCount += 1;
      this.pause();
    } else {
      this.emitStatus('playing');
    }
  }

  private hasEnded() {
    return !this.loop && this.positionMs >= SOUND_DURATION_MS;
  }

  private assertNotReleased() {
    if (this.isReleased) throw new Error('Cannot use a shared object that was already released');
  }
}

export function createAudioPlayer(_source: number, options: AudioPlayerOptions = {}) {
  const player = new MockAudioPlayer(options);
  audioState.players.push(player);
  // A player reports its initial state before playback starts.
  void Promise.resolve().then(() => player.emitStatus('paused'));
  return player;
}

export async function setAudioModeAsync(mode: Partial<AudioMode>) {
  await new Promise((resolve) => setTimeout(resolve, 10));
  audioState.mode = mode;
}

/** Pauses the playing players, as a phone call does. The returned function ends the call. */
export function startPhoneCall() {
  const interruptedPlayers = audioState.players.filter((player) => !player.paused);
  interruptedPlayers.forEach((player) => player.pause());
  return () => {
    interruptedPlayers.filter((player) => player.isRegistered).forEach((player) => player.play());
  };
}

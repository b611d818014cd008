import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import type { SoundName, SoundPlayer } from '@/lib/player/audio-services';
import { configureAudioSession, disposeAudioPlayer, logAudioError } from '@/services/audio-session';

/** Exceeds the duration of the longest sound. */
const RELEASE_DELAY_MS = 10_000;

/** Without it, iOS deactivates the audio session after each sound, which cuts off speech. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

type LoadedSounds = {
  players: Record<SoundName, AudioPlayer>;
  sessionConfigured: Promise<void>;
};

function loadSounds(): LoadedSounds {
  return {
    players: {
      beep: createAudioPlayer(require('@/assets/sounds/beep.wav'), PLAYER_OPTIONS),
      chime: createAudioPlayer(require('@/assets/sounds/chime.wav'), PLAYER_OPTIONS),
    },
    sessionConfigured: configureAudioSession().catch(logAudioError),
  };
}

async function playSound(sounds: LoadedSounds, name: SoundName): Promise<void> {
  // Before the session is configured, Android takes exclusive focus and stops the user's music.
  await sounds.sessionConfigured;
  const player = sounds.players[name];
  await player.seekTo(0);
  player.play();
}

export function createSoundPlayer(): SoundPlayer {
  let sounds: LoadedSounds | null = null;

  return {
    load() {
      sounds ??= loadSounds();
    },
    play(name) {
      sounds ??= loadSounds();
      playSound(sounds, name).catch(logAudioError);
    },
    release() {
      if (!sounds) return;
      const players = Object.values(sounds.players);
      sounds = null;
      setTimeout(() => players.forEach(disposeAudioPlayer), RELEASE_DELAY_MS);
    },
  };
}

import type {
  InterruptionListener,
  InterruptionMonitor,
  SoundName,
  SoundPlayer,
  Speaker,
} from '@/lib/player/audio-services';
import { estimateSpeechSec } from '@/lib/program/speech';
import type { Clock } from '@/lib/time/clock';

export type Utterance = { text: string; rate: number; startMs: number; wasCutOff: boolean };

export type FakeSpeaker = Speaker & { utterances: Utterance[]; hasEngine: boolean };

/** Records each utterance, and takes as long over it as a real voice would. */
export function createFakeSpeaker(clock: Clock): FakeSpeaker {
  const utterances: Utterance[] = [];
  let speechEndMs = 0;

  const speaker: FakeSpeaker = {
    utterances,
    hasEngine: true,
    isAvailable: async () => speaker.hasEngine,
    isSpeaking: () => clock.getMonotonicMs() < speechEndMs,
    speak(text, rate) {
      if (!speaker.hasEngine) return;
      const startMs = Math.max(clock.getMonotonicMs(), speechEndMs);
      speechEndMs = startMs + estimateSpeechSec(text, rate) * 1000;
      utterances.push({ text, rate, startMs, wasCutOff: false });
    },
    stop() {
      if (speaker.isSpeaking()) utterances[utterances.length - 1].wasCutOff = true;
      speechEndMs = 0;
    },
  };
  return speaker;
}

export type FakeSoundPlayer = SoundPlayer & { playedSounds: SoundName[] };

export function createFakeSoundPlayer(): FakeSoundPlayer {
  const playedSounds: SoundName[] = [];
  let isLoaded = false;
  return {
    playedSounds,
    load() {
      isLoaded = true;
    },
    play(sound) {
      if (isLoaded) playedSounds.push(sound);
    },
    release() {
      isLoaded = false;
    },
  };
}

/** `listener` is set while the monitor runs; calling it simulates the device. */
export type FakeInterruptionMonitor = InterruptionMonitor & {
  listener: InterruptionListener | null;
};

export function createFakeInterruptionMonitor(): FakeInterruptionMonitor {
  const monitor: FakeInterruptionMonitor = {
    listener: null,
    start(_title, listener) {
      monitor.listener = listener;
      return () => {
        monitor.listener = null;
      };
    },
  };
  return monitor;
}

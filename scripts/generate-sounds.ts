/** Synthesises assets/sounds/. Requires ffmpeg. */
import { execFileSync } from 'node:child_process';

type Sound = {
  name: string;
  durationSec: number;
  sampleRateHz: number;
  /** Returns the amplitude, from -1 to 1, at `timeSec`. */
  getSample(timeSec: number): number;
};

const BEEP_DURATION_SEC = 0.25;
const CHIME_DURATION_SEC = 3;
const ATTACK_SEC = 0.012;

/** A struck bell: the higher partials are quieter and decay sooner. */
const PARTIALS = [
  { frequencyRatio: 1, gain: 1 },
  { frequencyRatio: 2, gain: 0.2 },
  { frequencyRatio: 2.76, gain: 0.06 },
];

/** A rising D major triad. */
const CHIME_NOTES = [
  { frequencyHz: 587.33, startSec: 0 },
  { frequencyHz: 739.99, startSec: 0.22 },
  { frequencyHz: 880, startSec: 0.44 },
];

function sampleSine(frequencyHz: number, timeSec: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * timeSec);
}

function sampleNote(frequencyHz: number, decaySec: number, timeSec: number): number {
  if (timeSec < 0) return 0;
  let amplitude = 0;
  for (const { frequencyRatio, gain } of PARTIALS) {
    const decay = Math.exp((-timeSec * frequencyRatio) / decaySec);
    amplitude += gain * decay * sampleSine(frequencyHz * frequencyRatio, timeSec);
  }
  return amplitude * Math.min(1, timeSec / ATTACK_SEC);
}

/** Falls to 0 over the last third of `durationSec`, so that the sound ends without a click. */
function getFadeOutGain(durationSec: number, timeSec: number): number {
  return Math.min(1, 3 * (1 - timeSec / durationSec));
}

function sampleBeep(timeSec: number): number {
  return 0.4 * sampleNote(880, 0.07, timeSec) * getFadeOutGain(BEEP_DURATION_SEC, timeSec);
}

function sampleChime(timeSec: number): number {
  let amplitude = 0;
  for (const { frequencyHz, startSec } of CHIME_NOTES) {
    amplitude += sampleNote(frequencyHz, 0.7, timeSec - startSec);
  }
  return 0.16 * amplitude * getFadeOutGain(CHIME_DURATION_SEC, timeSec);
}

/** 20 Hz at -72 dBFS is inaudible but is not digital silence, which a phone may treat as idle. */
function sampleQuietLoop(timeSec: number): number {
  return 0.00025 * sampleSine(20, timeSec);
}

const SOUNDS: Sound[] = [
  { name: 'beep', durationSec: BEEP_DURATION_SEC, sampleRateHz: 16_000, getSample: sampleBeep },
  { name: 'chime', durationSec: CHIME_DURATION_SEC, sampleRateHz: 16_000, getSample: sampleChime },
  { name: 'quiet-loop', durationSec: 4, sampleRateHz: 8000, getSample: sampleQuietLoop },
];

for (const { name, durationSec, sampleRateHz, getSample } of SOUNDS) {
  const samples = Float32Array.from({ length: durationSec * sampleRateHz }, (_, sampleIndex) =>
    getSample(sampleIndex / sampleRateHz),
  );
  const inputArguments = ['-f', 'f32le', '-ar', String(sampleRateHz), '-i', 'pipe:'];
  const outputArguments = ['-bitexact', '-y', `assets/sounds/${name}.wav`];
  execFileSync('ffmpeg', ['-loglevel', 'error', ...inputArguments, ...outputArguments], {
    input: samples,
  });
}

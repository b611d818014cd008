import type { InterruptionReason } from '@/lib/player/audio-services';
import type { Step } from '@/lib/program/types';

export const REST_EXTENSION_SEC = 15;
const MAX_STEP_DURATION_MS = 300_000;

/** A longer gap between events means that the system suspended the app; it is not practice. */
const MAX_EVENT_GAP_MS = 10_000;

export type PauseReason = 'user' | InterruptionReason;

export type Playback = {
  steps: Step[];
  status: 'ready' | 'running' | 'paused' | 'completed' | 'exited';
  pauseReason: PauseReason | null;
  stepIndex: number;
  /** Increases whenever a step starts, also when the same step starts again. */
  stepStartCount: number;
  /** Includes rest extensions. */
  stepDurationMs: number;
  stepElapsedMs: number;
  /** The instruction has not been heard in full, and is spoken on resuming. */
  isInstructionPending: boolean;
  /** Active time, and MET × active time, before the current step. */
  creditedMs: number;
  creditedMetMs: number;
  timestampMs: number;
};

export type PlaybackEvent =
  | { type: 'tick' | 'resume' | 'skip' | 'previous' | 'extend-rest' | 'exit' }
  | { type: 'pause'; reason: PauseReason; isInstructionCutOff: boolean };

export function createPlayback(steps: Step[], stepIndex: number): Playback {
  return {
    steps,
    status: 'ready',
    pauseReason: null,
    stepIndex,
    stepStartCount: 0,
    stepDurationMs: steps[stepIndex].durationSec * 1000,
    stepElapsedMs: 0,
    isInstructionPending: true,
    creditedMs: 0,
    creditedMetMs: 0,
    timestampMs: 0,
  };
}

export function hasEnded(playback: Playback): boolean {
  return playback.status === 'completed' || playback.status === 'exited';
}

/** Adds `elapsedMs` of the current step to the credited totals. */
export function creditTime(playback: Playback, elapsedMs: number): Playback {
  return {
    ...playback,
    creditedMs: playback.creditedMs + elapsedMs,
    creditedMetMs: playback.creditedMetMs + elapsedMs * playback.steps[playback.stepIndex].met,
  };
}

/** Discards the current step's uncredited time. An index past the last step completes the day. */
function startStep(playback: Playback, stepIndex: number): Playback {
  if (stepIndex === playback.steps.length) {
    return { ...playback, status: 'completed', stepElapsedMs: 0 };
  }
  return {
    ...playback,
    stepIndex,
    stepStartCount: playback.stepStartCount + 1,
    stepDurationMs: playback.steps[stepIndex].durationSec * 1000,
    stepElapsedMs: 0,
    isInstructionPending: playback.status !== 'running',
  };
}

/** Time past the end of a step carries into the next, so that late ticks cause no drift. */
function addTime(playback: Playback, deltaMs: number): Playback {
  if (playback.status !== 'running') return playback;
  const stepElapsedMs = playback.stepElapsedMs + deltaMs;
  if (stepElapsedMs < playback.stepDurationMs) return { ...playback, stepElapsedMs };
  const credited = creditTime(playback, playback.stepDurationMs);
  return addTime(
    startStep(credited, playback.stepIndex + 1),
    stepElapsedMs - playback.stepDurationMs,
  );
}

function advanceToTimestamp(playback: Playback, timestampMs: number): Playback {
  const deltaMs = timestampMs - playback.timestampMs;
  if (playback.status === 'running' && deltaMs > MAX_EVENT_GAP_MS) {
    return { ...playback, timestampMs, status: 'paused', pauseReason: 'background' };
  }
  return addTime({ ...playback, timestampMs }, deltaMs);
}

function applyEvent(playback: Playback, event: PlaybackEvent): Playback {
  switch (event.type) {
    case 'tick':
      return playback;
    case 'resume':
      return { ...playback, status: 'running', pauseReason: null, isInstructionPending: false };
    case 'pause':
      if (playback.status !== 'running') return playback;
      return {
        ...playback,
        status: 'paused',
        pauseReason: event.reason,
        isInstructionPending: event.isInstructionCutOff,
      };
    case 'skip':
      return startStep(playback, playback.stepIndex + 1);
    case 'previous':
      return startStep(
        creditTime(playback, playback.stepElapsedMs),
        Math.max(playback.stepIndex - 1, 0),
      );
    case 'extend-rest': {
      if (playback.steps[playback.stepIndex].kind !== 'rest') return playback;
      const extendedMs = playback.stepDurationMs + REST_EXTENSION_SEC * 1000;
      return { ...playback, stepDurationMs: Math.min(extendedMs, MAX_STEP_DURATION_MS) };
    }
    case 'exit':
      return { ...playback, status: 'exited' };
  }
}

/** `timestampMs` is monotonic. Elapsed time comes from timestamps, never from counting ticks. */
export function reducePlayback(
  playback: Playback,
  event: PlaybackEvent,
  timestampMs: number,
): Playback {
  const advanced = advanceToTimestamp(playback, timestampMs);
  return hasEnded(advanced) ? advanced : applyEvent(advanced, event);
}

import { creditTime, type Playback } from '@/lib/player/reducer';
import { sumDurationSec } from '@/lib/program/sections';
import type { Phase, Step } from '@/lib/program/types';

export function getCurrentStep(playback: Playback): Step {
  return playback.steps[playback.stepIndex];
}

/** Returns the first step from `startIndex` on that is not a rest. */
export function findExerciseStep(steps: Step[], startIndex: number): Step | null {
  return steps.slice(startIndex).find((step) => step.kind !== 'rest') ?? null;
}

export function getStepSecondsLeft(playback: Playback): number {
  if (playback.status === 'completed') return 0;
  return Math.ceil((playback.stepDurationMs - playback.stepElapsedMs) / 1000);
}

export function getDaySecondsLeft(playback: Playback): number {
  return (
    getStepSecondsLeft(playback) + sumDurationSec(playback.steps.slice(playback.stepIndex + 1))
  );
}

/** Returns the position on the day's planned timeline, which rest extensions do not move. */
export function getDayPositionSec(playback: Playback): number {
  if (playback.status === 'completed') return sumDurationSec(playback.steps);
  const stepStartSec = sumDurationSec(playback.steps.slice(0, playback.stepIndex));
  const elapsedSec = Math.floor(playback.stepElapsedMs / 1000);
  return stepStartSec + Math.min(elapsedSec, getCurrentStep(playback).durationSec);
}

export function getActivity(playback: Playback): { activeSec: number; metSeconds: number } {
  const { creditedMs, creditedMetMs } = creditTime(playback, playback.stepElapsedMs);
  return { activeSec: Math.round(creditedMs / 1000), metSeconds: creditedMetMs / 1000 };
}

/** Returns the current phase and its start within the step, or null if the step has no phases. */
export function getPhasePosition(playback: Playback): { phase: Phase; startMs: number } | null {
  const { phases } = getCurrentStep(playback);
  if (phases.length === 0) return null;
  let phaseIndex = 0;
  let startMs = 0;
  while (startMs + phases[phaseIndex].durationSec * 1000 <= playback.stepElapsedMs) {
    startMs += phases[phaseIndex].durationSec * 1000;
    phaseIndex = (phaseIndex + 1) % phases.length;
  }
  return { phase: phases[phaseIndex], startMs };
}

/** Returns the time within the repeating cycle of `step`, which must have phases. */
export function getCyclePositionSec(step: Step, stepElapsedMs: number): number {
  return (stepElapsedMs / 1000) % sumDurationSec(step.phases);
}

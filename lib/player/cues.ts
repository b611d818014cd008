import type { Playback } from '@/lib/player/reducer';
import { getCurrentStep, getPhasePosition, getStepSecondsLeft } from '@/lib/player/selectors';
import { getStepUtterance } from '@/lib/program/speech';

const COUNTDOWN_SEC = 3;

export const CLOSING_LINE = 'Your practice is complete. Well done. Get up slowly.';

export type Cue =
  { type: 'instruction' | 'phase' | 'countdown' | 'closing'; text: string } | { type: 'silence' };

function deriveRunningCue(previous: Playback, next: Playback): Cue | null {
  if (previous.isInstructionPending || next.stepStartCount !== previous.stepStartCount) {
    return { type: 'instruction', text: getStepUtterance(getCurrentStep(next)) };
  }
  const secondsLeft = getStepSecondsLeft(next);
  if (secondsLeft <= COUNTDOWN_SEC && secondsLeft !== getStepSecondsLeft(previous)) {
    return { type: 'countdown', text: String(secondsLeft) };
  }
  const position = getPhasePosition(next);
  if (position && position.startMs !== getPhasePosition(previous)?.startMs) {
    return { type: 'phase', text: position.phase.cue };
  }
  return null;
}

/** Returns what the user should hear when playback moves from `previous` to `next`. */
export function deriveCue(previous: Playback, next: Playback): Cue | null {
  if (next.status === 'running') return deriveRunningCue(previous, next);
  if (next.status === previous.status) return null;
  return next.status === 'completed'
    ? { type: 'closing', text: CLOSING_LINE }
    : { type: 'silence' };
}

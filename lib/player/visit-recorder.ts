import type { AppRuntime } from '@/lib/app/runtime';
import { hasEnded, type Playback } from '@/lib/player/reducer';
import { getActivity } from '@/lib/player/selectors';
import { calculateCalories } from '@/lib/progress/calories';
import type { CompletionResult } from '@/lib/progress/completion';
import type { Visit } from '@/lib/progress/store';

const CHECKPOINT_INTERVAL_MS = 10_000;

/** Saves what a playback change requires. Returns a result if the change completes the day. */
export type VisitRecorder = (previous: Playback, next: Playback) => CompletionResult | null;

function isCheckpointDue(previous: Playback, next: Playback): boolean {
  const countIntervals = (playback: Playback): number =>
    Math.floor(playback.stepElapsedMs / CHECKPOINT_INTERVAL_MS);
  return (
    next.status !== previous.status ||
    next.stepStartCount !== previous.stepStartCount ||
    countIntervals(next) !== countIntervals(previous)
  );
}

export function createVisitRecorder(runtime: AppRuntime, dayIndex: number): VisitRecorder {
  const { archiveLatestLog, completeVisit, saveCheckpoint } = runtime.progressStore.getState();
  const { weightKg } = runtime.settingsStore.getState().settings;
  const id = runtime.services.createId();
  const startedAt = runtime.services.clock.getNow().toISOString();

  function createVisit(playback: Playback): Visit {
    const { activeSec, metSeconds } = getActivity(playback);
    const calories = calculateCalories(metSeconds, weightKg);
    return { id, dayIndex, startedAt, stepIndex: playback.stepIndex, activeSec, calories };
  }

  return (previous, next) => {
    if (hasEnded(previous)) return null;
    if (next.status === 'completed') return completeVisit(createVisit(next));
    if (isCheckpointDue(previous, next)) saveCheckpoint(createVisit(next));
    if (next.status === 'exited') archiveLatestLog();
    return null;
  };
}

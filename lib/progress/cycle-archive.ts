import { mergeById } from '@/lib/progress/logs';
import type { Cycle, Progress } from '@/lib/progress/schema';
import { CYCLES_KEY, PROGRESS_KEY, type SaveDocument } from '@/lib/storage/documents';

/** Day 30 stamps one cycle and starts the next in a single write, so that write holds two. */
const RECENT_CYCLE_COUNT = 2;

/** Saves older cycles under their own key, so that a checkpoint does not grow with the history. */
export function saveProgressDocuments(
  progress: Progress,
  previousCycles: Cycle[],
  saveDocument: SaveDocument,
): void {
  const { cycles } = progress;
  if (cycles !== previousCycles) {
    saveDocument(CYCLES_KEY, mergeById(previousCycles, cycles.slice(0, -RECENT_CYCLE_COUNT)));
  }
  saveDocument(PROGRESS_KEY, { ...progress, cycles: cycles.slice(-RECENT_CYCLE_COUNT) });
}

/** Reverses that split. A cycle that is in both values is taken from `progress`. */
export function addArchivedCycles(progress: Progress, archivedCycles: Cycle[]): Progress {
  const recentIds = new Set(progress.cycles.map((cycle) => cycle.id));
  const olderCycles = archivedCycles.filter((cycle) => !recentIds.has(cycle.id));
  return { ...progress, cycles: [...olderCycles, ...progress.cycles] };
}

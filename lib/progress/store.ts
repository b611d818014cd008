import { createStore, type StoreApi } from 'zustand/vanilla';
import { applyCompletion, type CompletionResult } from '@/lib/progress/completion';
import { getCurrentCycle, markDayInProgress, startCycle } from '@/lib/progress/cycle';
import { saveProgressDocuments } from '@/lib/progress/cycle-archive';
import { groupLogsByKey, mergeById } from '@/lib/progress/logs';
import type { Progress, SessionLog } from '@/lib/progress/schema';
import { getLogsKey, type SaveDocument } from '@/lib/storage/documents';
import type { Clock } from '@/lib/time/clock';
import { getLocalDateTime } from '@/lib/time/local-date';

/** A snapshot of one visit to the Player. Its id becomes the id of its log. */
export type Visit = {
  id: string;
  dayIndex: number;
  startedAt: string;
  stepIndex: number;
  activeSec: number;
  calories: number;
};

export type ProgressState = {
  progress: Progress;
  /** The logs of ended visits. */
  logs: SessionLog[];
  saveCheckpoint(visit: Visit): void;
  /** Copies `progress.latestLog` to its month, unless it is there already. */
  archiveLatestLog(): void;
  completeVisit(visit: Visit): CompletionResult;
  resetCycle(): void;
  importHistory(progress: Progress, newLogs: SessionLog[]): void;
};

export type ProgressStore = StoreApi<ProgressState>;

type Dependencies = {
  initialProgress: Progress;
  initialLogs: SessionLog[];
  clock: Clock;
  createId: () => string;
  saveDocument: SaveDocument;
};

export function createProgressStore(dependencies: Dependencies): ProgressStore {
  const { initialProgress, initialLogs, clock, createId, saveDocument } = dependencies;

  return createStore<ProgressState>((set, get) => {
    function saveProgress(progress: Progress): void {
      saveProgressDocuments(progress, get().progress.cycles, saveDocument);
      set({ progress });
    }

    function addLogs(newLogs: SessionLog[]): void {
      const logs = mergeById(get().logs, newLogs);
      const changedKeys = new Set(newLogs.map((log) => getLogsKey(log.localDate)));
      for (const [key, monthLogs] of groupLogsByKey(logs)) {
        if (changedKeys.has(key)) saveDocument(key, monthLogs);
      }
      set({ logs });
    }

    function createLog(visit: Visit, completed: boolean): SessionLog {
      const now = clock.getNow();
      return {
        id: visit.id,
        cycleId: getCurrentCycle(get().progress.cycles).id,
        dayIndex: visit.dayIndex,
        startedAt: visit.startedAt,
        endedAt: now.toISOString(),
        localDate: getLocalDateTime(now, clock.getTimeZone()).date,
        activeSec: visit.activeSec,
        calories: visit.calories,
        completed,
      };
    }

    return {
      progress: initialProgress,
      logs: initialLogs,

      saveCheckpoint(visit) {
        saveProgress({
          ...markDayInProgress(get().progress, visit.dayIndex, visit.stepIndex),
          latestLog: visit.activeSec > 0 ? createLog(visit, false) : null,
        });
      },

      archiveLatestLog() {
        const { latestLog } = get().progress;
        if (latestLog && !get().logs.some((log) => log.id === latestLog.id)) addLogs([latestLog]);
      },

      completeVisit(visit) {
        const log = createLog(visit, true);
        const { progress, result } = applyCompletion(get().progress, get().logs, log, createId());
        saveProgress(progress);
        get().archiveLatestLog();
        return result;
      },

      resetCycle() {
        saveProgress(startCycle(get().progress, createId(), clock.getNow().toISOString()));
      },

      importHistory(progress, newLogs) {
        addLogs(newLogs);
        saveProgress(progress);
      },
    };
  });
}

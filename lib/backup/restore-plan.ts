import { type Backup, BackupError } from '@/lib/backup/backup-format';
import { getCurrentCycle } from '@/lib/progress/cycle';
import { mergeById } from '@/lib/progress/logs';
import type { Progress, SessionLog } from '@/lib/progress/schema';

/** Android's AsyncStorage holds 6 MB in all. */
const MAX_HISTORY_BYTES = 5_000_000;

export type RestorePlan = { backup: Backup; progress: Progress; newLogs: SessionLog[] };

/**
 * Takes the backup's current cycle and merges the rest by id, keeping this phone's copy of
 * anything that both have. Throws a BackupError if the result would not fit the store.
 */
export function planRestore(backup: Backup, local: Progress, localLogs: SessionLog[]): RestorePlan {
  const currentCycle = getCurrentCycle(backup.progress.cycles);
  const otherCycles = mergeById(backup.progress.cycles, local.cycles).filter(
    (cycle) => cycle.id !== currentCycle.id,
  );
  const progress = {
    cycles: [...otherCycles, currentCycle],
    days: backup.progress.days,
    achievements: mergeById(backup.progress.achievements, local.achievements),
    latestLog: null,
  };
  const localLogIds = new Set(localLogs.map((log) => log.id));
  const newLogs = backup.logs.filter((log) => !localLogIds.has(log.id));

  // The schemas admit only ASCII, so the length is the byte count.
  if (JSON.stringify([progress, localLogs, newLogs]).length > MAX_HISTORY_BYTES) {
    throw new BackupError('history-too-large');
  }
  return { backup, progress, newLogs };
}

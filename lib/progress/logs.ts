import type { SessionLog } from '@/lib/progress/schema';
import { getLogsKey } from '@/lib/storage/documents';

/** Time and calories count every log; `sessionCount` counts completed ones. */
export type Totals = { sessionCount: number; activeSec: number; calories: number };

export function sumLogs(logs: SessionLog[]): Totals {
  const totals = { sessionCount: 0, activeSec: 0, calories: 0 };
  for (const log of logs) {
    if (log.completed) totals.sessionCount += 1;
    totals.activeSec += log.activeSec;
    totals.calories += log.calories;
  }
  return totals;
}

/** An item of `updates` replaces the one with its id, or is appended. */
export function mergeById<Item extends { id: string }>(items: Item[], updates: Item[]): Item[] {
  return [...new Map([...items, ...updates].map((item) => [item.id, item])).values()];
}

export function sortLogsByEnd(logs: SessionLog[]): SessionLog[] {
  return [...logs].sort((first, second) => Date.parse(first.endedAt) - Date.parse(second.endedAt));
}

/** Returns the logs under the storage key of their month. */
export function groupLogsByKey(logs: SessionLog[]): Map<string, SessionLog[]> {
  const logsByKey = new Map<string, SessionLog[]>();
  for (const log of logs) {
    const key = getLogsKey(log.localDate);
    const monthLogs = logsByKey.get(key) ?? [];
    monthLogs.push(log);
    logsByKey.set(key, monthLogs);
  }
  return logsByKey;
}

/** Returns the incomplete visits to a day since it was last completed. */
export function listUnfinishedVisits(
  logs: SessionLog[],
  cycleId: string,
  dayIndex: number,
): SessionLog[] {
  const dayLogs = sortLogsByEnd(
    logs.filter((log) => log.cycleId === cycleId && log.dayIndex === dayIndex),
  );
  return dayLogs.slice(dayLogs.findLastIndex((log) => log.completed) + 1);
}

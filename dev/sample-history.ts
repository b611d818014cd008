import { listDays } from '@/lib/program/list-days';
import { bundledProgram } from '@/lib/program/program';
import { sumDurationSec } from '@/lib/program/sections';
import { DAY_COUNT } from '@/lib/program/types';
import { estimateCalories } from '@/lib/progress/calories';
import { getNextDayIndex, markDayInProgress } from '@/lib/progress/cycle';
import { saveProgressDocuments } from '@/lib/progress/cycle-archive';
import { groupLogsByKey } from '@/lib/progress/logs';
import { rebuildProgress } from '@/lib/progress/rebuild';
import type { SessionLog } from '@/lib/progress/schema';
import { getLongestStreak } from '@/lib/progress/streaks';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/schema';
import { type SaveDocument, serializeDocument, SETTINGS_KEY } from '@/lib/storage/documents';
import { addCalendarDays, type LocalDate } from '@/lib/time/local-date';

export type SampleHistory = {
  /** Each date completes the next day of the program. */
  sessionDates?: LocalDate[];
  /** Leaves the next day in progress at this step. */
  resumeStepIndex?: number;
  settings?: Partial<Settings>;
};

/** Returns the `dayCount` consecutive dates that end on the day before `today`. */
export function listPrecedingDates(today: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(today, index - dayCount));
}

function createSampleLogs(sessionDates: LocalDate[]): SessionLog[] {
  const days = listDays(bundledProgram, 'standard');
  return sessionDates.map((localDate, index) => {
    const { index: dayIndex, steps } = days[index % DAY_COUNT];
    return {
      id: `sample-log-${index + 1}`,
      cycleId: `sample-cycle-${Math.floor(index / DAY_COUNT) + 1}`,
      dayIndex,
      startedAt: `${localDate}T08:00:00.000Z`,
      endedAt: `${localDate}T08:30:00.000Z`,
      localDate,
      activeSec: sumDurationSec(steps),
      calories: estimateCalories(steps, null),
      completed: true,
    };
  });
}

/** Returns what storage holds after setup and `history`, apart from the media state. */
export function createStoredValues(history: SampleHistory): Record<string, string> {
  const logs = createSampleLogs(history.sessionDates ?? []);
  let progress = rebuildProgress(
    logs,
    'sample-new-cycle',
    logs.at(-1)?.endedAt ?? new Date(0).toISOString(),
  );
  if (history.resumeStepIndex !== undefined) {
    progress = markDayInProgress(progress, getNextDayIndex(progress.days), history.resumeStepIndex);
  }
  const settings = {
    ...DEFAULT_SETTINGS,
    setupDone: true,
    bestStreak: getLongestStreak(logs),
    ...history.settings,
  };

  const values: Record<string, string> = {};
  const saveDocument: SaveDocument = (key, data) => {
    values[key] = serializeDocument(data);
  };
  saveDocument(SETTINGS_KEY, settings);
  saveProgressDocuments(progress, [], saveDocument);
  for (const [key, monthLogs] of groupLogsByKey(logs)) saveDocument(key, monthLogs);
  return values;
}

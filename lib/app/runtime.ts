import type { AppServices } from '@/lib/app/services';
import { createMediaStore, type MediaStore } from '@/lib/media/store';
import { listVideoKeys } from '@/lib/program/media-keys';
import { rebuildProgress } from '@/lib/progress/rebuild';
import { createProgressStore, type ProgressStore } from '@/lib/progress/store';
import { getLongestStreak, hasPractisedOn } from '@/lib/progress/streaks';
import { createReminderStore, type ReminderStore } from '@/lib/reminders/store';
import { DEFAULT_SETTINGS } from '@/lib/settings/schema';
import { createSettingsStore, type SettingsStore } from '@/lib/settings/store';
import { MEDIA_KEY } from '@/lib/storage/documents';
import { loadStoredData, type StoredData } from '@/lib/storage/load-stored-data';
import { createWriteQueue, type WriteQueue } from '@/lib/storage/write-queue';
import { type CalendarStore, createCalendarStore } from '@/lib/time/calendar-store';

/** The services and stores of a launched app. */
export type AppRuntime = {
  services: AppServices;
  calendarStore: CalendarStore;
  mediaStore: MediaStore;
  progressStore: ProgressStore;
  reminderStore: ReminderStore;
  settingsStore: SettingsStore;
  writeQueue: WriteQueue;
  hasQuarantinedData: boolean;
};

function createRuntime(services: AppServices, stored: StoredData): AppRuntime {
  const { clock, createId } = services;
  const writeQueue = createWriteQueue(services.storage);
  const { saveDocument } = writeQueue.getState();

  const calendarStore = createCalendarStore(clock);
  const settingsStore = createSettingsStore(stored.settings ?? DEFAULT_SETTINGS, saveDocument);
  const progressStore = createProgressStore({
    initialProgress:
      stored.progress ?? rebuildProgress(stored.logs, createId(), clock.getNow().toISOString()),
    initialLogs: stored.logs,
    clock,
    createId,
    saveDocument,
  });
  const mediaStore = createMediaStore({
    api: services.api,
    mediaFiles: services.mediaFiles,
    initialAssets: stored.mediaAssets,
    saveAssets: (assets) => saveDocument(MEDIA_KEY, assets),
    listRequiredKeys: () => listVideoKeys(services.program),
  });
  const reminderStore = createReminderStore({
    scheduler: services.reminderScheduler,
    settingsStore,
    hasPractisedToday: () =>
      hasPractisedOn(progressStore.getState().logs, calendarStore.getState().date),
  });

  return {
    services,
    calendarStore,
    mediaStore,
    progressStore,
    reminderStore,
    settingsStore,
    writeQueue,
    hasQuarantinedData: stored.quarantinedKeys.length > 0,
  };
}

/** Rereads the date and reconciles the reminders, which depend on it. */
export function refreshDateAndReminders(runtime: AppRuntime): void {
  runtime.calendarStore.getState().refreshDateTime();
  void runtime.reminderStore.getState().reconcileReminders();
}

/** Updates what depends on the logs. Runs at launch and whenever they change. */
function refreshDerivedState(runtime: AppRuntime): void {
  const { settings, updateSettings } = runtime.settingsStore.getState();
  const longestStreak = getLongestStreak(runtime.progressStore.getState().logs);
  if (longestStreak > settings.bestStreak) updateSettings({ bestStreak: longestStreak });
  refreshDateAndReminders(runtime);
}

/** Rejects, having written no defaults, if the stored data cannot be read. */
export async function launchRuntime(services: AppServices): Promise<AppRuntime> {
  const stored = await loadStoredData(services.storage, services.clock.getNow());
  const runtime = createRuntime(services, stored);

  // A visit that the system killed has its log only in the last checkpoint.
  runtime.progressStore.getState().archiveLatestLog();
  refreshDerivedState(runtime);
  runtime.progressStore.subscribe((state, previousState) => {
    if (state.logs !== previousState.logs) refreshDerivedState(runtime);
  });
  return runtime;
}

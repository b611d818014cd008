import type { AppRuntime } from '@/lib/app/runtime';
import { readBackup, serializeBackup } from '@/lib/backup/backup-format';
import { planRestore, type RestorePlan } from '@/lib/backup/restore-plan';

export async function shareBackup(runtime: AppRuntime): Promise<void> {
  const { backupFiles, clock } = runtime.services;
  const { settings } = runtime.settingsStore.getState();
  const { progress, logs } = runtime.progressStore.getState();
  await backupFiles.shareFile(
    `unfurl-backup-${runtime.calendarStore.getState().date}.json`,
    serializeBackup({ createdAt: clock.getNow().toISOString(), settings, progress, logs }),
  );
}

/** Asks for a file and checks it, changing nothing. Resolves to null if the user cancels. */
export async function prepareRestore(runtime: AppRuntime): Promise<RestorePlan | null> {
  const file = await runtime.services.backupFiles.pickFile();
  if (!file) return null;
  const backup = await readBackup(file);
  const { progress, logs } = runtime.progressStore.getState();
  return planRestore(backup, progress, logs);
}

export async function applyRestore(runtime: AppRuntime, plan: RestorePlan): Promise<void> {
  runtime.progressStore.getState().importHistory(plan.progress, plan.newLogs);

  const { settings, updateSettings } = runtime.settingsStore.getState();
  const { reminderOn, bestStreak, ...preferences } = plan.backup.settings;
  updateSettings({ ...preferences, bestStreak: Math.max(bestStreak, settings.bestStreak) });
  await runtime.reminderStore.getState().changeReminders({ reminderOn });
}

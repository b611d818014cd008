import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ReminderScheduler } from '@/lib/reminders/scheduler';
import type { Settings } from '@/lib/settings/schema';
import type { SettingsStore } from '@/lib/settings/store';

type ReminderSettings = Pick<Settings, 'reminderOn' | 'reminderTime' | 'reminderDays'>;

export type ReminderState = {
  problem: 'permission-denied' | 'scheduling-failed' | null;
  changeReminders(changes: Partial<ReminderSettings>): Promise<void>;
  /** Makes the device's reminders match the settings, the permission and today's sessions. */
  reconcileReminders(): Promise<void>;
};

export type ReminderStore = StoreApi<ReminderState>;

type Dependencies = {
  scheduler: ReminderScheduler;
  settingsStore: SettingsStore;
  hasPractisedToday: () => boolean;
};

export function createReminderStore(dependencies: Dependencies): ReminderStore {
  const { scheduler, settingsStore, hasPractisedToday } = dependencies;
  const { updateSettings } = settingsStore.getState();
  const runSerially = pLimit(1);
  // Whichever queued update first sees reminders switched on must be the one that asks.
  let wasJustSwitchedOn = false;

  return createStore<ReminderState>((set, get) => {
    async function applySettings(): Promise<void> {
      const shouldRequestPermission = wasJustSwitchedOn;
      wasJustSwitchedOn = false;
      const { reminderOn, reminderDays, reminderTime } = settingsStore.getState().settings;
      const permission = shouldRequestPermission
        ? await scheduler.requestPermission()
        : await scheduler.getPermissionStatus();

      if (reminderOn && permission === 'granted') {
        await scheduler.schedule(reminderDays, reminderTime);
        if (hasPractisedToday()) await scheduler.skipToday();
      } else {
        if (reminderOn) updateSettings({ reminderOn: false });
        await scheduler.cancelAll();
      }
      const needsPermission = reminderOn || get().problem === 'permission-denied';
      set({ problem: needsPermission && permission !== 'granted' ? 'permission-denied' : null });
    }

    async function reconcileReminders(): Promise<void> {
      try {
        await runSerially(applySettings);
      } catch {
        set({ problem: 'scheduling-failed' });
      }
    }

    return {
      problem: null,
      changeReminders(changes) {
        updateSettings(changes);
        if (changes.reminderOn) wasJustSwitchedOn = true;
        return reconcileReminders();
      },
      reconcileReminders,
    };
  });
}

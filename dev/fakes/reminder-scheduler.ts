import type { PermissionStatus, ReminderScheduler } from '@/lib/reminders/scheduler';

export type FakeReminderScheduler = ReminderScheduler & {
  /** A request turns `undetermined` into `granted`. */
  permission: PermissionStatus;
  /** The result of the calls so far. */
  scheduled: { days: number[]; time: string; isTodaySkipped: boolean } | null;
  tapReminder(): void;
};

export function createFakeReminderScheduler(permission: PermissionStatus): FakeReminderScheduler {
  const openListeners = new Set<() => void>();
  const scheduler: FakeReminderScheduler = {
    permission,
    scheduled: null,
    getPermissionStatus: async () => scheduler.permission,
    async requestPermission() {
      if (scheduler.permission === 'undetermined') scheduler.permission = 'granted';
      return scheduler.permission;
    },
    async schedule(days, time) {
      scheduler.scheduled = { days, time, isTodaySkipped: false };
    },
    async cancelAll() {
      scheduler.scheduled = null;
    },
    async skipToday() {
      if (scheduler.scheduled) scheduler.scheduled.isTodaySkipped = true;
    },
    subscribeToOpen(onOpen) {
      openListeners.add(onOpen);
      return () => openListeners.delete(onOpen);
    },
    tapReminder: () => openListeners.forEach((onOpen) => onOpen()),
  };
  return scheduler;
}

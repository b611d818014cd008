export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** Callers await each call before they make the next. */
export type ReminderScheduler = {
  requestPermission(): Promise<'granted' | 'denied'>;
  getPermissionStatus(): Promise<PermissionStatus>;
  /**
   * Replaces every reminder, and any skip, with a weekly reminder on each of `days`
   * (ISO weekdays) at `time` (HH:mm).
   */
  schedule(days: number[], time: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Removes today's occurrence of the latest `schedule` call. Later weeks still fire. */
  skipToday(): Promise<void>;
  /** Calls `onOpen` when the user taps a reminder, until the returned function is called. */
  subscribeToOpen(onOpen: () => void): () => void;
};

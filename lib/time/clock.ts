export const TICK_INTERVAL_MS = 100;

export type Clock = {
  /** Wall-clock time, for timestamps only: the user can change it. */
  getNow(): Date;
  /** Monotonic time, for durations. */
  getMonotonicMs(): number;
  /** The device's current IANA time zone. */
  getTimeZone(): string;
  uses24HourFormat(): boolean;
  /** Calls `onTick` about every TICK_INTERVAL_MS until the returned function is called. */
  startTicker(onTick: () => void): () => void;
};

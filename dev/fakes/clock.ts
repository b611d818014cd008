import type { Clock } from '@/lib/time/clock';

export type FakeClock = Clock & {
  timeZone: string;
  is24HourFormat: boolean;
  /** Changes the wall-clock time, as a user would in the system settings. */
  setNow(timestamp: string): void;
  /** Lets time pass, with a tick every `tickIntervalMs` and one at the end. */
  advance(durationMs: number, tickIntervalMs?: number): void;
};

export function createFakeClock(timestamp: string): FakeClock {
  const tickListeners = new Set<() => void>();
  let monotonicMs = 0;
  let wallClockOffsetMs = Date.parse(timestamp);

  const clock: FakeClock = {
    timeZone: 'UTC',
    is24HourFormat: false,
    getNow: () => new Date(wallClockOffsetMs + monotonicMs),
    getMonotonicMs: () => monotonicMs,
    getTimeZone: () => clock.timeZone,
    uses24HourFormat: () => clock.is24HourFormat,
    startTicker(onTick) {
      tickListeners.add(onTick);
      return () => tickListeners.delete(onTick);
    },
    setNow(newTimestamp) {
      wallClockOffsetMs = Date.parse(newTimestamp) - monotonicMs;
    },
    advance(durationMs, tickIntervalMs = 250) {
      const endMs = monotonicMs + durationMs;
      while (monotonicMs < endMs) {
        monotonicMs = Math.min(monotonicMs + tickIntervalMs, endMs);
        for (const onTick of [...tickListeners]) onTick();
      }
    },
  };
  return clock;
}

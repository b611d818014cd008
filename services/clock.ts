import { getCalendars } from 'expo-localization';
import { TICK_INTERVAL_MS, type Clock } from '@/lib/time/clock';

export function createClock(): Clock {
  return {
    getNow: () => new Date(),
    getMonotonicMs: () => performance.now(),
    getTimeZone: () =>
      getCalendars()[0].timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourFormat: () => getCalendars()[0].uses24hourClock ?? false,
    startTicker(onTick) {
      const interval = setInterval(onTick, TICK_INTERVAL_MS);
      return () => clearInterval(interval);
    },
  };
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '@/lib/time/clock';
import { getLocalDateTime, type LocalDateTime } from '@/lib/time/local-date';

type ClockReading = LocalDateTime & { uses24HourFormat: boolean };

export type CalendarState = ClockReading & { refreshDateTime(): void };

export type CalendarStore = StoreApi<CalendarState>;

function readClock(clock: Clock): ClockReading {
  return {
    ...getLocalDateTime(clock.getNow(), clock.getTimeZone()),
    uses24HourFormat: clock.uses24HourFormat(),
  };
}

/** Holds the local date and time as state, so that screens follow midnight and zone changes. */
export function createCalendarStore(clock: Clock): CalendarStore {
  return createStore<CalendarState>((set) => ({
    ...readClock(clock),
    refreshDateTime: () => set(readClock(clock)),
  }));
}

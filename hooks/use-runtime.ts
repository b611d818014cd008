import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { AppRuntime } from '@/lib/app/runtime';
import type { MediaState } from '@/lib/media/store';
import type { ProgressState } from '@/lib/progress/store';
import type { ReminderState } from '@/lib/reminders/store';
import type { SettingsState } from '@/lib/settings/store';
import type { CalendarState } from '@/lib/time/calendar-store';
import type { LocalDate } from '@/lib/time/local-date';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useSettings(): SettingsState {
  return useStore(useRuntime().settingsStore);
}

export function useReminderState(): ReminderState {
  return useStore(useRuntime().reminderStore);
}

export function useProgress<Value>(selector: (state: ProgressState) => Value): Value {
  return useStore(useRuntime().progressStore, selector);
}

export function useMedia<Value>(selector: (state: MediaState) => Value): Value {
  return useStore(useRuntime().mediaStore, selector);
}

export function useCalendar<Value>(selector: (state: CalendarState) => Value): Value {
  return useStore(useRuntime().calendarStore, selector);
}

export function useToday(): LocalDate {
  return useCalendar((state) => state.date);
}

import { useEffect } from 'react';
import { useForeground } from '@/hooks/use-foreground';
import { useRuntime } from '@/hooks/use-runtime';
import { refreshDateAndReminders } from '@/lib/app/runtime';

const MINUTE_MS = 60_000;

/** Keeps date-dependent state current: on foreground, and on the minute while the app is open. */
export function useDateRefresh(): void {
  const runtime = useRuntime();
  useForeground(() => refreshDateAndReminders(runtime));

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function refreshEveryMinute(): void {
      runtime.calendarStore.getState().refreshDateTime();
      const delayMs = MINUTE_MS - (runtime.services.clock.getNow().getTime() % MINUTE_MS);
      timeout = setTimeout(refreshEveryMinute, delayMs);
    }
    refreshEveryMinute();
    return () => clearTimeout(timeout);
  }, [runtime]);
}

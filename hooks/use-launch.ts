import { useEffect, useState } from 'react';
import { type AppRuntime, launchRuntime } from '@/lib/app/runtime';
import type { AppServices } from '@/lib/app/services';

type Launch = { runtime: AppRuntime | null; hasFailed: boolean; retryLaunch: () => void };

export function useLaunch(services: AppServices): Launch {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isLoading = !runtime && !hasFailed;

  useEffect(() => {
    if (!isLoading) return;
    launchRuntime(services).then(setRuntime, (error: unknown) => {
      console.warn('Loading the stored data failed', error);
      setHasFailed(true);
    });
  }, [isLoading, services]);

  return { runtime, hasFailed, retryLaunch: () => setHasFailed(false) };
}

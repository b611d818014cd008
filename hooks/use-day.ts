import { useRuntime, useSettings } from '@/hooks/use-runtime';
import type { Day } from '@/lib/program/types';

/** Returns the day at the user's chosen intensity. */
export function useDay(dayIndex: number): Day {
  const { program } = useRuntime().services;
  const { intensity } = useSettings().settings;
  return program.getDay(dayIndex, intensity);
}

import { type Day, DAY_COUNT, type Intensity, type ProgramSource } from '@/lib/program/types';

export function listDays(program: ProgramSource, intensity: Intensity): Day[] {
  return Array.from({ length: DAY_COUNT }, (_, offset) => program.getDay(offset + 1, intensity));
}

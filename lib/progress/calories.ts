import type { Step } from '@/lib/program/types';

const DEFAULT_WEIGHT_KG = 60;

/** `metSeconds` is the sum of MET × active seconds over the steps. */
export function calculateCalories(metSeconds: number, weightKg: number | null): number {
  return (metSeconds * (weightKg ?? DEFAULT_WEIGHT_KG)) / 3600;
}

export function estimateCalories(steps: Step[], weightKg: number | null): number {
  const metSeconds = steps.reduce((sum, step) => sum + step.met * step.durationSec, 0);
  return calculateCalories(metSeconds, weightKg);
}

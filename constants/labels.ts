import type { Day, ExerciseKind, Intensity, Side } from '@/lib/program/types';
import type { Units } from '@/lib/settings/schema';

export const KIND_LABELS: Record<ExerciseKind, string> = {
  warmup: 'Warm-up',
  pose: 'Poses',
  breathing: 'Breathing',
  cooldown: 'Cool-down',
};

export const INTENSITY_LABELS: Record<Intensity, string> = {
  gentle: 'Gentle',
  standard: 'Standard',
  strong: 'Strong',
};

export const INTENSITY_DESCRIPTIONS: Record<Intensity, string> = {
  gentle: 'Easier options and longer rests. Have a cushion nearby.',
  standard: 'The full poses at a steady pace.',
  strong: 'The full poses, held for longer.',
};

export const LEVEL_LABELS: Record<Day['level'], string> = { easy: 'Easy', moderate: 'Moderate' };

export const SIDE_LABELS: Record<Side, string> = { left: 'Left side', right: 'Right side' };

export const UNIT_LABELS: Record<Units, string> = {
  metric: 'Metric (kg)',
  imperial: 'Imperial (lb)',
};

import { z } from 'zod';
import { INTENSITIES } from '@/lib/program/types';

export const WEIGHT_RANGE_KG = { min: 20, max: 300 };
export const SPEECH_RATE_RANGE = { min: 0.5, max: 1.5 };

export const settingsSchema = z.object({
  voiceOn: z.boolean(),
  speechRate: z.number().min(SPEECH_RATE_RANGE.min).max(SPEECH_RATE_RANGE.max),
  spokenCountdown: z.boolean(),
  beeps: z.boolean(),
  intensity: z.enum(INTENSITIES),
  weightKg: z.number().min(WEIGHT_RANGE_KG.min).max(WEIGHT_RANGE_KG.max).nullable(),
  units: z.enum(['metric', 'imperial']),
  reminderOn: z.boolean(),
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  /** ISO weekdays. */
  reminderDays: z.array(z.int().min(1).max(7)).min(1, 'Choose at least one day').max(7),
  setupDone: z.boolean(),
  speechNoticeShown: z.boolean(),
  bestStreak: z.int().nonnegative(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Units = Settings['units'];

export const DEFAULT_SETTINGS: Settings = {
  voiceOn: true,
  speechRate: 1,
  spokenCountdown: true,
  beeps: true,
  intensity: 'standard',
  weightKg: null,
  units: 'metric',
  reminderOn: false,
  reminderTime: '07:30',
  reminderDays: [1, 2, 3, 4, 5, 6, 7],
  setupDone: false,
  speechNoticeShown: false,
  bestStreak: 0,
};

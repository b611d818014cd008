import { z } from 'zod';
import { DAY_COUNT } from '@/lib/program/types';

export const ACHIEVEMENT_IDS = [
  'first_session',
  'streak_3',
  'streak_7',
  'day_10',
  'day_20',
  'day_30',
  'minutes_300',
  'first_cycle',
] as const;

const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const timestampSchema = z.iso.datetime({ offset: true });
const dayIndexSchema = z.int().min(1).max(DAY_COUNT);

const cycleSchema = z.object({
  id: idSchema,
  number: z.int().positive(),
  startedAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
});

export const cyclesSchema = z.array(cycleSchema);

const dayProgressSchema = z.object({
  cycleId: idSchema,
  dayIndex: dayIndexSchema,
  state: z.enum(['pending', 'in_progress', 'completed']),
  /** Zero-based. */
  resumeStepIndex: z.int().nonnegative(),
  completedAt: timestampSchema.nullable(),
});

const sessionLogSchema = z.object({
  id: idSchema,
  cycleId: idSchema,
  dayIndex: dayIndexSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  /** The device's calendar day when the visit ended, so that travel never rewrites history. */
  localDate: z.iso.date(),
  activeSec: z.int().nonnegative(),
  calories: z.number().nonnegative(),
  completed: z.boolean(),
});

export const sessionLogsSchema = z.array(sessionLogSchema);

const achievementUnlockSchema = z.object({
  id: z.enum(ACHIEVEMENT_IDS),
  unlockedAt: timestampSchema,
});

export const progressSchema = z.object({
  /** The last cycle is the current one. */
  cycles: cyclesSchema.min(1),
  /** The days of the current cycle. */
  days: z
    .array(dayProgressSchema)
    .length(DAY_COUNT)
    .refine((days) => days.every((day, index) => day.dayIndex === index + 1)),
  achievements: z.array(achievementUnlockSchema),
  /** The log of the latest visit. It is here so that one write saves it with its day's state. */
  latestLog: sessionLogSchema.nullable(),
});

export type AchievementId = (typeof ACHIEVEMENT_IDS)[number];
export type AchievementUnlock = z.infer<typeof achievementUnlockSchema>;
export type Cycle = z.infer<typeof cycleSchema>;
export type DayProgress = z.infer<typeof dayProgressSchema>;
export type Progress = z.infer<typeof progressSchema>;
export type SessionLog = z.infer<typeof sessionLogSchema>;

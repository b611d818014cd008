import type { ProgramSource, Step } from '@/lib/program/types';
import type { SessionLog } from '@/lib/progress/schema';

export const REST = {
  kind: 'rest',
  name: 'Rest',
  exerciseId: null,
  met: 1,
  durationSec: 10,
} as const;

export const BREATHING: Partial<Step> = {
  kind: 'breathing',
  durationSec: 60,
  phases: [
    { durationSec: 4, cue: 'In', label: 'Breathe in', lungVolume: 'full' },
    { durationSec: 6, cue: 'Out', label: 'Breathe out', lungVolume: 'empty' },
  ],
};

/** Builds "Pose 1", "Pose 2" and so on at MET 3. A number is a step's duration in seconds. */
export function createSteps(...descriptions: (number | Partial<Step>)[]): Step[] {
  return descriptions.map((description, index) => ({
    id: `step-${index + 1}`,
    kind: 'pose',
    name: `Pose ${index + 1}`,
    instruction: 'Stand tall.',
    durationSec: 30,
    videoKey: 'mountain_hold',
    met: 3,
    exerciseId: 'mountain',
    side: null,
    phases: [],
    ...(typeof description === 'number' ? { durationSec: description } : description),
  }));
}

/** Builds a program in which every day has the same steps. */
export function createProgram(...descriptions: (number | Partial<Step>)[]): ProgramSource {
  return {
    getDay: (index) => ({
      index,
      title: 'Test day',
      level: 'easy',
      intention: 'Practise.',
      focus: 'Posture',
      posterKey: 'mountain',
      steps: createSteps(...descriptions),
    }),
  };
}

export function createLog(localDate: string, overrides: Partial<SessionLog> = {}): SessionLog {
  return {
    id: `log-${localDate}`,
    cycleId: 'cycle-1',
    dayIndex: 1,
    startedAt: `${localDate}T08:00:00.000Z`,
    endedAt: `${localDate}T08:10:00.000Z`,
    localDate,
    activeSec: 600,
    calories: 30,
    completed: true,
    ...overrides,
  };
}

export const DAY_COUNT = 30;

export const INTENSITIES = ['gentle', 'standard', 'strong'] as const;
export type Intensity = (typeof INTENSITIES)[number];

export type ExerciseKind = 'warmup' | 'pose' | 'breathing' | 'cooldown';
export type StepKind = ExerciseKind | 'rest';
export type Side = 'left' | 'right';

/** One part of a repeating cycle. The phases of a step add up to the duration of its clip. */
export type Phase = {
  durationSec: number;
  /** Spoken when the phase starts, such as "In" or "Fold". */
  cue: string;
  /** Shown during the phase, such as "Breathe in". */
  label: string;
  /** Lung volume at the end of a breathing phase; absent from the phases of a flow. */
  lungVolume?: 'full' | 'empty';
};

export type Step = {
  id: string;
  kind: StepKind;
  /** The exercise's name without its side, or "Rest". */
  name: string;
  instruction: string;
  durationSec: number;
  /** For a rest, the clip that leads into the next exercise. */
  videoKey: string | null;
  met: number;
  /** Null for a rest. */
  exerciseId: string | null;
  side: Side | null;
  /** Empty unless the voice paces the step. */
  phases: Phase[];
};

export type Day = {
  /** One-based. */
  index: number;
  title: string;
  level: 'easy' | 'moderate';
  intention: string;
  focus: string;
  /** The poster of the day's main pose. */
  posterKey: string;
  steps: Step[];
};

export type ProgramSource = {
  getDay(dayIndex: number, intensity: Intensity): Day;
};

import type { ExerciseKind, Phase } from '@/lib/program/types';

export const BODY_AREAS = [
  'Back',
  'Hips',
  'Hamstrings',
  'Legs',
  'Core',
  'Shoulders',
  'Chest',
  'Neck',
  'Arms',
] as const;
export type BodyArea = (typeof BODY_AREAS)[number];

export type BodyPosition = 'standing' | 'kneeling' | 'seated' | 'prone' | 'supine';

/** Metabolic equivalents from the 2024 Adult Compendium of Physical Activities. */
export const MET = { resting: 1, hatha: 2.3, vinyasa: 2.7, sunSalutation: 3.5 } as const;

/** The only motion whose duration depends on the intensity. */
type HoldMotion = { type: 'hold'; isSided: boolean };

type RelaxationMotion = { type: 'relaxation' };

type FlowMotion = {
  type: 'flow';
  /** The duration of one repetition, which is also the duration of the clip. */
  cycleSec: number;
  /** Empty when the user sets the pace. */
  phases: Phase[];
  /** Replaces `phases` at the gentle intensity, where the easier option changes a movement. */
  gentlePhases?: Phase[];
};

export type Exercise = {
  id: string;
  /** The category in the pose library. A step takes its kind from its section of the day. */
  kind: ExerciseKind;
  name: string;
  sanskritName: string | null;
  bodyAreas: BodyArea[];
  /** The body position from which the instruction starts. */
  position: BodyPosition;
  /** Spoken in the preceding rest when the exercise starts from a particular part of the mat. */
  positionCue?: string;
  /** Spoken in the following rest, unless that rest changes the body position. */
  exitCue?: string;
  motion: HoldMotion | RelaxationMotion | FlowMotion;
  met: number;
  /** Spoken and shown. Describes the left side; the right side swaps "left" and "right". */
  instruction: string;
  /** The easier option as a complete instruction. It needs no equipment but a cushion. */
  gentleInstruction: string;
  howTo: [string, string, string];
  /** Side-neutral text for the pose guide. */
  easierOption: string;
  caution: string;
};

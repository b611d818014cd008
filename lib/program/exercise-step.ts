import { getExercise } from '@/lib/program/catalogue';
import type { PlannedExercise } from '@/lib/program/day-plan';
import type { Exercise } from '@/lib/program/exercise';
import { getStepVideoKey } from '@/lib/program/media-keys';
import { mirrorInstruction } from '@/lib/program/sides';
import type { Intensity, Phase, Side, Step } from '@/lib/program/types';

const HOLD_FACTORS: Record<Intensity, number> = { gentle: 0.75, standard: 1, strong: 1.25 };
const HOLD_INCREMENT_SEC = 5;

export function buildExerciseStep(
  { kind, exerciseId, durationSec }: PlannedExercise,
  side: Side | null,
  intensity: Intensity,
): Omit<Step, 'id'> {
  const exercise = getExercise(exerciseId);
  const isHold = exercise.motion.type === 'hold';
  const instruction = intensity === 'gentle' ? exercise.gentleInstruction : exercise.instruction;

  return {
    kind,
    name: exercise.name,
    instruction: side === 'right' ? mirrorInstruction(instruction) : instruction,
    durationSec: isHold ? scaleHoldSec(durationSec, intensity) : durationSec,
    videoKey: getStepVideoKey(exercise, side),
    met: exercise.met,
    exerciseId,
    side,
    phases: getPhases(exercise, intensity),
  };
}

function scaleHoldSec(durationSec: number, intensity: Intensity): number {
  const scaledSec = durationSec * HOLD_FACTORS[intensity];
  return Math.round(scaledSec / HOLD_INCREMENT_SEC) * HOLD_INCREMENT_SEC;
}

function getPhases({ motion }: Exercise, intensity: Intensity): Phase[] {
  if (motion.type !== 'flow') return [];
  return intensity === 'gentle' && motion.gentlePhases ? motion.gentlePhases : motion.phases;
}

import { listDays } from '@/lib/program/list-days';
import { bundledProgram } from '@/lib/program/program';
import { mirrorInstruction } from '@/lib/program/sides';
import type { Day } from '@/lib/program/types';
import { listDayViolations, listExerciseStepViolations } from './violations';

const standardDays = listDays(bundledProgram, 'standard');

function getDifferenceSec(day: Day, stepIndex: number) {
  return (
    day.steps[stepIndex].durationSec - standardDays[day.index - 1].steps[stepIndex].durationSec
  );
}

function serializeSequence({ steps }: Day) {
  return steps
    .map((step) => [step.id, step.kind, step.exerciseId, step.side, step.videoKey])
    .join();
}

test('every intensity has the same steps in the same order', () => {
  const violations = listDayViolations(
    (day) => serializeSequence(day) === serializeSequence(standardDays[day.index - 1]),
  );

  expect(violations).toEqual([]);
});

test('gentle shortens every hold and strong lengthens it', () => {
  const expectedSigns = { gentle: -1, standard: 0, strong: 1 };

  const violations = listExerciseStepViolations(
    ({ exercise }, index, day) =>
      exercise.motion.type !== 'hold' ||
      Math.sign(getDifferenceSec(day, index)) === expectedSigns[day.intensity],
  );

  expect(violations).toEqual([]);
});

test('flows and relaxation last equally long at every intensity', () => {
  const violations = listExerciseStepViolations(
    ({ exercise }, index, day) =>
      exercise.motion.type === 'hold' || getDifferenceSec(day, index) === 0,
  );

  expect(violations).toEqual([]);
});

test('gentle, and no other intensity, gives the easier instruction', () => {
  const violations = listExerciseStepViolations(({ exercise, side, instruction }, _, day) => {
    const leftInstruction = side === 'right' ? mirrorInstruction(instruction) : instruction;
    return (leftInstruction === exercise.gentleInstruction) === (day.intensity === 'gentle');
  });

  expect(violations).toEqual([]);
});

test('only the gentle Sun Salutation leaves out Plank and Downward Dog', () => {
  const violations = listExerciseStepViolations(({ exercise, phases }, _, day) => {
    const hasFullPoses = phases.some((phase) => /Plank|Downward Dog/.test(phase.cue));
    return exercise.id !== 'sun_salutation' || hasFullPoses === (day.intensity !== 'gentle');
  });

  expect(violations).toEqual([]);
});

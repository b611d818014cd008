import { getExercise } from '@/lib/program/catalogue';
import { buildRestStep } from '@/lib/program/rest-step';
import type { Side } from '@/lib/program/types';
import { listExerciseStepViolations, listStepViolations } from './violations';

function buildRest(previousId: string, nextId: string, nextSide: Side | null = null) {
  return buildRestStep(getExercise(previousId), getExercise(nextId), nextSide, 'standard');
}

test('exercise steps and rests alternate', () => {
  const violations = listStepViolations(
    (step, index) => (step.kind === 'rest') === (index % 2 === 1),
  );

  expect(violations).toEqual([]);
});

test('a rest names the next exercise and its side', () => {
  expect(buildRest('warrior_2', 'triangle', 'left')).toMatchObject({
    name: 'Rest',
    instruction: 'Next: Triangle, left side.',
  });
});

test('a rest names the body position when it changes', () => {
  expect(buildRest('cat_cow', 'mountain').instruction).toBe('Come to standing. Next: Mountain.');
});

test('a rest after lying on the back says to roll over first', () => {
  expect(buildRest('constructive_rest', 'long_exhale').instruction).toBe(
    'Roll to one side and sit up. Next: Long Exhale.',
  );
});

test('a rest after a standing fold says how to leave it', () => {
  expect(buildRest('standing_forward_fold', 'chair').instruction).toBe('Rise slowly. Next: Chair.');
});

test('a rest before Sun Salutation leads to the front of the mat', () => {
  expect(buildRest('mountain', 'sun_salutation').instruction).toBe(
    'Stand at the front of your mat. Next: Sun Salutation.',
  );
});

test('a rest lasts 10 s, 5 s more for a change of position and 5 s more at gentle', () => {
  const violations = listExerciseStepViolations(({ exercise }, index, { steps, intensity }) => {
    const previousId = steps[index - 2]?.exerciseId;
    if (!previousId) return true;
    const isMoving = exercise.positionCue || exercise.position !== getExercise(previousId).position;
    const expectedSec = 10 + (isMoving ? 5 : 0) + (intensity === 'gentle' ? 5 : 0);
    return steps[index - 1].durationSec === expectedSec;
  });

  expect(violations).toEqual([]);
});

test('a rest has the MET of sitting quietly', () => {
  expect(buildRest('plank', 'downward_dog').met).toBe(1);
});

test('a rest plays the entry or flow clip of the next step', () => {
  const violations = listStepViolations(
    (step, index, { steps }) =>
      step.kind !== 'rest' ||
      step.videoKey === steps[index + 1].videoKey?.replace(/_hold$/, '_entry'),
  );

  expect(violations).toEqual([]);
});

import { bundledProgram } from '@/lib/program/program';
import { groupSections } from '@/lib/program/sections';
import {
  listDayViolations,
  listExerciseSteps,
  listExerciseStepViolations,
  listStepViolations,
} from './violations';

const SETTLING_IDS = ['easy_seat', 'constructive_rest', 'childs_pose', 'mountain'];
const BACKBEND_IDS = ['sphinx', 'cobra', 'locust', 'bridge'];
const NEUTRAL_IDS = ['childs_pose', 'constructive_rest'];

test('Day 1 begins with Easy Seat', () => {
  expect(bundledProgram.getDay(1, 'standard').steps[0].exerciseId).toBe('easy_seat');
});

test('each day opens with a settling step of at least 45 s', () => {
  const violations = listDayViolations((day) => {
    const [first] = listExerciseSteps(day);
    return SETTLING_IDS.includes(first.exercise.id) && first.durationSec >= 45;
  });

  expect(violations).toEqual([]);
});

test('each day ends with at least 90 s of Final Relaxation', () => {
  const violations = listDayViolations((day) => {
    const last = day.steps.at(-1);
    return last?.exerciseId === 'final_relaxation' && last.durationSec >= 90;
  });

  expect(violations).toEqual([]);
});

test('each day runs through warm-up, poses, breathing and cool-down', () => {
  const violations = listDayViolations((day) => {
    const kinds = groupSections(day.steps).map((section) => section.kind);
    return kinds.join() === 'warmup,pose,breathing,cooldown';
  });

  expect(violations).toEqual([]);
});

test('a neutral pose follows every backbend', () => {
  const violations = listExerciseStepViolations(
    ({ exercise }, index, day) =>
      !BACKBEND_IDS.includes(exercise.id) ||
      NEUTRAL_IDS.some((id) => id === day.steps[index + 2].exerciseId),
  );

  expect(violations).toEqual([]);
});

test('the body moves between the floor and standing at most four times a day', () => {
  const violations = listDayViolations((day) => {
    const isStanding = listExerciseSteps(day).map((step) => step.exercise.position === 'standing');
    return isStanding.slice(1).filter((value, index) => value !== isStanding[index]).length <= 4;
  });

  expect(violations).toEqual([]);
});

test('each side is paired with an equally long step on the other side', () => {
  const violations = listStepViolations((step, index, day) => {
    if (!step.side) return true;
    const other = day.steps[step.side === 'left' ? index + 2 : index - 2];
    return (
      other.exerciseId === step.exerciseId &&
      other.side !== step.side &&
      other.durationSec === step.durationSec
    );
  });

  expect(violations).toEqual([]);
});

test('the right side swaps left and right in the instruction, at either case', () => {
  const { steps } = bundledProgram.getDay(4, 'standard');

  const twists = steps.filter((step) => step.exerciseId === 'seated_twist');

  expect(twists.map((step) => step.instruction)).toEqual([
    expect.stringContaining('turn to the left. Right hand on your left knee, left hand on'),
    expect.stringContaining('turn to the right. Left hand on your right knee, right hand on'),
  ]);
});

test('every step lasts a whole number of seconds from 5 to 300', () => {
  const violations = listStepViolations(
    ({ durationSec }) => Number.isInteger(durationSec) && durationSec >= 5 && durationSec <= 300,
  );

  expect(violations).toEqual([]);
});

test('each step of a day has its own id', () => {
  const violations = listDayViolations(
    ({ steps }) => new Set(steps.map((step) => step.id)).size === steps.length,
  );

  expect(violations).toEqual([]);
});

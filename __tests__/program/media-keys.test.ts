import { getExercise } from '@/lib/program/catalogue';
import {
  getGuideVideoKey,
  getPosterKey,
  getStepVideoKey,
  listVideoKeys,
} from '@/lib/program/media-keys';
import { bundledProgram } from '@/lib/program/program';
import { listDayViolations } from './violations';

test.each([
  ['mountain_hold', 'mountain'],
  ['warrior_2_right_entry', 'warrior_2_right'],
  ['cat_cow_flow', 'cat_cow'],
])('the poster of %s is %s', (videoKey, expectedKey) => {
  expect(getPosterKey(videoKey)).toBe(expectedKey);
});

test.each([
  ['mountain', 'mountain_entry'],
  ['tree', 'tree_left_entry'],
  ['box_breathing', 'box_breathing_flow'],
])('the guide to %s plays %s', (exerciseId, expectedKey) => {
  expect(getGuideVideoKey(getExercise(exerciseId))).toBe(expectedKey);
});

test.each([
  ['final_relaxation', null, 'final_relaxation_hold'],
  ['tree', 'right', 'tree_right_hold'],
  ['cat_cow', null, 'cat_cow_flow'],
] as const)('a step of %s with side %p plays %s', (exerciseId, side, expectedKey) => {
  expect(getStepVideoKey(getExercise(exerciseId), side)).toBe(expectedKey);
});

test('the video keys of a program have no duplicate and no null', () => {
  const day = bundledProgram.getDay(1, 'standard');
  const videoKeys = ['chair_hold', null, 'chair_hold', 'cat_cow_flow'];
  const steps = videoKeys.map((videoKey) => ({ ...day.steps[0], videoKey }));

  expect(listVideoKeys({ getDay: () => ({ ...day, steps }) })).toEqual([
    'chair_hold',
    'cat_cow_flow',
  ]);
});

test('the poster of a day shows one of its steps', () => {
  const violations = listDayViolations(({ posterKey, steps }) =>
    steps.some(({ videoKey }) => videoKey !== null && getPosterKey(videoKey) === posterKey),
  );

  expect(violations).toEqual([]);
});

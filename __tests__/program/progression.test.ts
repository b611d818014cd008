import { EXERCISES } from '@/lib/program/catalogue';
import { listDays } from '@/lib/program/list-days';
import { bundledProgram, getNewExerciseIds, STAGE_TITLES } from '@/lib/program/program';
import { sumDurationSec } from '@/lib/program/sections';
import { type Day, INTENSITIES } from '@/lib/program/types';
import { listDayViolations, listExerciseSteps } from './violations';

const STAGE_LENGTH = 5;
const LIGHT_DAY_INDICES = [5, 10, 15, 20, 25];
const days = listDays(bundledProgram, 'standard');

function getMinutes(day: Day) {
  return sumDurationSec(day.steps) / 60;
}

function getMetSeconds(day: Day) {
  return day.steps.reduce((total, step) => total + step.met * step.durationSec, 0);
}

test('the days are numbered from 1 through six stages of five', () => {
  const expectedIndices = Array.from({ length: 30 }, (_, offset) => offset + 1);

  expect(days.map((day) => day.index)).toEqual(expectedIndices);
  expect(days).toHaveLength(STAGE_TITLES.length * STAGE_LENGTH);
});

test.each([0, 31, -1, 1.5, NaN])('day index %p is rejected', (dayIndex) => {
  expect(() => bundledProgram.getDay(dayIndex, 'standard')).toThrow(
    `dayIndex must be an integer from 1 to 30, got ${dayIndex}`,
  );
});

test.each(['title', 'intention'] as const)('each day has its own %s', (field) => {
  expect(new Set(days.map((day) => day[field])).size).toBe(30);
});

test('no two days have the same poses, in any order', () => {
  const poseLists = days.map((day) =>
    day.steps
      .filter((step) => step.kind === 'pose')
      .map((step) => step.exerciseId)
      .sort()
      .join(),
  );

  expect(new Set(poseLists).size).toBe(30);
});

test.each([
  [1, 10],
  [30, 25],
])('Day %i lasts %i minutes at the standard intensity', (dayIndex, expectedMinutes) => {
  expect(getMinutes(bundledProgram.getDay(dayIndex, 'standard'))).toBeCloseTo(expectedMinutes, 0);
});

test.each(INTENSITIES)('each stage is longer than the previous one at %s', (intensity) => {
  const stageDurations = STAGE_TITLES.map((_, stageIndex) =>
    sumDurationSec(
      listDays(bundledProgram, intensity)
        .slice(stageIndex * STAGE_LENGTH, (stageIndex + 1) * STAGE_LENGTH)
        .flatMap((day) => day.steps),
    ),
  );

  expect(stageDurations).toEqual([...new Set(stageDurations)].sort((a, b) => a - b));
});

test.each([
  ['time', getMinutes],
  ['energy', getMetSeconds],
])('a light day takes less %s than the days on either side', (_, measureDay) => {
  const violations = listDayViolations(
    (day) =>
      !LIGHT_DAY_INDICES.includes(day.index) ||
      [day.index - 1, day.index + 1].every(
        (index) => measureDay(day) < measureDay(bundledProgram.getDay(index, day.intensity)),
      ),
  );

  expect(violations).toEqual([]);
});

test('a light day has the easy level', () => {
  const violations = listDayViolations(
    (day) => !LIGHT_DAY_INDICES.includes(day.index) || day.level === 'easy',
  );

  expect(violations).toEqual([]);
});

test('Day 30 is the longest day', () => {
  const violations = listDayViolations(
    (day) => getMinutes(day) <= getMinutes(bundledProgram.getDay(30, day.intensity)),
  );

  expect(violations).toEqual([]);
});

test('Day 30 uses only exercises that earlier days taught', () => {
  expect(getNewExerciseIds(30)).toEqual([]);
});

test('no day after the first stage has more than four new exercises', () => {
  const violations = listDayViolations(
    (day) => day.index <= STAGE_LENGTH || getNewExerciseIds(day.index).length <= 4,
  );

  expect(violations).toEqual([]);
});

test('every exercise is new exactly once, on the first day that uses it', () => {
  const violations = EXERCISES.filter(({ id }) => {
    const firstDay = days.find((day) =>
      listExerciseSteps(day).some((step) => step.exerciseId === id),
    );
    const newDays = days.filter((day) => getNewExerciseIds(day.index).includes(id));
    return newDays.length !== 1 || newDays[0] !== firstDay;
  });

  expect(violations.map((exercise) => exercise.id)).toEqual([]);
});

test('a new exercise that a day repeats is listed once', () => {
  expect(getNewExerciseIds(3).filter((id) => id === 'chair')).toHaveLength(1);
});

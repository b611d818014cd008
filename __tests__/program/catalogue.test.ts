import { EXERCISES, getExercise } from '@/lib/program/catalogue';
import { BODY_AREAS, type Exercise } from '@/lib/program/exercise';
import { listSides } from '@/lib/program/sides';

const HEAD_DOWN_IDS = [
  'bridge',
  'childs_pose',
  'downward_dog',
  'half_sun_salutation',
  'halfway_lift',
  'puppy',
  'pyramid',
  'standing_forward_fold',
  'sun_salutation',
  'wide_legged_fold',
];

function listViolations(isValid: (exercise: Exercise) => boolean, exercises = EXERCISES) {
  return exercises.filter((exercise) => !isValid(exercise)).map((exercise) => exercise.id);
}

function listInstructions(exercise: Exercise) {
  return [exercise.instruction, exercise.gentleInstruction];
}

test.each([
  [10, 'warmup'],
  [30, 'pose'],
  [4, 'breathing'],
  [10, 'cooldown'],
])('the catalogue has at least %i exercises of kind %s', (minimumCount, kind) => {
  const exercises = EXERCISES.filter((exercise) => exercise.kind === kind);

  expect(exercises.length).toBeGreaterThanOrEqual(minimumCount);
});

test.each(['id', 'name'] as const)('each exercise has its own %s', (field) => {
  expect(new Set(EXERCISES.map((exercise) => exercise[field])).size).toBe(EXERCISES.length);
});

test('an unknown exercise id is rejected by name', () => {
  expect(() => getExercise('headstand')).toThrow('Unknown exercise id "headstand"');
});

test('every body area has an exercise', () => {
  const usedAreas = EXERCISES.flatMap((exercise) => exercise.bodyAreas);

  expect(new Set(usedAreas)).toEqual(new Set(BODY_AREAS));
});

test('every instruction has at most 110 characters', () => {
  const violations = listViolations((exercise) =>
    listInstructions(exercise).every((text) => text.length <= 110),
  );

  expect(violations).toEqual([]);
});

test('every instruction and guide text is a complete sentence', () => {
  const violations = listViolations((exercise) => {
    const guideTexts = [...exercise.howTo, exercise.easierOption, exercise.caution];
    return [...listInstructions(exercise), ...guideTexts].every((text) => /^[A-Z].+\.$/.test(text));
  });

  expect(violations).toEqual([]);
});

test('the instructions of a sided exercise name the side', () => {
  const sidedExercises = EXERCISES.filter((exercise) => listSides(exercise).length === 2);

  const violations = listViolations(
    (exercise) => listInstructions(exercise).every((text) => /\bleft\b/i.test(text)),
    sidedExercises,
  );

  expect(violations).toEqual([]);
});

test('the guide text names neither side', () => {
  const violations = listViolations(
    ({ howTo, easierOption }) => !/\b(left|right)\b/i.test([...howTo, easierOption].join(' ')),
  );

  expect(violations).toEqual([]);
});

test('every easier option offers a household item', () => {
  const violations = listViolations(({ easierOption }) =>
    /belt|blanket|book|chair|cushion|stool|table|towel|wall|worktop/.test(easierOption),
  );

  expect(violations).toEqual([]);
});

test('a standing balance starts by asking for open eyes', () => {
  const violations = listViolations(
    (exercise) => listInstructions(exercise).every((text) => text.startsWith('Eyes open')),
    ['high_lunge', 'tree', 'warrior_3'].map(getExercise),
  );

  expect(violations).toEqual([]);
});

test('a head-down pose cautions for glaucoma and high blood pressure', () => {
  const violations = listViolations(
    ({ caution }) => caution.includes('glaucoma') && caution.includes('high blood pressure'),
    HEAD_DOWN_IDS.map(getExercise),
  );

  expect(violations).toEqual([]);
});

test('the catalogue has no exercise that needs supervision', () => {
  const excludedNames = /headstand|handstand|shoulder ?stand|plough|wheel|lotus|crow|bellows|fire/i;

  expect(listViolations(({ name }) => !excludedNames.test(name))).toEqual([]);
});

test('only the salutations have a higher MET than hatha yoga', () => {
  const exercises = EXERCISES.filter(({ met }) => met > 2.3);

  expect(exercises).toMatchObject([
    { id: 'half_sun_salutation', met: 2.7 },
    { id: 'sun_salutation', met: 3.5 },
  ]);
});

test('breathing and relaxation, and nothing else, have the MET of sitting quietly', () => {
  const violations = listViolations(
    ({ kind, motion, met }) =>
      (kind === 'breathing' || motion.type === 'relaxation') === (met === 1),
  );

  expect(violations).toEqual([]);
});

import { EXERCISES } from '@/lib/program/catalogue';
import type { BodyArea } from '@/lib/program/exercise';
import { searchExercises } from '@/lib/program/search';

function searchIds(query: string, bodyArea: BodyArea | null = null) {
  return searchExercises(query, bodyArea).map((exercise) => exercise.id);
}

test.each(['', '   '])('the blank query %p finds every exercise', (query) => {
  expect(searchExercises(query, null)).toEqual(EXERCISES);
});

test('every exercise is found by its English and its Sanskrit name', () => {
  const violations = EXERCISES.filter(({ id, name, sanskritName }) =>
    [name, sanskritName ?? name].some((query) => !searchIds(query).includes(id)),
  );

  expect(violations).toEqual([]);
});

test.each([
  ['upper case', 'COBRA', 'cobra'],
  ['an unfinished word', 'trik', 'triangle'],
  ['shortened words', 'down dog', 'downward_dog'],
  ['another word order', 'dog downward', 'downward_dog'],
  ['extra spaces', '  happy \u00a0 baby ', 'happy_baby'],
  ['accents', 'Vṛkṣāsana', 'tree'],
  ['decomposed accents', 'Śavāsana'.normalize('NFD'), 'final_relaxation'],
  ['another transliteration', 'shavasana', 'final_relaxation'],
  ['no apostrophe', 'childs pose', 'childs_pose'],
  ['a curly apostrophe', 'child’s pose', 'childs_pose'],
  ['an accent for an apostrophe', 'child´s', 'childs_pose'],
  ['a space for a hyphen', 'cat cow', 'cat_cow'],
  ['a dash for a hyphen', 'cat–cow', 'cat_cow'],
  ['no hyphen', 'catcow', 'cat_cow'],
  ['a hyphen for a space', 'bird-dog', 'bird_dog'],
  ['a digit', 'warrior 2', 'warrior_2'],
  ['a digit without a space', 'warrior3', 'warrior_3'],
  ['a number word', 'warrior one', 'warrior_1'],
  ['a Roman numeral', 'warrior ii', 'warrior_2'],
  ['a digit for a number word', 'figure 4', 'figure_four'],
])('a query with %s, %p, finds only %s', (_, query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

test.each(['headstand', 'warrior 9', '(.*', 'constructor', '猫'])('%p finds nothing', (query) => {
  expect(searchIds(query)).toEqual([]);
});

test('a body area alone finds the exercises for that area', () => {
  expect(searchIds('', 'Neck')).toEqual([
    'neck_release',
    'shoulder_rolls',
    'seated_twist',
    'cat_cow',
    'final_relaxation',
  ]);
});

test('a body area narrows the results of a query', () => {
  expect(searchIds('dog', 'Core')).toEqual(['bird_dog']);
});

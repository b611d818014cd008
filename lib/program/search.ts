import { EXERCISES } from '@/lib/program/catalogue';
import type { BodyArea, Exercise } from '@/lib/program/exercise';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`´‘’‛ʹʻʼ′＇]/g;
const SEPARATORS = /[\s.,"“”\u2010-\u2015\u2212-]+/;

/** Maps numerals and other common transliterations to one spelling. */
const CANONICAL_WORDS = new Map([
  ['1', 'one'],
  ['i', 'one'],
  ['2', 'two'],
  ['ii', 'two'],
  ['3', 'three'],
  ['iii', 'three'],
  ['4', 'four'],
  ['pascimottanasana', 'paschimottanasana'],
  ['shavasana', 'savasana'],
  ['vrikshasana', 'vrksasana'],
]);

/** Returns the exercises in `bodyArea` whose names contain every word of `query`. */
export function searchExercises(query: string, bodyArea: BodyArea | null): Exercise[] {
  const queryWords = tokenizeText(query);
  return EXERCISES.filter((exercise) => {
    if (bodyArea && !exercise.bodyAreas.includes(bodyArea)) return false;
    const searchText = buildSearchText(exercise);
    return queryWords.every((word) => searchText.includes(word));
  });
}

/** Joins each name's words without spaces, so that "catcow" matches as "cat cow" does. */
function buildSearchText({ name, sanskritName }: Exercise): string {
  return [name, sanskritName ?? ''].map((text) => tokenizeText(text).join('')).join(' ');
}

function tokenizeText(text: string): string[] {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/\d+/g, ' $& ')
    .split(SEPARATORS)
    .filter((word) => word !== '')
    .map((word) => CANONICAL_WORDS.get(word) ?? word);
}

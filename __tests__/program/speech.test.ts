import { bundledProgram } from '@/lib/program/program';
import { sumDurationSec } from '@/lib/program/sections';
import { estimateSpeechSec, getStepUtterance } from '@/lib/program/speech';
import type { Step } from '@/lib/program/types';
import { listStepViolations } from './violations';

const SLOWEST_RATE = 0.5;
const COUNTDOWN_SEC = 3;

function buildStep(overrides: Partial<Step>): Step {
  return { ...bundledProgram.getDay(1, 'standard').steps[0], ...overrides };
}

test('an utterance is the name and then the instruction', () => {
  const step = buildStep({ name: 'Mountain', instruction: 'Stand tall.' });

  expect(getStepUtterance(step)).toBe('Mountain. Stand tall.');
});

test('the side is spoken after the name', () => {
  const step = buildStep({ name: 'Tree', side: 'right', instruction: 'Eyes open.' });

  expect(getStepUtterance(step)).toBe('Tree, right side. Eyes open.');
});

test.each([
  ['Warrior I', 'Warrior One'],
  ['Warrior II', 'Warrior Two'],
  ['Warrior III', 'Warrior Three'],
])('%s is spoken as %s', (name, expectedName) => {
  const step = buildStep({ name, instruction: 'Breathe.' });

  expect(getStepUtterance(step)).toBe(`${expectedName}. Breathe.`);
});

test('no utterance has a Roman numeral, rests included', () => {
  expect(listStepViolations((step) => !/Warrior I+\b/.test(getStepUtterance(step)))).toEqual([]);
});

test.each([
  [0.5, 120],
  [1, 60],
  [1.5, 40],
])('150 words at rate %p take %i s', (speechRate, expectedSec) => {
  expect(estimateSpeechSec('word '.repeat(150), speechRate)).toBe(expectedSec);
});

test('each part of a hyphenated word counts as a word', () => {
  expect(estimateSpeechSec('Head-to-Knee', 1)).toBe(estimateSpeechSec('Head to Knee', 1));
});

test('empty text takes no time', () => {
  expect(estimateSpeechSec('', 1)).toBe(0);
});

test('every utterance ends before the countdown at the slowest rate', () => {
  const violations = listStepViolations(
    (step) =>
      estimateSpeechSec(getStepUtterance(step), SLOWEST_RATE) < step.durationSec - COUNTDOWN_SEC,
  );

  expect(violations).toEqual([]);
});

test('every phase cue ends within its phase at the slowest rate', () => {
  const violations = listStepViolations(({ phases }) =>
    phases.every((phase) => estimateSpeechSec(phase.cue, SLOWEST_RATE) < phase.durationSec),
  );

  expect(violations).toEqual([]);
});

test('the utterance of a salutation ends within the two phases that it describes at rate 0.5', () => {
  const violations = listStepViolations(
    (step) =>
      !step.name.endsWith('Salutation') ||
      estimateSpeechSec(getStepUtterance(step), 0.5) < sumDurationSec(step.phases.slice(0, 2)),
  );

  expect(violations).toEqual([]);
});

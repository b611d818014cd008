import { buildExerciseStep } from '@/lib/program/exercise-step';
import { sumDurationSec } from '@/lib/program/sections';
import type { Intensity } from '@/lib/program/types';
import { listExerciseStepViolations, listStepViolations } from './violations';

function getPhases(exerciseId: string, intensity: Intensity = 'standard') {
  return buildExerciseStep({ kind: 'pose', exerciseId, durationSec: 240 }, null, intensity).phases;
}

test('every flowing or breathing step lasts a whole number of cycles', () => {
  const violations = listExerciseStepViolations(
    ({ exercise: { motion }, durationSec }) =>
      motion.type !== 'flow' || durationSec % motion.cycleSec === 0,
  );

  expect(violations).toEqual([]);
});

test('the phases of a step add up to one cycle', () => {
  const violations = listExerciseStepViolations(
    ({ exercise: { motion }, phases }) =>
      phases.length === 0 || (motion.type === 'flow' && sumDurationSec(phases) === motion.cycleSec),
  );

  expect(violations).toEqual([]);
});

test('every breathing step is paced and ends with empty lungs', () => {
  const violations = listStepViolations(
    ({ kind, phases }) => kind !== 'breathing' || phases.at(-1)?.lungVolume === 'empty',
  );

  expect(violations).toEqual([]);
});

test.each([
  ['belly_breathing', ['In 4 full', 'Out 4 empty']],
  ['equal_breathing', ['In 5 full', 'Out 5 empty']],
  ['long_exhale', ['In 4 full', 'Out 6 empty']],
  ['box_breathing', ['In 4 full', 'Hold 4 full', 'Out 4 empty', 'Hold 4 empty']],
])('%s has the rhythm of its clip', (exerciseId, expectedRhythm) => {
  const rhythm = getPhases(exerciseId).map(
    ({ cue, durationSec, lungVolume }) => `${cue} ${durationSec} ${lungVolume}`,
  );

  expect(rhythm).toEqual(expectedRhythm);
});

test.each([
  ['half_sun_salutation', 'standard', [0, 4, 8, 12, 16, 20]],
  ['sun_salutation', 'standard', [0, 4, 8, 12, 20, 26, 30, 44, 52, 56]],
  ['sun_salutation', 'gentle', [0, 4, 8, 12, 20, 26, 30, 44, 52, 56]],
] as const)('%s at %s is cued when its clip moves', (exerciseId, intensity, expectedTimes) => {
  const phases = getPhases(exerciseId, intensity);

  expect(phases.map((_, index) => sumDurationSec(phases.slice(0, index)))).toEqual(expectedTimes);
});

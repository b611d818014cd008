import { bundledProgram } from '@/lib/program/program';
import { groupSections, sumDurationSec } from '@/lib/program/sections';
import type { Step, StepKind } from '@/lib/program/types';

function buildSteps(kinds: StepKind[]): Step[] {
  const [template] = bundledProgram.getDay(1, 'standard').steps;
  return kinds.map((kind) => ({ ...template, kind, durationSec: kind === 'rest' ? 10 : 30 }));
}

test('the total duration includes rests', () => {
  expect(sumDurationSec(buildSteps(['pose', 'rest', 'pose']))).toBe(70);
});

test('a rest belongs to the section before it', () => {
  const steps = buildSteps(['warmup', 'rest', 'warmup', 'rest', 'pose']);

  expect(groupSections(steps)).toEqual([
    { kind: 'warmup', startIndex: 0, steps: steps.slice(0, 4), durationSec: 80 },
    { kind: 'pose', startIndex: 4, steps: steps.slice(4), durationSec: 30 },
  ]);
});

test('a kind that returns later starts a new section', () => {
  const sections = groupSections(buildSteps(['pose', 'breathing', 'pose']));

  expect(sections.map((section) => section.kind)).toEqual(['pose', 'breathing', 'pose']);
});

test('a leading rest counts as warm-up', () => {
  expect(groupSections(buildSteps(['rest', 'warmup']))).toMatchObject([
    { kind: 'warmup', startIndex: 0, durationSec: 40 },
  ]);
});

test('no steps give no sections', () => {
  expect(groupSections([])).toEqual([]);
});

test('a step takes the kind of its section, not of its exercise', () => {
  const { steps } = bundledProgram.getDay(4, 'standard');

  expect(steps.find((step) => step.exerciseId === 'childs_pose')?.kind).toBe('pose');
});

import { execSync } from 'node:child_process';

test('program:print prints the data model of the program and no other field', () => {
  const program = JSON.parse(execSync('npm run --silent program:print', { encoding: 'utf8' }));

  expect(program).toEqual({
    version: 1,
    days: Array.from({ length: 30 }, (_, offset) => ({
      index: offset + 1,
      title: expect.any(String),
      level: expect.stringMatching(/^(easy|moderate)$/),
      steps: expect.any(Array),
    })),
  });
  expect(program.days[0].steps[1]).toEqual({
    id: 'day-1-step-2',
    kind: 'rest',
    name: 'Rest',
    instruction: 'Next: Neck Release.',
    durationSec: 10,
    videoKey: 'neck_release_flow',
    met: 1,
  });
});

import { createProgram } from '@/__tests__/support/builders';
import { listSpokenTexts } from '@/__tests__/support/services';
import { startHeadlessVisit } from '@/dev/headless-visit';
import { DAY_COUNT, INTENSITIES } from '@/lib/program/types';

describe('20 steps of 30 s with a tick every 270 ms', () => {
  async function playWithLateTicks() {
    const visit = await startHeadlessVisit({ program: createProgram(...Array(20).fill(30)) });
    visit.services.clock.advance(600_300, 270);
    return visit;
  }

  test('complete by 600.3 s with 600 active seconds', async () => {
    const { store } = await playWithLateTicks();

    expect(store.getState().result).toMatchObject({ activeSec: 600 });
  });

  test('count "3", "2", "1" once per step', async () => {
    const { services } = await playWithLateTicks();

    const counts = listSpokenTexts(services).filter((text) => /^\d$/.test(text));
    expect(counts.join('')).toBe('321'.repeat(20));
  });
});

test('calories use the MET of each step', async () => {
  const program = createProgram({ durationSec: 120, met: 4 }, { durationSec: 60, met: 1 });
  const { services, store } = await startHeadlessVisit({ program });

  services.clock.advance(180_000);

  expect(store.getState().result?.calories).toBe(8 + 1);
});

test.each(INTENSITIES)(
  'no utterance of any %s day is cut off at the slowest rate',
  async (intensity) => {
    const cutOffUtterances = [];
    for (let dayIndex = 1; dayIndex <= DAY_COUNT; dayIndex += 1) {
      const { services } = await startHeadlessVisit(
        { settings: { intensity, speechRate: 0.5 } },
        dayIndex,
      );
      services.clock.advance(3_600_000, 1000);
      cutOffUtterances.push(...services.speaker.utterances.filter(({ wasCutOff }) => wasCutOff));
    }

    expect(cutOffUtterances).toEqual([]);
  },
);

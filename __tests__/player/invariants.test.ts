import * as fc from 'fast-check';
import { BREATHING, createProgram, REST } from '@/__tests__/support/builders';
import { startHeadlessVisit } from '@/dev/headless-visit';
import { sumLogs } from '@/lib/progress/logs';

const program = createProgram(5, REST, 8, REST, { ...BREATHING, durationSec: 10 });
const TIME_PRESERVING_ACTIONS = [
  'togglePause',
  'resumePlayback',
  'returnToPreviousStep',
  'extendRest',
  'toggleMute',
] as const;
const ALL_ACTIONS = [...TIME_PRESERVING_ACTIONS, 'skipStep'] as const;

type Action = (typeof ALL_ACTIONS)[number];

/** A number is a delay in milliseconds before the next tick. */
async function playEvents(events: (Action | number)[]) {
  const { services, runtime, store } = await startHeadlessVisit({ program });
  const snapshots = [];
  let runningMs = 0;
  for (const event of events) {
    if (typeof event === 'string') {
      store.getState()[event]();
    } else {
      if (store.getState().playback.status === 'running') runningMs += event;
      services.clock.advance(event, event);
    }
    snapshots.push({ ...store.getState().playback, isSpeaking: services.speaker.isSpeaking() });
  }
  store.getState().exitVisit();
  const isCompleted = store.getState().playback.status === 'completed';
  return { services, snapshots, runningMs, isCompleted, ...runtime.progressStore.getState() };
}

function checkRandomVisits(
  actions: readonly Action[],
  check: (visit: Awaited<ReturnType<typeof playEvents>>) => void,
) {
  const event = fc.oneof(fc.constantFrom(...actions), fc.integer({ min: 1, max: 9000 }));
  const events = fc.array(event, { maxLength: 60, size: 'max' });
  return fc.assert(
    fc.asyncProperty(events, async (value) => check(await playEvents(value))),
    { seed: 30, numRuns: 200 },
  );
}

test('the position always lies within a step', () =>
  checkRandomVisits(ALL_ACTIONS, ({ snapshots }) => {
    const invalidSnapshots = snapshots.filter(
      ({ steps, stepIndex, stepElapsedMs, stepDurationMs }) =>
        !steps[stepIndex] || stepElapsedMs < 0 || stepElapsedMs >= stepDurationMs,
    );
    expect(invalidSnapshots).toEqual([]);
  }));

test('the voice is silent during every pause', () =>
  checkRandomVisits(ALL_ACTIONS, ({ snapshots }) => {
    expect(snapshots.filter(({ status, isSpeaking }) => status === 'paused' && isSpeaking)).toEqual(
      [],
    );
  }));

test('a visit never logs more than the time that it ran', () =>
  checkRandomVisits(ALL_ACTIONS, ({ logs, runningMs }) => {
    expect(sumLogs(logs).activeSec).toBeLessThanOrEqual(Math.round(runningMs / 1000));
  }));

test('an exited visit with no skips logs exactly the time that it ran', () =>
  checkRandomVisits(TIME_PRESERVING_ACTIONS, ({ logs, runningMs, isCompleted }) => {
    fc.pre(!isCompleted);
    expect(sumLogs(logs).activeSec).toBe(Math.round(runningMs / 1000));
  }));

test('a visit writes one log at most', () =>
  checkRandomVisits(ALL_ACTIONS, ({ logs }) => {
    expect(logs.length).toBeLessThanOrEqual(1);
  }));

test('the day, the log and the chime agree on whether the visit completed', () =>
  checkRandomVisits(ALL_ACTIONS, ({ services, progress, logs, isCompleted }) => {
    const chimes = services.soundPlayer.playedSounds.filter((sound) => sound === 'chime');
    expect(progress.days[0].state).toBe(isCompleted ? 'completed' : 'in_progress');
    expect(sumLogs(logs).sessionCount).toBe(Number(isCompleted));
    expect(chimes).toHaveLength(Number(isCompleted));
  }));

test('an ended visit leaves the interruption monitor stopped', () =>
  checkRandomVisits(ALL_ACTIONS, ({ services }) => {
    expect(services.interruptionMonitor.listener).toBeNull();
  }));

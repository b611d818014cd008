import { createLog } from '@/__tests__/support/builders';
import { applyCompletion } from '@/lib/progress/completion';
import { EMPTY_PROGRESS, getCurrentCycle, getNextDayIndex, startCycle } from '@/lib/progress/cycle';
import type { SessionLog } from '@/lib/progress/schema';
import { addCalendarDays } from '@/lib/time/local-date';

/** Completes 60 sessions of 20 minutes and returns each unlock with the session's number. */
function listUnlocks(daysBetweenSessions: number) {
  let progress = startCycle(EMPTY_PROGRESS, 'cycle-1', '2027-01-01T00:00:00.000Z');
  const logs: SessionLog[] = [];
  const unlocks = [];
  for (let sessionNumber = 1; sessionNumber <= 60; sessionNumber += 1) {
    const log = createLog(addCalendarDays('2027-01-01', sessionNumber * daysBetweenSessions), {
      cycleId: getCurrentCycle(progress.cycles).id,
      dayIndex: getNextDayIndex(progress.days),
      activeSec: 1200,
    });
    const completion = applyCompletion(progress, logs, log, `cycle-after-${sessionNumber}`);
    progress = completion.progress;
    logs.push(log);
    unlocks.push(...completion.result.newAchievementIds.map((id) => [id, sessionNumber]));
  }
  return unlocks;
}

test('over two daily cycles, each achievement unlocks once, at its milestone', () => {
  expect(listUnlocks(1)).toEqual([
    ['first_session', 1],
    ['streak_3', 3],
    ['streak_7', 7],
    ['day_10', 10],
    ['minutes_300', 15],
    ['day_20', 20],
    ['day_30', 30],
    ['first_cycle', 30],
  ]);
});

test('practising every other day unlocks no streak achievement', () => {
  expect(listUnlocks(2).map(([id]) => id)).toEqual([
    'first_session',
    'day_10',
    'minutes_300',
    'day_20',
    'day_30',
    'first_cycle',
  ]);
});

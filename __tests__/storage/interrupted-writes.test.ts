import backup from '@/__tests__/fixtures/backup-v1.json';
import { createProgram } from '@/__tests__/support/builders';
import { simulateKill } from '@/__tests__/support/services';
import { createPickedFile } from '@/dev/fakes/backup-files';
import { createFakeServices, type FakeServices, TODAY } from '@/dev/fakes/services';
import { startPlayerStore } from '@/dev/headless-visit';
import { listPrecedingDates } from '@/dev/sample-history';
import { type AppRuntime, launchRuntime } from '@/lib/app/runtime';
import { applyRestore, prepareRestore } from '@/lib/backup/actions';
import { getCurrentCycle, getNextDayIndex } from '@/lib/progress/cycle';

type Operation = (runtime: AppRuntime, services: FakeServices) => unknown;

const program = createProgram(10, 10);

function summarizeState({ progressStore, settingsStore }: AppRuntime, initialLogCount: number) {
  const { progress, logs } = progressStore.getState();
  const dayIndex = getNextDayIndex(progress.days);
  return {
    position: `cycle ${getCurrentCycle(progress.cycles).number}, day ${dayIndex}, step ${progress.days[dayIndex - 1].resumeStepIndex}`,
    newLogSeconds: logs.slice(initialLogCount).map((log) => log.activeSec),
    achievementCount: progress.achievements.length,
    bestStreak: settingsStore.getState().settings.bestStreak,
  };
}

/** Kills the app after each write of `operation`, and returns the distinct states on relaunch. */
async function listStatesAfterKills(
  sessionCount: number,
  operation: Operation,
  afterRelaunch?: Operation,
) {
  const states = new Set<string>();
  for (let writeCount = 0, isInterrupted = true; isInterrupted; writeCount += 1) {
    const services = await createFakeServices({
      program,
      sessionDates: listPrecedingDates(TODAY, sessionCount),
    });
    const runtime = await launchRuntime(services);
    services.storage.remainingWriteCount = writeCount;
    await operation(runtime, services);
    await jest.advanceTimersByTimeAsync(0);
    isInterrupted = runtime.writeQueue.getState().hasFailed;

    const secondServices = simulateKill(services);
    const secondRuntime = await launchRuntime(secondServices);
    await afterRelaunch?.(secondRuntime, secondServices);
    await jest.advanceTimersByTimeAsync(0);
    // A third launch would reveal a recovery that counts a log again.
    const thirdRuntime = await launchRuntime(simulateKill(secondServices));
    states.add(JSON.stringify(summarizeState(thirdRuntime, sessionCount)));
  }
  return [...states].map((state) => JSON.parse(state));
}

const playNextDay: Operation = async (runtime, { clock }) => {
  const store = startPlayerStore(
    runtime,
    getNextDayIndex(runtime.progressStore.getState().progress.days),
  );
  while (!store.getState().result) {
    await jest.advanceTimersByTimeAsync(0);
    clock.advance(1000);
  }
};

const restoreBackup: Operation = async (runtime, { backupFiles }) => {
  backupFiles.pickedFile = createPickedFile(JSON.stringify(backup));
  await applyRestore(runtime, (await prepareRestore(runtime))!);
};

const RESTORED_STATE = {
  position: 'cycle 1, day 4, step 2',
  newLogSeconds: backup.logs.map((log) => log.activeSec),
  achievementCount: 2,
  bestStreak: 3,
};

test('a kill during a session leaves a checkpoint or the whole completion', async () => {
  expect(await listStatesAfterKills(2, playNextDay)).toEqual([
    { position: 'cycle 1, day 3, step 0', newLogSeconds: [], achievementCount: 1, bestStreak: 2 },
    { position: 'cycle 1, day 3, step 1', newLogSeconds: [10], achievementCount: 1, bestStreak: 2 },
    { position: 'cycle 1, day 4, step 0', newLogSeconds: [20], achievementCount: 2, bestStreak: 3 },
  ]);
});

test('a kill during Day 30 starts the new cycle only together with its log', async () => {
  expect(await listStatesAfterKills(29, playNextDay)).toEqual([
    { position: 'cycle 1, day 30, step 0', newLogSeconds: [], achievementCount: 6, bestStreak: 29 },
    {
      position: 'cycle 1, day 30, step 1',
      newLogSeconds: [10],
      achievementCount: 6,
      bestStreak: 29,
    },
    {
      position: 'cycle 2, day 1, step 0',
      newLogSeconds: [20],
      achievementCount: 8,
      bestStreak: 30,
    },
  ]);
});

test('a kill during a reset leaves the old cycle or the new one', async () => {
  const states = await listStatesAfterKills(3, (runtime) =>
    runtime.progressStore.getState().resetCycle(),
  );

  expect(states).toEqual([
    { position: 'cycle 1, day 4, step 0', newLogSeconds: [], achievementCount: 2, bestStreak: 3 },
    { position: 'cycle 2, day 1, step 0', newLogSeconds: [], achievementCount: 2, bestStreak: 3 },
  ]);
});

test('a kill during a restore moves the journey only once every log is stored', async () => {
  const states = await listStatesAfterKills(0, restoreBackup);

  expect(states.filter(({ position }) => position !== 'cycle 1, day 1, step 0')).toEqual([
    RESTORED_STATE,
  ]);
});

test('repeating a killed restore gives the result of an uninterrupted one', async () => {
  expect(await listStatesAfterKills(0, restoreBackup, restoreBackup)).toEqual([RESTORED_STATE]);
});

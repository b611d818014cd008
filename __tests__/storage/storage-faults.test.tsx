import { screen } from '@testing-library/react-native';
import storedData from '@/__tests__/fixtures/stored-data-v1.json';
import {
  completeNextDay,
  getControl,
  launchApp,
  relaunchApp,
  renderApp,
  tapControls,
  waitForTimers,
} from '@/__tests__/support/app';
import { createProgram } from '@/__tests__/support/builders';
import { readStoredData } from '@/__tests__/support/services';
import { createFakeServices, TODAY } from '@/dev/fakes/services';
import { createMemoryStorage } from '@/dev/fakes/storage';
import { listPrecedingDates } from '@/dev/sample-history';
import { WRITE_RETRY_DELAY_MS } from '@/lib/storage/write-queue';

const SAVE_FAILURE = /aren’t saved yet/;
const DAMAGE_NOTICE = 'Some saved data was damaged';

async function launchWithValue(key: string, value: string, sessionCount = 3) {
  const services = await createFakeServices({
    sessionDates: listPrecedingDates(TODAY, sessionCount),
  });
  services.storage.values.set(key, value);
  return renderApp(services);
}

test('stored data of version 1 opens whole', async () => {
  const values = Object.entries(storedData).map(([key, value]) => [key, JSON.stringify(value)]);
  const services = {
    ...(await createFakeServices()),
    storage: createMemoryStorage(Object.fromEntries(values)),
  };

  await renderApp(services);

  expect(getControl('Day 4, in progress')).toBeOnTheScreen();
  expect(await readStoredData(services)).toEqual({
    settings: storedData.settings.data,
    progress: {
      ...storedData.progress.data,
      cycles: [...storedData.cycles.data, ...storedData.progress.data.cycles],
    },
    mediaAssets: storedData.media.data,
    logs: [
      ...storedData['logs:2026-12'].data,
      ...storedData['logs:2027-01'].data,
      storedData.progress.data.latestLog,
    ],
    quarantinedKeys: [],
  });
});

test('sessions completed on a full disk are saved once there is room', async () => {
  const services = await launchApp({ program: createProgram(30) });
  services.storage.remainingWriteCount = 0;
  await completeNextDay(services);
  await completeNextDay(services);
  expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();

  services.storage.remainingWriteCount = Infinity;
  await waitForTimers(WRITE_RETRY_DELAY_MS);

  expect(screen.queryByText(SAVE_FAILURE)).toBeNull();
  expect((await readStoredData(services)).logs).toMatchObject([{ dayIndex: 1 }, { dayIndex: 2 }]);
});

test('a failed read writes nothing, and trying again opens the data', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const services = await createFakeServices({ sessionDates: [TODAY] });
  const setItem = jest.spyOn(services.storage, 'setItem');
  services.storage.isReadable = false;
  await renderApp(services);
  expect(setItem).not.toHaveBeenCalled();

  services.storage.isReadable = true;
  await tapControls('Try again');

  expect(getControl('Continue Day 2')).toBeOnTheScreen();
});

test.each([
  ['progress', '{"schemaVersion":1,"da'],
  ['settings', '{"schemaVersion":1,"data":{"weightKg":"70"}}'],
  ['media', 'null'],
  ['logs:2027-01', '{"schemaVersion":99,"data":[]}'],
])('an invalid "%s" value is quarantined and reported', async (key, value) => {
  const { storage } = await launchWithValue(key, value);

  expect(screen.getByText(DAMAGE_NOTICE)).toBeOnTheScreen();
  expect(storage.values.get(`quarantine:${key}:2027-01-13T09:00:00.000Z`)).toBe(value);
});

test('damage is reported only once', async () => {
  await relaunchApp(await launchWithValue('progress', '{'));

  expect(screen.queryByText(DAMAGE_NOTICE)).toBeNull();
});

test.each([
  [3, 'Cycle 1', 'Continue Day 4'],
  [30, 'Cycle 2', 'Continue Day 1'],
  [65, 'Cycle 3', 'Continue Day 6'],
])(
  'damaged progress is rebuilt from %d logs',
  async (sessionCount, expectedCycle, expectedButton) => {
    await launchWithValue('progress', '{', sessionCount);

    await tapControls('OK');

    expect(screen.getByText(expectedCycle)).toBeOnTheScreen();
    expect(getControl(expectedButton)).toBeOnTheScreen();
  },
);

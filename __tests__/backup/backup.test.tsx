import { screen } from '@testing-library/react-native';
import backup from '@/__tests__/fixtures/backup-v1.json';
import { completeNextDay, getControl, launchApp, tapControls } from '@/__tests__/support/app';
import { createLog } from '@/__tests__/support/builders';
import { readStoredData } from '@/__tests__/support/services';
import { createPickedFile } from '@/dev/fakes/backup-files';
import { type FakeServices, TODAY } from '@/dev/fakes/services';
import { listPrecedingDates } from '@/dev/sample-history';

const BACKUP_TEXT = JSON.stringify(backup);

async function pickBackup({ backupFiles }: FakeServices, text = BACKUP_TEXT) {
  backupFiles.pickedFile = createPickedFile(text);
  await tapControls('Profile', 'Restore from a backup');
}

async function restoreBackup(services: FakeServices, text = BACKUP_TEXT) {
  await pickBackup(services, text);
  await tapControls('Restore');
  return readStoredData(services);
}

test('a saved backup carries progress, logs and settings to another phone', async () => {
  const oldPhone = await launchApp({
    sessionDates: listPrecedingDates(TODAY, 35),
    settings: { weightKg: 81.25 },
  });
  await tapControls('Profile', 'Save a backup');
  const [{ fileName, text }] = oldPhone.backupFiles.sharedFiles;
  const { logs, settings, progress } = await readStoredData(oldPhone);
  screen.unmount();

  const restored = await restoreBackup(await launchApp(), text);

  expect(fileName).toBe('unfurl-backup-2027-01-13.json');
  expect(restored).toMatchObject({
    logs,
    settings,
    progress: { days: progress!.days, achievements: progress!.achievements },
  });
});

test('a version 1 backup restores whole', async () => {
  const { logs, settings, progress } = await restoreBackup(await launchApp());

  expect(logs).toEqual(backup.logs);
  expect(settings).toMatchObject(backup.settings);
  expect(progress).toMatchObject({
    ...backup.progress,
    cycles: expect.arrayContaining(backup.progress.cycles),
  });
});

test('restore shows what the file holds and changes nothing until confirmed', async () => {
  const services = await launchApp();
  const before = await readStoredData(services);

  await pickBackup(services);
  expect(screen.getByText('Cycle 1, Day 4')).toBeOnTheScreen();
  expect(screen.getByText(/^3 sessions/)).toBeOnTheScreen();
  await tapControls('Cancel');

  expect(await readStoredData(services)).toEqual(before);
});

test("restore keeps this phone's logs and achievements", async () => {
  const services = await launchApp();
  await completeNextDay(services);
  const before = await readStoredData(services);

  const { logs, progress } = await restoreBackup(services);

  expect(logs).toEqual(expect.arrayContaining([...before.logs, ...backup.logs]));
  expect(progress!.achievements).toEqual([
    ...before.progress!.achievements,
    backup.progress.achievements[1],
  ]);
});

test('restoring twice changes nothing', async () => {
  const services = await launchApp();
  const first = await restoreBackup(services);

  expect(await restoreBackup(services)).toEqual(first);
});

test("restore leaves this phone's media state alone", async () => {
  const services = await launchApp();
  const { mediaAssets } = await readStoredData(services);

  expect((await restoreBackup(services)).mediaAssets).toEqual(mediaAssets);
});

test("restore schedules the backup's reminders", async () => {
  const services = await launchApp({ permission: 'undetermined' });

  await restoreBackup(services);

  expect(services.reminderScheduler.scheduled).toMatchObject({ days: [1, 3], time: '19:00' });
});

test('restore leaves reminders off where permission is denied', async () => {
  await restoreBackup(await launchApp({ permission: 'denied' }));

  expect(getControl('Remind me to practise')).not.toBeChecked();
});

test('a backup re-saved with tabs, CRLF and a byte order mark restores identically', async () => {
  const expected = await restoreBackup(await launchApp());
  screen.unmount();
  const resavedText = `\uFEFF${JSON.stringify(backup, null, '\t')}\n`.replaceAll('\n', '\r\n');

  expect(await restoreBackup(await launchApp(), resavedText)).toEqual(expected);
});

describe('a refused file', () => {
  const editBackup = (changes: object) =>
    createPickedFile(JSON.stringify({ ...backup, ...changes }));
  const rejectRead = () => Promise.reject(new Error('Simulated read failure'));
  const manyLogs = Array.from({ length: 30_000 }, (_, index) =>
    createLog(TODAY, { id: `log-${index}` }),
  );

  test.each([
    ['is truncated', createPickedFile(BACKUP_TEXT.slice(0, 900)), /is incomplete/],
    ['is not JSON', createPickedFile('%PDF-1.7'), /isn’t an Unfurl backup/],
    ['is empty', createPickedFile(''), /isn’t an Unfurl backup/],
    ['belongs to another app', createPickedFile('{"schemaVersion":1}'), /isn’t an Unfurl backup/],
    ['has a newer version', editBackup({ schemaVersion: 2 }), /newer Unfurl/],
    ['holds an invalid log', editBackup({ logs: [createLog('2027-02-30')] }), /is damaged/],
    ['is over 20 MB', { byteCount: 20_000_001, readText: rejectRead }, /over 20 MB/],
    ['would overfill the store', editBackup({ logs: manyLogs }), /5 MB limit/],
    ['cannot be read', { byteCount: 10, readText: rejectRead }, /couldn’t be opened/],
  ])('that %s gets its cause and changes nothing', async (_description, file, expectedMessage) => {
    const services = await launchApp();
    const before = await readStoredData(services);
    services.backupFiles.pickedFile = file;

    await tapControls('Profile', 'Restore from a backup');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readStoredData(services)).toEqual(before);
  });
});

test('a backup that cannot be written is reported', async () => {
  const { backupFiles } = await launchApp();
  jest.spyOn(backupFiles, 'shareFile').mockRejectedValue(new Error('No space left'));

  await tapControls('Profile', 'Save a backup');

  expect(screen.getByText('The backup wasn’t saved')).toBeOnTheScreen();
});

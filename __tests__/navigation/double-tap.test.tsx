import { screen } from '@testing-library/react-native';
import backup from '@/__tests__/fixtures/backup-v1.json';
import {
  advanceSeconds,
  doubleTapControl,
  enterText,
  getControl,
  launchApp,
  launchPlayer,
  playToCompletion,
  tapControls,
} from '@/__tests__/support/app';
import { createProgram } from '@/__tests__/support/builders';
import { readStoredData } from '@/__tests__/support/services';
import { createPickedFile } from '@/dev/fakes/backup-files';
import { TODAY } from '@/dev/fakes/services';
import { listPrecedingDates } from '@/dev/sample-history';

const program = createProgram(30);

describe('a double tap', () => {
  test.each([
    ['Continue Day 1', []],
    ['Day 1, pending, open', []],
    ['Pose library', []],
    ['Go to Day 1', ['Reports']],
    ['Easy Seat', ['Pose library']],
    [/^Pose 1/, ['Continue Day 1']],
  ])('on %s opens one screen', async (name, path) => {
    await launchApp({ program });
    await tapControls(...path);

    await doubleTapControl(name);
    await tapControls('Go back');

    expect(getControl(name)).toBeOnTheScreen();
  });

  test('on Back closes one screen', async () => {
    await launchApp({ program });
    await tapControls('Continue Day 1', /^Pose 1/);

    await doubleTapControl('Go back');

    expect(getControl('Start')).toBeOnTheScreen();
  });

  test('on Download fetches each clip once', async () => {
    const { api } = await launchApp({ program, isFirstLaunch: true });

    await doubleTapControl(/^Download sessions/);

    expect(api.requests.filter(({ path }) => path.endsWith('.mp4'))).toHaveLength(1);
  });

  test('on Start starts one visit', async () => {
    const { speaker } = await launchApp({ program });
    await tapControls('Continue Day 1');

    await doubleTapControl('Start');

    expect(speaker.utterances).toHaveLength(1);
  });

  test('on Skip in the last step completes the day once', async () => {
    const services = await launchPlayer({ program });

    await doubleTapControl('Skip step');

    expect((await readStoredData(services)).logs).toHaveLength(1);
  });

  test('on "Save and leave" writes one log', async () => {
    const services = await launchPlayer({ program });
    await advanceSeconds(services, 5);
    await tapControls('Exit session');

    await doubleTapControl('Save and leave');

    expect((await readStoredData(services)).logs).toMatchObject([{ activeSec: 5 }]);
  });

  test.each(['Done', 'Start new cycle'])('on "%s" after Day 30 opens cycle 2', async (name) => {
    await playToCompletion(
      await launchPlayer({ program, sessionDates: listPrecedingDates(TODAY, 29) }),
    );

    await doubleTapControl(name);

    expect(screen.getByText('Cycle 2')).toBeOnTheScreen();
  });

  test('on Reset starts one cycle', async () => {
    const services = await launchApp({ program });
    await tapControls('Profile', 'Reset progress');

    await doubleTapControl('Reset');

    expect((await readStoredData(services)).progress!.cycles).toHaveLength(2);
  });

  test('on Save stores the weight', async () => {
    await launchApp({ program });
    await tapControls('Profile', /^Weight/);
    await enterText('Weight in kg', '70');

    await doubleTapControl('Save');

    expect(getControl('Weight, 70 kg')).toBeOnTheScreen();
  });

  test('on Re-download makes one request', async () => {
    const { api } = await launchApp({ program });
    await tapControls('Profile', /^Re-download videos/);

    await doubleTapControl('Re-download');

    expect(api.requests).toHaveLength(1);
  });

  test.each([
    ['Save a backup', 'shareFile'],
    ['Restore from a backup', 'pickFile'],
  ] as const)('on "%s" opens one system sheet', async (name, methodName) => {
    const method = jest.spyOn((await launchApp({ program })).backupFiles, methodName);
    await tapControls('Profile');

    await doubleTapControl(name);

    expect(method).toHaveBeenCalledTimes(1);
  });

  test('on Restore adds each log once', async () => {
    const services = await launchApp({ program });
    services.backupFiles.pickedFile = createPickedFile(JSON.stringify(backup));
    await tapControls('Profile', 'Restore from a backup');

    await doubleTapControl('Restore');

    expect((await readStoredData(services)).logs).toEqual(backup.logs);
  });
});

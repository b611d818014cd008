import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  advanceSeconds,
  getControl,
  launchPlayer,
  playToCompletion,
  tapControls,
} from '@/__tests__/support/app';
import { createProgram, REST } from '@/__tests__/support/builders';
import { readStoredData } from '@/__tests__/support/services';

jest.mock('expo-haptics');
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const program = createProgram(30, REST, { side: 'left' });

test('a skipped step adds no time, not even the seconds spent in it', async () => {
  const services = await launchPlayer({ program });
  await advanceSeconds(services, 15);

  await tapControls('Skip step');
  await playToCompletion(services);

  expect((await readStoredData(services)).logs).toMatchObject([{ activeSec: 40 }]);
});

test('skipping the last step completes the day', async () => {
  await launchPlayer({ program, resumeStepIndex: 2 });

  await tapControls('Skip step');

  expect(screen.getByText('Day 1 complete')).toBeOnTheScreen();
});

test('Previous repeats the step before and keeps the seconds spent', async () => {
  const services = await launchPlayer({ program });
  await advanceSeconds(services, 35);

  await tapControls('Previous step');
  await playToCompletion(services);

  expect((await readStoredData(services)).logs).toMatchObject([{ activeSec: 35 + 70 }]);
});

test('Previous on the first step restarts it', async () => {
  const services = await launchPlayer({ program });
  await advanceSeconds(services, 12);

  await tapControls('Previous step');

  expect(screen.getByRole('timer')).toHaveTextContent('30');
});

test('"+15 s" lengthens a rest', async () => {
  await launchPlayer({ program, resumeStepIndex: 1 });

  await tapControls('Add 15 seconds');

  expect(screen.getByRole('timer')).toHaveTextContent('25');
  expect(screen.getByText('Day 1 · 0:55 left')).toBeOnTheScreen();
});

test('"Next" names the next exercise and mentions the rest before it', async () => {
  await launchPlayer({ program });

  expect(screen.getByText('Next, after a rest')).toBeOnTheScreen();
  expect(screen.getByText('Pose 3 · Left side')).toBeOnTheScreen();
});

test('the last step says that it is the last', async () => {
  await launchPlayer({ program, resumeStepIndex: 2 });

  expect(screen.getByText('Last step')).toBeOnTheScreen();
});

test('tapping the video pauses and resumes', async () => {
  await launchPlayer({ program });

  await tapControls('Demonstration');
  expect(screen.getByText('Paused')).toBeOnTheScreen();

  await tapControls('Demonstration');
  expect(getControl('Pause')).toBeOnTheScreen();
});

test('the screen stays awake only while the session runs', async () => {
  await launchPlayer({ program });
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('player');
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await tapControls('Pause');

  expect(deactivateKeepAwake).toHaveBeenCalledWith('player');
});

test('a control gives light haptic feedback', async () => {
  await launchPlayer({ program });

  await tapControls('Pause');

  expect(impactAsync).toHaveBeenCalledWith('light');
});

import { screen } from '@testing-library/react-native';
import {
  getControl,
  launchApp,
  launchPlayer,
  playToCompletion,
  relaunchApp,
  tapControls,
} from '@/__tests__/support/app';
import { createProgram } from '@/__tests__/support/builders';
import { listSpokenTexts } from '@/__tests__/support/services';
import { TODAY } from '@/dev/fakes/services';
import { listPrecedingDates } from '@/dev/sample-history';
import { getExercise } from '@/lib/program/catalogue';

const LAST_DAY = { program: createProgram(30), sessionDates: listPrecedingDates(TODAY, 29) };

test('the chosen intensity is remembered', async () => {
  const services = await launchApp();
  await tapControls('Continue Day 1', 'Strong');

  await relaunchApp(services);
  await tapControls('Continue Day 1');

  expect(getControl('Strong')).toBeChecked();
});

test('Strong lengthens the holds and the total on Day Detail', async () => {
  await launchApp();
  await tapControls('Continue Day 1');
  expect(getControl(/^Mountain, 40 seconds/)).toBeOnTheScreen();

  await tapControls('Strong');

  expect(getControl(/^Mountain, 50 seconds/)).toBeOnTheScreen();
  expect(screen.getByText('11 min')).toBeOnTheScreen();
});

test('Gentle shows and speaks the easier option', async () => {
  const services = await launchApp();
  const { gentleInstruction } = getExercise('easy_seat');

  await tapControls('Continue Day 1', 'Gentle', 'Start');

  expect(screen.getByText(gentleInstruction)).toBeOnTheScreen();
  expect(listSpokenTexts(services)).toEqual([`Easy Seat. ${gentleInstruction}`]);
});

test('Resume survives a change of intensity', async () => {
  await launchApp({ resumeStepIndex: 6 });

  await tapControls('Continue Day 1', 'Gentle', 'Resume');

  expect(screen.getByRole('heading', { name: 'Cat-Cow' })).toBeOnTheScreen();
});

test('Day 30 offers the next intensity up for the new cycle', async () => {
  await playToCompletion(await launchPlayer(LAST_DAY));

  await tapControls('Try Strong next cycle', 'Start new cycle', 'Continue Day 1');

  expect(getControl('Strong')).toBeChecked();
});

test('Day 30 offers nothing above Strong', async () => {
  await playToCompletion(await launchPlayer({ ...LAST_DAY, settings: { intensity: 'strong' } }));

  expect(screen.queryByRole('switch')).toBeNull();
});

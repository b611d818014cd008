import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import {
  enterText,
  getControl,
  launchApp,
  relaunchApp,
  renderApp,
  returnToForeground,
  runAndSettle,
  tapControls,
  waitForTimers,
} from '@/__tests__/support/app';
import { setAppState } from '@/__tests__/support/app-state';
import { createProgram } from '@/__tests__/support/builders';
import { readStoredData } from '@/__tests__/support/services';
import { createFakeServices } from '@/dev/fakes/services';

const DOWNLOAD = /^Download sessions/;
const FIRST_LAUNCH = { isFirstLaunch: true, program: createProgram(30) };

test('setup saves the weight and the voice choice', async () => {
  const services = await launchApp(FIRST_LAUNCH);
  await enterText('Weight in kg', '65,5');

  await tapControls('Voice guidance', DOWNLOAD);

  const { settings } = await readStoredData(services);
  expect(settings).toMatchObject({ weightKg: 65.5, voiceOn: false, setupDone: true });
});

test('a weight in pounds is stored in kilograms', async () => {
  const services = await launchApp(FIRST_LAUNCH);
  await enterText('Weight in kg', '154');

  await tapControls('lb', DOWNLOAD);

  const { settings } = await readStoredData(services);
  expect(settings).toMatchObject({ weightKg: expect.closeTo(69.85), units: 'imperial' });
});

test('an invalid weight shows its range and starts no download', async () => {
  const services = await launchApp(FIRST_LAUNCH);
  await enterText('Weight in kg', '7');

  await tapControls(DOWNLOAD);

  expect(screen.getByText('Enter a weight between 20 and 300 kg')).toBeOnTheScreen();
  expect(services.mediaFiles.files.size).toBe(0);
});

test('a weight cleared after a failed attempt is not kept', async () => {
  const services = await createFakeServices(FIRST_LAUNCH);
  services.api.setFault('offline');
  await renderApp(services);
  await enterText('Weight in kg', '70');
  await tapControls('Retry');

  await enterText('Weight in kg', '');
  await tapControls('Start without videos');

  expect((await readStoredData(services)).settings).toMatchObject({
    weightKg: null,
    setupDone: true,
  });
});

test('the welcome makes way for the keyboard, and the button stays', async () => {
  await launchApp(FIRST_LAUNCH);
  const event = { endCoordinates: { screenY: 400, height: 290 } };

  await runAndSettle(() => {
    DeviceEventEmitter.emit('keyboardWillShow', event);
    DeviceEventEmitter.emit('keyboardDidShow', event);
  });

  expect(screen.queryByText('Welcome to Unfurl')).toBeNull();
  expect(getControl(DOWNLOAD)).toBeOnTheScreen();
});

test('progress shows megabytes and a percentage', async () => {
  const services = await createFakeServices(FIRST_LAUNCH);
  services.api.publishClips({ mountain_hold: new Uint8Array(2_000_000) });
  services.api.setFault('stall');
  await renderApp(services);

  await tapControls('Download sessions · 2.0 MB');

  expect(screen.getByRole('progressbar')).toHaveTextContent('1.0 MB of 2.0 MB50%');
});

test.each([
  ['500', /error 500/],
  ['404', /error 404/],
  ['drop', /connection dropped/],
  ['stall', /stopped responding/],
  ['wrong-hash', /arrived damaged/],
  ['captive-portal', /sign-in page/],
] as const)('the "%s" fault is explained, with Retry', async (fault, expectedMessage) => {
  const services = await launchApp(FIRST_LAUNCH);
  services.api.setFault(fault);

  await tapControls(DOWNLOAD);
  await waitForTimers(30_000);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getControl('Retry')).toBeOnTheScreen();
});

test('a full disk asks for free space', async () => {
  const services = await launchApp(FIRST_LAUNCH);
  services.mediaFiles.setCapacity(0);

  await tapControls(DOWNLOAD);

  expect(screen.getByText(/not enough storage/)).toBeOnTheScreen();
});

test('"Start without videos" appears only after a Retry has failed', async () => {
  const services = await launchApp(FIRST_LAUNCH);
  services.api.setFault('500');
  await tapControls(DOWNLOAD);
  expect(screen.queryByText('Start without videos')).toBeNull();

  await tapControls('Retry', 'Start without videos');

  expect(getControl('Continue Day 1')).toBeOnTheScreen();
});

test('a download cut off in the background resumes without a tap', async () => {
  const services = await launchApp(FIRST_LAUNCH);
  services.api.setFault('stall');
  await tapControls(DOWNLOAD);
  await runAndSettle(() => setAppState('background'));
  services.api.setFault(null);

  await returnToForeground();
  await waitForTimers(30_000);

  expect(getControl('Continue Day 1')).toBeOnTheScreen();
});

test('"Hear a sample" speaks', async () => {
  const services = await launchApp(FIRST_LAUNCH);

  await tapControls('Hear a sample');

  expect(services.speaker.isSpeaking()).toBe(true);
});

test('"Hear a sample" says so when the phone has no voice', async () => {
  const services = await launchApp(FIRST_LAUNCH);
  services.speaker.hasEngine = false;

  await tapControls('Hear a sample');

  expect(screen.getByText('This phone has no voice available')).toBeOnTheScreen();
});

test('a launch after setup opens Home with no request made', async () => {
  const services = await launchApp(FIRST_LAUNCH);
  await tapControls(DOWNLOAD);
  services.api.requests.length = 0;

  await relaunchApp(services);

  expect(getControl('Continue Day 1')).toBeOnTheScreen();
  expect(services.api.requests).toEqual([]);
});

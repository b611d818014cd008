import { screen } from '@testing-library/react-native';
import {
  getVideoPlayer,
  launchApp,
  launchPlayer,
  returnToForeground,
  runAndSettle,
  startNextDay,
  tapControls,
} from '@/__tests__/support/app';
import { lockScreen } from '@/__tests__/support/app-state';
import { createProgram } from '@/__tests__/support/builders';

const program = createProgram(30, { videoKey: 'chair_hold' });
const BANNER = 'Video unavailable – re-download in Profile';

test("the video loops silently and mixes with the user's music", async () => {
  await launchPlayer({ program });

  expect(getVideoPlayer()).toMatchObject({
    loop: true,
    muted: true,
    audioMixingMode: 'mixWithOthers',
  });
});

test('the video pauses with the session', async () => {
  await launchPlayer({ program });

  await tapControls('Pause');

  expect(getVideoPlayer().playing).toBe(false);
});

test('the video is released under a locked screen and plays again on unlocking', async () => {
  await launchPlayer({ program });
  await runAndSettle(lockScreen);
  expect(screen.queryByTestId('video')).toBeNull();

  await returnToForeground();

  expect(getVideoPlayer().playing).toBe(true);
});

test('a corrupt clip shows the banner and does not play', async () => {
  const { mediaFiles } = await launchApp({ program });
  mediaFiles.files.forEach((content) => content.fill(0));

  await startNextDay();

  expect(screen.getByText(BANNER)).toBeOnTheScreen();
  expect(screen.queryByTestId('video')).toBeNull();
});

test('a decoder error shows the banner for that step only', async () => {
  await launchPlayer({ program });
  await runAndSettle(() => getVideoPlayer().emitStatus('error'));
  expect(screen.getByText(BANNER)).toBeOnTheScreen();

  await tapControls('Skip step');

  expect(screen.queryByText(BANNER)).toBeNull();
  expect(getVideoPlayer().uri).toContain('chair_hold');
});

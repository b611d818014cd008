import { screen } from '@testing-library/react-native';
import {
  advanceSeconds,
  getVideoPlayer,
  launchPlayer,
  runAndSettle,
  tapControls,
} from '@/__tests__/support/app';
import { setAppState } from '@/__tests__/support/app-state';
import { BREATHING, createProgram } from '@/__tests__/support/builders';

const FIVE_SECOND_INSTRUCTION = 'Breathe in through your nose for four, and out for six.';
const program = createProgram({ ...BREATHING, instruction: FIVE_SECOND_INSTRUCTION });

test('the label follows the breath', async () => {
  const services = await launchPlayer({ program });
  expect(screen.getByText('Breathe in')).toBeOnTheScreen();

  await advanceSeconds(services, 4);

  expect(screen.getByText('Breathe out')).toBeOnTheScreen();
});

test('the voice gives the rhythm once the instruction has ended', async () => {
  const services = await launchPlayer({ program });

  await advanceSeconds(services, 20);

  expect(services.speaker.utterances).toMatchObject([
    { startMs: 0, wasCutOff: false },
    { startMs: 10_000, text: 'In' },
    { startMs: 14_000, text: 'Out' },
    { startMs: 20_000, text: 'In' },
  ]);
});

test('a clip that loads late starts in phase', async () => {
  const services = await launchPlayer({ program });
  await advanceSeconds(services, 0.5);

  await runAndSettle(() => getVideoPlayer().emitStatus('readyToPlay'));

  expect(getVideoPlayer().currentTime).toBe(0.5);
});

test('the clip is in phase after a pause', async () => {
  const services = await launchPlayer({ program });
  await advanceSeconds(services, 23);
  await tapControls('Pause');
  await advanceSeconds(services, 5);

  await tapControls('Resume');

  expect(getVideoPlayer()).toMatchObject({ currentTime: 3, playing: true });
});

test('a clip gets a valid position when its step ends before React has rendered the next', async () => {
  const services = await launchPlayer({ program: createProgram(BREATHING, 30) });
  const videoPlayer = getVideoPlayer();

  await runAndSettle(() => {
    services.clock.advance(60_000);
    setAppState('active');
  });

  expect(videoPlayer.currentTime).toBe(0);
});

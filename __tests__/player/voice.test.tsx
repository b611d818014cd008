import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceSeconds,
  launchApp,
  launchPlayer,
  playToCompletion,
  relaunchApp,
  startNextDay,
  tapControls,
} from '@/__tests__/support/app';
import { createProgram, REST } from '@/__tests__/support/builders';
import { listSpokenTexts } from '@/__tests__/support/services';
import { CLOSING_LINE } from '@/lib/player/cues';

const program = createProgram(30, { ...REST, instruction: 'Next: Pose 3.' }, 30);
const FIRST_INSTRUCTION = 'Pose 1. Stand tall.';
const REST_INSTRUCTION = 'Rest. Next: Pose 3.';
const SPEECH_NOTICE = /no voice available/;

test('the voice gives the instruction, counts the last three seconds and announces the rest', async () => {
  const services = await launchPlayer({ program });

  await advanceSeconds(services, 30);

  expect(services.speaker.utterances.map(({ text, startMs }) => [startMs, text])).toEqual([
    [0, FIRST_INSTRUCTION],
    [27_000, '3'],
    [28_000, '2'],
    [29_000, '1'],
    [30_000, REST_INSTRUCTION],
  ]);
});

test('the voice uses the chosen speech rate', async () => {
  const services = await launchPlayer({ program, settings: { speechRate: 0.7 } });

  expect(services.speaker.utterances).toMatchObject([{ rate: 0.7 }]);
});

test('mute stops the voice at once', async () => {
  const services = await launchPlayer({ program });

  await tapControls('Mute voice');
  await advanceSeconds(services, 30);

  expect(services.speaker.utterances).toMatchObject([{ text: FIRST_INSTRUCTION, wasCutOff: true }]);
});

test('mute lasts for one visit', async () => {
  const services = await launchPlayer({ program });
  await tapControls('Mute voice', 'Exit session', 'Save and leave');

  await startNextDay();

  expect(services.speaker.isSpeaking()).toBe(true);
});

test('with the voice off, only the beeps count down', async () => {
  const services = await launchPlayer({ program, settings: { voiceOn: false } });

  await advanceSeconds(services, 30);

  expect(listSpokenTexts(services)).toEqual([]);
  expect(services.soundPlayer.playedSounds).toEqual(['beep', 'beep', 'beep']);
});

test('turning off countdown beeps in Profile silences them', async () => {
  const services = await launchApp({ program });
  await tapControls('Profile', 'Countdown beeps', 'Home');
  await startNextDay();

  await advanceSeconds(services, 30);

  expect(services.soundPlayer.playedSounds).toEqual([]);
});

test('turning off the spoken countdown in Profile leaves the instructions', async () => {
  const services = await launchApp({ program });
  await tapControls('Profile', 'Spoken countdown', 'Home');
  await startNextDay();

  await advanceSeconds(services, 30);

  expect(listSpokenTexts(services)).toEqual([FIRST_INSTRUCTION, REST_INSTRUCTION]);
});

test('resuming repeats an instruction that the pause cut off', async () => {
  const services = await launchPlayer({ program });

  await tapControls('Pause', 'Resume');

  expect(listSpokenTexts(services)).toEqual([FIRST_INSTRUCTION, FIRST_INSTRUCTION]);
});

test('resuming does not repeat an instruction that was heard in full', async () => {
  const services = await launchPlayer({ program });
  await advanceSeconds(services, 5);

  await tapControls('Pause', 'Resume');

  expect(listSpokenTexts(services)).toEqual([FIRST_INSTRUCTION]);
});

test('a step reached while paused is announced on resuming', async () => {
  const services = await launchPlayer({ program });
  await tapControls('Pause', 'Skip step');
  expect(services.speaker.isSpeaking()).toBe(false);

  await tapControls('Resume');

  expect(listSpokenTexts(services)).toEqual([FIRST_INSTRUCTION, REST_INSTRUCTION]);
});

test('a session ends with one chime and a closing line that outlasts the Player', async () => {
  const services = await launchPlayer({ program, settings: { beeps: false } });

  await advanceSeconds(services, 70);

  expect(screen.getByText('Day 1 complete')).toBeOnTheScreen();
  expect(services.soundPlayer.playedSounds).toEqual(['chime']);
  expect(services.speaker.utterances.filter(({ text }) => text === CLOSING_LINE)).toMatchObject([
    { wasCutOff: false },
  ]);
});

test('a phone with no voice gets a notice in its first session only', async () => {
  const services = await launchApp({ program });
  services.speaker.hasEngine = false;
  await startNextDay();
  expect(screen.getByText(SPEECH_NOTICE)).toBeOnTheScreen();
  await playToCompletion(services);

  await relaunchApp(services);
  await startNextDay();

  expect(screen.queryByText(SPEECH_NOTICE)).toBeNull();
  expect(screen.getByText('Stand tall.')).toBeOnTheScreen();
});

test('a screen reader announces each step while the voice is muted', async () => {
  const services = await launchPlayer({ program, settings: { voiceOn: false } });

  await advanceSeconds(services, 30);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(REST_INSTRUCTION);
});

test('a screen reader does not announce a step that the voice speaks', async () => {
  const services = await launchPlayer({ program });

  await advanceSeconds(services, 30);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

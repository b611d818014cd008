import { Platform } from 'react-native';
import { createSpeaker } from '@/services/speaker';
import { resetAudio } from './mocks/expo-audio';
import { resetSpeech, speechState, UTTERANCE_DURATION_MS, VOICES } from './mocks/expo-speech';

jest.mock('expo-audio', () => jest.requireActual('./mocks/expo-audio'));
jest.mock('expo-speech', () => jest.requireActual('./mocks/expo-speech'));
jest.useFakeTimers();

let speaker: ReturnType<typeof createSpeaker>;

beforeEach(() => {
  jest.clearAllTimers();
  resetAudio();
  resetSpeech();
  speaker = createSpeaker();
});

async function speakToEnd(text = 'Mountain', rate = 1) {
  speaker.speak(text, rate);
  await jest.runAllTimersAsync();
}

describe('speak', () => {
  test('speaks queued utterances in order', async () => {
    speaker.speak('Mountain', 1);
    await speakToEnd('Stand tall');
    expect(speechState.completedTexts).toEqual(['Mountain', 'Stand tall']);
  });

  test('is audible in silent mode outside a session', async () => {
    await speakToEnd();
    expect(speechState.received[0].playsInSilentMode).toBe(true);
  });

  test('passes the language tag that the platform parses', async () => {
    await speakToEnd();
    const expectedLanguage = Platform.select({ ios: 'en-US', android: 'en' });
    expect(speechState.received[0].options.language).toBe(expectedLanguage);
  });

  test.each([
    { rate: 0.5, ios: 0.75, android: 0.5 },
    { rate: 1, ios: 1, android: 1 },
    { rate: 1.5, ios: 1.15, android: 1.5 },
  ])('maps rate $rate to the scale of the platform', async ({ rate, ios, android }) => {
    await speakToEnd('Mountain', rate);
    expect(speechState.received[0].options.rate).toBeCloseTo(Platform.select({ ios, android }));
  });
});

describe('stop', () => {
  test('discards the current and queued utterances but not the next one', async () => {
    speaker.speak('Mountain', 1);
    speaker.speak('Stand tall', 1);
    await jest.advanceTimersByTimeAsync(1000);
    speaker.stop();
    await speakToEnd('Rest');
    expect(speechState.completedTexts).toEqual(['Rest']);
  });

  test('discards an utterance that waits for the engine to initialise', async () => {
    speechState.getVoices = () => new Promise((resolve) => setTimeout(resolve, 2000, VOICES));
    speaker.speak('Mountain', 1);
    await jest.advanceTimersByTimeAsync(1000);
    speaker.stop();
    await jest.runAllTimersAsync();
    expect(speechState.received).toEqual([]);
  });
});

describe('isSpeaking', () => {
  test('is true as soon as speak returns', () => {
    speaker.speak('Mountain', 1);
    expect(speaker.isSpeaking()).toBe(true);
  });

  test('stays true until the last queued utterance ends', async () => {
    speaker.speak('Mountain', 1);
    speaker.speak('Stand tall', 1);
    await jest.advanceTimersByTimeAsync(2 * UTTERANCE_DURATION_MS - 100);
    expect(speaker.isSpeaking()).toBe(true);
    await jest.advanceTimersByTimeAsync(200);
    expect(speaker.isSpeaking()).toBe(false);
  });

  test('is false as soon as stop returns', () => {
    speaker.speak('Mountain', 1);
    speaker.stop();
    expect(speaker.isSpeaking()).toBe(false);
  });

  test('ignores the late callback of a stopped utterance', async () => {
    speaker.speak('Mountain', 1);
    await jest.advanceTimersByTimeAsync(1000);
    speaker.stop();
    speaker.speak('Rest', 1);
    await jest.advanceTimersByTimeAsync(UTTERANCE_DURATION_MS - 100);
    expect(speaker.isSpeaking()).toBe(true);
  });

  test('becomes false when the engine never starts the utterance', async () => {
    speechState.isRefusing = true;
    await speakToEnd();
    expect(speaker.isSpeaking()).toBe(false);
  });

  test('becomes false when the phone has no voices', async () => {
    speechState.getVoices = async () => [];
    await speakToEnd();
    expect(speaker.isSpeaking()).toBe(false);
  });
});

describe('isAvailable', () => {
  async function queryAvailability() {
    const result = speaker.isAvailable();
    await jest.runAllTimersAsync();
    return result;
  }

  test('is true when the engine has voices', async () => {
    expect(await queryAvailability()).toBe(true);
  });

  test.each([
    ['returns no voices', async () => []],
    ['rejects', () => Promise.reject(new Error('Unable to get voices'))],
    ['never settles', () => new Promise<never>(() => {})],
  ])('is false when the voice query %s', async (_description, getVoices) => {
    speechState.getVoices = getVoices;
    expect(await queryAvailability()).toBe(false);
  });

  test('becomes true when an engine that timed out is ready', async () => {
    speechState.getVoices = () => new Promise(() => {});
    await queryAvailability();
    speechState.getVoices = async () => VOICES;
    expect(await queryAvailability()).toBe(true);
  });

  test('is false after two consecutive utterances fail to start', async () => {
    speechState.isRefusing = true;
    await speakToEnd();
    await speakToEnd();
    expect(await queryAvailability()).toBe(false);
  });

  test('stays true when an utterance starts between two failures', async () => {
    for (const isRefusing of [true, false, true]) {
      speechState.isRefusing = isRefusing;
      await speakToEnd();
    }
    expect(await queryAvailability()).toBe(true);
  });
});

/** Models the native behaviour of expo-speech 57 that the adapter depends on. Uses Jest's timers. */
import type { SpeechOptions } from 'expo-speech';
import { audioState } from './expo-audio';

type Utterance = { text: string; options: SpeechOptions; playsInSilentMode: boolean };

export const UTTERANCE_DURATION_MS = 8000;
export const VOICES = [{ language: 'en-US' }];

function createState() {
  return {
    getVoices: async () => VOICES,
    /** A refused utterance produces no callback. */
    isRefusing: false,
    received: [] as Utterance[],
    queue: [] as Utterance[],
    completedTexts: [] as string[],
  };
}

export const speechState = createState();
let completionTimeout: ReturnType<typeof setTimeout> | undefined;

export function resetSpeech() {
  Object.assign(speechState, createState());
}

function startNextUtterance() {
  const [utterance] = speechState.queue;
  if (!utterance) return;
  utterance.options.onStart?.();
  completionTimeout = setTimeout(() => {
    speechState.queue.shift();
    speechState.completedTexts.push(utterance.text);
    utterance.options.onDone?.();
    startNextUtterance();
  }, UTTERANCE_DURATION_MS);
}

export function speak(text: string, options: SpeechOptions) {
  const utterance = { text, options, playsInSilentMode: !!audioState.mode?.playsInSilentMode };
  speechState.received.push(utterance);
  if (speechState.isRefusing) return;
  speechState.queue.push(utterance);
  if (speechState.queue.length === 1) startNextUtterance();
}

/** Takes effect asynchronously, so it also discards an utterance sent before it resolves. */
export async function stop() {
  await new Promise((resolve) => setTimeout(resolve, 10));
  clearTimeout(completionTimeout);
  speechState.queue.splice(0).forEach((utterance) => utterance.options.onStopped?.());
}

export function getAvailableVoicesAsync() {
  return speechState.getVoices();
}

import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { Speaker } from '@/lib/player/audio-services';
import { configureAudioSession, logAudioError } from '@/services/audio-session';

const VOICE_QUERY_TIMEOUT_MS = 5000;
const UTTERANCE_START_TIMEOUT_MS = 4000;
const MAX_START_TIMEOUT_COUNT = 2;

/** Android passes the value to `Locale(language)`, which does not parse a region. */
const LANGUAGE = Platform.OS === 'ios' ? 'en-US' : 'en';

/** iOS's scale is nonlinear, so the setting's 0.5–1.5 maps to 0.75–1.15 there. */
function toEngineRate(rate: number): number {
  if (Platform.OS !== 'ios') return rate;
  return 1 + (rate - 1) * (rate < 1 ? 0.5 : 0.3);
}

/** Also waits for Android's engine to initialise; until then, `Speech.stop` has no effect. */
function hasVoices(): Promise<boolean> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(false), VOICE_QUERY_TIMEOUT_MS);
    Speech.getAvailableVoicesAsync()
      .then((voices) => resolve(voices.length > 0))
      .catch(() => resolve(false))
      .finally(() => clearTimeout(timeout));
  });
}

export function createSpeaker(): Speaker {
  const pendingUtterances = new Set<symbol>();
  let commandQueue = Promise.resolve();
  let isEngineReady = false;
  let startTimeout: ReturnType<typeof setTimeout> | undefined;
  let startTimeoutCount = 0;

  function enqueueCommand(command: () => Promise<void>): void {
    commandQueue = commandQueue.then(command).catch(logAudioError);
  }

  async function prepareEngine(): Promise<boolean> {
    if (!isEngineReady) {
      await configureAudioSession().catch(logAudioError);
      isEngineReady = await hasVoices();
    }
    return isEngineReady;
  }

  /** Neither platform reports a refused utterance; only the missing `onStart` shows it. */
  function setStartTimeout(): void {
    clearTimeout(startTimeout);
    if (pendingUtterances.size === 0) return;
    startTimeout = setTimeout(() => {
      startTimeoutCount += 1;
      pendingUtterances.clear();
    }, UTTERANCE_START_TIMEOUT_MS);
  }

  function sendUtterance(utterance: symbol, text: string, rate: number): void {
    function handleStart(): void {
      clearTimeout(startTimeout);
      startTimeoutCount = 0;
    }
    function handleEnd(): void {
      if (pendingUtterances.delete(utterance)) setStartTimeout();
    }

    const [firstUtterance] = pendingUtterances;
    if (utterance === firstUtterance) setStartTimeout();
    Speech.speak(text, {
      language: LANGUAGE,
      rate: toEngineRate(rate),
      onStart: handleStart,
      onDone: handleEnd,
      onStopped: handleEnd,
      onError: handleEnd,
    });
  }

  return {
    speak(text, rate) {
      const utterance = Symbol(text);
      pendingUtterances.add(utterance);
      enqueueCommand(async () => {
        if (!(await prepareEngine())) pendingUtterances.delete(utterance);
        if (pendingUtterances.has(utterance)) sendUtterance(utterance, text, rate);
      });
    },
    stop() {
      pendingUtterances.clear();
      clearTimeout(startTimeout);
      enqueueCommand(Speech.stop);
    },
    isAvailable: async () => (await prepareEngine()) && startTimeoutCount < MAX_START_TIMEOUT_COUNT,
    isSpeaking: () => pendingUtterances.size > 0,
  };
}

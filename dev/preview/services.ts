import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeInterruptionMonitor, createFakeSpeaker } from '@/dev/fakes/audio-services';
import { createFakeReminderScheduler } from '@/dev/fakes/reminder-scheduler';
import { createBrowserBackupFiles } from '@/dev/preview/backup-files';
import { createBrowserFileStore } from '@/dev/preview/media-file-store';
import type { AppServices } from '@/lib/app/services';
import type { InterruptionMonitor, Speaker } from '@/lib/player/audio-services';
import { bundledProgram } from '@/lib/program/program';
import type { Clock } from '@/lib/time/clock';
import { createClock } from '@/services/clock';
import { createSoundPlayer } from '@/services/sound-player';

/** Logs each utterance, and says it aloud if the browser has a voice. */
function createBrowserSpeaker(clock: Clock): Speaker {
  const recorder = createFakeSpeaker(clock);
  return {
    ...recorder,
    speak(text, rate) {
      recorder.speak(text, rate);
      console.info(`Voice: ${text}`);
      speechSynthesis.speak(
        Object.assign(new SpeechSynthesisUtterance(text), { rate, lang: 'en' }),
      );
    },
    stop() {
      recorder.stop();
      speechSynthesis.cancel();
    },
  };
}

/** Treats leaving the tab as an app switch. */
function createBrowserInterruptionMonitor(): InterruptionMonitor {
  const monitor = createFakeInterruptionMonitor();
  document.addEventListener('visibilitychange', () =>
    monitor.listener?.onInterruption('background'),
  );
  return monitor;
}

export function createPreviewServices(apiUrl: string): AppServices {
  const clock = createClock();
  return {
    api: { baseUrl: apiUrl, fetch },
    backupFiles: createBrowserBackupFiles(),
    clock,
    createId: () => crypto.randomUUID(),
    interruptionMonitor: createBrowserInterruptionMonitor(),
    mediaFiles: createBrowserFileStore(),
    program: bundledProgram,
    reminderScheduler: createFakeReminderScheduler('granted'),
    soundPlayer: createSoundPlayer(),
    speaker: createBrowserSpeaker(clock),
    storage: AsyncStorage,
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { AppServices } from '@/lib/app/services';
import { bundledProgram } from '@/lib/program/program';
import { createApiConnection } from '@/services/api-connection';
import { createBackupFiles } from '@/services/backup-files';
import { createClock } from '@/services/clock';
import { createInterruptionMonitor } from '@/services/interruption-monitor';
import { createMediaFileStore } from '@/services/media-file-store';
import { createReminderScheduler } from '@/services/reminder-scheduler';
import { createSoundPlayer } from '@/services/sound-player';
import { createSpeaker } from '@/services/speaker';

export function createDeviceServices(): AppServices {
  const clock = createClock();
  const speaker = createSpeaker();
  return {
    api: createApiConnection(),
    backupFiles: createBackupFiles(),
    clock,
    createId: randomUUID,
    interruptionMonitor: createInterruptionMonitor(speaker),
    mediaFiles: createMediaFileStore(),
    program: bundledProgram,
    reminderScheduler: createReminderScheduler(clock),
    soundPlayer: createSoundPlayer(),
    speaker,
    storage: AsyncStorage,
  };
}

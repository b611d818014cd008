import type { ApiConnection } from '@/lib/api/client';
import type { BackupFiles } from '@/lib/backup/backup-files';
import type { MediaFileStore } from '@/lib/media/file-store';
import type { InterruptionMonitor, SoundPlayer, Speaker } from '@/lib/player/audio-services';
import type { ProgramSource } from '@/lib/program/types';
import type { ReminderScheduler } from '@/lib/reminders/scheduler';
import type { KeyValueStorage } from '@/lib/storage/key-value-storage';
import type { Clock } from '@/lib/time/clock';

/** Everything that an entry point passes to the app. */
export type AppServices = {
  api: ApiConnection;
  backupFiles: BackupFiles;
  clock: Clock;
  createId: () => string;
  interruptionMonitor: InterruptionMonitor;
  mediaFiles: MediaFileStore;
  program: ProgramSource;
  reminderScheduler: ReminderScheduler;
  soundPlayer: SoundPlayer;
  speaker: Speaker;
  storage: KeyValueStorage;
};

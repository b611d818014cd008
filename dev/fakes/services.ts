import { randomUUID } from 'node:crypto';
import {
  createFakeInterruptionMonitor,
  createFakeSoundPlayer,
  createFakeSpeaker,
  type FakeInterruptionMonitor,
  type FakeSoundPlayer,
  type FakeSpeaker,
} from '@/dev/fakes/audio-services';
import { createFakeBackupFiles, type FakeBackupFiles } from '@/dev/fakes/backup-files';
import { createFakeClock, type FakeClock } from '@/dev/fakes/clock';
import { createMemoryFileStore, type MemoryFileStore } from '@/dev/fakes/media-file-store';
import {
  createFakeReminderScheduler,
  type FakeReminderScheduler,
} from '@/dev/fakes/reminder-scheduler';
import { createMemoryStorage, type MemoryStorage } from '@/dev/fakes/storage';
import { createStandInServer, type StandInServer } from '@/dev/media-server/stand-in-server';
import { createStoredValues, type SampleHistory } from '@/dev/sample-history';
import { seedMedia } from '@/dev/seed-media';
import type { AppServices } from '@/lib/app/services';
import { listVideoKeys } from '@/lib/program/media-keys';
import { bundledProgram } from '@/lib/program/program';
import type { ProgramSource } from '@/lib/program/types';
import type { PermissionStatus } from '@/lib/reminders/scheduler';

/** A Wednesday. */
export const TODAY = '2027-01-13';

export type FakeOptions = SampleHistory & {
  isFirstLaunch?: boolean;
  now?: string;
  permission?: PermissionStatus;
  program?: ProgramSource;
};

export type FakeServices = AppServices & {
  api: StandInServer;
  backupFiles: FakeBackupFiles;
  clock: FakeClock;
  interruptionMonitor: FakeInterruptionMonitor;
  mediaFiles: MemoryFileStore;
  reminderScheduler: FakeReminderScheduler;
  soundPlayer: FakeSoundPlayer;
  speaker: FakeSpeaker;
  storage: MemoryStorage;
};

/** Returns fakes of a phone on which setup is done, unless `isFirstLaunch`. */
export async function createFakeServices(options: FakeOptions = {}): Promise<FakeServices> {
  const {
    isFirstLaunch,
    now = `${TODAY}T09:00:00Z`,
    permission = 'granted',
    program = bundledProgram,
  } = options;
  const clock = createFakeClock(now);
  const clips = listVideoKeys(program).map((key) => [key, new TextEncoder().encode(key)]);
  const services = {
    api: createStandInServer(Object.fromEntries(clips)),
    backupFiles: createFakeBackupFiles(),
    clock,
    createId: randomUUID,
    interruptionMonitor: createFakeInterruptionMonitor(),
    mediaFiles: createMemoryFileStore(),
    program,
    reminderScheduler: createFakeReminderScheduler(permission),
    soundPlayer: createFakeSoundPlayer(),
    speaker: createFakeSpeaker(clock),
    storage: createMemoryStorage(isFirstLaunch ? {} : createStoredValues(options)),
  };
  if (!isFirstLaunch) await seedMedia(services);
  services.api.requests.length = 0;
  return services;
}

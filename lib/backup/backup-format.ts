import { z } from 'zod';
import type { PickedFile } from '@/lib/backup/backup-files';
import { progressSchema, sessionLogsSchema, timestampSchema } from '@/lib/progress/schema';
import { settingsSchema } from '@/lib/settings/schema';
import { SCHEMA_VERSION } from '@/lib/storage/documents';

const FORMAT_NAME = 'unfurl-backup';
const MAX_FILE_BYTES = 20_000_000;

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), schemaVersion: z.int() });

/** Omits what describes one phone rather than its user. */
const backupSchema = z.object({
  createdAt: timestampSchema,
  settings: settingsSchema.omit({ setupDone: true, speechNoticeShown: true }),
  progress: progressSchema.omit({ latestLog: true }),
  logs: sessionLogsSchema,
});

export type Backup = z.infer<typeof backupSchema>;

export const BACKUP_REFUSALS = {
  unreadable: 'This file couldn’t be opened. Save it to your phone and try again.',
  oversized: 'This file is over 20 MB, which is too large for an Unfurl backup.',
  foreign: 'This file isn’t an Unfurl backup.',
  truncated: 'This backup is incomplete or has been edited. Try another copy of it.',
  damaged: 'Part of this backup is damaged. Try another copy of it.',
  'newer-version': 'This backup comes from a newer Unfurl. Update the app, then try again.',
  'history-too-large': 'Together with this backup, your history would be over the 5 MB limit.',
};

export type BackupRefusal = keyof typeof BACKUP_REFUSALS;

export class BackupError extends Error {
  constructor(readonly refusal: BackupRefusal) {
    super(`Backup refused: ${refusal}`);
  }
}

export function serializeBackup(backup: Backup): string {
  const header = { format: FORMAT_NAME, schemaVersion: SCHEMA_VERSION };
  return JSON.stringify({ ...header, ...backupSchema.parse(backup) });
}

function parseJson(text: string): unknown {
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new BackupError(text.includes(FORMAT_NAME) ? 'truncated' : 'foreign');
  }
}

/** Rejects with a BackupError if `file` is not a backup that this version can restore. */
export async function readBackup(file: PickedFile): Promise<Backup> {
  if (file.byteCount > MAX_FILE_BYTES) throw new BackupError('oversized');
  const json = parseJson(await file.readText());

  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError('foreign');
  if (header.data.schemaVersion > SCHEMA_VERSION) throw new BackupError('newer-version');

  const backup = backupSchema.safeParse(json);
  if (!backup.success) throw new BackupError('damaged');
  return backup.data;
}

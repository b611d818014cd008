import type { LocalDate } from '@/lib/time/local-date';

/** The version of every stored value and of backup files. See docs/stored-data.md. */
export const SCHEMA_VERSION = 1;

export const SETTINGS_KEY = 'settings';
export const MEDIA_KEY = 'media';
export const PROGRESS_KEY = 'progress';
export const CYCLES_KEY = 'cycles';
export const LOGS_KEY_PREFIX = 'logs:';
export const QUARANTINE_KEY_PREFIX = 'quarantine:';

/** Queues `data` for writing under `key`. */
export type SaveDocument = (key: string, data: unknown) => void;

export function getLogsKey(date: LocalDate): string {
  return LOGS_KEY_PREFIX + date.slice(0, 'yyyy-MM'.length);
}

export function serializeDocument(data: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
}

/** Returns the unvalidated data of a stored value. Throws if the value is not a document. */
export function deserializeDocument(text: string): unknown {
  const { schemaVersion, data } = JSON.parse(text);
  if (schemaVersion !== SCHEMA_VERSION) {
    throw new Error(`Expected schemaVersion ${SCHEMA_VERSION}, received ${schemaVersion}`);
  }
  return data;
}

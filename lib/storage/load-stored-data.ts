import type { z } from 'zod';
import { type MediaAsset, mediaAssetsSchema } from '@/lib/media/schema';
import { addArchivedCycles } from '@/lib/progress/cycle-archive';
import {
  cyclesSchema,
  type Progress,
  progressSchema,
  type SessionLog,
  sessionLogsSchema,
} from '@/lib/progress/schema';
import { type Settings, settingsSchema } from '@/lib/settings/schema';
import {
  CYCLES_KEY,
  deserializeDocument,
  LOGS_KEY_PREFIX,
  MEDIA_KEY,
  PROGRESS_KEY,
  QUARANTINE_KEY_PREFIX,
  SETTINGS_KEY,
} from '@/lib/storage/documents';
import type { KeyValueStorage } from '@/lib/storage/key-value-storage';

/** A value that is absent or invalid is null or empty. */
export type StoredData = {
  settings: Settings | null;
  progress: Progress | null;
  mediaAssets: MediaAsset[];
  logs: SessionLog[];
  quarantinedKeys: string[];
};

/** Reads and validates every value, and moves invalid ones aside. Rejects if storage fails. */
export async function loadStoredData(storage: KeyValueStorage, now: Date): Promise<StoredData> {
  const allKeys = await storage.getAllKeys();
  const logsKeys = allKeys.filter((key) => key.startsWith(LOGS_KEY_PREFIX)).sort();
  const values = new Map(
    await storage.multiGet([SETTINGS_KEY, PROGRESS_KEY, CYCLES_KEY, MEDIA_KEY, ...logsKeys]),
  );
  const invalidValues = new Map<string, string>();

  function parseValue<Data>(key: string, schema: z.ZodType<Data>): Data | null {
    const text = values.get(key) ?? null;
    if (text === null) return null;
    try {
      return schema.parse(deserializeDocument(text));
    } catch {
      invalidValues.set(key, text);
      return null;
    }
  }

  const settings = parseValue(SETTINGS_KEY, settingsSchema);
  const recentProgress = parseValue(PROGRESS_KEY, progressSchema);
  const archivedCycles = parseValue(CYCLES_KEY, cyclesSchema) ?? [];
  const progress = recentProgress && addArchivedCycles(recentProgress, archivedCycles);
  const mediaAssets = parseValue(MEDIA_KEY, mediaAssetsSchema) ?? [];
  const logs = logsKeys.flatMap((key) => parseValue(key, sessionLogsSchema) ?? []);

  for (const [key, text] of invalidValues) {
    await storage.setItem(`${QUARANTINE_KEY_PREFIX}${key}:${now.toISOString()}`, text);
    await storage.removeItem(key);
  }
  return { settings, progress, mediaAssets, logs, quarantinedKeys: [...invalidValues.keys()] };
}

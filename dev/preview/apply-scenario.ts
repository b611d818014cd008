import { createScenarios } from '@/dev/preview/scenarios';
import { createStoredValues } from '@/dev/sample-history';
import { seedMedia } from '@/dev/seed-media';
import type { AppServices } from '@/lib/app/services';
import { deleteUnlistedFiles } from '@/lib/media/clip-files';
import { getLocalDateTime } from '@/lib/time/local-date';

/** Replaces the preview's data with that of scenario `name`, and returns its services. */
export async function applyScenario(name: string, services: AppServices): Promise<AppServices> {
  const { clock, mediaFiles, storage } = services;
  const scenarios = createScenarios(getLocalDateTime(clock.getNow(), clock.getTimeZone()).date);
  if (!(name in scenarios)) {
    throw new Error(`Unknown scenario "${name}"; expected ${Object.keys(scenarios).join(', ')}`);
  }
  const { history, isMediaMissing, corruptKey, replaceServices } = scenarios[name];

  for (const key of await storage.getAllKeys()) await storage.removeItem(key);
  const values = history ? createStoredValues(history) : {};
  if (corruptKey) values[corruptKey] = '{"schemaVersion":';
  for (const [key, value] of Object.entries(values)) await storage.setItem(key, value);

  if (history && !isMediaMissing) await seedMedia(services);
  else await deleteUnlistedFiles(mediaFiles, []);

  return { ...services, ...replaceServices?.(services) };
}

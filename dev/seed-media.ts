import type { AppServices } from '@/lib/app/services';
import { createMediaStore } from '@/lib/media/store';
import { MEDIA_KEY, serializeDocument } from '@/lib/storage/documents';

/** Downloads the pack and stores its state, as Setup would have. */
export async function seedMedia({ api, mediaFiles, storage }: AppServices): Promise<void> {
  const store = createMediaStore({
    api,
    mediaFiles,
    initialAssets: [],
    saveAssets: (assets) => void storage.setItem(MEDIA_KEY, serializeDocument(assets)),
    listRequiredKeys: () => [],
  });
  await store.getState().downloadPack();
}

import { createStore, del, get, keys, set } from 'idb-keyval';
import { createKeyValueFileStore } from '@/dev/fakes/key-value-file-store';
import type { MediaFileStore } from '@/lib/media/file-store';

/** Keeps the clips in IndexedDB, so they survive a reload, and plays them from blob URLs. */
export function createBrowserFileStore(): MediaFileStore {
  const objectStore = createStore('unfurl-media', 'files');
  // A clip's path contains its digest, so the blob URL of a path never becomes stale.
  const blobUrlsByPath = new Map<string, string>();

  return createKeyValueFileStore({
    listPaths: () => keys<string>(objectStore),
    readFile: (path) => get<Uint8Array>(path, objectStore),
    writeFile: (path, content) => set(path, content, objectStore),
    deleteFile: (path) => del(path, objectStore),
    getAvailableBytes: async () => null,
    createUri(path, content) {
      const blobUrl =
        blobUrlsByPath.get(path) ??
        URL.createObjectURL(new Blob([new Uint8Array(content)], { type: 'video/mp4' }));
      blobUrlsByPath.set(path, blobUrl);
      return blobUrl;
    },
  });
}

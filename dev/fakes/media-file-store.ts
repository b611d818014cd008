import { createKeyValueFileStore } from '@/dev/fakes/key-value-file-store';
import type { MediaFileStore } from '@/lib/media/file-store';

export type MemoryFileStore = MediaFileStore & {
  /** File contents by path. A ready asset's path is its `localUri`. */
  files: Map<string, Uint8Array>;
  /** Limits the total size of `files`: 0 simulates a full disk and Infinity removes the limit. */
  setCapacity(capacityBytes: number): void;
};

export function createMemoryFileStore(): MemoryFileStore {
  const files = new Map<string, Uint8Array>();
  let capacityBytes = Infinity;

  const fileStore = createKeyValueFileStore({
    listPaths: async () => [...files.keys()],
    readFile: async (path) => files.get(path),
    createUri: (path) => `file:///documents/${path}`,
    async writeFile(path, content) {
      files.set(path, content);
    },
    async deleteFile(path) {
      files.delete(path);
    },
    async getAvailableBytes() {
      const usedBytes = [...files.values()].reduce((sum, content) => sum + content.length, 0);
      return Math.max(0, capacityBytes - usedBytes);
    },
  });

  return {
    ...fileStore,
    files,
    setCapacity(bytes) {
      capacityBytes = bytes;
    },
  };
}

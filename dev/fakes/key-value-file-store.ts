import { computeSha256 } from '@/dev/fakes/sha256';
import type { MediaFileStore } from '@/lib/media/file-store';

/** Holds each file as one value, keyed by its path. */
type FileBackend = Pick<MediaFileStore, 'listPaths' | 'deleteFile' | 'getAvailableBytes'> & {
  readFile(path: string): Promise<Uint8Array | undefined>;
  writeFile(path: string, content: Uint8Array): Promise<void>;
  createUri(path: string, content: Uint8Array): string;
};

export function createKeyValueFileStore(backend: FileBackend): MediaFileStore {
  const { listPaths, deleteFile, getAvailableBytes, readFile, writeFile, createUri } = backend;

  async function readExistingFile(path: string): Promise<Uint8Array> {
    const content = await readFile(path);
    if (!content) throw new Error(`No file exists at path "${path}"`);
    return content;
  }

  return {
    listPaths,
    deleteFile,
    getAvailableBytes,
    getSize: async (path) => (await readFile(path))?.length ?? null,
    getUri: async (path) => createUri(path, await readExistingFile(path)),
    computeSha256: async (path) => computeSha256(await readExistingFile(path)),

    async appendBytes(path, bytes) {
      if (bytes.length > ((await getAvailableBytes()) ?? Infinity)) {
        throw new Error(`No space left to append ${bytes.length} bytes to path "${path}"`);
      }
      const previousContent = (await readFile(path)) ?? new Uint8Array();
      const content = new Uint8Array(previousContent.length + bytes.length);
      content.set(previousContent);
      content.set(bytes, previousContent.length);
      await writeFile(path, content);
    },

    async moveFile(sourcePath, destinationPath) {
      await writeFile(destinationPath, await readExistingFile(sourcePath));
      await deleteFile(sourcePath);
    },
  };
}

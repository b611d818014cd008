import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { MEDIA_DIRECTORY } from '@/lib/media/clip-files';
import type { MediaFileStore } from '@/lib/media/file-store';
import { formatHex } from '@/lib/media/hex';

export function createMediaFileStore(): MediaFileStore {
  return {
    async listPaths() {
      const directory = new Directory(Paths.document, MEDIA_DIRECTORY);
      if (!directory.exists) return [];
      return directory.list().map((entry) => `${MEDIA_DIRECTORY}/${entry.name}`);
    },

    async getSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },

    async computeSha256(path) {
      return formatHex(await digest(CryptoDigestAlgorithm.SHA256, await getFile(path).bytes()));
    },

    async getUri(path) {
      return getFile(path).uri;
    },

    async getAvailableBytes() {
      return Paths.availableDiskSpace;
    },

    async appendBytes(path, bytes) {
      const file = getFile(path);
      if (!file.exists) file.create({ intermediates: true });
      // On iOS, File.write() appends through a call that raises a native exception on a full disk.
      const handle = file.open(FileMode.Append);
      try {
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },

    async moveFile(sourcePath, destinationPath) {
      await getFile(sourcePath).move(getFile(destinationPath), { overwrite: true });
    },

    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
  };
}

function getFile(path: string): File {
  return new File(Paths.document, path);
}

import type { BackupFiles, PickedFile } from '@/lib/backup/backup-files';

export type FakeBackupFiles = BackupFiles & {
  sharedFiles: { fileName: string; text: string }[];
  /** What the picker returns; null simulates Cancel. */
  pickedFile: PickedFile | null;
};

export function createPickedFile(text: string): PickedFile {
  return { byteCount: new Blob([text]).size, readText: async () => text };
}

export function createFakeBackupFiles(): FakeBackupFiles {
  const backupFiles: FakeBackupFiles = {
    sharedFiles: [],
    pickedFile: null,
    pickFile: async () => backupFiles.pickedFile,
    async shareFile(fileName, text) {
      backupFiles.sharedFiles.push({ fileName, text });
    },
  };
  return backupFiles;
}

import type { BackupFiles } from '@/lib/backup/backup-files';

/** Saves through the browser's downloads and picks through its file dialog. */
export function createBrowserBackupFiles(): BackupFiles {
  return {
    async shareFile(fileName, text) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      link.download = fileName;
      link.click();
    },
    pickFile: () =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.oncancel = () => resolve(null);
        input.onchange = () => {
          const file = input.files?.[0];
          resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
        };
        input.click();
      }),
  };
}

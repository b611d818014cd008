import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { BackupFiles } from '@/lib/backup/backup-files';

export function createBackupFiles(): BackupFiles {
  return {
    async shareFile(fileName, text) {
      // The file stays in the cache: on Android the receiving app reads it after the sheet closes.
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
    async pickFile() {
      // No MIME filter: mail and cloud apps often store a JSON file under a generic type.
      const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
      return file && { byteCount: file.size, readText: () => file.text() };
    },
  };
}

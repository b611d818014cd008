import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createBackupFiles } from '@/services/backup-files';

const mockFileTexts = new Map<string, string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    static pickFileAsync = jest.fn();
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    create({ overwrite = false } = {}) {
      if (mockFileTexts.has(this.uri) && !overwrite) throw new Error('File already exists');
      mockFileTexts.set(this.uri, '');
    }
    write(text: string) {
      mockFileTexts.set(this.uri, text);
    }
  },
}));

const BACKUP_URI = 'file:///cache/backup.json';
const backupFiles = createBackupFiles();

beforeEach(() => mockFileTexts.clear());

test('a backup is offered to the share sheet as a JSON file', async () => {
  await backupFiles.shareFile('backup.json', '{}');
  expect(shareAsync).toHaveBeenLastCalledWith(BACKUP_URI, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('a second backup with the same name replaces the first', async () => {
  await backupFiles.shareFile('backup.json', '{"logs":[]}');
  await backupFiles.shareFile('backup.json', '{"logs":[1]}');
  expect(mockFileTexts.get(BACKUP_URI)).toBe('{"logs":[1]}');
});

test('a share sheet failure reaches the caller', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Failed to share the file'));
  await expect(backupFiles.shareFile('backup.json', '{}')).rejects.toThrow('Failed to share');
});

describe('a picked file', () => {
  async function pickFile() {
    const file = { size: 2, text: jest.fn(async () => '{}') };
    jest.mocked(File.pickFileAsync).mockResolvedValue({ result: file, canceled: false });
    return { file, pickedFile: await backupFiles.pickFile() };
  }

  test('reports its size without being read', async () => {
    const { file, pickedFile } = await pickFile();
    expect(pickedFile?.byteCount).toBe(2);
    expect(file.text).not.toHaveBeenCalled();
  });

  test('is read on request', async () => {
    const { pickedFile } = await pickFile();
    expect(await pickedFile?.readText()).toBe('{}');
  });
});

test('cancelling the picker resolves to null', async () => {
  jest.mocked(File.pickFileAsync).mockResolvedValue({ result: null, canceled: true });
  expect(await backupFiles.pickFile()).toBeNull();
});

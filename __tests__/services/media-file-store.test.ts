import { Directory, File, Paths } from 'expo-file-system';
import { CLIPS, listClipRequests } from '@/__tests__/media/support/fixture';
import { createStandInServer } from '@/dev/media-server/stand-in-server';
import { createMediaStore } from '@/lib/media/store';
import { createMediaFileStore } from '@/services/media-file-store';

// expo-file-system runs over the in-memory native module that it ships for jest-expo.
// expo-crypto's returns only zeros, so `digest` is replaced.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digest: (algorithm: string, data: BufferSource) => crypto.subtle.digest(algorithm, data),
}));

const PATH = 'media/tree.mp4';
const mediaFiles = createMediaFileStore();

function appendText(path: string, text: string) {
  return mediaFiles.appendBytes(path, new TextEncoder().encode(text));
}

function readText(path: string) {
  return new File(Paths.document, path).text();
}

afterEach(() => {
  jest.restoreAllMocks();
  Paths.document.list().forEach((entry) => entry.delete());
});

describe('the device file store', () => {
  it('creates the directory and the file on the first append', async () => {
    await appendText(PATH, 'abc');

    expect(await readText(PATH)).toBe('abc');
  });

  it('appends after the existing bytes', async () => {
    await appendText(PATH, 'abc');
    await appendText(PATH, 'def');

    expect(await readText(PATH)).toBe('abcdef');
  });

  it('closes the handle and rejects when a write fails', async () => {
    const handle = {
      offset: 0,
      size: 0,
      close: jest.fn(),
      readBytes: jest.fn(),
      writeBytes: () => {
        throw new Error('No space left on device');
      },
    };
    jest.spyOn(File.prototype, 'open').mockReturnValue(handle);

    await expect(appendText(PATH, 'abc')).rejects.toThrow('No space left on device');
    expect(handle.close).toHaveBeenCalledTimes(1);
  });

  it('distinguishes an empty file from a missing one', async () => {
    await appendText(PATH, '');

    expect(await mediaFiles.getSize(PATH)).toBe(0);
    expect(await mediaFiles.getSize('media/cobra.mp4')).toBeNull();
  });

  it('returns the SHA-256 digest as zero-padded lowercase hex', async () => {
    await appendText(PATH, 'abc');

    expect(await mediaFiles.computeSha256(PATH)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  it('moves a file over an existing one', async () => {
    await appendText(PATH, 'old');
    await appendText(`${PATH}.part`, 'new');

    await mediaFiles.moveFile(`${PATH}.part`, PATH);

    expect(await readText(PATH)).toBe('new');
    expect(await mediaFiles.listPaths()).toEqual([PATH]);
  });

  it('deletes a file', async () => {
    await appendText(PATH, 'abc');

    await mediaFiles.deleteFile(PATH);

    expect(await mediaFiles.listPaths()).toEqual([]);
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(mediaFiles.deleteFile(PATH)).resolves.toBeUndefined();
  });

  it('lists no file outside the media directory', async () => {
    await appendText('backup.json', '{}');

    expect(await mediaFiles.listPaths()).toEqual([]);
  });

  it('reports the free disk space', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1234);

    expect(await mediaFiles.getAvailableBytes()).toBe(1234);
  });

  it('resolves a path against the current document directory', async () => {
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///new-container/'));

    expect(await mediaFiles.getUri(PATH)).toBe('file:///new-container/media/tree.mp4');
  });

  it('supports a download that is dropped and resumed', async () => {
    const server = createStandInServer({ tree: CLIPS.tree });
    const { downloadPack, resolveClipUri } = createMediaStore({
      api: server,
      mediaFiles,
      initialAssets: [],
      saveAssets: jest.fn(),
      listRequiredKeys: () => ['tree'],
    }).getState();
    server.setFault('drop');
    await downloadPack();
    server.setFault(null);

    await downloadPack();

    expect(listClipRequests(server).map((request) => request.range)).toEqual([null, 'bytes=200-']);
    expect(await new File((await resolveClipUri('tree'))!).bytes()).toEqual(CLIPS.tree);
  });
});

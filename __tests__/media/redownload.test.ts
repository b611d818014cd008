import {
  CLIPS,
  createContent,
  createDownloadedFixture,
  getLocalUri,
  getStatuses,
  listClipRequests,
} from '@/__tests__/media/support/fixture';

const NEW_TREE_CONTENT = createContent(500, 9);
const TREE_REQUEST = { path: '/media/tree.mp4', range: null };

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('a re-download', () => {
  it('requests only the manifest when every file is intact', async () => {
    const { store, server } = await createDownloadedFixture();

    await store.getState().downloadPack();

    expect(server.requests).toEqual([{ path: '/media/manifest', range: null }]);
    expect(store.getState()).toMatchObject({ status: 'finished', receivedBytes: 1000 });
  });

  it('starts its progress from zero', async () => {
    const { store } = await createDownloadedFixture();

    const download = store.getState().downloadPack();

    expect(store.getState()).toMatchObject({ status: 'downloading', receivedBytes: 0 });
    await download;
  });

  it('fetches a file that was deleted', async () => {
    const { store, server, mediaFiles, readClip } = await createDownloadedFixture();
    mediaFiles.files.delete(getLocalUri(store, 'tree'));

    await store.getState().downloadPack();

    expect(listClipRequests(server)).toEqual([TREE_REQUEST]);
    expect(readClip(store, 'tree')).toEqual(CLIPS.tree);
  });

  it('fetches a corrupt file of the right size', async () => {
    const { store, server, mediaFiles, readClip } = await createDownloadedFixture();
    mediaFiles.files.set(getLocalUri(store, 'tree'), new Uint8Array(400));

    await store.getState().downloadPack();

    expect(listClipRequests(server)).toEqual([TREE_REQUEST]);
    expect(readClip(store, 'tree')).toEqual(CLIPS.tree);
  });

  it('replaces a clip that changed on the server', async () => {
    const { store, server, mediaFiles, readClip } = await createDownloadedFixture();
    server.publishClips({ ...CLIPS, tree: NEW_TREE_CONTENT });

    await store.getState().downloadPack();

    expect(readClip(store, 'tree')).toEqual(NEW_TREE_CONTENT);
    expect(mediaFiles.files.size).toBe(2);
  });

  it('deletes a clip that is no longer listed', async () => {
    const { store, server, mediaFiles } = await createDownloadedFixture(CLIPS, ['tree']);
    server.publishClips({ tree: CLIPS.tree });

    await store.getState().downloadPack();

    expect(getStatuses(store)).toEqual({ tree: 'ready' });
    expect([...mediaFiles.files.values()]).toEqual([CLIPS.tree]);
  });

  it.each(['drop', 'wrong-hash', '404'] as const)(
    'keeps a valid clip whose replacement fails with "%s"',
    async (fault) => {
      const { store, server, launchStore, readClip } = await createDownloadedFixture();
      server.publishClips({ ...CLIPS, tree: NEW_TREE_CONTENT });
      server.setFault(fault);

      await store.getState().downloadPack();

      expect(store.getState().status).toBe('failed');
      expect(readClip(launchStore(), 'tree')).toEqual(CLIPS.tree);
    },
  );

  it('keeps a clip playable while its replacement is in transit', async () => {
    const { store, server } = await createDownloadedFixture();
    const expectedUri = `file:///documents/${getLocalUri(store, 'tree')}`;
    server.publishClips({ ...CLIPS, tree: NEW_TREE_CONTENT });
    server.setFault('stall');

    void store.getState().downloadPack();
    await jest.advanceTimersByTimeAsync(1000);

    expect(await store.getState().resolveClipUri('tree')).toBe(expectedUri);
  });

  it('keeps every clip when offline', async () => {
    const { store, server, mediaFiles } = await createDownloadedFixture();
    server.setFault('offline');

    await store.getState().downloadPack();

    expect(getStatuses(store)).toEqual({ cobra: 'ready', tree: 'ready' });
    expect(mediaFiles.files.size).toBe(2);
  });

  it('keeps a required clip that the manifest lacks', async () => {
    const { store, server, readClip } = await createDownloadedFixture();
    server.publishClips({ cobra: CLIPS.cobra });

    await store.getState().downloadPack();

    expect(readClip(store, 'tree')).toEqual(CLIPS.tree);
  });

  it('finishes when an unlisted file cannot be deleted', async () => {
    const { store, mediaFiles } = await createDownloadedFixture();
    mediaFiles.files.set('media/unlisted.mp4', createContent(10));
    mediaFiles.deleteFile = () => Promise.reject(new Error('I/O error'));

    await store.getState().downloadPack();

    expect(store.getState().status).toBe('finished');
  });
});

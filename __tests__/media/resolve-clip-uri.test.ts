import {
  createDownloadedFixture,
  createInterruptedFixture,
  getLocalUri,
  getStatuses,
} from '@/__tests__/media/support/fixture';

describe('resolveClipUri', () => {
  it('returns the absolute URI of an intact clip', async () => {
    const { store } = await createDownloadedFixture();

    const uri = await store.getState().resolveClipUri('tree');

    expect(uri).toBe(`file:///documents/${getLocalUri(store, 'tree')}`);
  });

  it('follows a document directory that changed between launches', async () => {
    const { store, mediaFiles, launchStore } = await createDownloadedFixture();
    mediaFiles.getUri = async (path) => `file:///new-container/${path}`;

    const uri = await launchStore().getState().resolveClipUri('tree');

    expect(uri).toBe(`file:///new-container/${getLocalUri(store, 'tree')}`);
  });

  it('saves nothing for an intact clip', async () => {
    const { store, saveAssets } = await createDownloadedFixture();
    saveAssets.mockClear();

    await store.getState().resolveClipUri('tree');

    expect(saveAssets).not.toHaveBeenCalled();
  });

  it('returns null for an unknown key', async () => {
    const { store } = await createDownloadedFixture();

    expect(await store.getState().resolveClipUri('warrior')).toBeNull();
  });

  it('returns null for a partly downloaded clip', async () => {
    const { store } = await createInterruptedFixture();

    expect(await store.getState().resolveClipUri('tree')).toBeNull();
  });

  it('saves each deleted clip as missing', async () => {
    const { store, mediaFiles, launchStore } = await createDownloadedFixture();
    mediaFiles.files.clear();

    const uris = await Promise.all(['cobra', 'tree'].map(store.getState().resolveClipUri));

    expect(uris).toEqual([null, null]);
    expect(getStatuses(launchStore())).toEqual({ cobra: 'missing', tree: 'missing' });
  });

  it('makes no request for a deleted clip', async () => {
    const { server, mediaFiles, launchStore } = await createDownloadedFixture();
    mediaFiles.files.clear();

    await launchStore().getState().resolveClipUri('tree');

    expect(server.requests).toEqual([]);
  });

  it('deletes a corrupt clip and marks it as failed', async () => {
    const { store, mediaFiles } = await createDownloadedFixture();
    const path = getLocalUri(store, 'tree');
    mediaFiles.files.set(path, new Uint8Array(400));

    expect(await store.getState().resolveClipUri('tree')).toBeNull();
    expect(getStatuses(store)).toEqual({ cobra: 'ready', tree: 'failed' });
    expect(mediaFiles.files.has(path)).toBe(false);
  });

  it.each(['getSize', 'computeSha256', 'getUri'] as const)(
    'returns null if %s rejects',
    async (name) => {
      const { store, mediaFiles } = await createDownloadedFixture();
      mediaFiles[name] = () => Promise.reject(new Error('I/O error'));

      expect(await store.getState().resolveClipUri('tree')).toBeNull();
    },
  );

  it('recovers a clip after a transient read error', async () => {
    const { store, mediaFiles } = await createDownloadedFixture();
    jest.spyOn(mediaFiles, 'computeSha256').mockRejectedValueOnce(new Error('I/O error'));
    await store.getState().resolveClipUri('tree');

    expect(await store.getState().resolveClipUri('tree')).not.toBeNull();
    expect(getStatuses(store).tree).toBe('ready');
  });

  it('does not overwrite an asset that a download repaired during the check', async () => {
    const { store, mediaFiles } = await createDownloadedFixture();
    mediaFiles.files.clear();
    jest.spyOn(mediaFiles, 'getSize').mockImplementationOnce(async () => {
      await store.getState().downloadPack();
      return null;
    });

    await store.getState().resolveClipUri('tree');

    expect(getStatuses(store).tree).toBe('ready');
  });
});

import { createHash } from 'node:crypto';
import {
  CLIPS,
  createClips,
  createFixture,
  getStatuses,
  interceptOnce,
  listClipRequests,
} from '@/__tests__/media/support/fixture';
import { DOWNLOAD_CONCURRENCY } from '@/lib/media/store';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('a first download', () => {
  it('finishes with every byte received', async () => {
    const { store } = createFixture();

    await store.getState().downloadPack();

    expect(store.getState()).toMatchObject({
      status: 'finished',
      failure: null,
      receivedBytes: 1000,
      totalBytes: 1000,
    });
  });

  it('stores each clip and no other file', async () => {
    const { store, mediaFiles, readClip } = createFixture();

    await store.getState().downloadPack();

    expect({ cobra: readClip(store, 'cobra'), tree: readClip(store, 'tree') }).toEqual(CLIPS);
    expect(mediaFiles.files.size).toBe(2);
  });

  it('saves an asset as ready, with a relative localUri', async () => {
    const { store, saveAssets } = createFixture({ tree: CLIPS.tree });
    const sha256 = createHash('sha256').update(CLIPS.tree).digest('hex');

    await store.getState().downloadPack();

    expect(saveAssets).toHaveBeenLastCalledWith([
      { key: 'tree', localUri: `media/tree-${sha256}.mp4`, bytes: 400, sha256, status: 'ready' },
    ]);
  });

  it('stores two keys that have the same content', async () => {
    const { store } = createFixture({ left: CLIPS.tree, right: CLIPS.tree });

    await store.getState().downloadPack();

    expect(getStatuses(store)).toEqual({ left: 'ready', right: 'ready' });
  });

  it('reports its progress while clips are in transit', async () => {
    const { store, server } = createFixture();
    server.setFault('delay', { delayMs: 1000, key: 'tree' });

    void store.getState().downloadPack();
    await jest.advanceTimersByTimeAsync(1000);

    expect(store.getState()).toMatchObject({ status: 'downloading', receivedBytes: 800 });
    expect(getStatuses(store).tree).toBe('downloading');
  });

  it('runs DOWNLOAD_CONCURRENCY requests at a time', async () => {
    const { store, server } = createFixture(createClips(20));
    server.setFault('stall');

    void store.getState().downloadPack();
    await jest.advanceTimersByTimeAsync(1000);

    expect(listClipRequests(server)).toHaveLength(DOWNLOAD_CONCURRENCY);
  });

  it('requests clips without compression', async () => {
    const { store, server } = createFixture();
    const createResponse = jest.fn(server.fetch);
    interceptOnce(server, '/media/tree.mp4', createResponse);

    await store.getState().downloadPack();

    expect(createResponse.mock.calls[0][0].headers.get('Accept-Encoding')).toBe('identity');
  });

  it('is joined by a second call', async () => {
    const { store, server } = createFixture();

    void store.getState().downloadPack();
    await store.getState().downloadPack();

    expect(store.getState().status).toBe('finished');
    expect(server.requests).toHaveLength(3);
  });

  it('saves 135 assets in one write', async () => {
    const { store, saveAssets } = createFixture(createClips(135));

    await store.getState().downloadPack();

    expect(saveAssets).toHaveBeenCalledTimes(1);
  });

  it('updates receivedBytes once per percent', async () => {
    const { store } = createFixture(createClips(135));
    let updateCount = 0;
    store.subscribe((state, previousState) => {
      if (state.receivedBytes !== previousState.receivedBytes) updateCount += 1;
    });

    await store.getState().downloadPack();

    expect(updateCount).toBe(100);
  });

  it('leaves no timer running', async () => {
    const { store } = createFixture();

    await store.getState().downloadPack();

    expect(jest.getTimerCount()).toBe(0);
  });
});

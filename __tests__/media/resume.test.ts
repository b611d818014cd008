import {
  CLIPS,
  createContent,
  createFixture,
  createInterruptedFixture,
  getStatuses,
  interceptOnce,
  listClipRequests,
} from '@/__tests__/media/support/fixture';

const FULL_REQUEST = { path: '/media/tree.mp4', range: null };
const RANGE_REQUEST = { path: '/media/tree.mp4', range: 'bytes=200-' };

jest.useFakeTimers();

describe('a retry after a dropped connection', () => {
  it('skips the ready clip and requests the remainder of the partial one', async () => {
    const { store, server } = await createInterruptedFixture();

    await store.getState().downloadPack();

    expect(listClipRequests(server)).toEqual([RANGE_REQUEST]);
  });

  it('continues the progress from the bytes on disk', async () => {
    const { store } = await createInterruptedFixture();
    const reportedBytes = new Set<number>();
    store.subscribe((state) => reportedBytes.add(state.receivedBytes));

    await store.getState().downloadPack();

    expect([...reportedBytes]).toEqual([800, 900, 1000]);
  });

  it('replaces the partial file when the server answers Range with 200', async () => {
    const { store, server, readClip } = await createInterruptedFixture();
    server.setFault('ignore-range');

    await store.getState().downloadPack();

    expect(listClipRequests(server)).toEqual([RANGE_REQUEST]);
    expect(readClip(store, 'tree')).toEqual(CLIPS.tree);
  });

  it.each([
    [416, 'bytes */100'],
    [206, 'bytes 100-399/400'],
  ])('restarts the clip after %i with Content-Range "%s"', async (status, contentRange) => {
    const { store, server, readClip } = await createInterruptedFixture();
    const init = { status, headers: { 'Content-Range': contentRange } };
    interceptOnce(server, '/media/tree.mp4', () => new Response(CLIPS.tree.slice(100), init));

    await store.getState().downloadPack();

    expect(listClipRequests(server)).toEqual([FULL_REQUEST]);
    expect(readClip(store, 'tree')).toEqual(CLIPS.tree);
  });

  it.each(['offline', '500', 'captive-portal'] as const)(
    'keeps the partial file through "%s"',
    async (fault) => {
      const { store, server } = await createInterruptedFixture();
      server.setFault(fault, { key: 'tree' });
      await store.getState().downloadPack();
      server.setFault(null);

      await store.getState().downloadPack();

      expect(listClipRequests(server)).toEqual([RANGE_REQUEST, RANGE_REQUEST]);
    },
  );

  it('does not resume a clip that the manifest has changed since', async () => {
    const { store, server, readClip } = await createInterruptedFixture();
    const newContent = createContent(400, 9);
    server.publishClips({ ...CLIPS, tree: newContent });

    await store.getState().downloadPack();

    expect(listClipRequests(server)).toEqual([FULL_REQUEST]);
    expect(readClip(store, 'tree')).toEqual(newContent);
  });

  it('takes its totals from a changed manifest', async () => {
    const { store, server } = await createInterruptedFixture();
    server.publishClips({ ...CLIPS, tree: createContent(100) });

    await store.getState().downloadPack();

    expect(store.getState()).toMatchObject({ receivedBytes: 700, totalBytes: 700 });
  });
});

describe('a launch after a kill', () => {
  /** Abandons a download that has "cobra" and 200 bytes of "tree". */
  async function createKilledFixture() {
    const fixture = createFixture();
    fixture.server.setFault('stall', { key: 'tree' });
    void fixture.store.getState().downloadPack();
    await jest.advanceTimersByTimeAsync(1000);
    jest.clearAllTimers();
    fixture.server.setFault(null);
    fixture.server.requests.length = 0;
    return fixture;
  }

  it('requests only the bytes that are not on disk', async () => {
    const { server, launchStore } = await createKilledFixture();
    const relaunchedStore = launchStore();

    await relaunchedStore.getState().downloadPack();

    expect(listClipRequests(server)).toEqual([RANGE_REQUEST]);
    expect(getStatuses(relaunchedStore)).toEqual({ cobra: 'ready', tree: 'ready' });
  });

  it('does not report a saved asset as still downloading', async () => {
    const { store, saveAssets, launchStore } = await createKilledFixture();
    saveAssets(store.getState().assets);

    expect(getStatuses(launchStore()).tree).toBe('missing');
  });

  it('accepts a complete partial file without requesting it again', async () => {
    const { store, server, mediaFiles, launchStore } = createFixture({ tree: CLIPS.tree });
    jest.spyOn(mediaFiles, 'moveFile').mockReturnValueOnce(new Promise(() => {}));
    void store.getState().downloadPack();
    await jest.advanceTimersByTimeAsync(1000);
    const relaunchedStore = launchStore();

    await relaunchedStore.getState().downloadPack();

    expect(listClipRequests(server)).toEqual([FULL_REQUEST]);
    expect(getStatuses(relaunchedStore)).toEqual({ tree: 'ready' });
  });
});

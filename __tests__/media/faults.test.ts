import * as fc from 'fast-check';
import {
  CLIPS,
  createClips,
  createContent,
  createFixture,
  createInterruptedFixture,
  getLocalUri,
  getStatuses,
  interceptOnce,
  listClipRequests,
} from '@/__tests__/media/support/fixture';
import { FAULT_KINDS } from '@/dev/media-server/faults';
import { DOWNLOAD_CONCURRENCY, type MediaStore } from '@/lib/media/store';

jest.useFakeTimers();

async function downloadWithTimers(store: MediaStore) {
  await Promise.all([store.getState().downloadPack(), jest.runAllTimersAsync()]);
}

describe.each([
  ['offline', { kind: 'offline' }],
  ['drop', { kind: 'connection-lost' }],
  ['stall', { kind: 'timeout' }],
  ['404', { kind: 'http-status', statusCode: 404 }],
  ['500', { kind: 'http-status', statusCode: 500 }],
  ['wrong-hash', { kind: 'corrupt-file' }],
  ['extra-bytes', { kind: 'corrupt-file' }],
  ['captive-portal', { kind: 'invalid-response' }],
] as const)('the fault "%s" on one clip', (fault, expectedFailure) => {
  it(`fails that asset and the download with "${expectedFailure.kind}"`, async () => {
    const { store, server } = createFixture();
    server.setFault(fault, { key: 'tree' });

    await downloadWithTimers(store);

    expect(store.getState()).toMatchObject({ status: 'failed', failure: expectedFailure });
    expect(getStatuses(store)).toEqual({ cobra: 'ready', tree: 'failed' });
  });

  it('is repaired by a retry', async () => {
    const { store, server, readClip } = createFixture();
    server.setFault(fault, { key: 'tree' });
    await downloadWithTimers(store);
    server.setFault(null);

    await store.getState().downloadPack();

    expect(store.getState()).toMatchObject({ status: 'finished', failure: null });
    expect(readClip(store, 'tree')).toEqual(CLIPS.tree);
  });
});

describe('a failed clip', () => {
  it.each(['wrong-hash', 'extra-bytes'] as const)('is discarded after "%s"', async (fault) => {
    const { store, server, mediaFiles } = createFixture();
    server.setFault(fault, { key: 'tree' });

    await store.getState().downloadPack();

    expect([...mediaFiles.files.keys()]).toEqual([getLocalUri(store, 'cobra')]);
    expect(store.getState().receivedBytes).toBe(600);
  });

  it('has its request aborted when the body exceeds the declared size', async () => {
    const { store, server } = createFixture();
    const createResponse = jest.fn((_request: Request) => new Response(createContent(10_000)));
    interceptOnce(server, '/media/tree.mp4', createResponse);

    await store.getState().downloadPack();

    expect(createResponse.mock.calls[0][0].signal.aborted).toBe(true);
  });

  it('counts as a lost connection when its body ends early without an error', async () => {
    const { store, server } = createFixture();
    interceptOnce(server, '/media/tree.mp4', () => new Response(CLIPS.tree.slice(0, 100)));

    await store.getState().downloadPack();

    expect(store.getState()).toMatchObject({
      failure: { kind: 'connection-lost' },
      receivedBytes: 700,
    });
  });

  it('prevents queued clips from starting', async () => {
    const { store, server } = createFixture(createClips(20));
    server.setFault('stall');

    await downloadWithTimers(store);

    expect(listClipRequests(server)).toHaveLength(DOWNLOAD_CONCURRENCY);
    expect(getStatuses(store).clip_19).toBe('missing');
  });
});

describe('storage', () => {
  it('fails before requesting a clip when the pack does not fit', async () => {
    const { store, server, mediaFiles } = createFixture();
    mediaFiles.setCapacity(999);

    await store.getState().downloadPack();

    expect(store.getState().failure).toEqual({ kind: 'insufficient-storage' });
    expect(listClipRequests(server)).toEqual([]);
  });

  it('detects a full disk from a failed write when the free space is unknown', async () => {
    const { store, mediaFiles } = createFixture({ tree: CLIPS.tree });
    mediaFiles.setCapacity(300);
    mediaFiles.getAvailableBytes = async () => null;

    await store.getState().downloadPack();

    expect(store.getState()).toMatchObject({
      failure: { kind: 'insufficient-storage' },
      receivedBytes: 200,
    });
  });

  it('requires space only for the bytes that are still missing', async () => {
    const { store, mediaFiles } = await createInterruptedFixture();
    mediaFiles.setCapacity(1000);

    await store.getState().downloadPack();

    expect(store.getState().status).toBe('finished');
  });

  it.each(['getSize', 'moveFile'] as const)(
    'fails without rejecting if %s rejects',
    async (name) => {
      const { store, mediaFiles } = createFixture();
      mediaFiles[name] = () => Promise.reject(new Error('I/O error'));

      await store.getState().downloadPack();

      expect(store.getState()).toMatchObject({ status: 'failed', failure: { kind: 'unknown' } });
    },
  );
});

it('ends with exactly the published files after any sequence of faults', async () => {
  const attemptArbitrary = fc.record({
    fault: fc.constantFrom(...FAULT_KINDS),
    key: fc.constantFrom(undefined, 'manifest', 'cobra', 'tree'),
    treeContent: fc.constantFrom(CLIPS.tree, createContent(150, 3)),
  });
  const property = fc.asyncProperty(fc.array(attemptArbitrary), async (attempts) => {
    const { store, server, mediaFiles } = createFixture();
    for (const { fault, key, treeContent } of attempts) {
      server.publishClips({ ...CLIPS, tree: treeContent });
      server.setFault(fault, { key });
      await downloadWithTimers(store);
    }
    server.publishClips(CLIPS);
    server.setFault(null);

    await store.getState().downloadPack();

    expect(store.getState()).toMatchObject({ status: 'finished', receivedBytes: 1000 });
    expect(Object.fromEntries(mediaFiles.files)).toEqual({
      [getLocalUri(store, 'cobra')]: CLIPS.cobra,
      [getLocalUri(store, 'tree')]: CLIPS.tree,
    });
  });

  await fc.assert(property, { seed: 1 });
});

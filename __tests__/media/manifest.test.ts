import {
  CLIPS,
  createFixture,
  interceptOnce,
  listClipRequests,
} from '@/__tests__/media/support/fixture';

const VALID_ASSET = { key: 'tree', bytes: 400, sha256: 'a'.repeat(64), url: '/media/tree.mp4' };

jest.useFakeTimers();

async function downloadWithManifest(json: string) {
  const fixture = createFixture(CLIPS, []);
  interceptOnce(fixture.server, '/media/manifest', () => new Response(json));
  await fixture.store.getState().downloadPack();
  return fixture;
}

function formatManifest(...assetOverrides: object[]) {
  const assets = assetOverrides.map((overrides) => ({ ...VALID_ASSET, ...overrides }));
  return JSON.stringify({ version: 1, assets });
}

describe('checkManifest', () => {
  it('sets totalBytes without downloading', async () => {
    const { store, server } = createFixture();

    await store.getState().checkManifest();

    expect(store.getState()).toMatchObject({ status: 'idle', totalBytes: 1000, failure: null });
    expect(listClipRequests(server)).toEqual([]);
  });

  it.each([
    ['offline', { kind: 'offline' }],
    ['500', { kind: 'http-status', statusCode: 500 }],
    ['drop', { kind: 'connection-lost' }],
    ['captive-portal', { kind: 'invalid-response' }],
  ] as const)('reports the fault "%s" and stays idle', async (fault, failure) => {
    const { store, server } = createFixture();
    server.setFault(fault, { key: 'manifest' });

    await store.getState().checkManifest();

    expect(store.getState()).toMatchObject({ status: 'idle', totalBytes: 0, failure });
  });

  it('clears the failure of an earlier check', async () => {
    const { store, server } = createFixture();
    server.setFault('offline');
    await store.getState().checkManifest();
    server.setFault(null);

    await store.getState().checkManifest();

    expect(store.getState().failure).toBeNull();
  });

  it.each(['downloadPack', 'checkManifest'] as const)(
    'discards its result once a later %s has run',
    async (actionName) => {
      const { store, server } = createFixture();
      interceptOnce(server, '/media/manifest', () => new Promise(() => {}));
      void store.getState().checkManifest();
      await store.getState()[actionName]();
      const expectedState = store.getState();

      await jest.advanceTimersByTimeAsync(30_000);

      expect(store.getState()).toBe(expectedState);
    },
  );
});

describe('manifest validation', () => {
  it.each([
    ['an empty body', ''],
    ['HTML without its content type', '<html>Sign in</html>'],
    ['JSON of another shape', '{"login":true}'],
    ['a key containing "../"', formatManifest({ key: '../settings' })],
    ['a sha256 containing "../"', formatManifest({ sha256: `/../${'a'.repeat(60)}` })],
    ['a negative size', formatManifest({ bytes: -1 })],
    ['a duplicate key', formatManifest({ key: 'tree' }, { key: 'tree' })],
    ['a url on another host', formatManifest({ url: 'http://other.test/tree.mp4' })],
    ['a url on another port', formatManifest({ url: 'http://stand-in.test:81/tree.mp4' })],
    ['a protocol-relative url', formatManifest({ url: '//other.test/tree.mp4' })],
    ['a url with the API host as user name', formatManifest({ url: '//stand-in.test@other.test' })],
    ['a file url', formatManifest({ url: 'file:///tree.mp4' })],
    ['a malformed url', formatManifest({ url: 'http://' })],
  ])('rejects %s before requesting a clip', async (_description, json) => {
    const { store, server } = await downloadWithManifest(json);

    expect(store.getState().failure).toEqual({ kind: 'invalid-response' });
    expect(listClipRequests(server)).toEqual([]);
  });

  it.each(['/v2/tree.mp4', 'http://stand-in.test/v2/tree.mp4'])(
    'follows the url %s',
    async (url) => {
      const { server } = await downloadWithManifest(formatManifest({ url }));

      expect(listClipRequests(server)).toEqual([{ path: '/v2/tree.mp4', range: null }]);
    },
  );

  it('ignores fields that a newer server adds', async () => {
    const { server } = await downloadWithManifest(formatManifest({ durationSec: 6 }));

    expect(listClipRequests(server)).toHaveLength(1);
  });

  it('rejects a pack that lacks a required clip before requesting the others', async () => {
    const { store, server } = createFixture(CLIPS, ['tree', 'warrior']);

    await store.getState().downloadPack();

    expect(store.getState().failure).toEqual({ kind: 'incomplete-pack' });
    expect(listClipRequests(server)).toEqual([]);
  });
});

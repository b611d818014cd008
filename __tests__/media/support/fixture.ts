import '@/__tests__/support/synchronous-digest';
import { createMemoryFileStore } from '@/dev/fakes/media-file-store';
import { createStandInServer, type StandInServer } from '@/dev/media-server/stand-in-server';
import { type MediaAsset, mediaAssetsSchema } from '@/lib/media/schema';
import { createMediaStore, type MediaStore } from '@/lib/media/store';

export function createContent(byteCount: number, seed = 0) {
  return Uint8Array.from({ length: byteCount }, (_, index) => (index + seed) % 251);
}

export function createClips(clipCount: number) {
  const keys = Array.from({ length: clipCount }, (_, index) => `clip_${index}`);
  return Object.fromEntries(keys.map((key, index) => [key, createContent(100, index)]));
}

export const CLIPS = { cobra: createContent(600, 1), tree: createContent(400, 2) };

/** `launchStore` simulates an app launch: the server, the files and the saved assets persist. */
export function createFixture(
  clips: Record<string, Uint8Array> = CLIPS,
  requiredKeys = Object.keys(clips),
) {
  const server = createStandInServer(clips);
  const mediaFiles = createMemoryFileStore();
  const saveAssets = jest.fn<void, [MediaAsset[]]>();

  function launchStore() {
    return createMediaStore({
      api: server,
      mediaFiles,
      initialAssets: mediaAssetsSchema.parse(saveAssets.mock.lastCall?.[0] ?? []),
      saveAssets,
      listRequiredKeys: () => requiredKeys,
    });
  }

  function readClip(store: MediaStore, key: string) {
    return mediaFiles.files.get(getLocalUri(store, key));
  }

  return { server, mediaFiles, saveAssets, launchStore, readClip, store: launchStore() };
}

/** Returns a fixture whose pack is downloaded, with no recorded requests. */
export async function createDownloadedFixture(...parameters: Parameters<typeof createFixture>) {
  const fixture = createFixture(...parameters);
  await fixture.store.getState().downloadPack();
  fixture.server.requests.length = 0;
  return fixture;
}

/** Returns a fixture that has "cobra" and 200 bytes of "tree", with no recorded requests. */
export async function createInterruptedFixture() {
  const fixture = createFixture();
  fixture.server.setFault('drop', { key: 'tree' });
  await fixture.store.getState().downloadPack();
  fixture.server.setFault(null);
  fixture.server.requests.length = 0;
  return fixture;
}

/** Answers the next request for `path` with `createResponse`, without recording it. */
export function interceptOnce(
  server: StandInServer,
  path: string,
  createResponse: (request: Request) => Response | Promise<Response>,
) {
  const originalFetch = server.fetch;
  server.fetch = async (request) => {
    if (new URL(request.url).pathname !== path) return originalFetch(request);
    server.fetch = originalFetch;
    return createResponse(request);
  };
}

export function listClipRequests(server: StandInServer) {
  return server.requests.filter((request) => request.path !== '/media/manifest');
}

export function getStatuses(store: MediaStore) {
  return Object.fromEntries(store.getState().assets.map((asset) => [asset.key, asset.status]));
}

export function getLocalUri(store: MediaStore, key: string) {
  const localUri = store.getState().assets.find((asset) => asset.key === key)?.localUri;
  if (!localUri) throw new Error(`The asset with key "${key}" has no localUri`);
  return localUri;
}

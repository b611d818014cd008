import { computeSha256 } from '@/dev/fakes/sha256';
import type { Manifest } from '@/lib/api/client';

export const MANIFEST_KEY = 'manifest';

export type Pack = { version: number; clips: Map<string, Uint8Array> };

/** A response whose body is not yet a stream, so that a fault can alter it. */
export type BufferedResponse = {
  status: number;
  headers: Record<string, string>;
  body: Uint8Array;
};

/** Answers `GET /media/{key}`. `range` is the request's Range header. */
export async function routeRequest(
  pack: Pack,
  key: string,
  range: string | null,
): Promise<BufferedResponse> {
  if (key === MANIFEST_KEY) return createJsonResponse(200, await createManifest(pack));
  const content = pack.clips.get(key);
  if (!content) return createJsonResponse(404, { detail: `No clip has the key "${key}".` });
  return createClipResponse(content, range);
}

export function createJsonResponse(status: number, value: unknown): BufferedResponse {
  return createTextResponse(status, 'application/json', JSON.stringify(value));
}

export function createTextResponse(
  status: number,
  contentType: string,
  text: string,
): BufferedResponse {
  return { status, headers: { 'Content-Type': contentType }, body: new TextEncoder().encode(text) };
}

async function createManifest({ version, clips }: Pack): Promise<Manifest> {
  const assets = [...clips].map(async ([key, content]) => ({
    key,
    bytes: content.length,
    sha256: await computeSha256(content),
    url: `/media/${key}.mp4`,
  }));
  return { version, assets: await Promise.all(assets) };
}

/** Supports only the `bytes=<offset>-` form of `range`, which is the one the app sends. */
function createClipResponse(content: Uint8Array, range: string | null): BufferedResponse {
  const headers = { 'Content-Type': 'video/mp4' };
  const rangeMatch = range?.match(/^bytes=(\d+)-$/);
  if (!rangeMatch) return { status: 200, headers, body: content };

  const offset = Number(rangeMatch[1]);
  const size = content.length;
  if (offset >= size) return createJsonResponse(416, { detail: `The clip has ${size} bytes.` });
  return {
    status: 206,
    headers: { ...headers, 'Content-Range': `bytes ${offset}-${size - 1}/${size}` },
    body: content.subarray(offset),
  };
}

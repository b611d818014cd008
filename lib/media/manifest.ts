import {
  type ApiConnection,
  createApiClient,
  isOnApiOrigin,
  type Manifest,
} from '@/lib/api/client';
import { DownloadError } from '@/lib/media/failure';
import { assertApiResponse, readBody, runRequest } from '@/lib/media/http';
import { manifestSchema } from '@/lib/media/schema';

/** Rejects with a DownloadError unless the manifest is valid and lists all of `requiredKeys`. */
export async function fetchManifest(api: ApiConnection, requiredKeys: string[]): Promise<Manifest> {
  const json = await runRequest((signal) => requestManifest(api, signal), readText);
  const manifest = parseManifest(api, json);
  const listedKeys = new Set(manifest.assets.map((clip) => clip.key));
  if (!requiredKeys.every((key) => listedKeys.has(key))) {
    throw new DownloadError({ kind: 'incomplete-pack' });
  }
  return manifest;
}

async function requestManifest(api: ApiConnection, signal: AbortSignal): Promise<Response> {
  // The body is streamed so that the idle timeout restarts with each chunk.
  const result = await createApiClient(api).GET('/media/manifest', { parseAs: 'stream', signal });
  return result.response;
}

async function readText(response: Response): Promise<string> {
  assertApiResponse(response);
  const decoder = new TextDecoder();
  let text = '';
  await readBody(response, (chunk) => {
    text += decoder.decode(chunk, { stream: true });
  });
  return text;
}

function parseManifest(api: ApiConnection, json: string): Manifest {
  try {
    return manifestSchema
      .refine(({ assets }) => assets.every((clip) => isOnApiOrigin(api, clip.url)))
      .parse(JSON.parse(json));
  } catch (cause) {
    throw new DownloadError({ kind: 'invalid-response' }, { cause });
  }
}

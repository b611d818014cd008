import {
  affectsKey,
  alterResponse,
  type Fault,
  type FaultKind,
  type FaultOptions,
  streamResponse,
} from '@/dev/media-server/faults';
import { type Pack, routeRequest } from '@/dev/media-server/routes';
import type { ApiConnection } from '@/lib/api/client';

export type RecordedRequest = { path: string; range: string | null };

/** An in-process media API. It can be passed wherever an ApiConnection is expected. */
export type StandInServer = ApiConnection & {
  /** Every request in order, including those that failed. */
  requests: RecordedRequest[];
  /** Applies to later requests; null removes the fault. */
  setFault(kind: FaultKind | null, options?: FaultOptions): void;
  /** Replaces the pack and increases the manifest's version. */
  publishClips(clips: Record<string, Uint8Array>): void;
};

/** `clips` maps each key to the content of its file. */
export function createStandInServer(clips: Record<string, Uint8Array>): StandInServer {
  const requests: RecordedRequest[] = [];
  let pack = createPack(1, clips);
  let currentFault: Fault | null = null;

  return {
    baseUrl: 'http://stand-in.test',
    requests,

    async fetch(request) {
      const path = new URL(request.url).pathname;
      const range = request.headers.get('Range');
      requests.push({ path, range });

      const key = path.replace(/^\/media\//, '').replace(/\.mp4$/, '');
      const fault = currentFault && affectsKey(currentFault, key) ? currentFault : null;
      if (fault?.kind === 'offline') throw new TypeError('Network request failed');

      const response = await routeRequest(pack, key, fault?.kind === 'ignore-range' ? null : range);
      return streamResponse(alterResponse(response, fault), fault);
    },

    setFault(kind, options) {
      currentFault = kind && { kind, ...options };
    },

    publishClips(newClips) {
      pack = createPack(pack.version + 1, newClips);
    },
  };
}

function createPack(version: number, clips: Record<string, Uint8Array>): Pack {
  return { version, clips: new Map(Object.entries(clips)) };
}

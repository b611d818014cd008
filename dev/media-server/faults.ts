import {
  type BufferedResponse,
  createJsonResponse,
  createTextResponse,
  MANIFEST_KEY,
} from '@/dev/media-server/routes';

/** By default these affect every request. */
const SERVER_FAULTS = ['offline', 'delay', '500', 'captive-portal'] as const;
/** By default these affect every clip, but not the manifest. */
const CLIP_FAULTS = ['drop', 'stall', '404', 'wrong-hash', 'extra-bytes', 'ignore-range'] as const;

export const FAULT_KINDS = [...SERVER_FAULTS, ...CLIP_FAULTS];
export type FaultKind = (typeof FAULT_KINDS)[number];

export type FaultOptions = {
  /** Limits the fault to one clip, or to the manifest if it is "manifest". */
  key?: string;
  /** For "delay": the wait before each half of a body. */
  delayMs?: number;
};

export type Fault = FaultOptions & { kind: FaultKind };

const DEFAULT_DELAY_MS = 500;

export function affectsKey(fault: Fault, key: string): boolean {
  if (fault.key) return fault.key === key;
  return key !== MANIFEST_KEY || SERVER_FAULTS.some((kind) => kind === fault.kind);
}

/** Applies the faults that change what is sent. */
export function alterResponse(response: BufferedResponse, fault: Fault | null): BufferedResponse {
  switch (fault?.kind) {
    case '404':
    case '500':
      return createJsonResponse(Number(fault.kind), { detail: 'Simulated fault.' });
    case 'captive-portal':
      return createTextResponse(200, 'text/html', '<!doctype html><h1>Sign in to Wi-Fi</h1>');
    case 'wrong-hash':
      return { ...response, body: response.body.map((byte) => byte ^ 0xff) };
    case 'extra-bytes':
      return { ...response, body: Uint8Array.from([...response.body, 0]) };
    default:
      return response;
  }
}

/** Streams the body in two halves, and applies the faults that change how it is sent. */
export function streamResponse({ body, ...init }: BufferedResponse, fault: Fault | null): Response {
  // Under jest-expo, ReadableStream is a polyfill. Node's Response constructor would read it
  // through queueMicrotask, which fake timers suspend, so the stream is attached directly.
  const response = new Response(new Uint8Array(body), init);
  return Object.defineProperty(response, 'body', { value: streamBody(body, fault) });
}

function streamBody(body: Uint8Array, fault: Fault | null): ReadableStream<Uint8Array> {
  const middleIndex = Math.ceil(body.length / 2);
  const halves = [body.subarray(0, middleIndex), body.subarray(middleIndex)];
  let sentCount = 0;

  return new ReadableStream(
    {
      async pull(controller) {
        if (sentCount === 1 && fault?.kind === 'stall') return;
        if (sentCount === 1 && fault?.kind === 'drop') throw new TypeError('Connection reset');
        if (fault?.kind === 'delay') {
          await new Promise((resolve) => setTimeout(resolve, fault.delayMs ?? DEFAULT_DELAY_MS));
        }
        controller.enqueue(halves[sentCount]);
        sentCount += 1;
        if (sentCount === halves.length) controller.close();
      },
    },
    // An error discards queued chunks, so "drop" must wait until the first half has been read.
    { highWaterMark: 0 },
  );
}

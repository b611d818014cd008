import { DownloadError, type DownloadFailure } from '@/lib/media/failure';

/** The longest wait for a response's headers or for the next chunk of its body. */
const IDLE_TIMEOUT_MS = 30_000;

/** Passes the response to `handleResponse`, and aborts the request if either callback fails. */
export async function runRequest<Result>(
  sendRequest: (signal: AbortSignal) => Promise<Response>,
  handleResponse: (response: Response) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  try {
    const response = await waitForNetwork(sendRequest(controller.signal), { kind: 'offline' });
    return await handleResponse(response);
  } catch (error) {
    controller.abort();
    throw error;
  }
}

/** Throws for an error status, and for HTML, which comes from a captive portal, never the API. */
export function assertApiResponse(response: Response): void {
  if (!response.ok) {
    throw new DownloadError({ kind: 'http-status', statusCode: response.status });
  }
  if (response.headers.get('Content-Type')?.startsWith('text/html')) {
    throw new DownloadError({ kind: 'invalid-response' });
  }
}

export async function readBody(
  response: Response,
  onChunk: (chunk: Uint8Array) => Promise<void> | void,
): Promise<void> {
  if (!response.body) return;
  const reader = response.body.getReader();
  while (true) {
    const { done, value } = await waitForNetwork(reader.read(), { kind: 'connection-lost' });
    if (done) return;
    await onChunk(value);
  }
}

/**
 * Rejects with `failure` if `operation` rejects, or with a timeout after IDLE_TIMEOUT_MS.
 * An abort signal cannot enforce the timeout: on iOS a read can stay pending after an abort.
 */
function waitForNetwork<Result>(
  operation: Promise<Result>,
  failure: DownloadFailure,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new DownloadError({ kind: 'timeout' })), IDLE_TIMEOUT_MS);
    operation
      .finally(() => clearTimeout(timer))
      .then(resolve, (cause: unknown) => reject(new DownloadError(failure, { cause })));
  });
}

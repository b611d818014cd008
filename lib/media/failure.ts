export type DownloadFailure =
  | { kind: 'offline' }
  | { kind: 'http-status'; statusCode: number }
  | { kind: 'timeout' }
  | { kind: 'connection-lost' }
  | { kind: 'insufficient-storage' }
  | { kind: 'corrupt-file' }
  /** A captive portal's page or an invalid manifest. */
  | { kind: 'invalid-response' }
  /** The manifest lacks a clip that the program uses. */
  | { kind: 'incomplete-pack' }
  | { kind: 'unknown' };

const PROGRESS_KEPT_TEXT = 'What you have so far is kept.';

export class DownloadError extends Error {
  readonly failure: DownloadFailure;

  constructor(failure: DownloadFailure, options?: ErrorOptions) {
    super(`Media download failed: ${JSON.stringify(failure)}`, options);
    this.name = 'DownloadError';
    this.failure = failure;
  }
}

export function getDownloadFailure(error: unknown): DownloadFailure {
  return error instanceof DownloadError ? error.failure : { kind: 'unknown' };
}

export function describeDownloadFailure(failure: DownloadFailure): string {
  switch (failure.kind) {
    case 'offline':
      return 'Connect once to download sessions';
    case 'http-status':
      return `The download stopped (error ${failure.statusCode}). ${PROGRESS_KEPT_TEXT}`;
    case 'timeout':
      return `The download stopped responding. ${PROGRESS_KEPT_TEXT}`;
    case 'connection-lost':
      return `The connection dropped. ${PROGRESS_KEPT_TEXT}`;
    case 'insufficient-storage':
      return 'There is not enough storage on your phone. Free up some space and try again.';
    case 'corrupt-file':
      return 'A video arrived damaged. Try again for a fresh copy; the others are kept.';
    case 'invalid-response':
      return 'We could not read the download. If this Wi-Fi has a sign-in page, sign in and try again.';
    case 'incomplete-pack':
      return 'Some videos are not available just now. Please try again later.';
    case 'unknown':
      return `The download stopped. ${PROGRESS_KEPT_TEXT}`;
  }
}

import { describeDownloadFailure } from '@/lib/media/failure';

describe('describeDownloadFailure', () => {
  it('asks the user to connect when the server is unreachable', () => {
    expect(describeDownloadFailure({ kind: 'offline' })).toBe('Connect once to download sessions');
  });

  it('gives the status code of a refusal', () => {
    expect(describeDownloadFailure({ kind: 'http-status', statusCode: 500 })).toBe(
      'The download stopped (error 500). What you have so far is kept.',
    );
  });

  it.each([
    ['timeout', 'stopped responding'],
    ['connection-lost', 'connection dropped'],
    ['insufficient-storage', 'not enough storage'],
    ['corrupt-file', 'damaged'],
    ['invalid-response', 'sign-in page'],
    ['incomplete-pack', 'not available'],
    ['unknown', 'The download stopped.'],
  ] as const)('describes "%s" with "%s"', (kind, expectedText) => {
    expect(describeDownloadFailure({ kind })).toContain(expectedText);
  });
});

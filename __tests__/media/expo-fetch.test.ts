import { fetch as expoFetch } from 'expo/fetch';
import { createApiClient, fetchApiUrl } from '@/lib/api/client';

// These tests run expo/fetch and React Native's Request, and replace only the native request.
const { Headers, Request } = jest.requireActual('whatwg-fetch');
Object.assign(globalThis, { Headers, Request });

const { NativeRequest } = globalThis.expo.modules.ExpoFetchModule;
const startRequest = jest.spyOn(NativeRequest.prototype, 'start');
const cancelRequest = jest.spyOn(NativeRequest.prototype, 'cancel');

const api = { baseUrl: 'https://api.test', fetch: expoFetch };

beforeEach(() => jest.clearAllMocks());

describe('the API client over expo/fetch', () => {
  it('sends the manifest request as a GET without a body', async () => {
    await createApiClient(api).GET('/media/manifest', { parseAs: 'stream' });

    expect(startRequest).toHaveBeenCalledWith(
      'https://api.test/media/manifest',
      expect.objectContaining({ method: 'GET' }),
      null,
    );
  });

  it('passes Range to the native request', async () => {
    await fetchApiUrl(api, '/media/tree.mp4', { headers: new Headers({ Range: 'bytes=200-' }) });

    expect(startRequest).toHaveBeenCalledWith(
      'https://api.test/media/tree.mp4',
      expect.objectContaining({ headers: [['range', 'bytes=200-']] }),
      null,
    );
  });

  it('cancels the native request when the signal aborts', async () => {
    const controller = new AbortController();
    await createApiClient(api).GET('/media/manifest', { signal: controller.signal });

    controller.abort();

    expect(cancelRequest).toHaveBeenCalledTimes(1);
  });
});

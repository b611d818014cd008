import { fetch as streamingFetch } from 'expo/fetch';
import { createApiConnection } from '@/services/api-connection';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.0.2.7:8081' } }));

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

test("requests use Expo's fetch, which streams response bodies", () => {
  expect(createApiConnection().fetch).toBe(streamingFetch);
});

describe('in development', () => {
  test("the API is on Metro's host, at port 8000", () => {
    expect(createApiConnection().baseUrl).toBe('http://192.0.2.7:8000');
  });

  test('EXPO_PUBLIC_API_URL takes precedence and may be HTTP', () => {
    process.env.EXPO_PUBLIC_API_URL = 'http://api.test:9000';
    expect(createApiConnection().baseUrl).toBe('http://api.test:9000');
  });
});

describe('in a release', () => {
  beforeEach(() => jest.replaceProperty(globalThis, '__DEV__', false));
  afterEach(() => jest.restoreAllMocks());

  test.each(['https://api.test', 'https://api.test/'])('%s is accepted', (apiUrl) => {
    process.env.EXPO_PUBLIC_API_URL = apiUrl;
    expect(createApiConnection().baseUrl).toBe('https://api.test');
  });

  test('a missing URL is an error that names the variable', () => {
    expect(createApiConnection).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
  });

  test('an HTTP URL is an error that names the value', () => {
    process.env.EXPO_PUBLIC_API_URL = 'http://api.test';
    expect(createApiConnection).toThrow('got "http://api.test"');
  });
});

import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import type { ApiConnection } from '@/lib/api/client';

const DEVELOPMENT_API_PORT = 8000;

function resolveBaseUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!__DEV__ && !configuredUrl.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release bundle, got "${configuredUrl}".`,
    );
  }
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');

  // In development, the computer that runs Metro also runs the API.
  const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${metroUrl.hostname}:${DEVELOPMENT_API_PORT}`;
}

export function createApiConnection(): ApiConnection {
  return { baseUrl: resolveBaseUrl(), fetch };
}

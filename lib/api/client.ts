import createClient, { type Client } from 'openapi-fetch';
import type { components, paths } from '@/lib/api/schema';

export type Manifest = components['schemas']['Manifest'];
export type ManifestAsset = components['schemas']['ManifestAsset'];

export type ApiConnection = {
  /** The server's absolute URL. */
  baseUrl: string;
  /** Must stream `Response.body`, as expo/fetch and browsers do. */
  fetch: (request: Request) => Promise<Response>;
};

export function createApiClient({ baseUrl, fetch }: ApiConnection): Client<paths> {
  return createClient<paths>({ baseUrl, fetch });
}

/** Requests a `url` that the API returned. */
export function fetchApiUrl(api: ApiConnection, url: string, init: RequestInit): Promise<Response> {
  // A browser's fetch throws when it is called as a method of another object.
  const { baseUrl, fetch } = api;
  return fetch(new Request(new URL(url, baseUrl).href, init));
}

export function isOnApiOrigin({ baseUrl }: ApiConnection, url: string): boolean {
  return new URL(url, baseUrl).origin === new URL(baseUrl).origin;
}

import { formatHex } from '@/lib/media/hex';

export async function computeSha256(bytes: Uint8Array): Promise<string> {
  return formatHex(await crypto.subtle.digest('SHA-256', new Uint8Array(bytes)));
}

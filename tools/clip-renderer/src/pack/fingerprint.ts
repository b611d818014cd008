import { createHash } from 'node:crypto';
import type { Clip } from '../motion/clips.ts';

/** Sorts keys and rounds numbers, so that key order and floating-point error do not affect the hash. */
function normalizeValue(_key: string, value: unknown): unknown {
  if (typeof value === 'number') return Math.round(value * 1e4);
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)),
  );
}

/** Hashes the clip's poses, timing and staging. The renderer's own code is not included. */
export function computeFingerprint(clip: Clip): string {
  return createHash('sha256')
    .update(JSON.stringify(clip, normalizeValue))
    .digest('hex')
    .slice(0, 16);
}

import type { Clip } from '@/lib/media/schema';

export function sumClipBytes(clips: Clip[]): number {
  return clips.reduce((total, clip) => total + clip.bytes, 0);
}

/** Rounds down, so that 100 means complete. */
export function getPercent(bytes: number, totalBytes: number): number {
  return Math.floor((100 * bytes) / totalBytes);
}

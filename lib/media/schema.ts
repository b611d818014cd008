import { z } from 'zod';
import type { Manifest } from '@/lib/api/client';

// `key` and `sha256` become part of a file name, so their patterns exclude dots and slashes.
const clipSchema = z.object({
  key: z.string().regex(/^[a-z0-9_]+$/),
  bytes: z.int().positive(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

const mediaAssetSchema = clipSchema.extend({
  /** Relative to the document directory; null unless `status` is "ready". */
  localUri: z.string().nullable(),
  status: z.enum(['missing', 'downloading', 'ready', 'failed']),
});

export const mediaAssetsSchema = z.array(mediaAssetSchema);

export const manifestSchema: z.ZodType<Manifest> = z.object({
  version: z.int(),
  assets: z.array(clipSchema.extend({ url: z.string() })).refine(hasUniqueKeys),
});

/** The fields that identify one version of a clip, on the server and on the device. */
export type Clip = z.infer<typeof clipSchema>;
export type MediaAsset = z.infer<typeof mediaAssetSchema>;
export type MediaAssetStatus = MediaAsset['status'];

function hasUniqueKeys(clips: Clip[]): boolean {
  return new Set(clips.map((clip) => clip.key)).size === clips.length;
}

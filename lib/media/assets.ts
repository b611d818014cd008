import { getClipPath } from '@/lib/media/clip-files';
import type { Clip, MediaAsset, MediaAssetStatus } from '@/lib/media/schema';

export function createAsset(clip: Clip, status: MediaAssetStatus): MediaAsset {
  const { key, bytes, sha256 } = clip;
  return { key, localUri: status === 'ready' ? getClipPath(clip) : null, bytes, sha256, status };
}

/** Upserts `updates` by key. A ready asset is replaced by another version only once that is ready. */
export function mergeAssets(assets: MediaAsset[], updates: MediaAsset[]): MediaAsset[] {
  const assetsByKey = new Map(assets.map((asset) => [asset.key, asset]));
  for (const update of updates) {
    const current = assetsByKey.get(update.key);
    const isOtherVersionReady = current?.status === 'ready' && current.sha256 !== update.sha256;
    if (update.status === 'ready' || !isOtherVersionReady) assetsByKey.set(update.key, update);
  }
  return [...assetsByKey.values()];
}

/** An asset that was saved as "downloading" belongs to a process that has since exited. */
export function resetInterruptedAssets(assets: MediaAsset[]): MediaAsset[] {
  return assets.map((asset) =>
    asset.status === 'downloading' ? createAsset(asset, 'missing') : asset,
  );
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiConnection } from '@/lib/api/client';
import { createAsset, mergeAssets, resetInterruptedAssets } from '@/lib/media/assets';
import { deleteUnlistedFiles, getClipPath, verifyFile } from '@/lib/media/clip-files';
import { downloadMissingClips } from '@/lib/media/download-queue';
import { DownloadError, type DownloadFailure, getDownloadFailure } from '@/lib/media/failure';
import type { MediaFileStore } from '@/lib/media/file-store';
import { fetchManifest } from '@/lib/media/manifest';
import type { MediaAsset } from '@/lib/media/schema';
import { getPercent, sumClipBytes } from '@/lib/media/sizes';

/** The smallest value that meets the target of benchmarks/download.ts. */
export const DOWNLOAD_CONCURRENCY = 4;

export type MediaState = {
  assets: MediaAsset[];
  status: 'idle' | 'downloading' | 'failed' | 'finished';
  failure: DownloadFailure | null;
  /** The pack's bytes on disk, including those of earlier attempts. Updated once per percent. */
  receivedBytes: number;
  /** 0 until a manifest is known. */
  totalBytes: number;
  /** Sets `totalBytes` or `failure`, unless a download or a later check has started. */
  checkManifest(): Promise<void>;
  /** Makes the files on disk match the manifest. Never rejects; concurrent calls share one run. */
  downloadPack(): Promise<void>;
  /** Returns null unless the clip's file exists and is intact. Never rejects or makes a request. */
  resolveClipUri(key: string): Promise<string | null>;
};

export type MediaStore = StoreApi<MediaState>;

type MediaStoreOptions = {
  api: ApiConnection;
  mediaFiles: MediaFileStore;
  initialAssets: MediaAsset[];
  saveAssets: (assets: MediaAsset[]) => void;
  listRequiredKeys: () => string[];
  concurrency?: number;
};

export function createMediaStore({
  api,
  mediaFiles,
  initialAssets,
  saveAssets,
  listRequiredKeys,
  concurrency = DOWNLOAD_CONCURRENCY,
}: MediaStoreOptions): MediaStore {
  return createStore<MediaState>((set, get) => {
    let latestCheckId = 0;
    let latestDownload = Promise.resolve();

    function commitAssets(assets: MediaAsset[]): void {
      set({ assets });
      saveAssets(assets);
    }

    function reportProgress(storedBytes: number): void {
      const { receivedBytes, totalBytes } = get();
      if (getPercent(storedBytes, totalBytes) !== getPercent(receivedBytes, totalBytes)) {
        set({ receivedBytes: storedBytes });
      }
    }

    async function checkManifest(): Promise<void> {
      const checkId = ++latestCheckId;
      const result = await fetchManifest(api, listRequiredKeys()).then(
        (manifest) => ({ totalBytes: sumClipBytes(manifest.assets), failure: null }),
        (error: unknown) => ({ failure: getDownloadFailure(error) }),
      );
      if (checkId === latestCheckId && get().status === 'idle') set(result);
    }

    async function synchronizePack(): Promise<void> {
      const manifest = await fetchManifest(api, listRequiredKeys());
      const totalBytes = sumClipBytes(manifest.assets);
      if (totalBytes !== get().totalBytes) set({ totalBytes, receivedBytes: 0 });

      const { assets, failure } = await downloadMissingClips(manifest.assets, {
        api,
        mediaFiles,
        concurrency,
        onStart: (updates) => set({ assets: mergeAssets(get().assets, updates) }),
        onProgress: reportProgress,
      });
      if (failure) {
        commitAssets(mergeAssets(get().assets, assets));
        throw new DownloadError(failure);
      }
      commitAssets(assets);
      await deleteUnlistedFiles(mediaFiles, assets);
    }

    function downloadPack(): Promise<void> {
      const { status, receivedBytes } = get();
      if (status === 'downloading') return latestDownload;

      latestDownload = synchronizePack().then(
        () => set({ status: 'finished' }),
        (error: unknown) => set({ status: 'failed', failure: getDownloadFailure(error) }),
      );
      const isRetry = status === 'failed';
      set({ status: 'downloading', failure: null, receivedBytes: isRetry ? receivedBytes : 0 });
      return latestDownload;
    }

    async function resolveClipUri(key: string): Promise<string | null> {
      const asset = get().assets.find((candidate) => candidate.key === key);
      if (!asset) return null;

      const path = getClipPath(asset);
      const status = await verifyFile(mediaFiles, path, asset.sha256);
      const isReady = status === 'ready';
      const wasReady = asset.status === 'ready';
      // A download can replace `asset` during the verification.
      if (isReady !== wasReady && get().assets.includes(asset)) {
        commitAssets(mergeAssets(get().assets, [createAsset(asset, status)]));
      }
      return isReady ? mediaFiles.getUri(path).catch(() => null) : null;
    }

    return {
      assets: resetInterruptedAssets(initialAssets),
      status: 'idle',
      failure: null,
      receivedBytes: 0,
      totalBytes: 0,
      checkManifest,
      downloadPack,
      resolveClipUri,
    };
  });
}

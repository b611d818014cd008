import pLimit from 'p-limit';
import type { ApiConnection, ManifestAsset } from '@/lib/api/client';
import { createAsset } from '@/lib/media/assets';
import { getClipPath, getPartialPath, verifyFile } from '@/lib/media/clip-files';
import { downloadClip } from '@/lib/media/download-clip';
import { type DownloadFailure, getDownloadFailure } from '@/lib/media/failure';
import type { MediaFileStore } from '@/lib/media/file-store';
import type { MediaAsset, MediaAssetStatus } from '@/lib/media/schema';

type QueueOptions = {
  api: ApiConnection;
  mediaFiles: MediaFileStore;
  concurrency: number;
  /** Called once the files on disk are verified, before the first request. */
  onStart: (assets: MediaAsset[]) => void;
  onProgress: (storedBytes: number) => void;
};

type QueueResult = { assets: MediaAsset[]; failure: DownloadFailure | null };

type Task = { clip: ManifestAsset; status: MediaAssetStatus; storedBytes: number };

/**
 * Downloads each of `clips` that has no valid file. Only the files on disk decide what is skipped
 * or resumed. After the first failure, running downloads finish and no other starts.
 */
export async function downloadMissingClips(
  clips: ManifestAsset[],
  { api, mediaFiles, concurrency, onStart, onProgress }: QueueOptions,
): Promise<QueueResult> {
  const limit = pLimit(concurrency);
  const tasks = await limit.map(clips, (clip) => createTask(mediaFiles, clip));
  onStart(listAssets(tasks));
  onProgress(sumStoredBytes(tasks));

  let failure = await checkAvailableSpace(mediaFiles, tasks);

  async function runTask(task: Task): Promise<void> {
    if (failure) {
      task.status = 'missing';
      return;
    }
    try {
      await downloadClip({
        api,
        mediaFiles,
        clip: task.clip,
        onProgress: (storedBytes) => {
          task.storedBytes = storedBytes;
          onProgress(sumStoredBytes(tasks));
        },
      });
      task.status = 'ready';
    } catch (error) {
      task.status = 'failed';
      failure ??= getDownloadFailure(error);
    }
  }

  const pendingTasks = tasks.filter((task) => task.status !== 'ready');
  await limit.map(pendingTasks, runTask);
  return { assets: listAssets(tasks), failure };
}

async function createTask(mediaFiles: MediaFileStore, clip: ManifestAsset): Promise<Task> {
  if ((await verifyFile(mediaFiles, getClipPath(clip), clip.sha256)) === 'ready') {
    return { clip, status: 'ready', storedBytes: clip.bytes };
  }
  const storedBytes = (await mediaFiles.getSize(getPartialPath(clip))) ?? 0;
  return { clip, status: 'downloading', storedBytes };
}

async function checkAvailableSpace(
  mediaFiles: MediaFileStore,
  tasks: Task[],
): Promise<DownloadFailure | null> {
  const requiredBytes = tasks.reduce((sum, task) => sum + task.clip.bytes - task.storedBytes, 0);
  const availableBytes = (await mediaFiles.getAvailableBytes()) ?? Infinity;
  return availableBytes < requiredBytes ? { kind: 'insufficient-storage' } : null;
}

function sumStoredBytes(tasks: Task[]): number {
  return tasks.reduce((sum, task) => sum + task.storedBytes, 0);
}

function listAssets(tasks: Task[]): MediaAsset[] {
  return tasks.map((task) => createAsset(task.clip, task.status));
}

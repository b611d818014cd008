import type { MediaFileStore } from '@/lib/media/file-store';
import type { Clip, MediaAssetStatus } from '@/lib/media/schema';

export const MEDIA_DIRECTORY = 'media';

/** The name contains `sha256`, so a new version neither overwrites nor resumes an old one. */
export function getClipPath({ key, sha256 }: Clip): string {
  return `${MEDIA_DIRECTORY}/${key}-${sha256}.mp4`;
}

export function getPartialPath(clip: Clip): string {
  return `${getClipPath(clip)}.part`;
}

/** Deletes the file at `path` if its digest is not `sha256`. An unreadable file is "failed" too. */
export async function verifyFile(
  mediaFiles: MediaFileStore,
  path: string,
  sha256: string,
): Promise<Exclude<MediaAssetStatus, 'downloading'>> {
  try {
    if ((await mediaFiles.getSize(path)) === null) return 'missing';
    if ((await mediaFiles.computeSha256(path)) === sha256) return 'ready';
    await mediaFiles.deleteFile(path);
    return 'failed';
  } catch {
    return 'failed';
  }
}

export async function deleteUnlistedFiles(
  mediaFiles: MediaFileStore,
  listedClips: Clip[],
): Promise<void> {
  const listedPaths = new Set(listedClips.map(getClipPath));
  const unlistedPaths = (await mediaFiles.listPaths()).filter((path) => !listedPaths.has(path));
  // A failed deletion leaves the pack usable, and the next download repeats it.
  await Promise.allSettled(unlistedPaths.map((path) => mediaFiles.deleteFile(path)));
}

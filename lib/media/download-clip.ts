import { type ApiConnection, fetchApiUrl, type ManifestAsset } from '@/lib/api/client';
import { getClipPath, getPartialPath, verifyFile } from '@/lib/media/clip-files';
import { DownloadError } from '@/lib/media/failure';
import type { MediaFileStore } from '@/lib/media/file-store';
import { assertApiResponse, readBody, runRequest } from '@/lib/media/http';

const HTTP_PARTIAL_CONTENT = 206;
const HTTP_RANGE_NOT_SATISFIABLE = 416;

type ClipDownload = {
  api: ApiConnection;
  mediaFiles: MediaFileStore;
  clip: ManifestAsset;
  /** Receives the number of the clip's bytes on disk, which returns to 0 if they are discarded. */
  onProgress: (storedBytes: number) => void;
};

/** Completes the clip's partial file, verifies it and moves it to the clip's path. */
export async function downloadClip(download: ClipDownload): Promise<void> {
  const { mediaFiles, clip } = download;
  const partialPath = getPartialPath(clip);
  const offset = (await mediaFiles.getSize(partialPath)) ?? 0;
  if (offset < clip.bytes) await fetchFromOffset(download, offset);

  if ((await verifyFile(mediaFiles, partialPath, clip.sha256)) !== 'ready') {
    await discardPartialFile(download);
    throw new DownloadError({ kind: 'corrupt-file' });
  }
  await mediaFiles.moveFile(partialPath, getClipPath(clip));
}

function fetchFromOffset(download: ClipDownload, offset: number): Promise<void> {
  // Range offsets count encoded bytes, so the response must not be compressed.
  const headers = new Headers({ 'Accept-Encoding': 'identity' });
  if (offset > 0) headers.set('Range', `bytes=${offset}-`);

  return runRequest(
    (signal) => fetchApiUrl(download.api, download.clip.url, { headers, signal }),
    (response) => saveResponse(download, response, offset),
  );
}

async function saveResponse(
  download: ClipDownload,
  response: Response,
  offset: number,
): Promise<void> {
  if (offset > 0 && isRangeRejected(response, offset)) {
    await discardPartialFile(download);
    return fetchFromOffset(download, 0);
  }
  assertApiResponse(response);
  if (response.status === HTTP_PARTIAL_CONTENT) return appendBody(download, response, offset);

  await discardPartialFile(download);
  return appendBody(download, response, 0);
}

function isRangeRejected({ status, headers }: Response, offset: number): boolean {
  if (status === HTTP_PARTIAL_CONTENT) {
    return !headers.get('Content-Range')?.startsWith(`bytes ${offset}-`);
  }
  return status === HTTP_RANGE_NOT_SATISFIABLE;
}

async function appendBody(
  download: ClipDownload,
  response: Response,
  offset: number,
): Promise<void> {
  const { mediaFiles, clip, onProgress } = download;
  let storedBytes = offset;
  await readBody(response, async (chunk) => {
    if (storedBytes + chunk.length > clip.bytes) {
      await discardPartialFile(download);
      throw new DownloadError({ kind: 'corrupt-file' });
    }
    await mediaFiles.appendBytes(getPartialPath(clip), chunk).catch((cause: unknown) => {
      throw new DownloadError({ kind: 'insufficient-storage' }, { cause });
    });
    storedBytes += chunk.length;
    onProgress(storedBytes);
  });
  // Android can end a truncated body without an error.
  if (storedBytes < clip.bytes) throw new DownloadError({ kind: 'connection-lost' });
}

async function discardPartialFile({ mediaFiles, clip, onProgress }: ClipDownload): Promise<void> {
  await mediaFiles.deleteFile(getPartialPath(clip));
  onProgress(0);
}

import { existsSync, readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { createClips } from '../motion/clips.ts';
import { sumDurations } from '../motion/timeline.ts';
import {
  POSTER_DIRECTORY,
  VIDEO_DIRECTORY,
  getPosterPath,
  getVideoPath,
  listVariants,
} from '../pack/paths.ts';
import { listFormatViolations } from '../pack/video-format.ts';
import { EXERCISES } from '../poses/registry.ts';

const MAX_VIDEO_BYTES = 24_000_000;
const MAX_VIDEO_BYTES_PER_SECOND = 21_000;
const MAX_POSTER_BYTES = 2_000_000;

function sumFileSizes(paths: string[]): number {
  return paths.filter(existsSync).reduce((sum, path) => sum + statSync(path).size, 0);
}

function listDirectoryViolations(
  directory: string,
  extension: string,
  expectedPaths: string[],
): string[] {
  const paths = readdirSync(directory)
    .filter((name) => name.endsWith(extension))
    .map((name) => join(directory, name));
  return [
    ...expectedPaths
      .filter((path) => !paths.includes(path))
      .map((path) => `${basename(path)}: missing`),
    ...paths
      .filter((path) => !expectedPaths.includes(path))
      .map((path) => `${basename(path)}: unused`),
  ];
}

/** Checks that the rendered files are complete, current, correctly encoded and within the size limits. */
export function verifyPack(): void {
  const videos = Object.entries(EXERCISES).flatMap(([id, exercise]) =>
    listVariants(id, exercise).flatMap((variant) =>
      createClips(exercise).map((clip) => ({ clip, variant, path: getVideoPath(variant, clip) })),
    ),
  );
  const videoPaths = videos.map(({ path }) => path);
  const posterPaths = [...new Set(videos.map(({ variant }) => getPosterPath(variant)))];
  const duration = videos.reduce((sum, { clip }) => sum + sumDurations(clip.keyframes), 0);
  const videoBytes = sumFileSizes(videoPaths);
  const sizes = [
    { label: 'video bytes', value: videoBytes, limit: MAX_VIDEO_BYTES },
    {
      label: 'video bytes per second',
      value: Math.round(videoBytes / duration),
      limit: MAX_VIDEO_BYTES_PER_SECOND,
    },
    { label: 'poster bytes', value: sumFileSizes(posterPaths), limit: MAX_POSTER_BYTES },
  ];
  const violations = [
    ...listDirectoryViolations(VIDEO_DIRECTORY, '.mp4', videoPaths),
    ...listDirectoryViolations(POSTER_DIRECTORY, '.webp', posterPaths),
    ...videos
      .filter(({ path }) => existsSync(path))
      .flatMap(({ path, clip }) =>
        listFormatViolations(path, clip).map((message) => `${basename(path)}: ${message}`),
      ),
    ...sizes
      .filter(({ value, limit }) => value > limit)
      .map(({ label, limit }) => `${label}: exceeds ${limit}`),
  ];

  console.log(`${videos.length} videos (${Math.round(duration)} s), ${posterPaths.length} posters`);
  for (const { label, value, limit } of sizes) console.log(`${label}: ${value} (limit ${limit})`);
  for (const violation of violations) console.error(violation);
  if (violations.length > 0) process.exitCode = 1;
}

import { existsSync } from 'node:fs';
import { readdir, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { loadBody } from '../figure/body.ts';
import { type Figure, createFigure } from '../figure/figure.ts';
import { type Clip, createClips, listFrameTimes } from '../motion/clips.ts';
import { writeAtomically } from '../pack/atomic-write.ts';
import { computeFingerprint } from '../pack/fingerprint.ts';
import { createImage } from '../pack/images.ts';
import {
  POSTER_DIRECTORY,
  POSTER_MODULE_PATH,
  type Variant,
  getPosterPath,
  getVideoPath,
  listVariants,
} from '../pack/paths.ts';
import { formatPosterModule } from '../pack/poster-module.ts';
import { FRAME_RATE, encodeVideo, probeVideo } from '../pack/video.ts';
import { EXERCISES } from '../poses/registry.ts';
import { createClipRenderer } from '../rendering/clip-renderer.ts';

const POSTER_OPTIONS = { quality: 88, effort: 6, smartSubsample: true };

function isUpToDate(clip: Clip, variant: Variant): boolean {
  const videoPath = getVideoPath(variant, clip);
  if (!existsSync(videoPath) || (hasPoster(clip) && !existsSync(getPosterPath(variant))))
    return false;
  return probeVideo(videoPath).format.tags.comment === computeFingerprint(clip);
}

function hasPoster(clip: Clip): boolean {
  return clip.kind !== 'entry';
}

async function renderClip(figure: Figure, clip: Clip, variants: Variant[]): Promise<void> {
  const startUsage = process.cpuUsage();
  const renderFrame = createClipRenderer(figure, clip);
  const framesByTime = new Map<number, Buffer>();
  const frames = listFrameTimes(clip, FRAME_RATE).map((time) => {
    const frame = framesByTime.get(time) ?? renderFrame(time);
    framesByTime.set(time, frame);
    return frame;
  });
  const { user, system } = process.cpuUsage(startUsage);
  const secondsPerFrame = (user + system) / 1e6 / framesByTime.size;

  for (const variant of variants) {
    const { isFlipped } = variant;
    if (hasPoster(clip)) {
      const poster = createImage(renderFrame(clip.peakTime)).flop(isFlipped).webp(POSTER_OPTIONS);
      await writeAtomically(getPosterPath(variant), (path) => poster.toFile(path));
    }
    await writeAtomically(getVideoPath(variant, clip), (path) =>
      encodeVideo(path, frames, { isFlipped, fingerprint: computeFingerprint(clip) }),
    );
  }
  console.log(
    `${variants[0].posterKey}_${clip.kind}: ${framesByTime.size} distinct frames of ${frames.length}, ${secondsPerFrame.toFixed(3)} CPU s each`,
  );
}

/** Writes the videos and posters whose pose data changed, or all of them if `isForced`. */
export async function renderExercises(ids: string[], isForced: boolean): Promise<void> {
  const figure = createFigure(loadBody());
  for (const id of ids) {
    const variants = listVariants(id, EXERCISES[id]);
    for (const clip of createClips(EXERCISES[id])) {
      if (!isForced && variants.every((variant) => isUpToDate(clip, variant))) continue;
      await renderClip(figure, clip, variants);
    }
  }
  const posterNames = (await readdir(POSTER_DIRECTORY)).filter((name) => name.endsWith('.webp'));
  const source = formatPosterModule(posterNames.map((name) => basename(name, '.webp')));
  await writeAtomically(POSTER_MODULE_PATH, (path) => writeFile(path, source));
}

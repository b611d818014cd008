/** Writes one review image per exercise. */
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Figure } from '../figure/figure.ts';
import { type Clip, createClips } from '../motion/clips.ts';
import type { CameraAngles, Exercise } from '../motion/exercise-format.ts';
import { sumDurations } from '../motion/timeline.ts';
import { type Tile, composeGrid, createImage } from '../pack/images.ts';
import { createClipRenderer } from '../rendering/clip-renderer.ts';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../output');

function renderTiles(figure: Figure, clip: Clip, times: number[]): Tile[] {
  const renderFrame = createClipRenderer(figure, clip);
  return times.map((time) => ({
    image: createImage(renderFrame(time)),
    label: `${clip.kind} ${time.toFixed(2)} s, azimuth ${clip.stage.camera.azimuth}`,
  }));
}

function listDefaultTimes(clip: Clip): number[] {
  const duration = clip.kind === 'entry' ? clip.peakTime : sumDurations(clip.keyframes);
  return [0, 0.45 * duration, 0.72 * duration];
}

/** Shows the entry or flow at `times`, then the peak as shipped and from two other camera angles. */
export async function writeSheet(
  figure: Figure,
  id: string,
  exercise: Exercise,
  times?: number[],
): Promise<void> {
  const [movingClip, peakClip = movingClip] = createClips(exercise);
  const isFrontView = exercise.view === 'front';
  const cameras: CameraAngles[] = [
    peakClip.stage.camera,
    { azimuth: isFrontView ? 85 : 5, elevation: 6 },
    { azimuth: isFrontView ? -140 : -55, elevation: 35 },
  ];
  const tiles = [
    ...renderTiles(figure, movingClip, times ?? listDefaultTimes(movingClip)),
    ...cameras.flatMap((camera) =>
      renderTiles(figure, { ...peakClip, stage: { ...peakClip.stage, camera } }, [
        peakClip.peakTime,
      ]),
    ),
  ];
  const path = join(OUTPUT_DIRECTORY, `${id}.png`);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await (await composeGrid(tiles, 3, 640)).toFile(path);
  console.log(path);
}

import { join } from 'node:path';
import { loadBody } from '../figure/body.ts';
import { type Figure, createFigure } from '../figure/figure.ts';
import { type Clip, createClips } from '../motion/clips.ts';
import type { CameraAngles, Exercise } from '../motion/exercise-format.ts';
import { sumDurations } from '../motion/timeline.ts';
import { writeAtomically } from '../pack/atomic-write.ts';
import { type Tile, composeGrid, createImage } from '../pack/images.ts';
import { OUTPUT_DIRECTORY } from '../pack/paths.ts';
import { EXERCISES } from '../poses/registry.ts';
import { createClipRenderer } from '../rendering/clip-renderer.ts';

const COLUMN_COUNT = 3;
const TILE_WIDTH = 640;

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
function renderSheetTiles(figure: Figure, exercise: Exercise, times?: number[]): Tile[] {
  const [movingClip, peakClip = movingClip] = createClips(exercise);
  const isFrontView = exercise.view === 'front';
  const cameras: CameraAngles[] = [
    peakClip.stage.camera,
    { azimuth: isFrontView ? 85 : 5, elevation: 6 },
    { azimuth: isFrontView ? -140 : -55, elevation: 35 },
  ];
  return [
    ...renderTiles(figure, movingClip, times ?? listDefaultTimes(movingClip)),
    ...cameras.flatMap((camera) =>
      renderTiles(figure, { ...peakClip, stage: { ...peakClip.stage, camera } }, [
        peakClip.peakTime,
      ]),
    ),
  ];
}

/** Writes one review image per exercise. */
export async function writeSheets(ids: string[], times?: number[]): Promise<void> {
  const figure = createFigure(loadBody());
  for (const id of ids) {
    const tiles = renderSheetTiles(figure, EXERCISES[id], times);
    const grid = await composeGrid(tiles, COLUMN_COUNT, TILE_WIDTH);
    const sheetPath = join(OUTPUT_DIRECTORY, `${id}.png`);
    await writeAtomically(sheetPath, (path) => grid.toFile(path));
    console.log(sheetPath);
  }
}

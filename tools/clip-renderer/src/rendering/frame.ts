/** Rasterizes the figure with multisampling and resolves the samples into an sRGB image. */
import { Color, type PerspectiveCamera } from 'three';
import { FRAME_HEIGHT, FRAME_WIDTH, projectToSamples } from './camera.ts';
import { FigureShader } from './figure-shader.ts';
import { FloorShader } from './floor-shader.ts';
import type { Lighting } from './lighting.ts';
import { PALETTE } from './palette.ts';
import { EMPTY_DEPTH, createRasterTarget, rasterizeTriangles } from './rasterizer.ts';
import type { Figure, Surface } from '../figure/figure.ts';
import type { Stage } from '../motion/clips.ts';

const SAMPLES_PER_AXIS = 3;
const SAMPLE_COUNT = SAMPLES_PER_AXIS ** 2;
/** A larger depth difference within one pixel, in cm, is treated as a silhouette. */
const MAX_SMOOTH_DEPTH_RANGE = 0.6;
const MAX_LINEAR_LEVEL = 8191;
const SRGB_TABLE = Uint8Array.from({ length: MAX_LINEAR_LEVEL + 1 }, (_, level) =>
  Math.round(255 * new Color().setScalar(level / MAX_LINEAR_LEVEL).convertLinearToSRGB().r),
);
const target = createRasterTarget(FRAME_WIDTH * SAMPLES_PER_AXIS, FRAME_HEIGHT * SAMPLES_PER_AXIS);
const { depths, triangleOffsets, width } = target;
const sampleColor = new Color();
const channelSums = new Int32Array(3);

export type Scene = { figure: Figure; surface: Surface; lighting: Lighting; stage: Stage };

type ShadingContext = { figure: Figure; figureShader: FigureShader; floorShader: FloorShader };

function encodeSrgb(value: number): number {
  return SRGB_TABLE[value >= 1 ? MAX_LINEAR_LEVEL : (value * MAX_LINEAR_LEVEL + 0.5) | 0];
}

function accumulateSamples(color: Color, count: number): void {
  channelSums[0] += count * encodeSrgb(color.r);
  channelSums[1] += count * encodeSrgb(color.g);
  channelSums[2] += count * encodeSrgb(color.b);
}

/** Returns whether all samples around `center` are empty, or lie on one continuous surface. */
function hasUniformDepth(center: number): boolean {
  const depth = depths[center];
  for (let start = center - width; start <= center + width; start += width) {
    for (let sample = start - 1; sample <= start + 1; sample++) {
      if (Math.abs(depths[sample] - depth) > MAX_SMOOTH_DEPTH_RANGE) return false;
    }
  }
  return true;
}

/** Adds the pixel's samples to `channelSums`, shading only the centre where that is sufficient. */
function resolvePixel(
  column: number,
  row: number,
  { figure, figureShader, floorShader }: ShadingContext,
): void {
  const centerX = column * SAMPLES_PER_AXIS + 1;
  const centerY = row * SAMPLES_PER_AXIS + 1;
  const center = centerY * width + centerX;
  const isDetailed =
    depths[center] !== EMPTY_DEPTH &&
    figure.detailFlags[figure.triangles[triangleOffsets[center]]] === 1;
  const radius = !isDetailed && hasUniformDepth(center) ? 0 : 1;
  const weight = radius === 0 ? SAMPLE_COUNT : 1;
  let floorSampleCount = SAMPLE_COUNT;
  for (let y = centerY - radius; y <= centerY + radius; y++) {
    for (let x = centerX - radius; x <= centerX + radius; x++) {
      if (depths[y * width + x] === EMPTY_DEPTH) continue;
      figureShader.shadeSample(triangleOffsets[y * width + x], x, y, sampleColor);
      accumulateSamples(sampleColor, weight);
      floorSampleCount -= weight;
    }
  }
  if (floorSampleCount === 0) return;
  floorShader.shadePixel(column, row, sampleColor);
  accumulateSamples(sampleColor, floorSampleCount);
}

/** Writes the row's pixels to `output`, leaving those that show only the backdrop. */
function resolveRow(
  row: number,
  context: ShadingContext,
  isMirrored: boolean,
  output: Buffer,
): void {
  const sampleRows = [row * SAMPLES_PER_AXIS, (row + 1) * SAMPLES_PER_AXIS];
  const figureStart = Math.floor(
    Math.min(...target.rowStarts.subarray(...sampleRows)) / SAMPLES_PER_AXIS,
  );
  const figureEnd = Math.ceil(
    Math.max(...target.rowEnds.subarray(...sampleRows)) / SAMPLES_PER_AXIS,
  );
  const hasFloor = context.floorShader.coversRow(row);
  for (let column = 0; column < FRAME_WIDTH; column++) {
    if (column >= figureStart && column < figureEnd) resolvePixel(column, row, context);
    else if (hasFloor && context.floorShader.shadePixel(column, row, sampleColor))
      accumulateSamples(sampleColor, SAMPLE_COUNT);
    else continue;
    const offset = (isMirrored ? FRAME_WIDTH - 1 - column : column) * 3;
    for (let channel = 0; channel < 3; channel++) {
      output[offset + channel] = channelSums[channel] / SAMPLE_COUNT + 0.5;
      channelSums[channel] = 0;
    }
  }
}

/** Returns the image as packed 8-bit RGB rows, from the top. */
export function drawFrame(
  { figure, surface, lighting, stage }: Scene,
  camera: PerspectiveCamera,
): Buffer {
  const projected = projectToSamples(camera, surface.positions, SAMPLES_PER_AXIS);
  rasterizeTriangles(target, projected, figure.triangles);
  const figureShader = new FigureShader(figure, surface, projected, camera);
  const floorShader = new FloorShader(camera, stage, lighting);
  const pixels = Buffer.alloc(
    FRAME_WIDTH * FRAME_HEIGHT * 3,
    PALETTE.backdrop.getHexString(),
    'hex',
  );
  for (let row = 0; row < FRAME_HEIGHT; row++) {
    const output = pixels.subarray((FRAME_HEIGHT - 1 - row) * FRAME_WIDTH * 3);
    resolveRow(row, { figure, figureShader, floorShader }, stage.isMirrored, output);
  }
  return pixels;
}

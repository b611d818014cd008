/** Shades the backdrop, the mat and the shadow on them. */
import { type Color, MathUtils, type PerspectiveCamera } from 'three';
import type { Stage } from '../motion/clips.ts';
import { FOCAL_LENGTH, FRAME_HEIGHT, FRAME_WIDTH } from './camera.ts';
import { FLOOR_RESOLUTION, FLOOR_SIZE } from './lighting.ts';
import { PALETTE } from './palette.ts';

const { clamp, lerp, smoothstep } = MathUtils;
const MAT_CORNER_RADIUS = 4;
const MAT_THICKNESS = 0.9;
const SHADOW_MARGIN = 18;

/** Writes the pixel's colour to `output`. Returns false if that colour is the plain backdrop. */
export type FloorShader = (column: number, row: number, output: Color) => boolean;

function sampleOcclusion(values: Float32Array, x: number, z: number): number {
  const u = clamp((x / FLOOR_SIZE + 0.5) * FLOOR_RESOLUTION - 0.5, 0, FLOOR_RESOLUTION - 2);
  const v = clamp((z / FLOOR_SIZE + 0.5) * FLOOR_RESOLUTION - 0.5, 0, FLOOR_RESOLUTION - 2);
  const index = (v | 0) * FLOOR_RESOLUTION + (u | 0);
  const next = index + FLOOR_RESOLUTION;
  return lerp(
    lerp(values[index], values[index + 1], u - (u | 0)),
    lerp(values[next], values[next + 1], u - (u | 0)),
    v - (v | 0),
  );
}

export function createFloorShader(
  camera: PerspectiveCamera,
  matHalfSize: Stage['matHalfSize'],
  occlusion: Float32Array,
): FloorShader {
  const basis = camera.matrixWorld.elements;
  const origin = camera.position;
  const hit = { x: 0.5, z: 0.5 };

  /** Intersects the pixel's ray with the plane y = `height`; returns the signed distance to the mat outline. */
  function castRay(column: number, row: number, height: number): number {
    const u = (column + 0.5 - FRAME_WIDTH / 2) / FOCAL_LENGTH;
    const v = (row + 0.5 - FRAME_HEIGHT / 2) / FOCAL_LENGTH;
    const length = (height - origin.y) / (basis[5] * v - basis[9]);
    if (length < 0) return Infinity;
    hit.x = origin.x + length * (basis[0] * u + basis[4] * v - basis[8]);
    hit.z = origin.z + length * (basis[2] * u + basis[6] * v - basis[10]);
    const x = Math.max(Math.abs(hit.x) - matHalfSize.x + MAT_CORNER_RADIUS, 0);
    const z = Math.max(Math.abs(hit.z) - matHalfSize.z + MAT_CORNER_RADIUS, 0);
    return Math.sqrt(x * x + z * z) - MAT_CORNER_RADIUS;
  }

  function computeMatCoverage(column: number, row: number, height: number): number {
    const distance = castRay(column, row, height);
    const gradient =
      Math.abs(castRay(column + 1, row, height) - distance) +
      Math.abs(castRay(column, row + 1, height) - distance);
    return clamp(0.5 - distance / Math.max(gradient, 1e-4), 0, 1);
  }

  return function shadeFloor(column, row, output) {
    output.copy(PALETTE.backdrop);
    const distance = castRay(column, row, 0);
    if (distance > SHADOW_MARGIN) return false;
    const shadow =
      sampleOcclusion(occlusion, hit.x, hit.z) * (1 - smoothstep(distance, 0, SHADOW_MARGIN));
    const coverage = distance <= -MAT_CORNER_RADIUS ? 1 : computeMatCoverage(column, row, 0);
    if (coverage < 1) output.lerp(PALETTE.matEdge, computeMatCoverage(column, row, -MAT_THICKNESS));
    output.lerp(PALETTE.mat, coverage);
    const density = Math.max(shadow - 0.015, 0) * lerp(0.55, 1, coverage);
    output.r *= Math.exp(-1.9 * density);
    output.g *= Math.exp(-1.75 * density);
    output.b *= Math.exp(-1.5 * density);
    return true;
  };
}

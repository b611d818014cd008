/** Shades the backdrop, the mat and the shadow on them. */
import { Box3, type Color, MathUtils, type PerspectiveCamera, Vector3 } from 'three';
import { FOCAL_LENGTH, FRAME_HEIGHT, FRAME_WIDTH, projectToSamples } from './camera.ts';
import { SHADOW_MARGIN } from './floor-shadow.ts';
import type { Lighting } from './lighting.ts';
import { PALETTE } from './palette.ts';
import type { Stage } from '../motion/clips.ts';

const { clamp, lerp, smoothstep } = MathUtils;
const MAT_CORNER_RADIUS = 4;
const MAT_THICKNESS = 0.9;

export class FloorShader {
  private readonly intersection = new Vector3();
  private readonly camera: PerspectiveCamera;
  private readonly matHalfSize: Stage['matHalfSize'];
  private readonly lighting: Lighting;
  private readonly shadowBounds: Box3;

  constructor(camera: PerspectiveCamera, stage: Stage, lighting: Lighting) {
    this.camera = camera;
    this.matHalfSize = stage.matHalfSize;
    this.lighting = lighting;
    this.shadowBounds = new Box3().setFromArray(
      projectToSamples(camera, lighting.castShadow.points, 1),
    );
  }

  coversRow(row: number): boolean {
    return row >= this.shadowBounds.min.y && row <= this.shadowBounds.max.y;
  }

  /** Writes the pixel's linear colour to `output`; returns false if it is the plain backdrop. */
  shadePixel(column: number, row: number, output: Color): boolean {
    output.copy(PALETTE.backdrop);
    const distance = this.castRay(column, row, 0);
    if (distance > SHADOW_MARGIN) return false;
    const { x, z } = this.intersection;
    const occlusion = lerp(
      this.lighting.castShadow.sampleValue(x, z),
      1,
      this.lighting.contactShadow.sampleValue(x, z),
    );
    const shadow = Math.min(occlusion, 1) * (1 - smoothstep(distance, 0, SHADOW_MARGIN));
    const coverage = distance <= -MAT_CORNER_RADIUS ? 1 : this.computeMatCoverage(column, row, 0);
    // The mat's edge is the same outline, intersected below the surface.
    if (coverage < 1)
      output.lerp(PALETTE.matEdge, this.computeMatCoverage(column, row, -MAT_THICKNESS));
    output.lerp(PALETTE.mat, coverage);
    const density = (shadow - 0.015) * lerp(0.55, 1, coverage);
    if (density <= 0) return true;
    output.r *= Math.exp(-1.9 * density);
    output.g *= Math.exp(-1.75 * density);
    output.b *= Math.exp(-1.5 * density);
    return true;
  }

  /** Intersects the pixel's ray with the plane y = `height`; returns the signed distance to the mat. */
  private castRay(column: number, row: number, height: number): number {
    const { intersection, matHalfSize } = this;
    const basis = this.camera.matrixWorld.elements;
    const u = (column + 0.5 - FRAME_WIDTH / 2) / FOCAL_LENGTH;
    const v = (row + 0.5 - FRAME_HEIGHT / 2) / FOCAL_LENGTH;
    const length = (height - basis[13]) / (basis[5] * v - basis[9]);
    if (length < 0) return Infinity;
    intersection.x = basis[12] + length * (basis[0] * u + basis[4] * v - basis[8]);
    intersection.z = basis[14] + length * (basis[2] * u + basis[6] * v - basis[10]);
    const x = Math.max(Math.abs(intersection.x) - matHalfSize.x + MAT_CORNER_RADIUS, 0);
    const z = Math.max(Math.abs(intersection.z) - matHalfSize.z + MAT_CORNER_RADIUS, 0);
    return Math.sqrt(x * x + z * z) - MAT_CORNER_RADIUS;
  }

  private computeMatCoverage(column: number, row: number, height: number): number {
    const distance = this.castRay(column, row, height);
    if (Math.abs(distance) >= MAT_CORNER_RADIUS) return distance < 0 ? 1 : 0;
    const gradient =
      Math.abs(this.castRay(column + 1, row, height) - distance) +
      Math.abs(this.castRay(column, row + 1, height) - distance);
    return clamp(0.5 - distance / Math.max(gradient, 1e-4), 0, 1);
  }
}

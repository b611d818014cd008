/** Rasterizes a surface and resolves its samples into an sRGB image. */
import { Color, type PerspectiveCamera, Vector3 } from 'three';
import type { Figure, Surface } from '../figure/figure.ts';
import { FRAME_HEIGHT, FRAME_WIDTH, projectToSamples } from './camera.ts';
import { type Fragment, shadeFigure } from './figure-shader.ts';
import type { FloorShader } from './floor-shader.ts';
import { EMPTY_DEPTH, createRasterTarget, rasterizeTriangles } from './rasterizer.ts';

const SCALE = 2;
const SRGB_TABLE = Uint8Array.from({ length: 4096 }, (_, index) =>
  Math.round(255 * new Color().setScalar(index / 4095).convertLinearToSRGB().r),
);
const target = createRasterTarget(FRAME_WIDTH * SCALE, FRAME_HEIGHT * SCALE);
const encodeSrgb = (value: number): number => SRGB_TABLE[(Math.min(value, 1) * 4095 + 0.5) | 0];

export function drawFrame(
  figure: Figure,
  surface: Surface,
  camera: PerspectiveCamera,
  shadeFloor: FloorShader,
  isMirrored: boolean,
): Buffer {
  const projected = projectToSamples(camera, surface.positions, SCALE);
  rasterizeTriangles(target, projected, figure.triangles);
  const fragment: Fragment = {
    position: new Vector3(),
    normal: new Vector3(),
    viewNormal: new Vector3(),
    rest: new Vector3(),
    fields: new Vector3(),
    light: new Vector3(),
  };
  const attributes = [
    surface.positions,
    surface.normals,
    surface.light,
    figure.restPositions,
    figure.fields,
  ];
  const varyings = [
    fragment.position,
    fragment.normal,
    fragment.light,
    fragment.rest,
    fragment.fields,
  ];

  function shadeSample(x: number, y: number, output: Color): void {
    const offset = target.triangleOffsets[y * target.width + x];
    const a = figure.triangles[offset] * 3;
    const b = figure.triangles[offset + 1] * 3;
    const c = figure.triangles[offset + 2] * 3;
    const abX = projected[b] - projected[a];
    const abY = projected[b + 1] - projected[a + 1];
    const acX = projected[c] - projected[a];
    const acY = projected[c + 1] - projected[a + 1];
    const area = abX * acY - abY * acX;
    const v = ((x - projected[a]) * acY - (y - projected[a + 1]) * acX) / area;
    const w = (abX * (y - projected[a + 1]) - abY * (x - projected[a])) / area;
    const u = 1 - v - w;
    for (let index = 0; index < attributes.length; index++) {
      const values = attributes[index];
      varyings[index].set(
        u * values[a] + v * values[b] + w * values[c],
        u * values[a + 1] + v * values[b + 1] + w * values[c + 1],
        u * values[a + 2] + v * values[b + 2] + w * values[c + 2],
      );
    }
    fragment.viewNormal.copy(fragment.normal).transformDirection(camera.matrixWorldInverse);
    shadeFigure(figure, fragment, output);
  }

  const pixels = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT * 3);
  const sum = new Color();
  const color = new Color();
  for (let row = 0; row < FRAME_HEIGHT; row++) {
    for (let column = 0; column < FRAME_WIDTH; column++) {
      let floorSampleCount = 0;
      sum.setScalar(0);
      for (let y = row * SCALE; y < (row + 1) * SCALE; y++) {
        for (let x = column * SCALE; x < (column + 1) * SCALE; x++) {
          if (target.depths[y * target.width + x] === EMPTY_DEPTH) {
            floorSampleCount++;
            continue;
          }
          shadeSample(x, y, color);
          sum.add(color);
        }
      }
      if (floorSampleCount > 0) {
        shadeFloor(column, row, color);
        sum.add(color.multiplyScalar(floorSampleCount));
      }
      sum.multiplyScalar(1 / (SCALE * SCALE));
      const offset =
        ((FRAME_HEIGHT - 1 - row) * FRAME_WIDTH +
          (isMirrored ? FRAME_WIDTH - 1 - column : column)) *
        3;
      pixels[offset] = encodeSrgb(sum.r);
      pixels[offset + 1] = encodeSrgb(sum.g);
      pixels[offset + 2] = encodeSrgb(sum.b);
    }
  }
  return pixels;
}

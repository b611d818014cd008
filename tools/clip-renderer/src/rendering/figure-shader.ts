/** Matte shading of the figure in linear colour. */
import { type Color, MathUtils, Vector3 } from 'three';
import type { Figure } from '../figure/figure.ts';
import { PALETTE } from './palette.ts';

const { lerp, smoothstep } = MathUtils;
const HALF_VECTOR = new Vector3(0.3, 0.4, 0.87).normalize();

export type Fragment = {
  position: Vector3;
  normal: Vector3;
  viewNormal: Vector3;
  rest: Vector3;
  fields: Vector3;
  light: Vector3;
};

const computeMask = (field: number): number => smoothstep(field, -0.17, 0.17);
const computeLine = (offset: number, width: number): number =>
  1 - smoothstep(Math.abs(offset), width * 0.4, width);

export function shadeFigure(
  { eye, mouth }: Figure,
  { position, normal, viewNormal, rest, fields, light }: Fragment,
  output: Color,
): void {
  const top = computeMask(fields.x);
  const leggings = computeMask(fields.y);
  const hair = computeMask(fields.z);
  const skin = (1 - top) * (1 - leggings) * (1 - hair);
  output.copy(PALETTE.skin);
  const x = Math.abs(rest.x) - eye.x;
  const y = rest.y - eye.y;
  if (rest.z > eye.z - 1 && y > -12) {
    const brow =
      computeLine(y - 1.9 + 0.085 * (x - 0.2) ** 2, 0.33 - 0.05 * x) *
      computeLine(x - 0.3, 2.7) *
      0.8;
    const lash = computeLine(y + 0.5 - 0.16 * x * x, 0.24) * computeLine(x - 0.1, 1.9);
    const lips =
      1 - smoothstep(Math.hypot(rest.x / 2.5, (rest.y - mouth.y + 0.15) / 1.05), 0.7, 1.1);
    output
      .lerp(PALETTE.lips, lips * 0.85)
      .lerp(PALETTE.hair, Math.min(1, Math.max(brow, lash) * 1.15));
  }
  output.lerp(PALETTE.leggings, leggings).multiplyScalar(1 - 0.3 * computeLine(fields.x, 0.4));
  output.lerp(PALETTE.top, top).multiplyScalar(1 - 0.24 * top * computeMask(1.1 - fields.x));
  output.lerp(PALETTE.hair, hair);
  const ambient = Math.min(light.x, 1) * (1 - 0.35 * (1 - normal.y) * Math.exp(-position.y / 14));
  const sky = ambient * (0.37 + 0.1 * normal.y);
  const key = 0.54 * light.y;
  const rim = (1 - Math.max(viewNormal.z, 0)) ** 3 * ambient * (1 - 0.6 * hair);
  const sheen = Math.max(viewNormal.dot(HALF_VECTOR), 0) ** 9 * light.y;
  output.r = output.r * (lerp(0.17, 0.24, skin) + 0.94 * sky + key) + 0.09 * rim + 0.026 * sheen;
  output.g = output.g * (lerp(0.17, 0.15, skin) + 0.98 * sky + key) + 0.11 * rim + 0.031 * sheen;
  output.b = output.b * (lerp(0.17, 0.12, skin) + 1.06 * sky + key) + 0.15 * rim + 0.042 * sheen;
}

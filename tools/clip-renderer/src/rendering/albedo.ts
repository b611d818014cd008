/** Procedural surface colours, defined over the rest mesh. Distances are in cm. */
import { type Color, MathUtils, type Vector3 } from 'three';
import { PALETTE } from './palette.ts';
import type { FaceLandmarks } from '../figure/head.ts';

const { smoothstep } = MathUtils;
const IRIS_RADIUS = 0.7;
const PUPIL_RADIUS = 0.27;
const HEM_WIDTH = 1.1;

/** Converts a signed outfit field to coverage. */
export function computeMask(field: number): number {
  return smoothstep(field, -0.07, 0.07);
}

/** Equivalent to `Math.hypot`, which V8 does not inline. */
function computeLength(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

function computeLine(offset: number, width: number): number {
  return 1 - smoothstep(Math.abs(offset), width * 0.4, width);
}

/** The rest mesh has closed eyes, so the lash line follows the margin of each eyelid as it opens. */
function applyFacialFeatures({ eye, mouth }: FaceLandmarks, rest: Vector3, output: Color): void {
  const x = Math.abs(rest.x) - eye.x;
  const y = rest.y - eye.y;
  if (rest.z < eye.z - 2 || y < -12) return;
  const cheek = 1 - smoothstep(computeLength(x - 1, y + 3.4), 0, 3);
  const brow =
    computeLine(y - 2.15 + 0.085 * (x - 0.1) * (x - 0.1), 0.33 - 0.05 * x) *
    computeLine(x - 0.3, 2.9);
  const lash = computeLine(y + 0.38 - 0.16 * x * x, 0.21 + 0.04 * x) * computeLine(x - 0.2, 2);
  const lips =
    1 - smoothstep(computeLength(rest.x / 2.5, (rest.y - mouth.y + 0.15) / 1.05), 0.7, 1.1);
  output
    .lerp(PALETTE.cheeks, 0.45 * cheek)
    .lerp(PALETTE.lips, 0.85 * lips)
    .lerp(PALETTE.hair, 0.88 * brow)
    .lerp(PALETTE.lashes, lash);
}

/** Strands are meridians around the axis that runs from the face to the bun. */
function computeStrandBrightness({ eye }: FaceLandmarks, rest: Vector3): number {
  const angle = Math.atan2(Math.abs(rest.x), 0.8 * (rest.y - eye.y) + 0.6 * (rest.z - eye.z));
  return 1 + 0.13 * Math.sin(angle * 53) + 0.14 * Math.sin(angle * 31) + 0.1 * Math.sin(angle * 13);
}

/** `fields` holds the top, leggings and hair fields. */
export function computeBodyAlbedo(
  landmarks: FaceLandmarks,
  rest: Vector3,
  fields: Vector3,
  output: Color,
): void {
  const top = computeMask(fields.x);
  output.copy(PALETTE.skin);
  applyFacialFeatures(landmarks, rest, output);
  output
    .lerp(PALETTE.leggings, computeMask(fields.y))
    .multiplyScalar(1 - 0.3 * computeLine(fields.x, 0.4));
  output.lerp(PALETTE.top, top).multiplyScalar(1 - 0.24 * top * computeMask(HEM_WIDTH - fields.x));
  const hair = smoothstep(fields.z, -0.45, 0.1);
  if (hair === 0) return;
  output
    .lerp(PALETTE.hair, hair)
    .multiplyScalar(MathUtils.lerp(1, computeStrandBrightness(landmarks, rest), hair));
}

export function computeEyeAlbedo({ eye }: FaceLandmarks, rest: Vector3, output: Color): void {
  const y = rest.y - eye.y;
  const radius = computeLength(Math.abs(rest.x) - eye.x, y);
  const eyelidShadow = 0.5 * smoothstep(y, 0, 0.6);
  output
    .copy(PALETTE.sclera)
    .lerp(PALETTE.iris, computeMask(IRIS_RADIUS - radius))
    .lerp(
      PALETTE.pupil,
      Math.max(
        computeMask(PUPIL_RADIUS - radius),
        0.6 * computeLine(radius - IRIS_RADIUS + 0.05, 0.1),
      ),
    )
    .multiplyScalar(1 - eyelidShadow);
}

/** Occlusion of the floor, stored on a grid that covers the mat and its margin. */
import { MathUtils } from 'three';
import type { Stage } from '../motion/clips.ts';

const { clamp, lerp } = MathUtils;
/** Distance beyond the mat at which the shadow has faded out, in cm. */
export const SHADOW_MARGIN = 18;
const CONTACT_RADIUS = 4;
const CONTACT_STRENGTH = 0.8;
const CONTACT_CELL_SIZE = 0.7;

export class FloorGrid {
  readonly values: Float32Array;
  /** World position of each cell. */
  readonly points: Float32Array;
  readonly columnCount: number;
  private readonly rowCount: number;
  private readonly cellSize: number;

  constructor(matHalfSize: Stage['matHalfSize'], cellSize: number) {
    this.cellSize = cellSize;
    this.columnCount = 2 * Math.ceil((matHalfSize.x + SHADOW_MARGIN) / cellSize);
    this.rowCount = 2 * Math.ceil((matHalfSize.z + SHADOW_MARGIN) / cellSize);
    this.values = new Float32Array(this.columnCount * this.rowCount);
    this.points = new Float32Array(this.values.length * 3);
    for (let index = 0; index < this.values.length; index++) {
      this.points[index * 3] = ((index % this.columnCount) - this.columnCount / 2) * cellSize;
      this.points[index * 3 + 2] =
        (Math.floor(index / this.columnCount) - this.rowCount / 2) * cellSize;
    }
  }

  getColumn(x: number): number {
    return clamp(x / this.cellSize + this.columnCount / 2, 0, this.columnCount - 2);
  }

  getRow(z: number): number {
    return clamp(z / this.cellSize + this.rowCount / 2, 0, this.rowCount - 2);
  }

  /** Bilinear interpolation at a world position. */
  sampleValue(x: number, z: number): number {
    const { values, columnCount } = this;
    const column = this.getColumn(x);
    const row = this.getRow(z);
    const index = Math.floor(row) * columnCount + Math.floor(column);
    const fraction = column - Math.floor(column);
    return lerp(
      lerp(values[index], values[index + 1], fraction),
      lerp(values[index + columnCount], values[index + columnCount + 1], fraction),
      row - Math.floor(row),
    );
  }

  blurValues(iterationCount: number): void {
    const { values } = this;
    for (let pass = 0; pass < iterationCount * 2; pass++) {
      const stride = pass % 2 === 0 ? 1 : this.columnCount;
      const source = values.slice();
      for (let index = stride; index < values.length - stride; index++) {
        values[index] = (source[index - stride] + source[index] + source[index + stride]) / 3;
      }
    }
  }
}

/** Returns the short-range occlusion that the shadow maps are too coarse to resolve. */
export function computeContactShadow(
  positions: Float32Array,
  matHalfSize: Stage['matHalfSize'],
): FloorGrid {
  const grid = new FloorGrid(matHalfSize, CONTACT_CELL_SIZE);
  const { values, points, columnCount } = grid;
  for (let offset = 0; offset < positions.length; offset += 3) {
    const height = Math.max(positions[offset + 1], 0);
    if (height > CONTACT_RADIUS) continue;
    const x = positions[offset];
    const z = positions[offset + 2];
    const firstColumn = Math.ceil(grid.getColumn(x - CONTACT_RADIUS));
    const lastColumn = grid.getColumn(x + CONTACT_RADIUS);
    const lastRow = grid.getRow(z + CONTACT_RADIUS);
    for (let row = Math.ceil(grid.getRow(z - CONTACT_RADIUS)); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const index = row * columnCount + column;
        const dx = points[index * 3] - x;
        const dz = points[index * 3 + 2] - z;
        const proximity = 1 - Math.sqrt(dx * dx + height * height + dz * dz) / CONTACT_RADIUS;
        if (proximity > 0)
          values[index] = Math.max(
            values[index],
            CONTACT_STRENGTH * proximity * proximity * proximity,
          );
      }
    }
  }
  grid.blurValues(1);
  return grid;
}

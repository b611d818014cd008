/** Depth-buffered triangle rasterization, shared by the shadow maps and the camera image. */
export const EMPTY_DEPTH = -1e4;

export type RasterTarget = {
  width: number;
  height: number;
  /** Larger values are nearer; `EMPTY_DEPTH` marks an uncovered sample. */
  depths: Float32Array;
  /** Offset into the index array of the nearest triangle; valid for covered samples only. */
  triangleOffsets: Uint32Array;
  /** Per row, the first covered column and the column after the last; other samples are empty. */
  rowStarts: Int32Array;
  rowEnds: Int32Array;
};

export function createRasterTarget(width: number, height: number): RasterTarget {
  return {
    width,
    height,
    depths: new Float32Array(width * height),
    triangleOffsets: new Uint32Array(width * height),
    rowStarts: new Int32Array(height),
    rowEnds: new Int32Array(height).fill(width),
  };
}

function clearTarget({ width, height, depths, rowStarts, rowEnds }: RasterTarget): void {
  for (let row = 0; row < height; row++)
    depths.fill(EMPTY_DEPTH, row * width + rowStarts[row], row * width + rowEnds[row]);
  rowStarts.fill(width);
  rowEnds.fill(0);
}

/** `projected` holds `[column, row, depth]` per vertex. Triangles with a negative signed area are culled. */
export function rasterizeTriangles(
  target: RasterTarget,
  projected: Float32Array,
  triangles: Uint32Array,
): void {
  const { width, height, depths, triangleOffsets, rowStarts, rowEnds } = target;
  clearTarget(target);
  for (let offset = 0; offset < triangles.length; offset += 3) {
    const a = triangles[offset] * 3;
    const b = triangles[offset + 1] * 3;
    const c = triangles[offset + 2] * 3;
    const ax = projected[a];
    const ay = projected[a + 1];
    const abX = projected[b] - ax;
    const abY = projected[b + 1] - ay;
    const acX = projected[c] - ax;
    const acY = projected[c + 1] - ay;
    const area = abX * acY - abY * acX;
    if (area <= 0) continue;
    // Bounds are computed on integers, for which Math.min and Math.max compile without NaN checks.
    const columnA = Math.ceil(ax) | 0;
    const columnB = Math.ceil(projected[b]) | 0;
    const columnC = Math.ceil(projected[c]) | 0;
    const minX = Math.max(0, Math.min(columnA, columnB, columnC));
    const maxX = Math.min(width, Math.max(columnA, columnB, columnC)) - 1;
    if (minX > maxX) continue;
    const rowA = Math.ceil(ay) | 0;
    const rowB = Math.ceil(projected[b + 1]) | 0;
    const rowC = Math.ceil(projected[c + 1]) | 0;
    const minY = Math.max(0, Math.min(rowA, rowB, rowC));
    const maxY = Math.min(height, Math.max(rowA, rowB, rowC)) - 1;
    const depthA = projected[a + 2];
    const slopeB = (projected[b + 2] - depthA) / area;
    const slopeC = (projected[c + 2] - depthA) / area;
    for (let y = minY; y <= maxY; y++) {
      if (minX < rowStarts[y]) rowStarts[y] = minX;
      if (maxX >= rowEnds[y]) rowEnds[y] = maxX + 1;
      for (let x = minX; x <= maxX; x++) {
        const weightB = (x - ax) * acY - (y - ay) * acX;
        const weightC = abX * (y - ay) - abY * (x - ax);
        if (weightB < 0 || weightC < 0 || weightB + weightC > area) continue;
        const depth = depthA + weightB * slopeB + weightC * slopeC;
        const sample = y * width + x;
        if (depth <= depths[sample]) continue;
        depths[sample] = depth;
        triangleOffsets[sample] = offset;
      }
    }
  }
}

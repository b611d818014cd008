/** Depth-buffered triangle rasterization, shared by the shadow maps and the camera image. */
export const EMPTY_DEPTH = -1e4;

export type RasterTarget = {
  width: number;
  height: number;
  /** Larger values are nearer; `EMPTY_DEPTH` marks an uncovered sample. */
  depths: Float32Array;
  /** Offset into the index array of the nearest triangle; valid for covered samples only. */
  triangleOffsets: Uint32Array;
};

export function createRasterTarget(width: number, height: number): RasterTarget {
  return {
    width,
    height,
    depths: new Float32Array(width * height),
    triangleOffsets: new Uint32Array(width * height),
  };
}

/** `projected` holds `[column, row, depth]` per vertex. Triangles with a negative signed area are culled. */
export function rasterizeTriangles(
  target: RasterTarget,
  projected: Float32Array,
  triangles: Uint32Array,
): void {
  const { width, height, depths, triangleOffsets } = target;
  depths.fill(EMPTY_DEPTH);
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
    const minX = Math.max(0, Math.ceil(ax + Math.min(0, abX, acX))) | 0;
    const maxX = Math.min(width - 1, Math.floor(ax + Math.max(0, abX, acX))) | 0;
    if (minX > maxX) continue;
    const minY = Math.max(0, Math.ceil(ay + Math.min(0, abY, acY))) | 0;
    const maxY = Math.min(height - 1, Math.floor(ay + Math.max(0, abY, acY))) | 0;
    const depthA = projected[a + 2];
    const slopeB = (projected[b + 2] - depthA) / area;
    const slopeC = (projected[c + 2] - depthA) / area;
    for (let y = minY; y <= maxY; y++) {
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

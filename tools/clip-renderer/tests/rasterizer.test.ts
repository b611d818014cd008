import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  EMPTY_DEPTH,
  createRasterTarget,
  rasterizeTriangles,
} from '../src/rendering/rasterizer.ts';

const SIZE = 8;
const INNER_SAMPLE = SIZE + 1;
const [FAR, NEAR] = [
  [0, 1, 2],
  [3, 4, 5],
];
const projected = new Float32Array(
  [1, 2].flatMap((depth) => [-2, -2, depth, 10, -2, depth, -2, 10, depth]),
);

function drawTriangles(indices: number[], target = createRasterTarget(SIZE, SIZE)) {
  rasterizeTriangles(target, projected, new Uint32Array(indices));
  return target;
}

test('a sample outside every triangle is empty', () => {
  assert.equal(drawTriangles(FAR).depths.at(-1), EMPTY_DEPTH);
});

test('the nearer triangle is kept in either drawing order', () => {
  assert.equal(drawTriangles([...NEAR, ...FAR]).triangleOffsets[INNER_SAMPLE], 0);
  assert.equal(drawTriangles([...FAR, ...NEAR]).triangleOffsets[INNER_SAMPLE], 3);
});

test('a back-facing triangle is culled', () => {
  assert.equal(drawTriangles(FAR.toReversed()).depths[INNER_SAMPLE], EMPTY_DEPTH);
});

test('a reused target keeps nothing from the previous image', () => {
  assert.ok(drawTriangles([], drawTriangles(NEAR)).depths.every((depth) => depth === EMPTY_DEPTH));
});

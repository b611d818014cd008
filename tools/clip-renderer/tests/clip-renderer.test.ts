import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadBody } from '../src/figure/body.ts';
import { createFigure } from '../src/figure/figure.ts';
import { createClips } from '../src/motion/clips.ts';
import { SEATED_SIDE_BEND } from '../src/poses/seated/spine-stretches.ts';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../src/rendering/camera.ts';
import { createClipRenderer } from '../src/rendering/clip-renderer.ts';

const BACKDROP = 0xeff6ff;
const MARGIN = 20;
const figure = createFigure(loadBody());
const renderFrame = createClipRenderer(figure, createClips(SEATED_SIDE_BEND)[1]);

function listForegroundPixels(frame: Buffer) {
  return Array.from({ length: FRAME_WIDTH * FRAME_HEIGHT }, (_, index) => index)
    .filter((index) => frame.readUIntBE(index * 3, 3) !== BACKDROP)
    .map((index) => ({ column: index % FRAME_WIDTH, row: Math.floor(index / FRAME_WIDTH) }));
}

test('a left side bend seen from the front reaches toward screen left', () => {
  const [topmostPixel] = listForegroundPixels(renderFrame(0));
  assert.ok(topmostPixel.column < FRAME_WIDTH / 3);
});

test('only the backdrop reaches the frame edge at both ends of the camera arc', () => {
  const pixels = [2.5, 7.5].flatMap((time) => listForegroundPixels(renderFrame(time)));
  const edgePixels = pixels.filter(
    ({ column, row }) => Math.min(column, row, FRAME_WIDTH - column, FRAME_HEIGHT - row) < MARGIN,
  );
  assert.equal(edgePixels.length, 0);
});

test('closing the eyes changes only a small part of the image', () => {
  const [, hold] = createClips({
    ...SEATED_SIDE_BEND,
    pose: { ...SEATED_SIDE_BEND.pose, eyes: 'closed' },
  });
  const closedFrame = createClipRenderer(figure, hold)(0);
  const changedCount = renderFrame(0).filter(
    (value, index) => Math.abs(value - closedFrame[index]) > 40,
  ).length;
  assert.ok(changedCount > 50 && changedCount < 2000, `${changedCount} channels changed`);
});

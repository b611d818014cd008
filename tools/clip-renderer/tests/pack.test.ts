import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { createClips } from '../src/motion/clips.ts';
import type { Pose } from '../src/motion/pose-format.ts';
import { writeAtomically } from '../src/pack/atomic-write.ts';
import { computeFingerprint } from '../src/pack/fingerprint.ts';
import { listVariants } from '../src/pack/paths.ts';
import { formatPosterModule } from '../src/pack/poster-module.ts';
import { EASY_SEAT } from '../src/poses/seated/cross-legged.ts';

const directory = await mkdtemp(join(tmpdir(), 'clip-renderer-'));
after(() => rm(directory, { recursive: true }));

const getFingerprint = (pose: Pose) => computeFingerprint(createClips({ ...EASY_SEAT, pose })[1]);

test('an unsided exercise has one variant named by its id', () => {
  assert.deepEqual(listVariants('seat', EASY_SEAT), [{ posterKey: 'seat', isFlipped: false }]);
});

test('the right variant of a sided exercise is the flipped one', () => {
  assert.deepEqual(listVariants('seat', { ...EASY_SEAT, sided: true }), [
    { posterKey: 'seat_left', isFlipped: false },
    { posterKey: 'seat_right', isFlipped: true },
  ]);
});

test('the poster module has a static require for each key', () => {
  assert.ok(formatPosterModule(['boat']).includes("boat: require('@/assets/posters/boat.webp'),"));
});

test('the fingerprint changes with the pose', () => {
  assert.notEqual(
    getFingerprint(EASY_SEAT.pose),
    getFingerprint({ ...EASY_SEAT.pose, neck: { yaw: 1 } }),
  );
});

test('the fingerprint does not depend on key order', () => {
  assert.equal(
    getFingerprint({ ...EASY_SEAT.pose, neck: { pitch: 1, yaw: 2 } }),
    getFingerprint({ ...EASY_SEAT.pose, neck: { yaw: 2, pitch: 1 } }),
  );
});

test('a failed write leaves the existing file unchanged', async () => {
  const path = join(directory, 'clip.mp4');
  await writeFile(path, 'complete');
  const writePartially = async (temporaryPath: string) => {
    await writeFile(temporaryPath, 'partial');
    throw new Error('encoder failed');
  };
  await assert.rejects(writeAtomically(path, writePartially), /encoder failed/);
  assert.equal(await readFile(path, 'utf8'), 'complete');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClips, listDistinctTimes, listFrameTimes, sampleClip } from '../src/motion/clips.ts';
import type { HoldExercise } from '../src/motion/exercise-format.ts';
import { interpolateValue, sampleKeyframes, sumDurations } from '../src/motion/timeline.ts';
import { CROSS_LEGGED } from '../src/poses/seated/cross-legged.ts';

const [start, middle, held] = [0, 10, 40].map((yaw) => ({ ...CROSS_LEGGED, neck: { yaw } }));
const exercise: HoldExercise = {
  motion: 'hold',
  view: 'front',
  entry: [
    { pose: start, duration: 1 },
    { pose: middle, duration: 2, waypoint: true },
  ],
  pose: held,
};
const [entry, hold] = createClips(exercise);

const getNeckYaw = (time: number) =>
  interpolateValue(sampleClip(entry, time).blend, (pose) => pose.neck?.yaw);

test('an entry loop reaches the held pose at its peak time', () => {
  assert.equal(getNeckYaw(entry.peakTime), 40);
});

test('an entry loop returns along the path by which it entered', () => {
  const duration = sumDurations(entry.keyframes);
  for (const elapsed of [0.3, 1, 2.2]) {
    assert.ok(Math.abs(getNeckYaw(0.5 + elapsed) - getNeckYaw(duration - elapsed)) < 1e-9);
  }
});

test('the pauses and the return movement of an entry loop reuse earlier frames', () => {
  assert.equal(listFrameTimes(entry, 24).length, 8.5 * 24);
  assert.equal(listDistinctTimes(entry, 24).length, 3 * 24 + 1);
});

test('a movement does not slow to a stop at a waypoint', () => {
  assert.ok(sampleKeyframes(exercise.entry, 1.02).fraction > 0.009);
});

test('a hold loop contains two breaths', () => {
  const breaths = [0, 2.5, 5, 7.5].map((time) =>
    interpolateValue(sampleClip(hold, time).blend, (pose) => pose.breath),
  );
  assert.deepEqual(breaths, [0, 1, 0, 1]);
});

test('a hold loop never shows the same frame twice in succession', () => {
  const times = listFrameTimes(hold, 24);
  assert.ok(times.every((time, index) => time !== times.at(index - 1)));
});

test('the camera of a hold loop ends where it started', () => {
  assert.ok(Math.abs(sampleClip(hold, sumDurations(hold.keyframes)).azimuthOffset) < 1e-9);
});

test('a sided side view is filmed from the left and is not mirrored', () => {
  const [{ stage }] = createClips({ ...exercise, view: 'side', sided: true });
  assert.ok(stage.camera.azimuth > 45);
  assert.equal(stage.isMirrored, false);
});

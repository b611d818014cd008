import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadBody } from '../src/figure/body.ts';
import { createClips } from '../src/motion/clips.ts';
import type { Pose } from '../src/motion/pose-format.ts';
import { CROSS_LEGGED, HAND_ON_KNEE } from '../src/poses/seated/cross-legged.ts';
import { createMeasurer } from '../src/validation/measurement.ts';
import { validateClip } from '../src/validation/validation.ts';

const measurePose = createMeasurer(loadBody());

function validatePose(overrides: Partial<Pose>) {
  const keyframes = [{ pose: { ...CROSS_LEGGED, ...overrides }, duration: 1 }];
  const [clip] = createClips({ motion: 'flow', view: 'front', keyframes, posterTime: 0 });
  return validateClip(clip, measurePose).join('\n');
}

test('a valid pose has no violations', () => {
  assert.equal(validatePose({}), '');
});

test('a pelvis below the mat is reported', () => {
  assert.match(validatePose({ position: [0, 2, -14] }), /floor penetration/);
});

test('a contact above the mat is reported', () => {
  assert.match(validatePose({ position: [0, 12, -14] }), /pelvis contact gap/);
});

test('a neck turned beyond its limit is reported', () => {
  assert.match(validatePose({ neck: { yaw: 120 } }), /neck\.yaw = 120\.0 is outside \[-80, 80\]/);
});

test('an unreachable target is reported', () => {
  assert.match(
    validatePose({ leftArm: { ...HAND_ON_KNEE, target: [90, 40] } }),
    /leftArm\.reachError/,
  );
});

test('a hand inside the thigh is reported', () => {
  assert.match(
    validatePose({ leftArm: { ...HAND_ON_KNEE, target: [27, 18, 13] } }),
    /leftHand self-intersection/,
  );
});

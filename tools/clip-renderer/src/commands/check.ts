import { loadBody } from '../figure/body.ts';
import { createClips } from '../motion/clips.ts';
import { EXERCISES } from '../poses/registry.ts';
import { createMeasurer } from '../validation/measurement.ts';
import { validateClip } from '../validation/validation.ts';

/** Prints each exercise's violations, and sets a failing exit code if there are any. */
export function checkExercises(ids: string[]): void {
  const measurePose = createMeasurer(loadBody());
  for (const id of ids) {
    const violations = createClips(EXERCISES[id]).flatMap((clip) =>
      validateClip(clip, measurePose),
    );
    console.log([`${id}: ${violations.length > 0 ? 'FAIL' : 'ok'}`, ...violations].join('\n  '));
    if (violations.length > 0) process.exitCode = 1;
  }
}

import { loadBody } from '../figure/body.ts';
import { createClips, sampleClip } from '../motion/clips.ts';
import { EXERCISES } from '../poses/registry.ts';
import { createMeasurer } from '../validation/measurement.ts';

function formatValues(values: Record<string, number>): string {
  return Object.entries(values)
    .map(([key, value]) => `${key}=${value.toFixed(1)}`)
    .join(' ');
}

/** Prints joint positions, joint angles and region heights at `times` of the entry or flow clip. */
export function inspectExercises(ids: string[], times?: number[]): void {
  const measurePose = createMeasurer(loadBody());
  for (const id of ids) {
    const [clip] = createClips(EXERCISES[id]);
    for (const time of times ?? [clip.peakTime]) {
      const { limbs, heights } = measurePose(sampleClip(clip, time).blend);
      console.log(`${id} ${clip.kind} ${time} s`);
      for (const { name, joints, metrics, clearance } of limbs) {
        const positions = joints.map((joint) => `[${joint.toArray().map(Math.round)}]`).join(' ');
        console.log(`  ${name} ${positions} ${formatValues({ ...metrics, clearance })}`);
      }
      console.log(`  heights ${formatValues(heights)}`);
    }
  }
}

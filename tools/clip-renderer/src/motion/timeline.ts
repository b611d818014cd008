/** Samples a keyframe sequence. */
import { MathUtils } from 'three';
import type { Keyframe } from './exercise-format.ts';
import type { Pose } from './pose-format.ts';

export type PoseBlend = { start: Pose; end: Pose; fraction: number };

export function sumDurations(keyframes: Keyframe[]): number {
  return keyframes.reduce((sum, { duration }) => sum + duration, 0);
}

/** Cubic Hermite curve from 0 to 1 with the given slopes at its ends. */
function easeProgress(progress: number, startSlope: number, endSlope: number): number {
  const remainder = 1 - progress;
  return (
    MathUtils.smoothstep(progress, 0, 1) +
    progress * remainder * (startSlope * remainder - endSlope * progress)
  );
}

/** Returns the blend at `time`; the last keyframe transitions to the first. */
export function sampleKeyframes(keyframes: Keyframe[], time: number): PoseBlend {
  let elapsed = time % sumDurations(keyframes);
  let index = 0;
  while (index < keyframes.length - 1 && elapsed >= keyframes[index].duration) {
    elapsed -= keyframes[index++].duration;
  }
  const start = keyframes[index];
  const end = keyframes[(index + 1) % keyframes.length];
  const fraction = easeProgress(
    elapsed / start.duration,
    start.waypoint ? 1 : 0,
    end.waypoint ? 1 : 0,
  );
  return { start: start.pose, end: end.pose, fraction };
}

export function interpolateValue(
  { start, end, fraction }: PoseBlend,
  selectValue: (pose: Pose) => number | undefined,
): number {
  return MathUtils.lerp(selectValue(start) ?? 0, selectValue(end) ?? 0, fraction);
}

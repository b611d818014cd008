/** Derives the video loops of an exercise. */
import type { CameraAngles, Exercise, HoldExercise, Keyframe } from './exercise-format.ts';
import type { Pose } from './pose-format.ts';
import { type PoseBlend, sampleKeyframes, sumDurations } from './timeline.ts';

const VIEWS = {
  front: { camera: { azimuth: 0, elevation: 11 }, matAxis: 'x' },
  side: { camera: { azimuth: 78, elevation: 13 }, matAxis: 'z' },
} as const;
const MAT_LENGTH = 183;
const MAT_WIDTH = 66;
const ENTRY_START_PAUSE = 0.5;
const ENTRY_END_PAUSE = 2;
const HOLD_BREATH_DURATION = 5;
/** Azimuth offset of the hold loop's camera to each side, in degrees. */
const HOLD_ARC_AMPLITUDE = 11;

export type Stage = {
  camera: CameraAngles;
  matHalfSize: { x: number; z: number };
  /** Whether the unsided or left clip is the horizontal flip of the camera image. */
  isMirrored: boolean;
};

export type Clip = {
  kind: 'entry' | 'hold' | 'flow';
  stage: Stage;
  keyframes: Keyframe[];
  arcAmplitude: number;
  /** Time of the most representative frame. */
  peakTime: number;
};

export type ClipSample = { blend: PoseBlend; azimuthOffset: number };

function createStage(exercise: Exercise): Stage {
  const defaults = VIEWS[exercise.view];
  const { matAxis = defaults.matAxis, matLength = MAT_LENGTH, matWidth = MAT_WIDTH } = exercise;
  const [x, z] = matAxis === 'x' ? [matLength, matWidth] : [matWidth, matLength];
  return {
    camera: { ...defaults.camera, ...exercise.camera },
    matHalfSize: { x: x / 2, z: z / 2 },
    isMirrored: exercise.view === 'front' || !isSided(exercise),
  };
}

function createInhaledPose({ pose, inhale }: HoldExercise): Pose {
  const isChestSupported = pose.contacts?.some((contact) => /shoulders|head/.test(contact));
  if (inhale || isChestSupported) return { ...pose, breath: 1, ...inhale };
  return {
    ...pose,
    breath: 1,
    thoracic: { ...pose.thoracic, pitch: (pose.thoracic?.pitch ?? 0) - 2.5 },
    shoulders: { ...pose.shoulders, elevation: (pose.shoulders?.elevation ?? 0) + 2.5 },
  };
}

function createEntryClip(exercise: HoldExercise): Clip {
  const { entry, pose } = exercise;
  const forward = [{ pose: entry[0].pose, duration: ENTRY_START_PAUSE }, ...entry];
  const reverse = entry
    .map(({ duration }, index) => ({ ...(entry[index + 1] ?? { pose }), duration }))
    .toReversed();
  const keyframes = [...forward, { pose, duration: ENTRY_END_PAUSE }, ...reverse];
  const peakTime = sumDurations(forward);
  return { kind: 'entry', stage: createStage(exercise), keyframes, arcAmplitude: 0, peakTime };
}

function createHoldClip(exercise: HoldExercise): Clip {
  const breath = [exercise.pose, createInhaledPose(exercise)].map((pose) => ({
    pose,
    duration: HOLD_BREATH_DURATION / 2,
  }));
  return {
    kind: 'hold',
    stage: createStage(exercise),
    keyframes: [...breath, ...breath],
    arcAmplitude: HOLD_ARC_AMPLITUDE,
    peakTime: 0,
  };
}

export function isSided(exercise: Exercise): boolean {
  return exercise.motion === 'hold' && exercise.sided === true;
}

/** Returns `[entry, hold]` or `[flow]`. The last clip provides the poster. */
export function createClips(exercise: Exercise): Clip[] {
  if (exercise.motion === 'hold') return [createEntryClip(exercise), createHoldClip(exercise)];
  const { keyframes, posterTime, arcAmplitude = 0 } = exercise;
  return [
    {
      kind: 'flow',
      stage: createStage(exercise),
      keyframes,
      arcAmplitude,
      peakTime: posterTime,
    },
  ];
}

export function sampleClip(clip: Clip, time: number): ClipSample {
  const phase = (2 * Math.PI * time) / sumDurations(clip.keyframes);
  return {
    blend: sampleKeyframes(clip.keyframes, time),
    azimuthOffset: clip.arcAmplitude * Math.sin(phase),
  };
}

/** Returns a string that is equal for samples that give the same image. */
function createSampleKey({ blend, azimuthOffset }: ClipSample, poses: Pose[]): string {
  const weights = poses.map(() => 0);
  weights[poses.indexOf(blend.start)] += 1 - blend.fraction;
  weights[poses.indexOf(blend.end)] += blend.fraction;
  return [...weights, azimuthOffset].map((value) => Math.round(value * 1e5)).join();
}

/**
 * Returns, for each frame of the loop, the earliest time that shows the same image. Pauses and
 * return movements therefore repeat earlier times.
 */
export function listFrameTimes(clip: Clip, frameRate: number): number[] {
  const poses = clip.keyframes.map(({ pose }) => pose);
  const timesByKey = new Map<string, number>();
  return Array.from(
    { length: Math.round(sumDurations(clip.keyframes) * frameRate) },
    (_, index) => {
      const key = createSampleKey(sampleClip(clip, index / frameRate), poses);
      const time = timesByKey.get(key) ?? index / frameRate;
      timesByKey.set(key, time);
      return time;
    },
  );
}

export function listDistinctTimes(clip: Clip, frameRate: number): number[] {
  return [...new Set(listFrameTimes(clip, frameRate))];
}

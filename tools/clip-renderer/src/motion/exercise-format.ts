/** Exercise data. Durations are in seconds. */
import type { Pose } from './pose-format.ts';

export type Keyframe = {
  pose: Pose;
  /** Transition time to the next pose. Repeat a pose to pause in it. */
  duration: number;
  /** The movement passes through this pose without stopping, as at the top of a step. */
  waypoint?: boolean;
};

/** Azimuth 0 is on the +z axis and 90 is on the figure's left. */
export type CameraAngles = { azimuth: number; elevation: number };

type Staging = {
  view: 'front' | 'side';
  /** Overrides the camera angles of `view`. */
  camera?: Partial<CameraAngles>;
  /** Long axis of the mat. Default: x for a front view and z for a side view. */
  matAxis?: 'x' | 'z';
  /** Default 183. A shorter mat gives a closer framing. */
  matLength?: number;
  /** Default 66. */
  matWidth?: number;
};

export type HoldExercise = Staging & {
  motion: 'hold';
  /** The poses describe the left step; the right step is its horizontal flip. */
  sided?: boolean;
  /** Starts at the initial pose; the last keyframe's transition ends at `pose`. */
  entry: Keyframe[];
  pose: Pose;
  /** Small overrides of `pose` at full inhalation, replacing the default chest and shoulder lift. */
  inhale?: Partial<Pose>;
};

export type FlowExercise = Staging & {
  motion: 'flow';
  /** One cycle; the last keyframe's transition ends at the first pose. */
  keyframes: Keyframe[];
  posterTime: number;
  /** Degrees by which the camera arcs to each side in one cycle. Default 0. */
  arcAmplitude?: number;
};

export type Exercise = HoldExercise | FlowExercise;

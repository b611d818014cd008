import type { Exercise } from '../../motion/exercise-format.ts';
import { type Pose, createArms } from '../../motion/pose-format.ts';

const seated: Pose = {
  position: [0, 7, -14],
  pelvis: { pitch: -6 },
  lumbar: { pitch: 8 },
  neck: {},
  ...createArms({
    target: [27, 25, 13],
    pole: [0.25, -0.5, -1],
    direction: [0.15, -0.08, 1],
    normal: 'down',
    curl: 22,
  }),
  leftLeg: {
    target: [-9, 22.5],
    pole: [1, 0.3, 0.5],
    direction: [-1, -0.1, 0.35],
    normal: [-0.2, 0.2, -1],
  },
  rightLeg: {
    target: [8, 8],
    pole: [-1, 0.3, 0.6],
    direction: [1, -0.1, 0.3],
    normal: [0.2, 0.2, -1],
  },
  contacts: ['pelvis'],
};

export const SEATED_EXERCISES: Record<string, Exercise> = {
  easy_seat: {
    motion: 'hold',
    view: 'front',
    matLength: 118,
    entry: [{ pose: seated, duration: 2.5 }],
    pose: { ...seated, eyes: 'closed' },
  },
};

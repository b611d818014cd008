import type { Exercise } from '../../motion/exercise-format.ts';
import { type Pose, createArms, createLegs } from '../../motion/pose-format.ts';

const bridge: Pose = {
  position: [0, 37, 3],
  pelvis: { pitch: -124 },
  lumbar: { pitch: 2 },
  thoracic: { pitch: -8 },
  neck: { pitch: 57 },
  shoulders: { protraction: -8 },
  ...createArms({
    target: [21, 20],
    flexion: 6,
    rootHeight: 7.3,
    pole: [0.6, -1, 0],
    direction: 'front',
    normal: 'down',
  }),
  ...createLegs({ target: [11, 43], pole: [0, 1, 1], direction: 'front', normal: 'down' }),
  contacts: ['shoulders', 'head'],
};

const bridgeEntry: Pose = {
  ...bridge,
  position: [0, 9.3, 14],
  pelvis: { pitch: -94 },
  lumbar: { pitch: 4 },
  thoracic: { pitch: -8 },
  neck: { pitch: 7 },
  ...createArms({ ...bridge.leftArm, rootHeight: 6.2 }),
  contacts: ['shoulders', 'head', 'pelvis'],
};

export const SUPINE_EXERCISES: Record<string, Exercise> = {
  bridge: {
    motion: 'hold',
    view: 'side',
    matLength: 160,
    entry: [{ pose: bridgeEntry, duration: 2.5 }],
    pose: bridge,
  },
};

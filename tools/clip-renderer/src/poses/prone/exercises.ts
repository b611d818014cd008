import type { Exercise } from '../../motion/exercise-format.ts';
import { type Pose, createArms, createLegs } from '../../motion/pose-format.ts';
import { POINTED_FOOT } from '../limb-presets.ts';

const cobra: Pose = {
  position: [0, 10, 19],
  pelvis: { pitch: 82 },
  lumbar: { pitch: -26 },
  thoracic: { pitch: -30 },
  neck: { pitch: -32 },
  shoulders: { elevation: -3, protraction: -8 },
  ...createArms({ target: [19, 51], pole: [0.1, 0, -1], direction: 'front', normal: 'down' }),
  ...createLegs({ ...POINTED_FOOT, target: [8, -63], flexion: 2, rootHeight: 10.2, pole: 'down' }),
  contacts: ['pelvis'],
};

const cobraEntry: Pose = {
  ...cobra,
  pelvis: { pitch: 88 },
  lumbar: { pitch: -8 },
  thoracic: { pitch: -10 },
  neck: { pitch: -8 },
  ...createArms({ ...cobra.leftArm, pole: [0.15, 0.6, -1] }),
};

export const PRONE_EXERCISES: Record<string, Exercise> = {
  cobra: {
    motion: 'hold',
    view: 'side',
    entry: [{ pose: cobraEntry, duration: 2.5 }],
    pose: cobra,
  },
};

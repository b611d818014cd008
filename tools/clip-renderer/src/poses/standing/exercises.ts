import type { Exercise } from '../../motion/exercise-format.ts';
import { type Pose, createArms } from '../../motion/pose-format.ts';

const warrior2: Pose = {
  position: [8, 56, 0],
  pelvis: { pitch: 2, roll: -3, yaw: 14 },
  lumbar: { roll: 3, yaw: -6 },
  thoracic: { pitch: -2, yaw: -7 },
  neck: { pitch: -3, yaw: 76 },
  shoulders: { elevation: -5 },
  ...createArms({ reach: 'left', pole: [0, -0.3, -1], direction: 'left', normal: 'down' }),
  leftLeg: { target: [59, -2], pole: [1, 1, 0], direction: 'left', normal: 'down' },
  rightLeg: {
    target: [-67, -4],
    flexion: 3,
    pole: [-0.1, 0.2, 1],
    direction: [0.15, 0, 1],
    normal: 'down',
  },
};

const warrior2Entry: Pose = {
  ...warrior2,
  position: [-4, 70, 0],
  neck: {},
  leftLeg: { ...warrior2.leftLeg, flexion: 8 },
};

const triangle: Pose = {
  position: [-12, 76, -2],
  pelvis: { roll: 52, yaw: 8 },
  lumbar: { pitch: 4, roll: 17, yaw: -4 },
  thoracic: { roll: 12, yaw: -6 },
  neck: { roll: -2, yaw: -48 },
  shoulders: { elevation: -4 },
  leftArm: {
    reach: [0.13, -1, 0.055],
    pole: [-0.1, 0, -1],
    direction: [0.4, -1, 0.05],
    normal: [-0.15, 0, -1],
    curl: 8,
  },
  rightArm: { reach: 'up', pole: [-1, 0, -0.6], direction: 'up', normal: 'front' },
  leftLeg: { target: [48, -2], flexion: 10, pole: [1, 1, 0], direction: 'left', normal: 'down' },
  rightLeg: {
    target: [-54, -4],
    flexion: 4,
    pole: 'front',
    direction: [0.25, 0, 1],
    normal: 'down',
  },
};

const triangleEntry: Pose = {
  ...triangle,
  position: [-3, 78, -2],
  pelvis: { yaw: 8 },
  lumbar: { yaw: -4 },
  thoracic: { yaw: -4 },
  neck: {},
  ...createArms(warrior2.leftArm),
};

const tree: Pose = {
  position: [1, 90, 0],
  pelvis: { roll: -2, yaw: 4 },
  lumbar: { roll: 2, yaw: -4 },
  ...createArms({
    target: [2.6, 118, 21],
    pole: [1, -0.7, -0.1],
    direction: [0, 1, 0.25],
    normal: 'right',
  }),
  leftLeg: {
    target: [7, 73, 5],
    pole: [1, 0, 0.45],
    direction: [-0.08, -1, 0.05],
    normal: 'right',
  },
  rightLeg: { target: [-2, -2], flexion: 4, pole: 'front', direction: 'front', normal: 'down' },
};

export const STANDING_EXERCISES: Record<string, Exercise> = {
  warrior_2: {
    motion: 'hold',
    view: 'front',
    sided: true,
    entry: [{ pose: warrior2Entry, duration: 2.5 }],
    pose: warrior2,
  },
  triangle: {
    motion: 'hold',
    view: 'front',
    sided: true,
    entry: [{ pose: triangleEntry, duration: 2.5 }],
    pose: triangle,
  },
  tree: {
    motion: 'hold',
    view: 'front',
    sided: true,
    entry: [{ pose: tree, duration: 2.5 }],
    pose: tree,
  },
};

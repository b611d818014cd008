import { CHILDS_POSE_EXERCISE } from './childs-pose.ts';
import { DOWNWARD_DOG_EXERCISE } from './downward-dog.ts';
import { GATE_EXERCISE } from './gate.ts';
import { BIRD_DOG_EXERCISE, CAT_COW_EXERCISE } from './hands-and-knees.ts';
import { HALF_SPLIT_EXERCISE, LOW_LUNGE_EXERCISE } from './lunges.ts';
import { KNEELING_SIDE_PLANK_EXERCISE, PLANK_EXERCISE } from './plank.ts';
import { PUPPY_EXERCISE } from './puppy.ts';
import type { Exercise } from '../../motion/exercise-format.ts';

export const KNEELING_EXERCISES: Record<string, Exercise> = {
  cat_cow: CAT_COW_EXERCISE,
  downward_dog: DOWNWARD_DOG_EXERCISE,
  plank: PLANK_EXERCISE,
  kneeling_side_plank: KNEELING_SIDE_PLANK_EXERCISE,
  low_lunge: LOW_LUNGE_EXERCISE,
  half_split: HALF_SPLIT_EXERCISE,
  bird_dog: BIRD_DOG_EXERCISE,
  gate: GATE_EXERCISE,
  childs_pose: CHILDS_POSE_EXERCISE,
  puppy: PUPPY_EXERCISE,
};

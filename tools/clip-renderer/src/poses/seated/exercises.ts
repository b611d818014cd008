import { BOAT, BUTTERFLY } from './bent-knees.ts';
import { BELLY_BREATHING, BOX_BREATHING, EQUAL_BREATHING, LONG_EXHALE } from './breathing.ts';
import { EASY_SEAT } from './cross-legged.ts';
import { HEAD_TO_KNEE, SEATED_FORWARD_FOLD, STAFF } from './long-sitting.ts';
import { NECK_RELEASE, SHOULDER_ROLLS, WRIST_RELEASE } from './mobility.ts';
import { SEATED_SIDE_BEND, SEATED_TWIST } from './spine-stretches.ts';
import type { Exercise } from '../../motion/exercise-format.ts';

export const SEATED_EXERCISES: Record<string, Exercise> = {
  easy_seat: EASY_SEAT,
  neck_release: NECK_RELEASE,
  shoulder_rolls: SHOULDER_ROLLS,
  wrist_release: WRIST_RELEASE,
  seated_side_bend: SEATED_SIDE_BEND,
  seated_twist: SEATED_TWIST,
  staff: STAFF,
  seated_forward_fold: SEATED_FORWARD_FOLD,
  head_to_knee: HEAD_TO_KNEE,
  boat: BOAT,
  butterfly: BUTTERFLY,
  belly_breathing: BELLY_BREATHING,
  equal_breathing: EQUAL_BREATHING,
  long_exhale: LONG_EXHALE,
  box_breathing: BOX_BREATHING,
};

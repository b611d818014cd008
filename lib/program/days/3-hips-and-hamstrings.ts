import type { DayPlan } from '@/lib/program/day-plan';

export const HIPS_AND_HAMSTRINGS_DAYS: DayPlan[] = [
  {
    index: 11,
    title: 'Room to Fold',
    level: 'easy',
    intention: 'Meet the first hint of a stretch, and wait there.',
    focus: 'Hamstrings',
    mainExerciseId: 'half_split',
    sections: {
      warmup: [
        ['constructive_rest', 60],
        ['pelvic_tilts', 36],
        ['knees_to_chest', 30],
        ['cat_cow', 48],
      ],
      pose: [
        ['downward_dog', 30],
        ['low_lunge', 35],
        ['half_split', 45],
        ['halfway_lift', 30],
        ['standing_forward_fold', 40],
        ['wide_legged_fold', 40],
      ],
      breathing: [['long_exhale', 80]],
      cooldown: [
        ['staff', 30],
        ['seated_forward_fold', 50],
        ['final_relaxation', 120],
      ],
    },
  },
  {
    index: 12,
    title: 'Open Hips',
    level: 'moderate',
    intention: 'Sink a little lower without forcing anything.',
    focus: 'Hips',
    mainExerciseId: 'garland',
    sections: {
      warmup: [
        ['childs_pose', 60],
        ['cat_cow', 48],
        ['low_lunge', 35],
        ['half_sun_salutation', 48],
      ],
      pose: [
        ['warrior_2', 40],
        ['goddess', 35],
        ['wide_legged_fold', 35],
        ['garland', 35],
      ],
      breathing: [['belly_breathing', 80]],
      cooldown: [
        ['butterfly', 55],
        ['figure_four', 45],
        ['happy_baby', 40],
        ['final_relaxation', 120],
      ],
    },
  },
  {
    index: 13,
    title: 'Long Lines',
    level: 'moderate',
    intention: 'Reach in every direction from a steady base.',
    focus: 'Legs and side body',
    mainExerciseId: 'triangle',
    sections: {
      warmup: [
        ['easy_seat', 60],
        ['seated_side_bend', 30],
        ['half_sun_salutation', 72],
      ],
      pose: [
        ['warrior_2', 35],
        ['reverse_warrior', 30],
        ['triangle', 40],
        ['wide_legged_fold', 40],
      ],
      breathing: [['equal_breathing', 80]],
      cooldown: [
        ['head_to_knee', 45],
        ['supine_twist', 35],
        ['final_relaxation', 120],
      ],
    },
  },
  {
    index: 14,
    title: 'Patient Folds',
    level: 'moderate',
    intention: 'Choose a long back over a deep fold.',
    focus: 'Hamstrings and calves',
    mainExerciseId: 'pyramid',
    sections: {
      warmup: [
        ['mountain', 60],
        ['arm_sweeps', 32],
        ['half_sun_salutation', 72],
      ],
      pose: [
        ['chair', 30],
        ['warrior_1', 35],
        ['pyramid', 40],
        ['triangle', 35],
        ['downward_dog', 35],
        ['half_split', 40],
        ['bridge', 35],
        ['constructive_rest', 30],
      ],
      breathing: [['long_exhale', 70]],
      cooldown: [
        ['seated_forward_fold', 55],
        ['final_relaxation', 120],
      ],
    },
  },
  {
    index: 15,
    title: 'Halfway Pause',
    level: 'easy',
    intention: 'Breathe into your sides and notice what has changed.',
    focus: 'Rest and release',
    mainExerciseId: 'gate',
    sections: {
      warmup: [
        ['easy_seat', 60],
        ['neck_release', 48],
        ['cat_cow', 56],
      ],
      pose: [
        ['gate', 35],
        ['puppy', 40],
        ['childs_pose', 45],
      ],
      breathing: [['long_exhale', 100]],
      cooldown: [
        ['butterfly', 55],
        ['supine_twist', 45],
        ['final_relaxation', 135],
      ],
    },
  },
];

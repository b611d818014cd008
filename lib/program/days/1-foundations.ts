import type { DayPlan } from '@/lib/program/day-plan';

export const FOUNDATIONS_DAYS: DayPlan[] = [
  {
    index: 1,
    title: 'First Breath',
    level: 'easy',
    intention: 'Arrive on your mat and notice how you feel.',
    focus: 'Neck and shoulders',
    mainExerciseId: 'easy_seat',
    sections: {
      warmup: [
        ['easy_seat', 60],
        ['neck_release', 48],
        ['shoulder_rolls', 32],
        ['cat_cow', 48],
      ],
      pose: [
        ['mountain', 40],
        ['standing_side_bend', 30],
      ],
      breathing: [['belly_breathing', 64]],
      cooldown: [
        ['knees_to_chest', 40],
        ['final_relaxation', 100],
      ],
    },
  },
  {
    index: 2,
    title: 'Wake the Spine',
    level: 'easy',
    intention: 'Let each breath move your back a little.',
    focus: 'Back',
    mainExerciseId: 'sphinx',
    sections: {
      warmup: [
        ['constructive_rest', 60],
        ['pelvic_tilts', 42],
        ['cat_cow', 48],
      ],
      pose: [
        ['bird_dog', 30],
        ['sphinx', 40],
        ['childs_pose', 45],
      ],
      breathing: [['belly_breathing', 64]],
      cooldown: [
        ['supine_twist', 40],
        ['final_relaxation', 100],
      ],
    },
  },
  {
    index: 3,
    title: 'Stand Tall',
    level: 'easy',
    intention: 'Find your feet and learn to fold from the hips.',
    focus: 'Posture',
    mainExerciseId: 'chair',
    sections: {
      warmup: [
        ['easy_seat', 60],
        ['shoulder_rolls', 32],
        ['arm_sweeps', 48],
      ],
      pose: [
        ['mountain', 35],
        ['chair', 30],
        ['halfway_lift', 30],
        ['standing_forward_fold', 30],
        ['chair', 30],
      ],
      breathing: [['equal_breathing', 70]],
      cooldown: [
        ['butterfly', 45],
        ['knees_to_chest', 40],
        ['final_relaxation', 100],
      ],
    },
  },
  {
    index: 4,
    title: 'Hands and Knees',
    level: 'easy',
    intention: 'Build your first Downward Dog, piece by piece.',
    focus: 'Wrists and shoulders',
    mainExerciseId: 'downward_dog',
    sections: {
      warmup: [
        ['easy_seat', 60],
        ['wrist_release', 36],
        ['cat_cow', 48],
      ],
      pose: [
        ['puppy', 35],
        ['downward_dog', 30],
        ['cobra', 30],
        ['childs_pose', 40],
        ['downward_dog', 30],
      ],
      breathing: [['equal_breathing', 70]],
      cooldown: [
        ['seated_twist', 35],
        ['knees_to_chest', 30],
        ['final_relaxation', 100],
      ],
    },
  },
  {
    index: 5,
    title: 'Soft Landing',
    level: 'easy',
    intention: 'Go slowly and let the out-breath do the work.',
    focus: 'Rest and release',
    mainExerciseId: 'seated_side_bend',
    sections: {
      warmup: [
        ['easy_seat', 60],
        ['neck_release', 36],
        ['seated_side_bend', 30],
        ['pelvic_tilts', 36],
      ],
      pose: [
        ['bridge', 30],
        ['constructive_rest', 30],
      ],
      breathing: [['long_exhale', 70]],
      cooldown: [
        ['butterfly', 50],
        ['final_relaxation', 120],
      ],
    },
  },
];

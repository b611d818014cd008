import type { DayPlan } from '@/lib/program/day-plan';

export const STANDING_STRONG_DAYS: DayPlan[] = [
  {
    index: 6,
    title: 'Root and Rise',
    level: 'easy',
    intention: 'Press down through your feet to reach higher.',
    focus: 'Legs and posture',
    mainExerciseId: 'warrior_1',
    sections: {
      warmup: [
        ['mountain', 60],
        ['arm_sweeps', 40],
        ['standing_side_bend', 30],
        ['half_sun_salutation', 72],
      ],
      pose: [
        ['chair', 30],
        ['warrior_1', 35],
        ['standing_forward_fold', 35],
      ],
      breathing: [['belly_breathing', 64]],
      cooldown: [
        ['figure_four', 40],
        ['final_relaxation', 110],
      ],
    },
  },
  {
    index: 7,
    title: 'Long Strides',
    level: 'easy',
    intention: 'Open the hips that sitting makes tight.',
    focus: 'Hips and thighs',
    mainExerciseId: 'low_lunge',
    sections: {
      warmup: [
        ['constructive_rest', 60],
        ['pelvic_tilts', 36],
        ['cat_cow', 48],
      ],
      pose: [
        ['low_lunge', 40],
        ['downward_dog', 30],
        ['mountain', 30],
        ['high_lunge', 30],
        ['childs_pose', 40],
      ],
      breathing: [['equal_breathing', 70]],
      cooldown: [
        ['supine_twist', 35],
        ['final_relaxation', 105],
      ],
    },
  },
  {
    index: 8,
    title: 'Steady Warriors',
    level: 'easy',
    intention: 'Build strong legs and a calm, level gaze.',
    focus: 'Legs and hips',
    mainExerciseId: 'warrior_2',
    sections: {
      warmup: [
        ['easy_seat', 60],
        ['cat_cow', 48],
      ],
      pose: [
        ['downward_dog', 30],
        ['warrior_1', 30],
        ['warrior_2', 35],
        ['reverse_warrior', 30],
        ['standing_forward_fold', 30],
      ],
      breathing: [['long_exhale', 80]],
      cooldown: [
        ['butterfly', 40],
        ['figure_four', 35],
        ['final_relaxation', 110],
      ],
    },
  },
  {
    index: 9,
    title: 'Wide and Grounded',
    level: 'easy',
    intention: 'Take up space and trust your legs.',
    focus: 'Inner thighs',
    mainExerciseId: 'goddess',
    sections: {
      warmup: [
        ['mountain', 60],
        ['arm_sweeps', 32],
        ['half_sun_salutation', 72],
      ],
      pose: [
        ['goddess', 30],
        ['warrior_2', 35],
        ['side_angle', 35],
        ['goddess', 30],
        ['wide_legged_fold', 40],
      ],
      breathing: [['equal_breathing', 70]],
      cooldown: [
        ['knees_to_chest', 35],
        ['supine_twist', 40],
        ['final_relaxation', 120],
      ],
    },
  },
  {
    index: 10,
    title: 'Quiet Legs',
    level: 'easy',
    intention: 'Stay close to the floor and let your legs recover.',
    focus: 'Rest and release',
    mainExerciseId: 'happy_baby',
    sections: {
      warmup: [
        ['easy_seat', 60],
        ['shoulder_rolls', 32],
        ['seated_twist', 30],
      ],
      pose: [
        ['staff', 35],
        ['sphinx', 45],
        ['childs_pose', 50],
      ],
      breathing: [['belly_breathing', 80]],
      cooldown: [
        ['figure_four', 40],
        ['happy_baby', 40],
        ['final_relaxation', 120],
      ],
    },
  },
];

import { type Exercise, MET } from '@/lib/program/exercise';

export const STANDING_WARM_UPS: Exercise[] = [
  {
    id: 'arm_sweeps',
    kind: 'warmup',
    name: 'Arm Sweeps',
    sanskritName: 'Urdhva Hastasana',
    bodyAreas: ['Shoulders', 'Chest', 'Arms'],
    position: 'standing',
    motion: {
      type: 'flow',
      cycleSec: 8,
      phases: [
        { durationSec: 4, cue: 'Inhale, up', label: 'Arms up' },
        { durationSec: 4, cue: 'Exhale, down', label: 'Arms down' },
      ],
    },
    met: MET.hatha,
    instruction:
      'Stand tall. Inhale to sweep your arms out and overhead. Exhale to float them down.',
    gentleInstruction:
      'Stand tall, elbows soft. Inhale to lift your arms out to shoulder height. Exhale to float them down.',
    howTo: [
      'Stand with your feet hip-width apart and your arms by your sides.',
      'Breathe in and sweep your arms out and overhead, keeping your ribs soft.',
      'Breathe out and lower them just as slowly.',
    ],
    easierOption: 'Lift your arms only to shoulder height, standing or sitting on a chair.',
    caution: 'Stop below the height at which a shoulder pinches.',
  },
  {
    id: 'standing_side_bend',
    kind: 'warmup',
    name: 'Standing Side Bend',
    sanskritName: 'Parsva Tadasana',
    bodyAreas: ['Back', 'Shoulders'],
    position: 'standing',
    motion: { type: 'hold', isSided: true },
    met: MET.hatha,
    instruction:
      'Feet hip-width apart, left hand on your hip. Reach your right arm overhead and lean to the left.',
    gentleInstruction:
      'Feet hip-width apart, both hands on your hips. Grow tall, then lean a little to the left and breathe.',
    howTo: [
      'Stand with your feet hip-width apart and one hand on your hip.',
      'Reach the other arm overhead and lean towards the lower hand.',
      'Press into both feet and keep your chest facing forward.',
    ],
    easierOption: 'Keep both hands on your hips, or one on a chair back, and lean only a little.',
    caution: 'Lean sideways, not backwards. Lower the top arm if your shoulder hurts.',
  },
];

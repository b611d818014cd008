import { type Exercise, MET } from '@/lib/program/exercise';
import type { Phase } from '@/lib/program/types';

const OPENING_PHASES: Phase[] = [
  { durationSec: 4, cue: 'Inhale, reach up', label: 'Reach up' },
  { durationSec: 4, cue: 'Exhale, fold forward', label: 'Fold' },
  { durationSec: 4, cue: 'Halfway up, flat back', label: 'Lift halfway' },
];

const FLOOR_PHASES: Phase[] = [
  { durationSec: 8, cue: 'Hands down, step back to Plank', label: 'Plank' },
  { durationSec: 6, cue: 'Knees down, lower to your belly', label: 'Lower down' },
  { durationSec: 4, cue: 'Inhale, lift your chest', label: 'Cobra' },
  {
    durationSec: 14,
    cue: 'Hands and knees, then lift your hips to Downward Dog. Stay and breathe',
    label: 'Downward Dog',
  },
  { durationSec: 8, cue: 'Step your feet to your hands, and fold', label: 'Step forward' },
];

const GENTLE_FLOOR_PHASES: Phase[] = [
  { durationSec: 8, cue: 'Hands down, step back on to your knees', label: 'Knees down' },
  { durationSec: 6, cue: 'Lower slowly to your belly', label: 'Lower down' },
  { durationSec: 4, cue: 'Lift your chest slightly', label: 'Cobra' },
  {
    durationSec: 14,
    cue: 'Press back to hands and knees. Stay there and breathe',
    label: 'All fours',
  },
  { durationSec: 8, cue: 'Step forward, one foot at a time, and fold', label: 'Step forward' },
];

const CLOSING_PHASES: Phase[] = [
  { durationSec: 4, cue: 'Stand and reach up', label: 'Rise' },
  { durationSec: 4, cue: 'Arms down', label: 'Arms down' },
];

// The voice skips phase cues while it speaks the instruction, so these instructions describe only
// the first two movements.
export const SALUTATIONS: Exercise[] = [
  {
    id: 'half_sun_salutation',
    kind: 'warmup',
    name: 'Half Sun Salutation',
    sanskritName: 'Ardha Surya Namaskar',
    bodyAreas: ['Hamstrings', 'Back', 'Shoulders'],
    position: 'standing',
    motion: {
      type: 'flow',
      cycleSec: 24,
      phases: [
        ...OPENING_PHASES,
        { durationSec: 4, cue: 'Exhale, fold again', label: 'Fold' },
        ...CLOSING_PHASES,
      ],
    },
    met: MET.vinyasa,
    instruction: 'Reach up, then fold forward.',
    gentleInstruction: 'Knees bent, reach up, then fold.',
    howTo: [
      'From Mountain, breathe in and reach up, then breathe out and fold forward.',
      'Breathe in and lift halfway with a flat back, then breathe out and fold again.',
      'Breathe in to rise and reach up, then breathe out and lower your arms.',
    ],
    easierOption: 'Keep your knees bent, and fold only as far as your thighs or a chair seat.',
    caution: 'With glaucoma, high blood pressure or dizziness, keep your head above your heart.',
  },
  {
    id: 'sun_salutation',
    kind: 'pose',
    name: 'Sun Salutation',
    sanskritName: 'Surya Namaskar',
    bodyAreas: ['Hamstrings', 'Core', 'Arms'],
    position: 'standing',
    positionCue: 'Stand at the front of your mat.',
    motion: {
      type: 'flow',
      cycleSec: 60,
      phases: [...OPENING_PHASES, ...FLOOR_PHASES, ...CLOSING_PHASES],
      gentlePhases: [...OPENING_PHASES, ...GENTLE_FLOOR_PHASES, ...CLOSING_PHASES],
    },
    met: MET.sunSalutation,
    instruction: 'Reach up, then fold forward.',
    gentleInstruction: 'Knees bent, reach up, then fold.',
    howTo: [
      'From the front of your mat, reach up, fold, lift halfway and step back to Plank.',
      'Lower your knees and belly, lift into a low Cobra, then press back to Downward Dog.',
      'Step forward into a fold, rise with your arms overhead and lower them.',
    ],
    easierOption:
      'Fold with bent knees, and stay on hands and knees in place of Plank and Downward Dog. A folded towel can pad your knees.',
    caution:
      'Skip this sequence if you are pregnant or have glaucoma, high blood pressure or sore wrists.',
  },
];

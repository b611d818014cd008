import { type Exercise, MET } from '@/lib/program/exercise';
import type { Phase } from '@/lib/program/types';

type BreathPattern = {
  inhaleSec: number;
  /** The pause after the inhale and again after the exhale. */
  holdSec: number;
  exhaleSec: number;
};

function buildBreathMotion({ inhaleSec, holdSec, exhaleSec }: BreathPattern): Exercise['motion'] {
  const phases: Phase[] = [
    { durationSec: inhaleSec, cue: 'In', label: 'Breathe in', lungVolume: 'full' },
    { durationSec: holdSec, cue: 'Hold', label: 'Hold', lungVolume: 'full' },
    { durationSec: exhaleSec, cue: 'Out', label: 'Breathe out', lungVolume: 'empty' },
    { durationSec: holdSec, cue: 'Hold', label: 'Hold', lungVolume: 'empty' },
  ];
  return {
    type: 'flow',
    cycleSec: inhaleSec + exhaleSec + 2 * holdSec,
    phases: phases.filter((phase) => phase.durationSec > 0),
  };
}

export const BREATHING_EXERCISES: Exercise[] = [
  {
    id: 'belly_breathing',
    kind: 'breathing',
    name: 'Belly Breathing',
    sanskritName: null,
    bodyAreas: ['Core', 'Chest'],
    position: 'seated',
    motion: buildBreathMotion({ inhaleSec: 4, holdSec: 0, exhaleSec: 4 }),
    met: MET.resting,
    instruction:
      'Sit cross-legged, hands on your belly. Breathe in for four and feel it swell. Breathe out for four.',
    gentleInstruction:
      'Sit on a cushion, hands on your belly, and feel it rise and fall. Take shorter breaths if you need to.',
    howTo: [
      'Sit tall and rest both hands on your belly.',
      'Breathe in through your nose for four seconds and feel your belly swell.',
      'Breathe out for four seconds and feel it soften.',
    ],
    easierOption: 'Sit on a cushion or a chair, and take shorter breaths if the count feels long.',
    caution: 'Never force the breath. If you feel light-headed, go back to breathing normally.',
  },
  {
    id: 'equal_breathing',
    kind: 'breathing',
    name: 'Equal Breathing',
    sanskritName: 'Sama Vritti',
    bodyAreas: ['Chest'],
    position: 'seated',
    motion: buildBreathMotion({ inhaleSec: 5, holdSec: 0, exhaleSec: 5 }),
    met: MET.resting,
    instruction:
      'Sit cross-legged, hands on your knees. Breathe in through your nose for five, and out for five.',
    gentleInstruction:
      'Sit on a cushion, hands on your knees. Breathe evenly in and out, and take an extra breath when you need one.',
    howTo: [
      'Sit tall with your hands on your knees.',
      'Breathe in smoothly through your nose for five seconds.',
      'Breathe out for five seconds, with no pause in between.',
    ],
    easierOption: 'Sit on a cushion or a chair, and take an extra breath whenever you need one.',
    caution: 'Shorten the count if you feel short of air, and stop if you feel dizzy.',
  },
  {
    id: 'long_exhale',
    kind: 'breathing',
    name: 'Long Exhale',
    sanskritName: 'Visama Vritti',
    bodyAreas: ['Chest', 'Core'],
    position: 'seated',
    motion: buildBreathMotion({ inhaleSec: 4, holdSec: 0, exhaleSec: 6 }),
    met: MET.resting,
    instruction:
      'Sit cross-legged, one hand on your chest, one on your belly. Breathe in for four, and out slowly for six.',
    gentleInstruction:
      'Sit on a cushion, a hand on your chest. Breathe in softly, then sigh out for only as long as feels easy.',
    howTo: [
      'Sit tall with one hand on your chest and one on your belly.',
      'Breathe in through your nose for four seconds.',
      'Breathe out slowly for six seconds and let your shoulders drop.',
    ],
    easierOption:
      'Sit on a cushion or against a wall, and sigh out for only as long as feels easy.',
    caution:
      'Do not squeeze out the last of the air. Breathe normally if you feel breathless or dizzy.',
  },
  {
    id: 'box_breathing',
    kind: 'breathing',
    name: 'Box Breathing',
    sanskritName: null,
    bodyAreas: ['Chest'],
    position: 'seated',
    motion: buildBreathMotion({ inhaleSec: 4, holdSec: 4, exhaleSec: 4 }),
    met: MET.resting,
    instruction:
      'Sit cross-legged, hands on your knees, palms up. Breathe in, hold, breathe out and hold, each for four.',
    gentleInstruction:
      'Sit on a cushion, palms up. Breathe in and out for four. When I say hold, pause only if it feels easy.',
    howTo: [
      'Sit tall with your hands on your knees, palms up.',
      'Breathe in for four seconds, then pause for four with a relaxed throat.',
      'Breathe out for four seconds, then pause for four again.',
    ],
    easierOption: 'Sit on a cushion or a chair, and shorten the pauses or leave them out.',
    caution:
      'Leave out the pauses if you are pregnant, feel anxious, or have high blood pressure or a heart or lung condition.',
  },
];

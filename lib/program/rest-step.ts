import { type BodyPosition, type Exercise, MET } from '@/lib/program/exercise';
import { getEntryVideoKey } from '@/lib/program/media-keys';
import { formatNameWithSide } from '@/lib/program/sides';
import type { Intensity, Side, Step } from '@/lib/program/types';

const REST_SEC = 10;
const POSITION_CHANGE_REST_SEC = 15;
const EXTRA_REST_SEC: Record<Intensity, number> = { gentle: 5, standard: 0, strong: 0 };

const POSITION_CUES: Record<BodyPosition, string> = {
  standing: 'Come to standing.',
  kneeling: 'Come to hands and knees.',
  seated: 'Come to sitting.',
  prone: 'Lie on your belly.',
  supine: 'Lie on your back.',
};

/** Rolling to one side first spares the neck and lower back. */
const POSITION_CUES_FROM_SUPINE: Record<BodyPosition, string> = {
  ...POSITION_CUES,
  standing: 'Roll to one side and stand slowly.',
  kneeling: 'Roll over to hands and knees.',
  seated: 'Roll to one side and sit up.',
};

export function buildRestStep(
  previous: Exercise,
  next: Exercise,
  nextSide: Side | null,
  intensity: Intensity,
): Omit<Step, 'id'> {
  const positionCue = getPositionCue(previous, next);
  const cue = positionCue ?? previous.exitCue;
  const announcement = `Next: ${formatNameWithSide(next.name, nextSide)}.`;

  return {
    kind: 'rest',
    name: 'Rest',
    instruction: cue ? `${cue} ${announcement}` : announcement,
    durationSec: (positionCue ? POSITION_CHANGE_REST_SEC : REST_SEC) + EXTRA_REST_SEC[intensity],
    videoKey: getEntryVideoKey(next, nextSide),
    met: MET.resting,
    exerciseId: null,
    side: null,
    phases: [],
  };
}

function getPositionCue(previous: Exercise, next: Exercise): string | null {
  if (next.positionCue) return next.positionCue;
  if (previous.position === next.position) return null;
  const cues = previous.position === 'supine' ? POSITION_CUES_FROM_SUPINE : POSITION_CUES;
  return cues[next.position];
}

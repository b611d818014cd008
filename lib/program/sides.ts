import type { Exercise } from '@/lib/program/exercise';
import type { Side } from '@/lib/program/types';

const MIRRORED_WORDS: Record<string, string> = {
  left: 'right',
  right: 'left',
  Left: 'Right',
  Right: 'Left',
};

/** Returns the side of each step that `exercise` expands to, in the order of practice. */
export function listSides({ motion }: Exercise): [Side, Side] | [null] {
  return motion.type === 'hold' && motion.isSided ? ['left', 'right'] : [null];
}

export function mirrorInstruction(instruction: string): string {
  return instruction.replace(/\b(left|right)\b/gi, (word) => MIRRORED_WORDS[word] ?? word);
}

export function formatNameWithSide(name: string, side: Side | null): string {
  return side ? `${name}, ${side} side` : name;
}

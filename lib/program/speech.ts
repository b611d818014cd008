import { formatNameWithSide } from '@/lib/program/sides';
import type { Step } from '@/lib/program/types';

const WORDS_PER_MINUTE = 150;

/** Returns what the voice says when `step` starts. */
export function getStepUtterance(step: Step): string {
  return spellOutNumerals(`${formatNameWithSide(step.name, step.side)}. ${step.instruction}`);
}

/** Counts each part of a hyphenated word, because "Head-to-Knee" takes as long as three words. */
export function estimateSpeechSec(text: string, speechRate: number): number {
  const wordCount = text.match(/[^\s-]+/g)?.length ?? 0;
  return (wordCount * 60) / (WORDS_PER_MINUTE * speechRate);
}

/** Speech engines read a Roman numeral as letters or as an ordinal. */
function spellOutNumerals(text: string): string {
  return text
    .replace(/Warrior III\b/g, 'Warrior Three')
    .replace(/Warrior II\b/g, 'Warrior Two')
    .replace(/Warrior I\b/g, 'Warrior One');
}

import type { ExerciseKind, Step } from '@/lib/program/types';

export type Section = {
  kind: ExerciseKind;
  /** The index of the section's first step among the day's steps. */
  startIndex: number;
  steps: Step[];
  durationSec: number;
};

export function sumDurationSec(items: { durationSec: number }[]): number {
  return items.reduce((totalSec, item) => totalSec + item.durationSec, 0);
}

/**
 * Splits `steps` into runs of one kind. A rest belongs to the section before it, or to the
 * warm-up if it is the first step.
 */
export function groupSections(steps: Step[]): Section[] {
  const sections: Section[] = [];
  steps.forEach((step, index) => {
    const section = sections.at(-1);
    const kind = step.kind === 'rest' ? (section?.kind ?? 'warmup') : step.kind;
    if (section?.kind === kind) {
      section.steps.push(step);
      section.durationSec += step.durationSec;
    } else {
      sections.push({ kind, startIndex: index, steps: [step], durationSec: step.durationSec });
    }
  });
  return sections;
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StepRow, type StepTag } from '@/components/program/step-row';
import { Section } from '@/components/ui/section';
import { KIND_LABELS } from '@/constants/labels';
import { formatDuration } from '@/lib/format';
import { getNewExerciseIds } from '@/lib/program/program';
import { groupSections } from '@/lib/program/sections';
import type { Day } from '@/lib/program/types';

type Props = {
  day: Day;
  /** Null unless the day is in progress. */
  resumeStepIndex: number | null;
  onOpenGuide: (exerciseId: string) => void;
};

export function StepList({ day, resumeStepIndex, onOpenGuide }: Props): ReactNode {
  const newExerciseIds = new Set<string | null>(getNewExerciseIds(day.index));

  function getTag(stepIndex: number): StepTag | null {
    if (stepIndex === resumeStepIndex) return 'resume';
    if (resumeStepIndex !== null && stepIndex < resumeStepIndex) return 'done';
    const { exerciseId, side } = day.steps[stepIndex];
    return newExerciseIds.has(exerciseId) && side !== 'right' ? 'new' : null;
  }

  return groupSections(day.steps).map(({ kind, startIndex, steps, durationSec }) => (
    <Section key={startIndex} title={KIND_LABELS[kind]} detail={formatDuration(durationSec)}>
      <View>
        {steps.map((step, offset) => (
          <StepRow
            key={step.id}
            step={step}
            tag={getTag(startIndex + offset)}
            onOpenGuide={onOpenGuide}
          />
        ))}
      </View>
    </Section>
  ));
}

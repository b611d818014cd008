import type { ReactNode } from 'react';
import { DayOverview } from '@/components/program/day-overview';
import { IntensitySelector } from '@/components/program/intensity-selector';
import { StepList } from '@/components/program/step-list';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useDay } from '@/hooks/use-day';
import { useProgress } from '@/hooks/use-runtime';
import { getResumeStepIndex } from '@/lib/progress/cycle';
import type { StackScreenProps } from '@/navigation/types';

const START_LABELS = { pending: 'Start', in_progress: 'Resume', completed: 'Start again' };

export function DayDetailScreen({ navigation, route }: StackScreenProps<'DayDetail'>): ReactNode {
  const { dayIndex } = route.params;
  const day = useDay(dayIndex);
  const dayProgress = useProgress((state) => state.progress.days[dayIndex - 1]);
  const { state } = dayProgress;
  return (
    <Screen
      bar="header"
      footer={
        <Button
          icon="play"
          label={START_LABELS[state]}
          onPress={() => navigation.navigate('Player', { dayIndex })}
        />
      }
    >
      <DayOverview day={day} isCompleted={state === 'completed'} />
      <IntensitySelector />
      <StepList
        day={day}
        resumeStepIndex={
          state === 'in_progress' ? getResumeStepIndex(dayProgress, day.steps.length) : null
        }
        onOpenGuide={(exerciseId) => navigation.navigate('PoseGuide', { exerciseId })}
      />
    </Screen>
  );
}

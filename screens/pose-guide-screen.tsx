import type { ReactNode } from 'react';
import { GuidePoints } from '@/components/program/guide-points';
import { GuideVideo } from '@/components/program/guide-video';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { getExercise } from '@/lib/program/catalogue';
import { getGuideVideoKey } from '@/lib/program/media-keys';
import type { StackScreenProps } from '@/navigation/types';

export function PoseGuideScreen({ route }: StackScreenProps<'PoseGuide'>): ReactNode {
  const exercise = getExercise(route.params.exerciseId);
  return (
    <Screen bar="header">
      <GuideVideo videoKey={getGuideVideoKey(exercise)} />
      <ChipRow>
        {exercise.bodyAreas.map((bodyArea) => (
          <Chip key={bodyArea} label={bodyArea} />
        ))}
        {exercise.sanskritName && <Chip tone="neutral" label={exercise.sanskritName} />}
      </ChipRow>
      <Section title="How to do it">
        <GuidePoints points={exercise.howTo} />
      </Section>
      <Section title="Make it easier">
        <Text color="foregroundSecondary">{exercise.easierOption}</Text>
      </Section>
      <Section title="Take care">
        <Notice message={exercise.caution} />
      </Section>
    </Screen>
  );
}

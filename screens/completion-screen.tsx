import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactNode, useEffect } from 'react';
import { CompletionHeading } from '@/components/completion/completion-heading';
import { IntensitySuggestion } from '@/components/completion/intensity-suggestion';
import { NewAchievements } from '@/components/completion/new-achievements';
import { PracticeWeek } from '@/components/completion/practice-week';
import { Button } from '@/components/ui/button';
import { FigureCard } from '@/components/ui/figure-card';
import { Screen } from '@/components/ui/screen';
import { pluralizeNoun, roundToMinutes } from '@/lib/format';
import { DAY_COUNT } from '@/lib/program/types';
import type { StackScreenProps } from '@/navigation/types';

export function CompletionScreen({ navigation, route }: StackScreenProps<'Completion'>): ReactNode {
  const result = route.params;
  const isCycleComplete = result.dayIndex === DAY_COUNT;
  const minutes = roundToMinutes(result.activeSec);
  const calories = Math.round(result.calories);
  const returnHome = (): void => navigation.popTo('Tabs', { screen: 'Home' });

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
  }, []);

  const footer = (
    <>
      {isCycleComplete && <Button icon="refresh" label="Start new cycle" onPress={returnHome} />}
      <Button label="Done" variant={isCycleComplete ? 'plain' : 'filled'} onPress={returnHome} />
    </>
  );
  return (
    <Screen isCentered footer={footer}>
      <CompletionHeading
        isCompact={result.newAchievementIds.length > 1}
        title={`Day ${result.dayIndex} complete`}
        message={
          isCycleComplete ? 'Look how far you have come.' : 'Take a moment before you get up.'
        }
      />
      <FigureCard
        figures={[
          { value: minutes, label: pluralizeNoun(minutes, 'minute') },
          { value: calories, label: pluralizeNoun(calories, 'calorie') },
          { value: result.streak, label: 'day streak' },
        ]}
      />
      {!isCycleComplete && <PracticeWeek />}
      <NewAchievements ids={result.newAchievementIds} />
      {isCycleComplete && <IntensitySuggestion />}
    </Screen>
  );
}

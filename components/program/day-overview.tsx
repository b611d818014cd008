import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { LEVEL_LABELS } from '@/constants/labels';
import { SPACING } from '@/constants/theme';
import { useSettings } from '@/hooks/use-runtime';
import { formatDuration, formatInteger } from '@/lib/format';
import { sumDurationSec } from '@/lib/program/sections';
import type { Day } from '@/lib/program/types';
import { estimateCalories } from '@/lib/progress/calories';

type Props = { day: Day; isCompleted: boolean };

export function DayOverview({ day, isCompleted }: Props): ReactNode {
  const calories = estimateCalories(day.steps, useSettings().settings.weightKg);
  return (
    <View style={styles.overview}>
      <Text role="heading" variant="screenTitle">
        {day.title}
      </Text>
      <Text color="foregroundSecondary" style={styles.intention}>
        {day.intention}
      </Text>
      <ChipRow>
        <Chip icon="time-outline" label={formatDuration(sumDurationSec(day.steps))} />
        <Chip label={LEVEL_LABELS[day.level]} />
        <Chip tone="neutral" label={`About ${formatInteger(calories)} kcal`} />
        {isCompleted && <Chip tone="filled" icon="checkmark" label="Completed" />}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.xs },
  intention: { marginBottom: SPACING.xs },
});

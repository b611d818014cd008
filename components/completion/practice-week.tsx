import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useProgress, useToday } from '@/hooks/use-runtime';
import { createThemedStyles } from '@/hooks/use-theme';
import { getPractisedDates } from '@/lib/progress/streaks';
import { formatLocalDate, listWeekDates } from '@/lib/time/local-date';

/** Monday to Sunday, with a flame on each day that has a completed session. */
export function PracticeWeek(): ReactNode {
  const styles = useStyles();
  const weekDates = listWeekDates(useToday());
  const practisedDates = getPractisedDates(useProgress((state) => state.logs));
  const dayNames = weekDates
    .filter((date) => practisedDates.has(date))
    .map((date) => formatLocalDate(date, 'EEEE'));

  return (
    <Card
      accessible
      role="img"
      aria-label={`Practised this week: ${dayNames.join(', ')}`}
      style={styles.card}
    >
      {weekDates.map((date) => (
        <View key={date} style={styles.day}>
          <View style={[styles.circle, practisedDates.has(date) && styles.practised]}>
            {practisedDates.has(date) && <Icon name="flame" size={17} color="highlight" />}
          </View>
          <Text variant="small" color="foregroundTertiary" isConstrained>
            {formatLocalDate(date, 'EEE')}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.lg },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 33,
    height: 33,
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: colors.outline,
    backgroundColor: colors.track,
  },
  practised: { borderColor: colors.highlightContainer, backgroundColor: colors.highlightContainer },
}));

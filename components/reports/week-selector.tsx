import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { formatWeekRange, getWeekTitle } from '@/lib/reports/week-labels';
import { addCalendarDays, getWeekStart, type LocalDate } from '@/lib/time/local-date';

type Props = {
  weekStart: LocalDate;
  firstWeekStart: LocalDate;
  today: LocalDate;
  onChange: (weekStart: LocalDate) => void;
};

export function WeekSelector({ weekStart, firstWeekStart, today, onChange }: Props): ReactNode {
  return (
    <View style={styles.selector}>
      <IconButton
        variant="tonal"
        icon="chevron-back"
        label="Previous week"
        disabled={weekStart <= firstWeekStart}
        onPress={() => onChange(addCalendarDays(weekStart, -7))}
      />
      <View accessible aria-live="polite" style={styles.labels}>
        <Text variant="label" isCentered>
          {getWeekTitle(weekStart, today)}
        </Text>
        <Text variant="detail" color="foregroundTertiary" isCentered>
          {formatWeekRange(weekStart, today)}
        </Text>
      </View>
      <IconButton
        variant="tonal"
        icon="chevron-forward"
        label="Next week"
        disabled={weekStart >= getWeekStart(today)}
        onPress={() => onChange(addCalendarDays(weekStart, 7))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayMarker, type MarkerState } from '@/components/journey/day-marker';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';

const ENTRIES: { state: MarkerState; label: string }[] = [
  { state: 'completed', label: 'Completed' },
  { state: 'in_progress', label: 'In progress' },
  { state: 'locked', label: 'Pending' },
];

/** Hidden from screen readers, because each cell reads out its own state. */
export function JourneyLegend(): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {ENTRIES.map(({ state, label }) => (
        <View key={state} style={styles.entry}>
          <DayMarker state={state} size={18} fraction={0.6}>
            {state === 'completed' && <Icon name="checkmark" size={12} color="primaryForeground" />}
          </DayMarker>
          <Text variant="detail" color="foregroundTertiary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    marginTop: SPACING.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

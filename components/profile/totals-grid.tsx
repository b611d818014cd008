import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { type ColorName, SPACING } from '@/constants/theme';
import { useSettings } from '@/hooks/use-runtime';
import { formatCount, formatDuration, formatInteger } from '@/lib/format';
import type { Totals } from '@/lib/progress/logs';

type TileProps = { icon: IconName; color: ColorName; value: string; label: string };

function Tile({ icon, color, value, label }: TileProps): ReactNode {
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <Icon name={icon} color={color} />
      <Text variant="title" isConstrained style={styles.value}>
        {value}
      </Text>
      <Text variant="detail" color="foregroundTertiary">
        {label}
      </Text>
    </Card>
  );
}

type Props = { totals: Totals; streak: number };

export function TotalsGrid({ totals, streak }: Props): ReactNode {
  const { bestStreak, weightKg } = useSettings().settings;
  return (
    <View style={styles.grid}>
      <Tile
        icon="time"
        color="primaryText"
        label="Practice time"
        value={formatDuration(totals.activeSec)}
      />
      <Tile
        icon="flash"
        color="primaryText"
        label={weightKg === null ? 'Calories · estimate' : 'Calories'}
        value={formatInteger(totals.calories)}
      />
      <Tile
        icon="flame"
        color="highlight"
        label="Current streak"
        value={formatCount(streak, 'day')}
      />
      <Tile
        icon="trophy"
        color="highlight"
        label="Best streak"
        value={formatCount(bestStreak, 'day')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    paddingVertical: 14,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
  },
  value: { marginTop: 6 },
});

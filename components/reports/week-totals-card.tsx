import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureCard } from '@/components/ui/figure-card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatInteger, pluralizeNoun } from '@/lib/format';
import type { WeekTotals } from '@/lib/reports/week-report';

const FIGURES: { key: keyof WeekTotals; noun: string }[] = [
  { key: 'sessions', noun: 'session' },
  { key: 'minutes', noun: 'minute' },
  { key: 'calories', noun: 'calorie' },
];

function Change({ amount }: { amount: number }): ReactNode {
  if (amount === 0) {
    return (
      <Text variant="detailLabel" color="foregroundTertiary" isConstrained>
        Same
      </Text>
    );
  }
  const direction = amount > 0 ? 'up' : 'down';
  // A quieter week is never shown as an error.
  const color = amount > 0 ? 'positive' : 'foregroundTertiary';
  const amountText = formatInteger(Math.abs(amount));
  return (
    <View style={styles.change}>
      <Icon name={`arrow-${direction}`} size={13} color={color} />
      <Text
        aria-label={`${direction} ${amountText}`}
        variant="detailLabel"
        color={color}
        isConstrained
      >
        {amountText}
      </Text>
    </View>
  );
}

type Props = { totals: WeekTotals; change: WeekTotals | null };

export function WeekTotalsCard({ totals, change }: Props): ReactNode {
  const figures = FIGURES.map(({ key, noun }) => ({
    value: totals[key],
    label: pluralizeNoun(totals[key], noun),
    footer: change && <Change amount={change[key]} />,
  }));
  return (
    <View style={styles.totals}>
      <FigureCard figures={figures} />
      <Text variant="detail" color="foregroundTertiary" isCentered>
        {change ? 'Change against the week before' : 'Your first week on the mat'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: 6 },
  change: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

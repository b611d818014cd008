import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/use-content-width';
import { formatCount } from '@/lib/format';

const LARGE_GREETING_MIN_WIDTH = 320;

type Props = { cycleNumber: number; greeting: string; streak: number };

export function HomeHeader({ cycleNumber, greeting, streak }: Props): ReactNode {
  const greetingVariant = useContentWidth() < LARGE_GREETING_MIN_WIDTH ? 'title' : 'screenTitle';
  const streakLabel = formatCount(streak, 'day');
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="detailLabel" color="foregroundTertiary" isConstrained>
          Cycle {cycleNumber}
        </Text>
        <Text role="heading" variant={greetingVariant} maxFontSizeMultiplier={1.1}>
          {greeting}
        </Text>
      </View>
      <View accessible role="img" aria-label={`Streak: ${streakLabel}`}>
        {streak > 0 ? (
          <Chip
            isLarge
            tone="highlight"
            label={streakLabel}
            leading={<Icon name="flame" size={18} color="highlight" />}
          />
        ) : (
          <Chip isLarge tone="neutral" label={streakLabel} icon="flame-outline" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
});

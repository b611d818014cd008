import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Medal } from '@/components/achievements/medal';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { formatTimestamp } from '@/lib/format';
import type { Achievement } from '@/lib/progress/achievements';

type Props = { achievement: Achievement; onClose: () => void };

export function AchievementSheet({ achievement, onClose }: Props): ReactNode {
  const { id, title, rule, unlockedAt, value, target } = achievement;
  return (
    <Sheet title={title} onDismiss={onClose}>
      <View style={styles.row}>
        <Medal id={id} isUnlocked={unlockedAt !== null} size={84} />
        <View style={styles.details}>
          <Text color="foregroundSecondary">{rule}</Text>
          {!unlockedAt && <ProgressBar fraction={value / target} />}
          <Text variant="detailLabel" color={unlockedAt ? 'highlightText' : 'foregroundTertiary'}>
            {unlockedAt
              ? `Unlocked on ${formatTimestamp(unlockedAt)}`
              : `${value} of ${target} so far`}
          </Text>
        </View>
      </View>
      <Button label="Close" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, marginBottom: SPACING.sm },
  details: { flex: 1, gap: SPACING.sm },
});

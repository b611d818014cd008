import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AchievementSheet } from '@/components/achievements/achievement-sheet';
import { Medal } from '@/components/achievements/medal';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { formatTimestamp } from '@/lib/format';
import type { Achievement } from '@/lib/progress/achievements';

type Props = { achievements: Achievement[] };

export function AchievementGrid({ achievements }: Props): ReactNode {
  const [selected, setSelected] = useState<Achievement | null>(null);
  const unlockedCount = achievements.filter((achievement) => achievement.unlockedAt).length;
  return (
    <Section title="Achievements" detail={`${unlockedCount} of ${achievements.length}`}>
      <View style={styles.grid}>
        {achievements.map((achievement) => {
          const { id, title, unlockedAt, value, target } = achievement;
          const status = unlockedAt
            ? formatTimestamp(unlockedAt, 'd MMM')
            : `${value} of ${target}`;
          return (
            <Touchable
              key={id}
              aria-label={`${title}, ${unlockedAt ? 'unlocked' : 'locked'}, ${status}`}
              onPress={() => setSelected(achievement)}
              style={styles.cell}
            >
              <Medal id={id} isUnlocked={unlockedAt !== null} />
              <Text variant="small" isCentered isConstrained style={styles.title}>
                {title}
              </Text>
              <Text variant="small" color="foregroundTertiary" isCentered isConstrained>
                {status}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {selected && <AchievementSheet achievement={selected} onClose={() => setSelected(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginTop: SPACING.xs },
  cell: { width: '25%', alignItems: 'center' },
  title: { marginTop: SPACING.xs, paddingHorizontal: 2 },
});

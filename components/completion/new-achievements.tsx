import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Medal } from '@/components/achievements/medal';
import { Card } from '@/components/ui/card';
import { Entrance } from '@/components/ui/entrance';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { SPACING, TRANSITION_MS } from '@/constants/theme';
import { pluralizeNoun } from '@/lib/format';
import { ACHIEVEMENT_DEFINITIONS } from '@/lib/progress/achievements';
import type { AchievementId } from '@/lib/progress/schema';

type Props = { ids: AchievementId[] };

export function NewAchievements({ ids }: Props): ReactNode {
  if (ids.length === 0) return null;
  return (
    <Section title={pluralizeNoun(ids.length, 'New achievement')}>
      {ids.map((id, index) => (
        <Card key={id} accessible style={styles.card}>
          <Entrance movement="scale" delayMs={(index + 2) * TRANSITION_MS}>
            <Medal id={id} isUnlocked size={54} />
          </Entrance>
          <View style={styles.labels}>
            <Text variant="label">{ACHIEVEMENT_DEFINITIONS[id].title}</Text>
            <Text variant="detail" color="foregroundTertiary">
              {ACHIEVEMENT_DEFINITIONS[id].congratulation}
            </Text>
          </View>
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  labels: { flex: 1 },
});

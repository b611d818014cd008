import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Poster } from '@/components/media/poster';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { LEVEL_LABELS } from '@/constants/labels';
import { SPACING } from '@/constants/theme';
import { formatDuration } from '@/lib/format';
import { sumDurationSec } from '@/lib/program/sections';
import type { Day } from '@/lib/program/types';

type Props = {
  day: Day;
  /** The part of the day before its saved step; null unless the day is in progress. */
  resumeFraction: number | null;
  hasPractisedToday: boolean;
  onContinue: () => void;
};

export function NextDayCard({
  day,
  resumeFraction,
  hasPractisedToday,
  onContinue,
}: Props): ReactNode {
  const durationSec = sumDurationSec(day.steps);
  return (
    <Card>
      <Poster posterKey={day.posterKey} shape="custom" style={styles.poster} />
      <View style={styles.body}>
        <View>
          <Text variant="title">{day.title}</Text>
          <Text variant="detail" color="foregroundTertiary">
            {formatDuration(durationSec)} · {LEVEL_LABELS[day.level]} · {day.focus}
          </Text>
        </View>
        {resumeFraction !== null && (
          <View style={styles.status}>
            <ProgressBar fraction={resumeFraction} style={styles.progress} />
            <Text variant="detailLabel" color="primaryText">
              {formatDuration(durationSec * (1 - resumeFraction))} left
            </Text>
          </View>
        )}
        <Button icon="play" label={`Continue Day ${day.index}`} onPress={onContinue} />
        {hasPractisedToday && (
          <View style={styles.status}>
            <Icon name="checkmark-circle" size={18} color="positive" />
            <Text variant="detailLabel" color="positive" style={styles.statusText}>
              You’ve practised today
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  poster: { width: '100%', aspectRatio: 1.8 },
  body: { gap: SPACING.md, padding: SPACING.lg },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  statusText: { flexShrink: 1 },
  progress: { flex: 1 },
});

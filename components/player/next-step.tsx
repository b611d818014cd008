import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Poster } from '@/components/media/poster';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SIDE_LABELS } from '@/constants/labels';
import { SPACING } from '@/constants/theme';
import { usePlayback } from '@/hooks/use-player';
import { formatTimer } from '@/lib/format';
import { findExerciseStep } from '@/lib/player/selectors';
import { getPosterKey } from '@/lib/program/media-keys';
import type { Step } from '@/lib/program/types';

function describeNext(
  followingStep: Step,
  exerciseStep: Step | null,
): { caption: string; title: string } {
  if (!exerciseStep) return { caption: 'Last step', title: 'Nearly there' };
  const { name, side } = exerciseStep;
  return {
    caption: followingStep.kind === 'rest' ? 'Next, after a rest' : 'Next',
    title: side ? `${name} · ${SIDE_LABELS[side]}` : name,
  };
}

type Props = { isCompact: boolean };

export function NextStep({ isCompact }: Props): ReactNode {
  const steps = usePlayback((playback) => playback.steps);
  const nextIndex = usePlayback((playback) => playback.stepIndex + 1);
  const exerciseStep = findExerciseStep(steps, nextIndex);
  const { caption, title } = describeNext(steps[nextIndex], exerciseStep);

  if (isCompact) {
    return (
      <Text variant="detail" color="foregroundTertiary" isConstrained style={styles.margins}>
        {caption}:{' '}
        <Text variant="detailLabel" color="foregroundSecondary" isConstrained>
          {title}
        </Text>
      </Text>
    );
  }
  return (
    <Card accessible style={[styles.margins, styles.card]}>
      {exerciseStep?.videoKey ? (
        <Poster
          posterKey={getPosterKey(exerciseStep.videoKey)}
          shape="thumbnail"
          style={styles.thumbnail}
        />
      ) : (
        <View style={styles.thumbnail}>
          <Icon name="flag" size={24} color="primaryText" />
        </View>
      )}
      <View style={styles.labels}>
        <Text variant="detail" color="foregroundTertiary" isConstrained>
          {caption}
        </Text>
        <Text variant="label" numberOfLines={1} isConstrained>
          {title}
        </Text>
      </View>
      {exerciseStep && (
        <Text variant="notice" color="foregroundSecondary" isConstrained style={styles.duration}>
          {formatTimer(exerciseStep.durationSec)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  margins: { marginHorizontal: SPACING.screen },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 6,
    paddingRight: SPACING.md,
  },
  thumbnail: { alignItems: 'center', justifyContent: 'center', width: 60, height: 45 },
  labels: { flex: 1 },
  duration: { position: 'absolute', top: SPACING.sm, right: SPACING.md },
});

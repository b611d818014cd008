import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThumbnailCard } from '@/components/program/thumbnail-card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SIDE_LABELS } from '@/constants/labels';
import { type ColorName, SPACING } from '@/constants/theme';
import { describeDuration, formatTimer } from '@/lib/format';
import { getExercise } from '@/lib/program/catalogue';
import { getPosterKey, getStepVideoKey } from '@/lib/program/media-keys';
import { formatNameWithSide } from '@/lib/program/sides';
import type { Step } from '@/lib/program/types';

export type StepTag = 'done' | 'resume' | 'new';

const TAGS: Record<StepTag, { label: string; icon: IconName; color: ColorName }> = {
  done: { label: 'Done', icon: 'checkmark-circle', color: 'positive' },
  resume: { label: 'Resume here', icon: 'play-circle', color: 'primaryText' },
  new: { label: 'New today', icon: 'sparkles', color: 'highlightText' },
};

type Props = { step: Step; tag: StepTag | null; onOpenGuide: (exerciseId: string) => void };

export function StepRow({ step, tag, onOpenGuide }: Props): ReactNode {
  const description = `${formatNameWithSide(step.name, step.side)}, ${describeDuration(step.durationSec)}`;

  if (step.exerciseId === null) {
    return (
      <View accessible aria-label={description} style={styles.rest}>
        <Text variant="detail" color="foregroundTertiary">
          {step.name}
        </Text>
        <Text variant="detail" color="foregroundTertiary">
          {formatTimer(step.durationSec)}
        </Text>
      </View>
    );
  }

  const exercise = getExercise(step.exerciseId);
  return (
    <ThumbnailCard
      posterKey={getPosterKey(getStepVideoKey(exercise, step.side))}
      title={step.name}
      subtitle={step.side ? SIDE_LABELS[step.side] : exercise.sanskritName}
      accessibilityLabel={tag ? `${description}, ${TAGS[tag].label}` : description}
      isHighlighted={tag === 'resume'}
      tag={
        tag && (
          <View style={styles.tag}>
            <Icon name={TAGS[tag].icon} size={13} color={TAGS[tag].color} />
            <Text variant="small" color={TAGS[tag].color} isConstrained>
              {TAGS[tag].label}
            </Text>
          </View>
        )
      }
      trailing={
        <Text variant="label" color="foregroundSecondary" isConstrained>
          {formatTimer(step.durationSec)}
        </Text>
      }
      onPress={() => onOpenGuide(exercise.id)}
    />
  );
}

const styles = StyleSheet.create({
  // The padding aligns a rest with the title and the duration of the cards around it.
  rest: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: 93,
    paddingRight: 33,
    paddingVertical: 5,
  },
  tag: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

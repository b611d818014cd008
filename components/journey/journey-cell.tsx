import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DayMarker, type MarkerState } from '@/components/journey/day-marker';
import { CheckBadge } from '@/components/ui/check-badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type ColorName, MIN_TOUCH_TARGET, RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Point } from '@/lib/progress/journey-geometry';

const MILESTONE_INTERVAL = 10;
const BADGE_SIZE = 20;

const STATES: Record<MarkerState, { description: string; numberColor: ColorName }> = {
  completed: { description: 'completed', numberColor: 'primaryForeground' },
  in_progress: { description: 'in progress', numberColor: 'primaryText' },
  pending: { description: 'pending, open', numberColor: 'primaryText' },
  locked: { description: 'pending, locked', numberColor: 'foregroundTertiary' },
};

type Props = {
  dayIndex: number;
  state: MarkerState;
  resumeFraction: number;
  center: Point;
  size: number;
  onSelect: (dayIndex: number) => void;
};

export function JourneyCell({
  dayIndex,
  state,
  resumeFraction,
  center,
  size,
  onSelect,
}: Props): ReactNode {
  const styles = useStyles();
  const { description, numberColor } = STATES[state];
  const targetSize = Math.max(size, MIN_TOUCH_TARGET);
  const frame = {
    left: center.x - targetSize / 2,
    top: center.y - targetSize / 2,
    width: targetSize,
    height: targetSize,
  };
  return (
    <Touchable
      aria-label={`Day ${dayIndex}, ${description}`}
      onPress={() => onSelect(dayIndex)}
      style={[styles.cell, frame]}
    >
      <DayMarker state={state} size={size} fraction={resumeFraction}>
        <Text variant="label" color={numberColor} isConstrained>
          {dayIndex}
        </Text>
      </DayMarker>
      {state === 'completed' && (
        <View style={styles.badge}>
          <CheckBadge size={BADGE_SIZE} />
        </View>
      )}
      {state !== 'completed' && dayIndex % MILESTONE_INTERVAL === 0 && (
        <View style={[styles.badge, styles.milestone]}>
          <Icon name="trophy" size={10} color="highlightText" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', right: -4, bottom: -3 },
  milestone: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: colors.background,
    backgroundColor: colors.highlightContainer,
  },
}));

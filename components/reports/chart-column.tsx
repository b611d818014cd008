import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Entrance } from '@/components/ui/entrance';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FONT_FAMILIES, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles, useThemeColors } from '@/hooks/use-theme';
import { formatCount } from '@/lib/format';
import { type Bar, DAY_LABEL_HEIGHT } from '@/lib/reports/bar-geometry';
import { formatLocalDate, type LocalDate } from '@/lib/time/local-date';

const BAR_RADIUS = 7;

type Props = {
  date: LocalDate;
  bar: Bar;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
};

export function ChartColumn({ date, bar, isToday, isSelected, onPress }: Props): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();
  const { value, width, height } = bar;
  const dayName = formatLocalDate(date, isToday ? "'Today,' EEEE" : 'EEEE');
  return (
    <Touchable
      aria-label={`${dayName}, ${formatCount(value, 'minute')}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.column, isSelected && styles.selected]}
    >
      {value > 0 && (
        <Entrance movement="grow" testID="chart-bar" style={styles.bar}>
          <Text variant="small" isConstrained style={styles.emphasis}>
            {value}
          </Text>
          <Svg width={width} height={height}>
            <Rect
              width={width}
              height={height}
              rx={Math.min(BAR_RADIUS, height / 2)}
              fill={isToday ? colors.primaryText : colors.chartBar}
            />
          </Svg>
        </Entrance>
      )}
      <View style={styles.dayLabel}>
        <Text
          variant="small"
          color={isToday ? 'primaryText' : 'foregroundTertiary'}
          maxFontSizeMultiplier={1.15}
          style={isToday && styles.emphasis}
        >
          {formatLocalDate(date, 'EEE')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADII.thumbnail,
  },
  selected: {
    backgroundColor: colors.primaryContainer,
    boxShadow: `0 0 0 1px ${colors.primaryText}`,
  },
  bar: { alignItems: 'center', gap: SPACING.xs, transformOrigin: 'bottom' },
  dayLabel: { justifyContent: 'center', height: DAY_LABEL_HEIGHT },
  emphasis: { fontFamily: FONT_FAMILIES.extraBold },
}));

import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';
import { ChartColumn } from '@/components/reports/chart-column';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { FONT_FAMILIES, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/use-content-width';
import { useToday } from '@/hooks/use-runtime';
import { useThemeColors } from '@/hooks/use-theme';
import { roundToMinutes } from '@/lib/format';
import { calculateBarGeometry } from '@/lib/reports/bar-geometry';
import type { DayActivity } from '@/lib/reports/week-report';
import type { LocalDate } from '@/lib/time/local-date';

/** A fraction of the window's height. */
const PLOT_RATIO = 0.235;

type Props = {
  days: DayActivity[];
  selectedDate: LocalDate | null;
  onSelectDate: (date: LocalDate | null) => void;
};

export function MinutesChart({ days, selectedDate, onSelectDate }: Props): ReactNode {
  const colors = useThemeColors();
  const today = useToday();
  const width = useContentWidth() - 2 * SPACING.sm;
  const height = Math.round(useWindowDimensions().height * PLOT_RATIO);
  const minutes = days.map((day) => roundToMinutes(day.activeSec));
  const { bars, gridLines, plotLeft } = calculateBarGeometry(minutes, width, height);

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" style={styles.title}>
        Minutes per day
      </Text>
      <View style={styles.plot}>
        <Svg aria-hidden width={width} height={height}>
          {gridLines.map(({ value, y }) => (
            <G key={value}>
              <Line
                x1={plotLeft + 2}
                x2={width - SPACING.xs}
                y1={y}
                y2={y}
                stroke={colors.outline}
              />
              <SvgText
                x={plotLeft - SPACING.xs}
                y={y + 4}
                textAnchor="end"
                fontFamily={FONT_FAMILIES.medium}
                fontSize={12}
                fill={colors.foregroundTertiary}
              >
                {String(value)}
              </SvgText>
            </G>
          ))}
        </Svg>
        <View style={[styles.columns, { left: plotLeft }]}>
          {days.map(({ date }, index) => (
            <ChartColumn
              key={date}
              date={date}
              bar={bars[index]}
              isToday={date === today}
              isSelected={date === selectedDate}
              onPress={() => onSelectDate(date === selectedDate ? null : date)}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  title: { paddingHorizontal: SPACING.lg, marginBottom: SPACING.xs },
  plot: { alignSelf: 'center' },
  columns: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
});

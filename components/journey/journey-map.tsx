import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { JourneyCell } from '@/components/journey/journey-cell';
import { Text } from '@/components/ui/text';
import { useContentWidth } from '@/hooks/use-content-width';
import { useThemeColors } from '@/hooks/use-theme';
import { STAGE_TITLES } from '@/lib/program/program';
import { getNextDayIndex } from '@/lib/progress/cycle';
import { buildJourneyPath, calculateJourneyGeometry } from '@/lib/progress/journey-geometry';
import type { DayProgress } from '@/lib/progress/schema';

type Props = {
  days: DayProgress[];
  resumeFraction: number;
  onSelectDay: (dayIndex: number) => void;
};

export function JourneyMap({ days, resumeFraction, onSelectDay }: Props): ReactNode {
  const colors = useThemeColors();
  const geometry = calculateJourneyGeometry(useContentWidth());
  const nextDayIndex = getNextDayIndex(days);

  return (
    <View>
      <Svg width={geometry.width} height={geometry.height} fill="none" strokeWidth={4}>
        <Path d={buildJourneyPath(geometry, days.length)} stroke={colors.outline} />
        <Path d={buildJourneyPath(geometry, nextDayIndex)} stroke={colors.primary} />
      </Svg>
      {STAGE_TITLES.map((title, index) => (
        <View key={title} style={[styles.stageLabel, geometry.stageLabels[index]]}>
          <Text variant="detail" color="foregroundTertiary" isCentered isConstrained>
            {title}
          </Text>
        </View>
      ))}
      {days.map(({ dayIndex, state }, index) => (
        <JourneyCell
          key={dayIndex}
          dayIndex={dayIndex}
          state={dayIndex > nextDayIndex ? 'locked' : state}
          resumeFraction={state === 'in_progress' ? resumeFraction : 0}
          center={geometry.centers[index]}
          size={geometry.cellSize}
          onSelect={onSelectDay}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stageLabel: { position: 'absolute', left: 0, right: 0, justifyContent: 'center', paddingTop: 6 },
});

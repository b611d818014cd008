import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/theme';
import { usePlayback } from '@/hooks/use-player';
import { getDayPositionSec } from '@/lib/player/selectors';
import { groupSections, sumDurationSec } from '@/lib/program/sections';

type SectionProps = { startSec: number; durationSec: number };

function SectionProgress({ startSec, durationSec }: SectionProps): ReactNode {
  const elapsedSec = usePlayback((playback) =>
    Math.min(Math.max(getDayPositionSec(playback) - startSec, 0), durationSec),
  );
  return <ProgressBar fraction={elapsedSec / durationSec} style={{ flex: durationSec }} />;
}

/** One segment per section of the day, as wide as the section is long. */
export function DayProgressBar(): ReactNode {
  const steps = usePlayback((playback) => playback.steps);
  const stepNumber = usePlayback((playback) => playback.stepIndex + 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepNumber} of ${steps.length}`}
      style={styles.bar}
    >
      {groupSections(steps).map(({ startIndex, durationSec }) => (
        <SectionProgress
          key={startIndex}
          startSec={sumDurationSec(steps.slice(0, startIndex))}
          durationSec={durationSec}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.screen },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { RADII } from '@/constants/theme';
import { createThemedStyles, useThemeColors } from '@/hooks/use-theme';
import type { DayProgress } from '@/lib/progress/schema';

/** Keeps the arc of a day that has only just started visible. */
const MIN_ARC_FRACTION = 0.08;

export type MarkerState = DayProgress['state'] | 'locked';

type Props = { state: MarkerState; size: number; fraction: number; children?: ReactNode };

/** The circle of a day: filled, a partial arc, a ring, or grey. */
export function DayMarker({ state, size, fraction, children }: Props): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <View style={[styles.marker, styles[state], { width: size, height: size }]}>
      {state === 'in_progress' && (
        <CircularProgress
          size={size}
          width={Math.max(3, size / 10)}
          fill={Math.max(fraction, MIN_ARC_FRACTION) * 100}
          rotation={0}
          lineCap="round"
          tintColor={colors.primary}
          backgroundColor={colors.primaryOutline}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  completed: { backgroundColor: colors.primary },
  in_progress: { backgroundColor: colors.background },
  pending: {
    borderWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 4px ${colors.primaryOutline}`,
  },
  locked: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.track },
}));

import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = { fraction: number; style?: StyleProp<ViewStyle> };

/** Draws a `fraction` from 0 to 1. The caller states the value for screen readers. */
export function ProgressBar({ fraction, style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.primary },
}));

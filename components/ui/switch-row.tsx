import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { ListRow } from '@/components/ui/list-row';
import { Touchable } from '@/components/ui/touchable';
import { RADII, TRANSITION_MS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

type Props = { label: string; detail?: string; value: boolean; onChange: (value: boolean) => void };

/** The whole row is the switch, so its touch target is the row's size. */
export function SwitchRow({ label, detail, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const thumbStyle = {
    transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
    transitionProperty: 'transform' as const,
    transitionDuration: useReducedMotion() ? 0 : TRANSITION_MS,
  };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      onPress={() => onChange(!value)}
    >
      <ListRow
        label={label}
        detail={detail}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: colors.inactive,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryForeground,
  },
}));

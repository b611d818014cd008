import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { RADII } from '@/constants/theme';
import { usePlayback, usePlayerStore } from '@/hooks/use-player';
import { createThemedStyles } from '@/hooks/use-theme';

const SIZE = 26;
const LEVELS = { empty: 0.35, full: 1 };

type Props = {
  /** The lung volume to reach when the step's elapsed time is `endMs`. */
  lungVolume: keyof typeof LEVELS;
  endMs: number;
};

export function BreathCircle({ lungVolume, endMs }: Props): ReactNode {
  const styles = useStyles();
  const store = usePlayerStore();
  const isRunning = usePlayback((playback) => playback.status === 'running');
  const prefersReducedMotion = useReducedMotion();
  const level = useSharedValue(LEVELS.empty);

  useEffect(() => {
    if (!isRunning) return;
    level.set(
      withTiming(LEVELS[lungVolume], {
        duration: endMs - store.getState().playback.stepElapsedMs,
        easing: Easing.inOut(Easing.sin),
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => cancelAnimation(level);
  }, [endMs, isRunning, level, lungVolume, store]);

  const animatedStyle = useAnimatedStyle(() =>
    prefersReducedMotion ? { opacity: level.get() } : { transform: [{ scale: level.get() }] },
  );

  return (
    <View style={styles.outline}>
      <Animated.View style={[styles.circle, animatedStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: { marginLeft: -6, borderRadius: RADII.pill, backgroundColor: colors.primaryOutline },
  circle: {
    width: SIZE,
    height: SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryText,
  },
}));

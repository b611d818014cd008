import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { TRANSITION_MS } from '@/constants/theme';

type Props = ViewProps & {
  /** Accompanies the fade, unless the user prefers reduced motion. */
  movement?: 'none' | 'rise' | 'scale' | 'grow';
  delayMs?: number;
};

/** Fades its content in once, when it mounts. */
export function Entrance({ movement = 'none', delayMs = 0, style, ...props }: Props): ReactNode {
  const appliedMovement = useReducedMotion() ? 'none' : movement;
  const progress = useSharedValue(0);

  useEffect(() => {
    const fade = withTiming(1, { duration: TRANSITION_MS, reduceMotion: ReduceMotion.Never });
    progress.set(withDelay(delayMs, fade, ReduceMotion.Never));
  }, [delayMs, progress]);

  const animatedStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    const transforms = {
      none: [],
      rise: [{ translateY: 48 * (1 - fraction) }],
      scale: [{ scale: 0.6 + 0.4 * fraction }],
      grow: [{ scaleY: fraction }],
    };
    return { opacity: fraction, transform: transforms[appliedMovement] };
  });

  return <Animated.View style={[style, animatedStyle]} {...props} />;
}

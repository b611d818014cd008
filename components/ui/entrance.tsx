import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { TRANSITION_MS } from '@/constants/theme';

const KEYFRAMES = {
  none: css.keyframes({ from: { opacity: 0 } }),
  rise: css.keyframes({ from: { opacity: 0, transform: [{ translateY: 48 }] } }),
  scale: css.keyframes({ from: { opacity: 0, transform: [{ scale: 0.6 }] } }),
  grow: css.keyframes({ from: { opacity: 0, transform: [{ scaleY: 0.1 }] } }),
};

type Props = ViewProps & {
  /** Accompanies the fade, unless the user prefers reduced motion. */
  movement?: keyof typeof KEYFRAMES;
  delayMs?: number;
};

/**
 * Fades its content in once, when it mounts. It uses keyframes, because Reanimated 4.5.1 can revert
 * a shared-value style to its initial, invisible state if the app is backgrounded during the fade.
 */
export function Entrance({ movement = 'none', delayMs = 0, style, ...props }: Props): ReactNode {
  const animation = {
    animationName: KEYFRAMES[useReducedMotion() ? 'none' : movement],
    animationDuration: TRANSITION_MS,
    animationDelay: delayMs,
    animationFillMode: 'backwards',
  } as const;
  return <Animated.View style={[style, animation]} {...props} />;
}

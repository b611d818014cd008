import type { ReactNode } from 'react';
import { Easing, StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { Text } from '@/components/ui/text';
import { useIsInBackground } from '@/hooks/use-foreground';
import { usePlayback } from '@/hooks/use-player';
import { useThemeColors } from '@/hooks/use-theme';
import { describeDuration, formatTimer } from '@/lib/format';
import { getStepSecondsLeft } from '@/lib/player/selectors';

/** Fractions of the ring's diameter. */
const STROKE_RATIO = 0.075;
const SECONDS_FONT_RATIO = 0.475;
const MINUTES_FONT_RATIO = 0.31;

type Props = { size: number };

export function CountdownRing({ size }: Props): ReactNode {
  const colors = useThemeColors();
  const prefersReducedMotion = useReducedMotion();
  // In the background, iOS runs animation frames unthrottled and then kills the busy app.
  const isInBackground = useIsInBackground();
  const secondsLeft = usePlayback(getStepSecondsLeft);
  const durationSec = usePlayback((playback) => playback.stepDurationMs / 1000);
  const isPaused = usePlayback((playback) => playback.status === 'paused');

  // Sweeping for one second towards the next second's value makes the motion continuous.
  const sweepSec = isPaused || prefersReducedMotion || isInBackground ? 0 : 1;
  const showsMinutes = secondsLeft >= 60;
  const fontSize = Math.round(size * (showsMinutes ? MINUTES_FONT_RATIO : SECONDS_FONT_RATIO));

  return (
    <View
      accessible
      role="timer"
      aria-label={`${describeDuration(secondsLeft)} left`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <AnimatedCircularProgress
        size={size}
        width={size * STROKE_RATIO}
        prefill={100}
        fill={((secondsLeft - sweepSec) / durationSec) * 100}
        duration={sweepSec * 1000}
        easing={Easing.linear}
        rotation={0}
        lineCap="round"
        tintColor={isPaused ? colors.inactive : colors.primary}
        backgroundColor={colors.outline}
        style={StyleSheet.absoluteFill}
      />
      <Text
        variant="display"
        maxFontSizeMultiplier={1}
        style={[styles.digits, { fontSize, lineHeight: fontSize * 1.2 }]}
      >
        {showsMinutes ? formatTimer(secondsLeft) : secondsLeft}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  digits: { fontVariant: ['tabular-nums'], letterSpacing: -1.5 },
});

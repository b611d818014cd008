import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { Icon, type IconName } from '@/components/ui/icon';
import { useThemeColors } from '@/hooks/use-theme';
import type { AchievementId } from '@/lib/progress/schema';

const ICONS: Record<AchievementId, IconName> = {
  first_session: 'leaf',
  streak_3: 'flame',
  streak_7: 'bonfire',
  day_10: 'flag',
  day_20: 'ribbon',
  day_30: 'medal',
  minutes_300: 'hourglass',
  first_cycle: 'trophy',
};

type Props = { id: AchievementId; isUnlocked: boolean; size?: number };

export function Medal({ id, isUnlocked, size = 62 }: Props): ReactNode {
  const colors = useThemeColors();
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
            <Stop offset="0" stopColor={colors.highlightGlow} />
            <Stop offset="1" stopColor={colors.highlight} />
          </LinearGradient>
        </Defs>
        {isUnlocked ? (
          <Circle
            cx={50}
            cy={50}
            r={47}
            fill={`url(#${gradientId})`}
            stroke={colors.highlightContainer}
            strokeWidth={6}
          />
        ) : (
          <Circle
            cx={50}
            cy={50}
            r={45}
            fill={colors.track}
            stroke={colors.outline}
            strokeWidth={1.5}
          />
        )}
      </Svg>
      <View style={styles.icon}>
        <Icon
          name={ICONS[id]}
          size={size * 0.42}
          color={isUnlocked ? 'highlightForeground' : 'inactive'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});

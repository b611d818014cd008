import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayProgressBar } from '@/components/player/day-progress-bar';
import { PlayerButton } from '@/components/player/player-button';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { usePlayback, usePlayer } from '@/hooks/use-player';
import { formatTimer } from '@/lib/format';
import { getDaySecondsLeft } from '@/lib/player/selectors';

function DayTimeLeft(): ReactNode {
  const dayIndex = usePlayer((state) => state.day.index);
  const secondsLeft = usePlayback(getDaySecondsLeft);
  return (
    <Text variant="notice" color="foregroundTertiary" isConstrained style={styles.timeLeft}>
      Day {dayIndex} · {formatTimer(secondsLeft)} left
    </Text>
  );
}

type Props = { onExit: () => void };

export function PlayerHeader({ onExit }: Props): ReactNode {
  const isMuted = usePlayer((state) => state.isMuted);
  const toggleMute = usePlayer((state) => state.toggleMute);
  return (
    <View>
      <View style={styles.row}>
        <PlayerButton icon="close" label="Exit session" onPress={onExit} />
        <DayTimeLeft />
        <PlayerButton
          icon={isMuted ? 'volume-mute' : 'volume-high-outline'}
          label={isMuted ? 'Unmute voice' : 'Mute voice'}
          onPress={toggleMute}
        />
      </View>
      <DayProgressBar />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
  },
  timeLeft: { fontVariant: ['tabular-nums'] },
});

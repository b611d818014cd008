import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayerButton } from '@/components/player/player-button';
import { usePlayback, usePlayer } from '@/hooks/use-player';

type Props = { isCompact: boolean };

export function PlayerControls({ isCompact }: Props): ReactNode {
  const isPaused = usePlayback((playback) => playback.status === 'paused');
  const returnToPreviousStep = usePlayer((state) => state.returnToPreviousStep);
  const togglePause = usePlayer((state) => state.togglePause);
  const skipStep = usePlayer((state) => state.skipStep);
  const sideSize = isCompact ? 48 : 56;
  return (
    <View style={styles.controls}>
      <PlayerButton
        variant="tonal"
        size={sideSize}
        icon="play-skip-back"
        label="Previous step"
        onPress={returnToPreviousStep}
      />
      <PlayerButton
        variant="filled"
        size={isCompact ? 60 : 76}
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Resume' : 'Pause'}
        onPress={togglePause}
      />
      <PlayerButton
        variant="tonal"
        size={sideSize}
        icon="play-skip-forward"
        label="Skip step"
        onPress={skipStep}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 28 },
});

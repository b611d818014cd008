import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Entrance } from '@/components/ui/entrance';
import { useForeground } from '@/hooks/use-foreground';

type Props = {
  uri: string;
  isPlaying: boolean;
  /** For a clip that keeps time with the voice: where it should be whenever it starts playing. */
  getPositionSec?: () => number;
  onError: () => void;
};

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  // Even a muted player stops the user's music on iOS unless it mixes.
  player.audioMixingMode = 'mixWithOthers';
  player.keepScreenOnWhilePlaying = false;
}

function playFromPosition(player: VideoPlayer, positionSec: number | undefined): void {
  if (positionSec !== undefined) player.currentTime = positionSec;
  player.play();
}

export function LoopingVideo({ uri, isPlaying, getPositionSec, onError }: Props): ReactNode {
  const player = useVideoPlayer(uri, configurePlayer);
  const [hasLoaded, setHasLoaded] = useState(false);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') setHasLoaded(true);
    if (status === 'error') onError();
  });

  function applyPlayState(): void {
    if (isPlaying) playFromPosition(player, getPositionSec?.());
    else player.pause();
  }
  const handlePlayStateChange = useEffectEvent(applyPlayState);
  useEffect(() => handlePlayStateChange(), [player, hasLoaded, isPlaying]);
  // The system pauses video in the background and does not resume it.
  useForeground(applyPlayState);

  return (
    <Entrance style={styles.video}>
      <VideoView
        player={player}
        contentFit="contain"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        surfaceType="textureView"
        style={styles.video}
      />
    </Entrance>
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});

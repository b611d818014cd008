import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import Animated from 'react-native-reanimated';
import { TRANSITION_MS } from '@/constants/theme';
import { useForeground } from '@/hooks/use-foreground';
import { createThemedStyles } from '@/hooks/use-theme';

const FIRST_FRAME_TIMEOUT_MS = 1000;
const COVER_TRANSITION = {
  transitionProperty: 'opacity',
  transitionDuration: TRANSITION_MS,
} as const;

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
  const styles = useStyles();
  const player = useVideoPlayer(uri, configurePlayer);
  const [hasLoaded, setHasLoaded] = useState(false);
  const [isCovered, setIsCovered] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsCovered(false), FIRST_FRAME_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);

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
    <>
      <VideoView
        player={player}
        contentFit="contain"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        surfaceType="textureView"
        onFirstFrameRender={() => setIsCovered(false)}
        style={styles.layer}
      />
      <Animated.View
        style={[styles.layer, styles.cover, COVER_TRANSITION, { opacity: isCovered ? 1 : 0 }]}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
  cover: { backgroundColor: colors.mediaBackground },
}));

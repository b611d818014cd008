import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LoopingVideo } from '@/components/media/looping-video';
import { MediaFrame } from '@/components/media/media-frame';
import { Poster } from '@/components/media/poster';
import type { VerifiedClip } from '@/hooks/use-clip';
import { useIsInBackground } from '@/hooks/use-foreground';
import { usePlayback, usePlayerStore } from '@/hooks/use-player';
import { getCyclePositionSec } from '@/lib/player/selectors';
import { getPosterKey } from '@/lib/program/media-keys';
import type { Step } from '@/lib/program/types';

type Props = { step: Step; clip: VerifiedClip };

export function StepVideo({ step, clip }: Props): ReactNode {
  const store = usePlayerStore();
  const isInBackground = useIsInBackground();
  const isRunning = usePlayback((playback) => playback.status === 'running');
  const stepStartCount = usePlayback((playback) => playback.stepStartCount);
  const getPositionSec = (): number =>
    getCyclePositionSec(step, store.getState().playback.stepElapsedMs);

  if (clip.isUnavailable && step.videoKey) {
    return (
      <Poster
        posterKey={getPosterKey(step.videoKey)}
        shape="custom"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <MediaFrame shape="custom" style={StyleSheet.absoluteFill}>
      {clip.uri && !isInBackground && (
        <LoopingVideo
          key={stepStartCount}
          uri={clip.uri}
          isPlaying={isRunning}
          getPositionSec={step.phases.length > 0 ? getPositionSec : undefined}
          onError={clip.reportPlaybackError}
        />
      )}
    </MediaFrame>
  );
}

import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { LoopingVideo } from '@/components/media/looping-video';
import { MediaFrame } from '@/components/media/media-frame';
import { Poster } from '@/components/media/poster';
import { VideoUnavailableNotice } from '@/components/media/video-unavailable-notice';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';
import { useClip } from '@/hooks/use-clip';
import { getPosterKey } from '@/lib/program/media-keys';

type Props = { videoKey: string };

export function GuideVideo({ videoKey }: Props): ReactNode {
  const clip = useClip(videoKey);
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());

  if (clip.isUnavailable) {
    return (
      <>
        <Poster posterKey={getPosterKey(videoKey)} shape="hero" />
        <VideoUnavailableNotice />
      </>
    );
  }
  return (
    <View>
      <MediaFrame shape="hero">
        {clip.uri && (
          <LoopingVideo uri={clip.uri} isPlaying={isPlaying} onError={clip.reportPlaybackError} />
        )}
      </MediaFrame>
      <View style={styles.control}>
        <IconButton
          variant="tonal"
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause video' : 'Play video'}
          onPress={() => setIsPlaying(!isPlaying)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { VideoUnavailableNotice } from '@/components/media/video-unavailable-notice';
import { PauseOverlay } from '@/components/player/pause-overlay';
import { addHapticFeedback } from '@/components/player/player-button';
import { StepVideo } from '@/components/player/step-video';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useClip } from '@/hooks/use-clip';
import { usePlayback, usePlayer } from '@/hooks/use-player';
import type { SpeechNotice } from '@/hooks/use-speech-notice';
import { getCurrentStep } from '@/lib/player/selectors';

type Props = { speechNotice: SpeechNotice };

/** The video area, which is also a large pause button. Notices take their room from it. */
export function PlayerStage({ speechNotice }: Props): ReactNode {
  const step = usePlayback(getCurrentStep);
  const pauseReason = usePlayback((playback) => playback.pauseReason);
  const togglePause = usePlayer((state) => state.togglePause);
  const clip = useClip(step.videoKey);
  const hasNotice = clip.isUnavailable || speechNotice.isVisible;

  return (
    <View style={[styles.stage, hasNotice && styles.insetStage]}>
      {speechNotice.isVisible && (
        <Notice
          icon="volume-mute-outline"
          message="This phone has no voice available."
          trailing={
            <IconButton icon="close" label="Dismiss" onPress={speechNotice.dismissNotice} />
          }
        />
      )}
      {clip.isUnavailable && <VideoUnavailableNotice />}
      <Touchable
        aria-label="Demonstration"
        accessibilityHint="Pauses or resumes the session"
        onPress={addHapticFeedback(togglePause)}
        style={[styles.video, hasNotice && styles.insetVideo]}
      >
        <StepVideo step={step} clip={clip} />
        {step.kind === 'rest' && (
          <View style={styles.label}>
            <Chip tone="media" label="Coming up" />
          </View>
        )}
        {pauseReason && <PauseOverlay reason={pauseReason} />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, gap: SPACING.sm },
  insetStage: { paddingHorizontal: SPACING.screen },
  video: { flexGrow: 1, minHeight: 96, overflow: 'hidden' },
  insetVideo: { borderRadius: RADII.media },
  label: { position: 'absolute', top: SPACING.md, left: SPACING.screen },
});

import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NextStep } from '@/components/player/next-step';
import { PlayerControls } from '@/components/player/player-controls';
import { PlayerHeader } from '@/components/player/player-header';
import { PlayerStage } from '@/components/player/player-stage';
import { StepDetails } from '@/components/player/step-details';
import { RADII, SPACING } from '@/constants/theme';
import { useSpeechNotice } from '@/hooks/use-speech-notice';
import { createThemedStyles } from '@/hooks/use-theme';

/** The height that the full-size details and controls need below a video of useful size. */
const REGULAR_LAYOUT_MIN_HEIGHT = 700;
const LARGE_LANDSCAPE_MIN_HEIGHT = 390;

type Props = { onExit: () => void };

/** The video takes the room that the text and the controls leave. */
export function PlayerLayout({ onExit }: Props): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // The notice's state lives here, because rotating remounts the stage.
  const speechNotice = useSpeechNotice();
  const isCompact = height - insets.top - insets.bottom < REGULAR_LAYOUT_MIN_HEIGHT;
  const safeArea = {
    paddingTop: insets.top + SPACING.xs,
    paddingBottom: Math.max(insets.bottom, SPACING.md),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  if (width > height) {
    return (
      <View style={[styles.screen, styles.landscape, safeArea]}>
        <View style={styles.landscapeMedia}>
          <View style={styles.landscapeStage}>
            <PlayerStage speechNotice={speechNotice} />
          </View>
          <NextStep isCompact={isCompact} />
        </View>
        <View style={styles.landscapePanel}>
          <PlayerHeader onExit={onExit} />
          <StepDetails isCompact={height < LARGE_LANDSCAPE_MIN_HEIGHT} />
          <PlayerControls isCompact={isCompact} />
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.screen, safeArea, { gap: isCompact ? SPACING.sm : SPACING.lg }]}>
      <PlayerHeader onExit={onExit} />
      <PlayerStage speechNotice={speechNotice} />
      <StepDetails isCompact={isCompact} />
      <NextStep isCompact={isCompact} />
      <PlayerControls isCompact={isCompact} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  landscape: { flexDirection: 'row' },
  landscapeMedia: { flex: 1, gap: SPACING.sm },
  landscapeStage: {
    flex: 1,
    overflow: 'hidden',
    marginTop: SPACING.sm,
    marginLeft: SPACING.md,
    borderRadius: RADII.media,
  },
  landscapePanel: { width: '46%', minWidth: 320, justifyContent: 'space-between', gap: 6 },
}));

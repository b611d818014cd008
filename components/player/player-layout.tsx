import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NextStep } from '@/components/player/next-step';
import { PlayerControls } from '@/components/player/player-controls';
import { PlayerHeader } from '@/components/player/player-header';
import { PlayerStage } from '@/components/player/player-stage';
import { StepDetails } from '@/components/player/step-details';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

/** The height that the full-size details and controls need below a video of useful size. */
const REGULAR_LAYOUT_MIN_HEIGHT = 700;

type Props = { onExit: () => void };

/** The video takes the room that the text and the controls leave. */
export function PlayerLayout({ onExit }: Props): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isCompact = height - insets.top - insets.bottom < REGULAR_LAYOUT_MIN_HEIGHT;
  const safeArea = {
    paddingTop: insets.top + SPACING.xs,
    paddingBottom: Math.max(insets.bottom, SPACING.md),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const panel = (
    <>
      <StepDetails isCompact={isCompact} />
      <NextStep isCompact={isCompact} />
      <PlayerControls isCompact={isCompact} />
    </>
  );

  if (width > height) {
    return (
      <View style={[styles.screen, styles.landscape, safeArea]}>
        <View style={styles.landscapeStage}>
          <PlayerStage />
        </View>
        <View style={styles.landscapePanel}>
          <PlayerHeader onExit={onExit} />
          {panel}
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.screen, safeArea, { gap: isCompact ? SPACING.sm : SPACING.lg }]}>
      <PlayerHeader onExit={onExit} />
      <PlayerStage />
      {panel}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  landscape: { flexDirection: 'row' },
  landscapeStage: {
    flex: 1,
    overflow: 'hidden',
    marginTop: SPACING.sm,
    marginLeft: SPACING.md,
    borderRadius: RADII.media,
  },
  landscapePanel: { width: '46%', minWidth: 320, justifyContent: 'space-between', gap: 6 },
}));

import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/chip';
import { Entrance } from '@/components/ui/entrance';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createThemedStyles } from '@/hooks/use-theme';
import type { PauseReason } from '@/lib/player/reducer';

const PAUSE_MESSAGES: Record<PauseReason, string> = {
  user: 'Paused',
  background: 'Paused while you were away',
  audio: 'Paused for a call or other audio',
};

type Props = { reason: PauseReason };

export function PauseOverlay({ reason }: Props): ReactNode {
  const styles = useStyles();
  useAnnouncement(PAUSE_MESSAGES[reason]);
  return (
    <Entrance style={styles.overlay}>
      <Chip isLarge tone="media" icon="pause" label={PAUSE_MESSAGES[reason]} />
    </Entrance>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
    backgroundColor: colors.mediaScrim,
  },
}));

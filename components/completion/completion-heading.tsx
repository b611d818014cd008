import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Poster } from '@/components/media/poster';
import { CheckBadge } from '@/components/ui/check-badge';
import { Entrance } from '@/components/ui/entrance';
import { Text } from '@/components/ui/text';
import { RADII, SPACING, TRANSITION_MS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

/** Fractions of the window's height. */
const PORTRAIT_RATIO = 0.22;
const COMPACT_PORTRAIT_RATIO = 0.16;

type Props = { title: string; message: string; isCompact: boolean };

export function CompletionHeading({ title, message, isCompact }: Props): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const size = Math.round(height * (isCompact ? COMPACT_PORTRAIT_RATIO : PORTRAIT_RATIO));
  return (
    <View style={styles.heading}>
      <View style={styles.ring}>
        <Poster
          posterKey="easy_seat"
          shape="custom"
          contentFit="cover"
          style={[styles.portrait, { width: size, height: size }]}
        />
      </View>
      <Entrance movement="scale" delayMs={TRANSITION_MS} style={styles.badge}>
        <CheckBadge size={46} />
      </Entrance>
      <Text role="heading" variant="screenTitle" isCentered>
        {title}
      </Text>
      <Text color="foregroundSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { alignItems: 'center', gap: SPACING.xs },
  ring: { padding: 5, borderRadius: RADII.pill, backgroundColor: colors.primary },
  portrait: { paddingVertical: SPACING.xs, borderRadius: RADII.pill },
  badge: { marginTop: -30 },
}));

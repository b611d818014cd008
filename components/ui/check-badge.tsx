import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = { size: number };

/** A green tick with a rim that separates it from what it overlaps. */
export function CheckBadge({ size }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { width: size, height: size, borderWidth: Math.round(size / 11) }]}>
      <Icon name="checkmark" size={Math.round(size * 0.6)} color="background" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderColor: colors.background,
    backgroundColor: colors.positive,
  },
}));

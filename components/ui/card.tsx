import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));

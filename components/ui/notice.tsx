import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = { message: string; icon?: IconName; trailing?: ReactNode };

export function Notice({ message, icon = 'warning-outline', trailing }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={22} color="highlightText" />
      <Text variant="notice" color="highlightText" isConstrained style={styles.message}>
        {message}
      </Text>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.highlightContainer,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
}));

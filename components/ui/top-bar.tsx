import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = { title: string | undefined; onBack: () => void };

export function TopBar({ title, onBack }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top + SPACING.xs }]}>
      <IconButton icon="chevron-back" label="Go back" onPress={onBack} />
      <Text role="heading" variant="label" isCentered isConstrained style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.background,
  },
  title: { flex: 1, marginRight: MIN_TOUCH_TARGET },
}));

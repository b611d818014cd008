import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

/** Stands in for content that is empty or failed, and says what to do next. */
export function MessageBlock({ icon, title, message, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={30} color="primaryText" />
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      {message && (
        <Text color="foregroundSecondary" isCentered>
          {message}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
  action: { minWidth: 160, maxWidth: '100%', marginTop: SPACING.xs },
}));

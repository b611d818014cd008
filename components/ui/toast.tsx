import { toast, ToastPosition, Toasts } from '@backpackapp-io/react-native-toast';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

const TAB_BAR_CLEARANCE = 36;

type Props = { message: string; icon: IconName; width: number | undefined };

function ToastMessage({ message, icon, width }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { width }]}>
      <View style={styles.toast}>
        <Icon name={icon} size={18} color="background" />
        <Text variant="label" color="background" isConstrained style={styles.message}>
          {message}
        </Text>
      </View>
    </View>
  );
}

/** Shows a short message and reads it to screen readers. It replaces the previous one. */
export function showToast(message: string, icon: IconName): void {
  toast.remove();
  toast(message, {
    position: ToastPosition.BOTTOM,
    animationType: 'fade',
    disableShadow: true,
    accessabilityMessage: message,
    customToast: ({ width }) => <ToastMessage message={message} icon={icon} width={width} />,
  });
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // The library adds the top inset to a bottom toast's position and subtracts the bottom one twice.
  const bottom = insets.top - insets.bottom + TAB_BAR_CLEARANCE;
  return <Toasts preventScreenReaderFromHiding extraInsets={{ bottom }} />;
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: 'center' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    maxWidth: '100%',
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.foreground,
  },
  message: { flexShrink: 1 },
}));

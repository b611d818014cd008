import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = {
  children: ReactNode;
  /** The navigator's bar beside this screen, which covers the safe-area inset on its side. */
  bar?: 'header' | 'tabs';
  isCentered?: boolean;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
};

export function Screen({ children, bar, isCentered, footer }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = footer || bar === 'tabs' ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!bar}
      style={[styles.screen, bar !== 'header' && { paddingTop: insets.top }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          bar === 'header' && styles.belowHeader,
          isCentered && styles.centered,
          { paddingBottom: bottomInset + SPACING.xl },
        ]}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
  },
  belowHeader: { paddingTop: SPACING.xs },
  centered: { justifyContent: 'center' },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
}));

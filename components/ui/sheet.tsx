import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Entrance } from '@/components/ui/entrance';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = {
  title: string;
  message?: string;
  /** Called for a tap outside the sheet, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  allowsLandscape?: boolean;
  children: ReactNode;
};

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, message, onDismiss, allowsLandscape, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={allowsLandscape ? ['portrait', 'landscape'] : ['portrait']}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.overlay, { paddingTop: insets.top }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.backdrop} />
        <Entrance movement="rise" onAccessibilityEscape={onDismiss} style={styles.sheet}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
            ]}
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message && (
              <Text color="foregroundSecondary" style={styles.message}>
                {message}
              </Text>
            )}
            {children}
          </ScrollView>
        </Entrance>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1, minHeight: SPACING.xl, outlineWidth: 0, outlineStyle: 'solid' },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    borderTopLeftRadius: SPACING.xl,
    borderTopRightRadius: SPACING.xl,
    backgroundColor: colors.sheet,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingTop: SPACING.xl },
  message: { marginBottom: SPACING.sm },
}));

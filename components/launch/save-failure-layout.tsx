import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useRuntime } from '@/hooks/use-runtime';
import { createThemedStyles } from '@/hooks/use-theme';

const MESSAGE = 'Your latest changes aren’t saved yet. Free up some space; Unfurl keeps trying.';

type Props = { children: ReactNode };

/** Shows a banner above every screen for as long as a write is failing. */
export function SaveFailureLayout({ children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasFailed = useStore(useRuntime().writeQueue, (state) => state.hasFailed);
  useAnnouncement(hasFailed ? MESSAGE : null);
  return (
    <>
      {hasFailed && (
        <View
          style={[styles.banner, { paddingTop: insets.top, paddingLeft: insets.left + SPACING.sm }]}
        >
          <Notice message={MESSAGE} />
        </View>
      )}
      <SafeAreaInsetsContext value={hasFailed ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { backgroundColor: colors.highlightContainer },
}));

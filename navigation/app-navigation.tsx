import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useRuntime } from '@/hooks/use-runtime';
import { useThemeColors } from '@/hooks/use-theme';
import { StackNavigator } from '@/navigation/stack-navigator';
import type { StackParamList } from '@/navigation/types';

export function AppNavigation(): ReactNode {
  const colors = useThemeColors();
  const { reminderScheduler } = useRuntime().services;
  const navigationRef = useNavigationContainerRef<StackParamList>();

  useEffect(
    () =>
      reminderScheduler.subscribeToOpen(() => {
        // A reminder never interrupts the first download or a session.
        const routeName = navigationRef.getCurrentRoute()?.name;
        if (routeName === 'Setup' || routeName === 'Player') return;
        navigationRef.navigate('Tabs', { screen: 'Home' }, { pop: true });
      }),
    [navigationRef, reminderScheduler],
  );

  const theme = {
    ...DefaultTheme,
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.background,
      border: colors.outline,
      text: colors.foreground,
    },
  };
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <StackNavigator />
    </NavigationContainer>
  );
}

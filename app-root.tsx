import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/launch/error-boundary';
import { QuarantineSheet } from '@/components/launch/quarantine-sheet';
import { SaveFailureLayout } from '@/components/launch/save-failure-layout';
import { ToastHost } from '@/components/ui/toast';
import { FONT_ASSETS } from '@/constants/font-assets';
import { useDateRefresh } from '@/hooks/use-date-refresh';
import { useLaunch } from '@/hooks/use-launch';
import { RuntimeContext } from '@/hooks/use-runtime';
import type { AppServices } from '@/lib/app/services';
import { AppNavigation } from '@/navigation/app-navigation';
import { LaunchFailureScreen } from '@/screens/launch-failure-screen';

function LaunchedApp(): ReactNode {
  useDateRefresh();
  return (
    <>
      <SaveFailureLayout>
        <ErrorBoundary>
          <AppNavigation />
        </ErrorBoundary>
      </SaveFailureLayout>
      <QuarantineSheet />
      <ToastHost />
    </>
  );
}

type Props = { services: AppServices };

export function App({ services }: Props): ReactNode {
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
  const { runtime, hasFailed, retryLaunch } = useLaunch(services);
  // Without its fonts the app is still usable in the system's.
  const isReady = (hasLoadedFonts || fontError !== null) && (runtime !== null || hasFailed);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        {runtime ? (
          <RuntimeContext value={runtime}>
            <LaunchedApp />
          </RuntimeContext>
        ) : (
          <LaunchFailureScreen onRetry={retryLaunch} />
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

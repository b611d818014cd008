import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { TopBar } from '@/components/ui/top-bar';
import { useSettings } from '@/hooks/use-runtime';
import { getExercise } from '@/lib/program/catalogue';
import { TabNavigator } from '@/navigation/tab-navigator';
import type { StackParamList } from '@/navigation/types';
import { CompletionScreen } from '@/screens/completion-screen';
import { DayDetailScreen } from '@/screens/day-detail-screen';
import { PlayerScreen } from '@/screens/player-screen';
import { PoseGuideScreen } from '@/screens/pose-guide-screen';
import { PoseLibraryScreen } from '@/screens/pose-library-screen';
import { SetupScreen } from '@/screens/setup-screen';

const Stack = createNativeStackNavigator<StackParamList>();

function renderHeader({ navigation, options }: NativeStackHeaderProps): ReactNode {
  function goBack(): void {
    // The second tap of a double tap would also close the screen below.
    if (navigation.isFocused()) navigation.goBack();
  }
  return <TopBar title={options.title} onBack={goBack} />;
}

export function StackNavigator(): ReactNode {
  const { setupDone } = useSettings().settings;
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, orientation: 'portrait_up', animation }}>
      {setupDone ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Group screenOptions={{ headerShown: true, header: renderHeader }}>
            <Stack.Screen
              name="DayDetail"
              component={DayDetailScreen}
              options={({ route }) => ({ title: `Day ${route.params.dayIndex}` })}
            />
            <Stack.Screen
              name="PoseLibrary"
              component={PoseLibraryScreen}
              options={{ title: 'Pose library' }}
            />
            <Stack.Screen
              name="PoseGuide"
              component={PoseGuideScreen}
              options={({ route }) => ({ title: getExercise(route.params.exerciseId).name })}
            />
          </Stack.Group>
          <Stack.Group screenOptions={{ gestureEnabled: false, animation: 'fade' }}>
            <Stack.Screen
              name="Player"
              component={PlayerScreen}
              options={{ orientation: 'default' }}
            />
            <Stack.Screen name="Completion" component={CompletionScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Setup" component={SetupScreen} />
      )}
    </Stack.Navigator>
  );
}

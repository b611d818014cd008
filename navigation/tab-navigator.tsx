import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { TEXT_VARIANTS } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme';
import type { TabParamList } from '@/navigation/types';
import { HomeScreen } from '@/screens/home-screen';
import { ProfileScreen } from '@/screens/profile-screen';
import { ReportsScreen } from '@/screens/reports-screen';

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS = { Home: 'home', Reports: 'bar-chart', Profile: 'person' } as const;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: colors.primaryText,
        tabBarInactiveTintColor: colors.foregroundTertiary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TEXT_VARIANTS.small,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            size={24}
            color={focused ? 'primaryText' : 'foregroundTertiary'}
          />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { OpenTodayOnNewDay } from './OpenTodayOnNewDay';
import type { TabRoutes } from './routes';
import { isTabName, TabBar } from './TabBar';
import { useDestination } from './useDestination';
import { useNotificationResponses } from './useNotificationResponses';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { useClipboardExpiry } from '../hooks/background/useClipboardExpiry';
import { useFocusProgress } from '../hooks/background/useFocusProgress';
import { useFocusTimeout } from '../hooks/background/useFocusTimeout';
import { useGeofenceSync } from '../hooks/background/useGeofenceSync';
import { useHousekeeping } from '../hooks/background/useHousekeeping';
import { useNotificationSync } from '../hooks/background/useNotificationSync';
import { useSessionStore } from '../state/stores';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const lastTab = useSessionStore((state) => state.lastTab);
  const rememberTab = useSessionStore((state) => state.rememberTab);

  useHousekeeping();
  useNotificationSync();
  useGeofenceSync();
  useFocusTimeout();
  useFocusProgress();
  useClipboardExpiry();
  useNotificationResponses();
  useDestination();

  return (
    <Tab.Navigator
      initialRouteName={lastTab !== null && isTabName(lastTab) ? lastTab : 'Today'}
      layout={(props) => <OpenTodayOnNewDay {...props} />}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      screenListeners={({ route }) => ({ focus: () => rememberTab(route.name) })}
    >
      <Tab.Screen name="Today" getComponent={() => require('../screens/Today').default} />
      <Tab.Screen name="Calendar" getComponent={() => require('../screens/Calendar').default} />
      <Tab.Screen name="Insights" getComponent={() => require('../screens/Insights').default} />
      <Tab.Screen name="Tools" getComponent={() => require('../screens/Tools').default} />
      <Tab.Screen name="Settings" getComponent={() => require('../screens/Settings').default} />
    </Tab.Navigator>
  );
}

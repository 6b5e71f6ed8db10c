import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';

import type { TabRoutes } from './routes';
import { isTabName, TabBar } from './TabBar';
import { useDestination } from './useDestination';
import { CrashBoundary } from '../components/CrashBoundary';
import { useSession } from '../state/session';
import { useUpkeep } from '../state/upkeep';

const Tab = createBottomTabNavigator<TabRoutes>();

export function AppTabs(): ReactElement {
  const { lastTab, rememberTab } = useSession();
  const { start } = useUpkeep();
  useEffect(() => start(), [start]);
  useDestination();

  return (
    <Tab.Navigator
      initialRouteName={lastTab !== null && isTabName(lastTab) ? lastTab : 'Today'}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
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

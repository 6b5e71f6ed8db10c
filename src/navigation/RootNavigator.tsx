import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';

import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { useClockTicks } from '../hooks/background/useClockTicks';
import { useSessionStore } from '../state/stores';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactElement {
  const phase = useSessionStore((state) => state.phase);
  const cleanUp = useSessionStore((state) => state.cleanUp);
  useClockTicks();
  useEffect(cleanUp, [cleanUp]);

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
    >
      {phase === 'onboarding' ? (
        <Stack.Screen
          name="Onboarding"
          getComponent={() => require('../screens/Onboarding').default}
        />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Targets" getComponent={() => require('../screens/Targets').default} />
          <Stack.Screen name="Weekend" getComponent={() => require('../screens/Weekend').default} />
          <Stack.Screen name="DaysOff" getComponent={() => require('../screens/DaysOff').default} />
          <Stack.Screen
            name="HomeWorking"
            getComponent={() => require('../screens/HomeWorking').default}
          />
          <Stack.Screen name="Report" getComponent={() => require('../screens/Report').default} />
          <Stack.Screen name="Office" getComponent={() => require('../screens/Office').default} />
          <Stack.Screen
            name="AutoSetup"
            getComponent={() => require('../screens/AutoSetup').default}
          />
          <Stack.Screen name="Notes" getComponent={() => require('../screens/Notes').default} />
          <Stack.Screen
            name="Reminders"
            getComponent={() => require('../screens/Reminders').default}
          />
          <Stack.Screen name="Secrets" getComponent={() => require('../screens/Secrets').default} />
          <Stack.Screen name="Coffee" getComponent={() => require('../screens/Coffee').default} />
          <Stack.Screen name="Focus" getComponent={() => require('../screens/Focus').default} />
          <Stack.Screen name="Salary" getComponent={() => require('../screens/Salary').default} />
          <Stack.Screen
            name="NoteEditor"
            getComponent={() => require('../screens/NoteEditor').default}
          />
          <Stack.Screen
            name="ReminderEditor"
            getComponent={() => require('../screens/ReminderEditor').default}
          />
          <Stack.Screen name="Export" getComponent={() => require('../screens/Export').default} />
          <Stack.Screen
            name="Holidays"
            getComponent={() => require('../screens/Holidays').default}
          />
          <Stack.Screen
            name="HolidayList"
            getComponent={() => require('../screens/HolidayList').default}
          />
          <Stack.Screen
            name="UsualDays"
            getComponent={() => require('../screens/UsualDays').default}
          />
          <Stack.Screen
            name="FillDays"
            getComponent={() => require('../screens/FillDays').default}
          />
          <Stack.Screen name="Privacy" getComponent={() => require('../screens/Privacy').default} />
        </>
      )}
      {/* Open in both phases. The key closes it when an import ends onboarding. */}
      <Stack.Screen
        name="Import"
        navigationKey={phase}
        getComponent={() => require('../screens/Import').default}
      />
    </Stack.Navigator>
  );
}

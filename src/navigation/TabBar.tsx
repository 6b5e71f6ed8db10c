import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { TabRoutes } from './routes';
import { TabPill, type TabIcons } from './TabPill';
import { tabBarHeight } from '../theme/tokens';
import { usePalette } from '../theme/useTheme';

const ICONS: Record<keyof TabRoutes, TabIcons> = {
  Today: { on: 'id-card', off: 'id-card-outline' },
  Calendar: { on: 'calendar', off: 'calendar-outline' },
  Insights: { on: 'stats-chart', off: 'stats-chart-outline' },
  Tools: { on: 'grid', off: 'grid-outline' },
  Settings: { on: 'settings', off: 'settings-outline' },
};

export function isTabName(name: string): name is keyof TabRoutes {
  return name in ICONS;
}

/** Floats over the screen, whose content fades out beneath it. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { background } = usePalette();
  const height = tabBarHeight(insets.bottom);
  const current = state.routes[state.index]?.name;

  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      locations={[0, 0.2]}
      style={[styles.bar, { height, paddingBottom: insets.bottom }]}
    >
      <View
        collapsable={false}
        accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
        style={styles.tabs}
      >
        {state.routeNames.filter(isTabName).map((name) => (
          <TabPill
            key={name}
            label={name}
            icons={ICONS[name]}
            selected={name === current}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
          />
        ))}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, justifyContent: 'center' },
  tabs: { flexDirection: 'row', justifyContent: 'space-evenly', paddingHorizontal: 4 },
});

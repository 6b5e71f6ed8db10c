import { DefaultTheme, ThemeProvider, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { useServices } from '../state/services';
import { useSettings } from '../state/settings';
import { PaletteContext, themedStyles, usePaletteFor } from '../theme/useTheme';

function NavigationTheme({ children }: { children: ReactNode }): ReactElement {
  return <ThemeProvider value={useNavigationTheme()}>{children}</ThemeProvider>;
}

/** Applies the theme chosen in Settings, to the app and to what the system draws for it. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { systemUi, logError } = useServices();
  const theme = useSettings().data?.theme ?? 'system';
  const palette = usePaletteFor(theme);

  useEffect(() => {
    systemUi.matchTheme(theme, palette.background).catch(logError);
  }, [systemUi, logError, theme, palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      <NavigationTheme>{children}</NavigationTheme>
    </PaletteContext>
  );
}

const useNavigationTheme = themedStyles((palette): Theme => ({
  ...DefaultTheme,
  dark: palette.isDark,
  colors: { ...DefaultTheme.colors, background: palette.background },
}));

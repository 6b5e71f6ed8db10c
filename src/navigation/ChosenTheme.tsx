import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { useServices } from '../state/base/defineStore';
import { useSettings } from '../state/settings';
import { PaletteContext, usePaletteFor } from '../theme/useTheme';

/** Applies the theme chosen in Settings, to the app and to what the system draws for it. */
export function ChosenTheme({ children }: { children: ReactNode }): ReactElement {
  const { systemUi, logError } = useServices();
  const theme = useSettings().view?.theme ?? 'system';
  const palette = usePaletteFor(theme);

  useEffect(() => {
    systemUi.matchTheme(theme, palette.background).catch(logError);
  }, [systemUi, logError, theme, palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}

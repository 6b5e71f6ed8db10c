import { NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { AppThemeProvider } from './AppThemeProvider';
import { RootNavigator } from './RootNavigator';
import { useAppFonts } from './useAppFonts';
import { ErrorScreen } from '../components/ErrorScreen';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { useServices } from '../state/services';
import { useSessionStore } from '../state/stores';
import { PaletteContext, usePaletteFor } from '../theme/useTheme';

/** Keeps the splash up until the fonts are loaded and the records are open. */
export function AppLoader(): ReactElement | null {
  const { systemUi } = useServices();
  const phase = useSessionStore((state) => state.phase);
  const failure = useSessionStore((state) => state.failure);
  const start = useSessionStore((state) => state.start);
  const systemPalette = usePaletteFor('system');
  const isSettled = useAppFonts() && (phase !== 'starting' || failure !== null);

  useEffect(() => {
    void start();
  }, [start]);

  useEffect(() => {
    if (isSettled) systemUi.hideSplash();
  }, [isSettled, systemUi]);

  if (!isSettled) return null;
  return (
    <PaletteContext value={systemPalette}>
      {failure ? (
        <ErrorScreen message={failure} onRetry={start} />
      ) : (
        <ScreenErrorBoundary>
          <NavigationContainer>
            <AppThemeProvider>
              <RootNavigator />
            </AppThemeProvider>
          </NavigationContainer>
        </ScreenErrorBoundary>
      )}
    </PaletteContext>
  );
}

import { NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { AppStack } from './AppStack';
import { ChosenTheme } from './ChosenTheme';
import { CrashBoundary } from '../components/CrashBoundary';
import { Trouble } from '../components/Trouble';
import { useAppFonts } from '../hooks/useAppFonts';
import { useServices } from '../state/services';
import { useSessionStore } from '../state/stores';
import { PaletteContext, usePaletteFor } from '../theme/useTheme';

/** Keeps the splash up until the fonts are loaded and the records are open. */
export function Launcher(): ReactElement | null {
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
        <Trouble message={failure} onRetry={start} />
      ) : (
        <CrashBoundary>
          <NavigationContainer>
            <ChosenTheme>
              <AppStack />
            </ChosenTheme>
          </NavigationContainer>
        </CrashBoundary>
      )}
    </PaletteContext>
  );
}

import { useEffect, type ReactElement } from 'react';

import { AppStack } from './AppStack';
import { ChosenTheme } from './ChosenTheme';
import { CrashBoundary } from '../components/CrashBoundary';
import { Trouble } from '../components/Trouble';
import { useAppFonts } from '../hooks/useAppFonts';
import { useServices } from '../state/base/defineStore';
import { useSession } from '../state/session';
import { PaletteContext, usePaletteFor } from '../theme/useTheme';

/** Keeps the splash up until the fonts are loaded and the records are open. */
export function Launcher(): ReactElement | null {
  const { systemUi } = useServices();
  const { phase, failure, start } = useSession();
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
          <ChosenTheme>
            <AppStack />
          </ChosenTheme>
        </CrashBoundary>
      )}
    </PaletteContext>
  );
}

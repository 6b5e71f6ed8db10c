import { useCallback, useState } from 'react';

import { useServices } from './services';
import { useSnackbarStore } from './stores';
import type { Services } from '../actions/services';

export const NOT_SAVED = 'Couldn’t save. Nothing was changed.';

type Success = { message: string; warning?: string; undo?: () => void };

export type Save = (write: (services: Services) => Success | void) => boolean;

/** Runs a write, and returns whether it was saved. Its message or its failure gets a snackbar. */
export function useSave(): Save {
  const services = useServices();
  const show = useSnackbarStore((state) => state.show);
  const showError = useSnackbarStore((state) => state.showError);

  return useCallback<Save>(
    function save(write) {
      try {
        const { message, warning, undo } = write(services) ?? {};
        if (message)
          show({
            message: warning ? `${message}. ${warning}` : message,
            tone: warning ? 'warning' : 'done',
            undo: undo && (() => save(undo)),
          });
        return true;
      } catch (error) {
        showError(error, NOT_SAVED);
        return false;
      }
    },
    [services, show, showError],
  );
}

type Run = (failure: string, work: (services: Services) => Promise<unknown>) => Promise<boolean>;

/** Runs work that waits on the phone, and resolves to whether it succeeded. A failure gets a snackbar. */
export function useRunAsync(): Run {
  const services = useServices();
  const showError = useSnackbarStore((state) => state.showError);

  return async (failure, work) => {
    try {
      await work(services);
      return true;
    } catch (error) {
      showError(error, failure);
      return false;
    }
  };
}

/** The same for work that shows as busy. A second run is refused until the first has ended. */
export function useBusyTask(): { isBusy: boolean; run: Run } {
  const runAsync = useRunAsync();
  const [isBusy, setBusy] = useState(false);

  const run: Run = async (failure, work) => {
    if (isBusy) return false;
    setBusy(true);
    return runAsync(failure, work).finally(() => setBusy(false));
  };
  return { isBusy, run };
}

/** Awaited before work that blocks the thread, so that the busy state is drawn first. */
export function nextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

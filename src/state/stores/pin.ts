import { createStore, type StoreApi } from 'zustand';

import type { ShowError } from './snackbar';
import { enqueue } from '../../actions/queue';
import { readPinStatus, setPin, tryPin, type PinStatus } from '../../actions/secrets/pin';
import { eraseVault } from '../../actions/secrets/vault';
import type { Services } from '../../actions/services';

export const NO_SECURE_STORE = 'Couldn’t reach the phone’s secure store.';

export type PinState = {
  /** Null until it has been read. */
  pinStatus: PinStatus | 'unreadable' | null;
  isBusy: boolean;
  readPinStatus: () => Promise<void>;
  setPin: (pin: string) => Promise<boolean>;
  tryPin: (pin: string) => Promise<boolean>;
  /** Erases every secret, and the PIN with them. */
  reset: () => Promise<boolean>;
};

export function createPinStore(services: Services, showError: ShowError): StoreApi<PinState> {
  return createStore((set, get) => {
    async function refresh(): Promise<void> {
      try {
        set({ pinStatus: await readPinStatus(services) });
      } catch (error) {
        services.logError(error);
        set({ pinStatus: 'unreadable' });
      }
    }

    /** Runs one at a time, or two tries sent together would count as one. False if refused or failed. */
    async function change(work: () => Promise<boolean | void>): Promise<boolean> {
      if (get().isBusy) return false;
      set({ isBusy: true });
      try {
        return (await enqueue(services.db, work)) !== false;
      } catch (error) {
        showError(error, NO_SECURE_STORE);
        return false;
      } finally {
        set({ isBusy: false });
        await refresh();
      }
    }

    return {
      pinStatus: null,
      isBusy: false,
      readPinStatus() {
        set({ pinStatus: null });
        return refresh();
      },
      setPin: (pin) => change(() => setPin(services, pin)),
      tryPin: (pin) => change(() => tryPin(services, pin)),
      // An export with the secrets in it may still be in the cache.
      reset: () => change(() => services.files.clearCache().then(() => eraseVault(services))),
    };
  });
}

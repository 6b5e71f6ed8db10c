import { defineStore } from './base/defineStore';
import { attemptAlone } from './base/write';
import { inTurn } from '../actions/inTurn';
import { readGate, setPin, tryPin, type Gate } from '../actions/secrets/pin';
import { eraseVault } from '../actions/secrets/vault';

export const NO_SECURE_STORE = 'Couldn’t reach the phone’s secure store.';

type PinState = {
  /** Null until it has been read. */
  gate: Gate | 'unreadable' | null;
  isBusy: boolean;
  readGate: () => Promise<void>;
  setPin: (pin: string) => Promise<boolean>;
  tryPin: (pin: string) => Promise<boolean>;
  /** Erases every secret, and the PIN with them. */
  reset: () => Promise<boolean>;
};

export const usePin = defineStore<PinState>((tools) => {
  const { services, set } = tools;

  async function refresh(): Promise<void> {
    try {
      set({ gate: await readGate(services) });
    } catch (error) {
      services.logError(error);
      set({ gate: 'unreadable' });
    }
  }

  /** One at a time, or two tries sent together would count as one. */
  async function change(work: () => Promise<void>): Promise<boolean> {
    const isDone = await attemptAlone(tools, NO_SECURE_STORE, () => inTurn(services.db, work));
    await refresh();
    services.changes.announce('secrets');

    return isDone;
  }

  return {
    gate: null,
    isBusy: false,
    readGate() {
      set({ gate: null });
      return refresh();
    },
    setPin: (pin) => change(() => setPin(services, pin)),
    async tryPin(pin) {
      let isRight = false;
      await change(async () => {
        isRight = await tryPin(services, pin);
      });
      return isRight;
    },
    // An export with the secrets in it may still be in the cache.
    reset: () => change(() => services.files.clearCache().then(() => eraseVault(services))),
  };
});

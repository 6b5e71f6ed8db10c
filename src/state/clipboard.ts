import type { StoreDefinition } from './base/defineStore';
import { attempt } from './base/write';
import { snackbarStore } from './snackbar';
import { clearCopiedSecretWhenDue, copySecret } from '../actions/secrets/clipboard';

// Android reports a return to the app a moment before it lets the app read the clipboard.
const READ_TRIES = 5;
const RETRY_MS = 500;

type ClipboardState = {
  copyBriefly: (text: string) => Promise<void>;
  clearWhenDue: () => Promise<unknown>;
};

export const clipboardStore: StoreDefinition<ClipboardState> = (tools) => {
  const { services } = tools;
  const { show } = tools.storeOf(snackbarStore).getState();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const clearWhenDue = (triesLeft = READ_TRIES): Promise<unknown> =>
    attempt(tools, 'Couldn’t clear the clipboard.', async () => {
      const outcome = await clearCopiedSecretWhenDue(services);
      clearTimeout(timer);
      if (outcome.state === 'kept') timer = setTimeout(() => clearWhenDue(), outcome.leftMs);
      if (outcome.state === 'unreadable' && triesLeft > 1)
        timer = setTimeout(() => clearWhenDue(triesLeft - 1), RETRY_MS);
    });

  return {
    clearWhenDue,
    async copyBriefly(text) {
      await copySecret(services, text);
      const orLater = services.clipboard.expiresByItself ? '' : ', or when you next return here';
      show({ message: `Copied. It clears in 30 s${orLater}.`, tone: 'done' });
      await clearWhenDue();
    },
  };
};

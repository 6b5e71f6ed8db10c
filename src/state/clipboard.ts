import { readMemo, writeMemo } from '../db/memos';
import type { StoreDefinition } from './base/defineStore';
import { attempt } from './base/write';
import { snackbarStore } from './snackbar';

const KEPT_MS = 30_000;

type ClipboardState = {
  copyBriefly: (text: string) => Promise<void>;
  clearWhenDue: () => Promise<unknown>;
};

export const clipboardStore: StoreDefinition<ClipboardState> = (tools) => {
  const { db, clock, clipboard } = tools.services;
  const { show } = tools.storeOf(snackbarStore).getState();
  let timer: ReturnType<typeof setTimeout> | undefined;

  // The deadline is stored, because the timer stops in the background and dies with the app.
  const clearWhenDue = (): Promise<unknown> =>
    attempt(tools, 'Couldn’t clear the clipboard.', async () => {
      clearTimeout(timer);
      const deadline = readMemo(db, 'clipboardDeadline');
      if (deadline === null) return;

      const wait = deadline - clock.now().getTime();
      if (wait > 0 && wait <= KEPT_MS) {
        timer = setTimeout(clearWhenDue, wait);
      } else {
        await clipboard.clear();
        writeMemo(db, 'clipboardDeadline', null);
      }
    });

  return {
    clearWhenDue,
    async copyBriefly(text) {
      const deadline = clock.now().getTime() + KEPT_MS;
      if (!clipboard.expiresByItself) writeMemo(db, 'clipboardDeadline', deadline);
      await clipboard.copySecret(text, new Date(deadline));
      const orLater = clipboard.expiresByItself ? '' : ', or when you next return here';
      show({ message: `Copied. It clears in 30 s${orLater}.`, tone: 'done' });
      await clearWhenDue();
    },
  };
};

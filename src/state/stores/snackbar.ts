import { createStore, type StoreApi } from 'zustand';

import type { Services } from '../../actions/services';
import { UserError } from '../../core/input/errors';

const SHOWN_FOR_MS = { done: 5000, warning: 10_000, problem: 5000 };

export type Notice = { message: string; tone: 'done' | 'warning' | 'problem'; undo?: () => void };

/** Shows a `UserError`'s own message. Any other error is logged, and shown as the fallback. */
export type ShowError = (error: unknown, fallback: string) => void;

export type SnackbarState = {
  /** The newest first. There are two only when a problem shows above a running Undo. */
  notices: Notice[];
  /** The screens and sheets that could draw it. The last one is on top, and does. */
  hosts: string[];
  show: (notice: Notice) => void;
  showError: ShowError;
  dismiss: (notice: Notice) => void;
  addHost: (id: string) => () => void;
};

export function createSnackbarStore({ logError }: Services): StoreApi<SnackbarState> {
  return createStore((set, get) => ({
    notices: [],
    hosts: [],
    show(notice) {
      // A failed action saved nothing, so the earlier change's Undo stays on screen.
      const kept = notice.tone === 'problem' ? get().notices.filter(({ undo }) => undo) : [];
      set({ notices: [notice, ...kept] });
      setTimeout(() => get().dismiss(notice), SHOWN_FOR_MS[notice.tone]);
    },
    showError(error, fallback) {
      if (!(error instanceof UserError)) logError(error);
      get().show({
        message: error instanceof UserError ? error.message : fallback,
        tone: 'problem',
      });
    },
    dismiss: (notice) => set({ notices: get().notices.filter((other) => other !== notice) }),
    addHost(id) {
      set({ hosts: [...get().hosts, id] });
      return () => set({ hosts: get().hosts.filter((host) => host !== id) });
    },
  }));
}

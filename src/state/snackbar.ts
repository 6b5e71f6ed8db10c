import { Refusal } from '../core/refusal';
import { defineStore, type StoreDefinition } from './base/defineStore';

const SHOWN_FOR_MS = 5000;

type Notice = { message: string; tone: 'done' | 'problem'; undo?: () => void };

type SnackbarState = {
  notice: Notice | null;
  /** The screens and sheets that could draw it. The last one is on top, and does. */
  hosts: string[];
  show: (notice: Notice) => void;
  /** A refusal speaks for itself. Any other error is logged, and shown as the fallback. */
  showFailure: (error: unknown, fallback: string) => void;
  dismiss: () => void;
  addHost: (id: string) => () => void;
};

export const snackbarStore: StoreDefinition<SnackbarState> = ({ services, set, get }) => {
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    notice: null,
    hosts: [],
    show(notice) {
      clearTimeout(timer);
      timer = setTimeout(get().dismiss, SHOWN_FOR_MS);
      set({ notice });
    },
    showFailure(error, fallback) {
      if (!(error instanceof Refusal)) services.logError(error);
      get().show({ message: error instanceof Refusal ? error.message : fallback, tone: 'problem' });
    },
    dismiss: () => set({ notice: null }),
    addHost(id) {
      set({ hosts: [...get().hosts, id] });
      return () => set({ hosts: get().hosts.filter((host) => host !== id) });
    },
  };
};

export const useSnackbar = defineStore(snackbarStore);

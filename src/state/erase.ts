import { eraseAll } from '../actions/erase';
import { defineStore } from './base/defineStore';
import { attemptBlocking } from './base/write';
import { sessionStore } from './session';
import { snackbarStore } from './snackbar';

export const useErase = defineStore<{ isBusy: boolean; erase: () => Promise<void> }>((tools) => ({
  isBusy: false,
  async erase() {
    const { services, storeOf } = tools;
    const isErased = await attemptBlocking(tools, 'Couldn’t erase everything. Try again.', () =>
      eraseAll(services),
    );
    services.changes.announceAll();
    if (!isErased) return;
    storeOf(snackbarStore).getState().show({ message: 'All data erased', tone: 'done' });
    storeOf(sessionStore).getState().returnToOnboarding();
  },
}));

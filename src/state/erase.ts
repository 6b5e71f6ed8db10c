import { nextFrame, useBusyTask } from './mutation';
import { useSessionStore, useSnackbarStore } from './stores';
import { eraseAll } from '../actions/erase';

export function useErase(): { isBusy: boolean; erase: () => Promise<boolean> } {
  const { isBusy, run } = useBusyTask();
  const show = useSnackbarStore((state) => state.show);
  const returnToOnboarding = useSessionStore((state) => state.returnToOnboarding);

  const erase = (): Promise<boolean> =>
    run('Couldn’t erase everything. Try again.', async (services) => {
      await nextFrame();
      await eraseAll(services);
      show({ message: 'All data erased', tone: 'done' });
      returnToOnboarding();
    });
  return { isBusy, erase };
}

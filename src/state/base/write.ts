import type { Topic } from '../../core/changes';
import { snackbarStore } from '../snackbar';
import type { StoreTools } from './defineStore';

export const NOT_SAVED = 'Couldn’t save. Nothing was changed.';

type Tools = Pick<StoreTools<unknown>, 'services' | 'storeOf'>;

/** Writes, then has the topic's views read again. A failure gets a snackbar and returns false. */
export function write({ services, storeOf }: Tools, topic: Topic, work: () => void): boolean {
  try {
    work();
  } catch (error) {
    storeOf(snackbarStore).getState().showFailure(error, NOT_SAVED);
    return false;
  }
  services.changes.announce(topic);
  return true;
}

/** Runs work that waits on the phone. A failure gets a snackbar and returns false. */
export async function attempt(
  { storeOf }: Tools,
  failure: string,
  work: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    storeOf(snackbarStore).getState().showFailure(error, failure);
    return false;
  }
}

/** An attempt that shows as busy, and that is refused while the store's last one still runs. */
export async function attemptAlone(
  tools: StoreTools<{ isBusy: boolean }>,
  failure: string,
  work: () => Promise<unknown>,
): Promise<boolean> {
  if (tools.get().isBusy) return false;
  tools.set({ isBusy: true });
  const isDone = await attempt(tools, failure, work);
  tools.set({ isBusy: false });
  return isDone;
}

function afterNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** `attemptAlone` for work that blocks the thread: the busy state reaches the screen first. */
export function attemptBlocking(
  tools: StoreTools<{ isBusy: boolean }>,
  failure: string,
  work: () => Promise<unknown>,
): Promise<boolean> {
  return attemptAlone(tools, failure, () => afterNextFrame().then(work));
}

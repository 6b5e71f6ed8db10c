import type { Services } from '../../actions/services';
import type { Topic } from '../../core/changes';

export type ReadState = {
  readFailed: boolean;
  reload: () => void;
  /** A paused view lets changes pass, and catches up when the pause ends. */
  setPaused: (paused: boolean) => void;
};

/** What a screen shows. The view is null only until a first read succeeds. */
export type LiveView<View> = ReadState & { view: View | null };

type Tools<View> = { services: Services; set: (change: Partial<LiveView<View>>) => void };

/** Reads now, and again after each change to the topics. A failed read keeps the last view. */
export function liveView<View>(
  { services, set }: Tools<View>,
  topics: Topic[],
  read: () => View,
): LiveView<View> {
  let isPaused = false;
  let isStale = false;

  function tryRead(): { view?: View; readFailed: boolean } {
    isStale = false;
    try {
      return { view: read(), readFailed: false };
    } catch (error) {
      services.logError(error);
      return { readFailed: true };
    }
  }

  function catchUp(): void {
    if (isStale && !isPaused) set(tryRead());
  }

  services.changes.subscribe(topics, () => {
    isStale = true;
    catchUp();
  });

  return {
    view: null,
    ...tryRead(),
    reload: () => set(tryRead()),
    setPaused(paused) {
      isPaused = paused;
      catchUp();
    },
  };
}

import type { Services } from '../../actions/services';
import type { Topic } from '../../core/changes';

export type ReadState = { readFailed: boolean; reload: () => void };

/** What a screen shows. The view is null only until a first read succeeds. */
export type LiveView<View> = ReadState & { view: View | null };

type Tools<View> = { services: Services; set: (change: Partial<LiveView<View>>) => void };

/** Reads now, and again after each change to the topics. A failed read keeps the last view. */
export function liveView<View>(
  { services, set }: Tools<View>,
  topics: Topic[],
  read: () => View,
): LiveView<View> {
  function tryRead(): { view?: View; readFailed: boolean } {
    try {
      return { view: read(), readFailed: false };
    } catch (error) {
      services.logError(error);
      return { readFailed: true };
    }
  }

  const reload = (): void => set(tryRead());
  services.changes.subscribe(topics, reload);
  return { view: null, ...tryRead(), reload };
}

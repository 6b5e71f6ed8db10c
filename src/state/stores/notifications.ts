import { createStore, type StoreApi } from 'zustand';

import type { ShowError } from './snackbar';
import { syncCheckIn, syncNotifications, wantsNotifications } from '../../actions/notifications';
import type { SyncMode } from '../../actions/reconcileNotifications';
import type { Services } from '../../actions/services';
import { CHECK_IN_OWNER } from '../../core/notifications/ids';

const NOT_UPDATED = 'Couldn’t update your notifications.';

export type NotificationState = {
  isAllowed: boolean;
  isExact: boolean;
  /** The owners whose next notification is not pending. */
  unscheduled: string[];
  sync: (mode: SyncMode) => Promise<void>;
  syncCheckIn: () => Promise<void>;
  /** Shows the system's prompt, if anything is waiting to notify. */
  requestPermission: () => Promise<void>;
  /** Shows the system's prompt, or opens the phone's settings if the system won't ask again. */
  allow: () => Promise<void>;
  requestExact: () => Promise<void>;
};

export function createNotificationStore(
  services: Services,
  showError: ShowError,
): StoreApi<NotificationState> {
  const { notifier, systemUi } = services;

  return createStore((set, get) => {
    async function sync(mode: SyncMode, askFirst?: () => Promise<unknown>): Promise<void> {
      try {
        await askFirst?.();
        set({ ...(await syncNotifications(services, mode)), isExact: await notifier.isExact() });
      } catch (error) {
        showError(error, NOT_UPDATED);
      }
    }

    return {
      isAllowed: true,
      isExact: true,
      unscheduled: [],
      sync,
      async syncCheckIn() {
        try {
          const outcome = await syncCheckIn(services);
          const others = get().unscheduled.filter((owner) => owner !== CHECK_IN_OWNER);
          if (outcome) set({ unscheduled: [...others, ...outcome.unscheduled] });
        } catch (error) {
          showError(error, NOT_UPDATED);
        }
      },
      requestPermission: () =>
        sync('changes', async () => {
          if (wantsNotifications(services)) await notifier.requestPermission();
        }),
      allow: () =>
        sync('changes', async () => {
          const wasAsked = await notifier.requestPermission();
          if (!wasAsked && !(await notifier.isAllowed())) await systemUi.openSettings();
        }),
      requestExact: () => sync('renew', notifier.requestExact),
    };
  });
}

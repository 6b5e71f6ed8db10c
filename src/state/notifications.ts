import {
  syncCheckIn,
  syncNotifications,
  wantsNotifications,
  type SyncMode,
} from '../actions/notifications';
import { defineStore, type StoreDefinition } from './base/defineStore';
import { attempt } from './base/write';
import { CHECK_IN_OWNER } from '../core/notifications/alert';

const NOT_UPDATED = 'Couldn’t update your notifications.';

type NotificationsState = {
  isAllowed: boolean;
  isExact: boolean;
  /** The owners whose next notification is not pending. */
  unscheduled: string[];
  renew: () => Promise<unknown>;
  /** Has the system ask, if anything is waiting to notify. */
  requestPermission: () => Promise<unknown>;
  /** Has the system ask, or opens the phone's settings if it no longer will. */
  allow: () => Promise<unknown>;
  requestExact: () => Promise<unknown>;
};

export const notificationsStore: StoreDefinition<NotificationsState> = (tools) => {
  const { services, set, get } = tools;
  const { notifier, changes, systemUi } = services;

  function sync(mode: SyncMode, first?: () => Promise<unknown>): Promise<boolean> {
    return attempt(tools, NOT_UPDATED, async () => {
      await first?.();
      set({ ...(await syncNotifications(services, mode)), isExact: await notifier.isExact() });
    });
  }

  changes.subscribe(['reminders', 'salary', 'focus', 'settings'], () => sync('changes'));
  // Only the check-in depends on attendance, and a log tap must stay cheap.
  changes.subscribe(['attendance'], () =>
    attempt(tools, NOT_UPDATED, async () => {
      const outcome = await syncCheckIn(services);
      if (!outcome) return;
      const others = get().unscheduled.filter((owner) => owner !== CHECK_IN_OWNER);
      set({ unscheduled: [...others, ...outcome.unscheduled] });
    }),
  );

  return {
    isAllowed: true,
    isExact: true,
    unscheduled: [],
    renew: () => sync('renew'),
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
};

export const useNotifications = defineStore(notificationsStore);

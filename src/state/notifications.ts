import { syncNotifications } from '../actions/notifications';
import { defineStore, type StoreDefinition } from './base/defineStore';
import { attempt } from './base/write';

const NOT_UPDATED = 'Couldn’t update your notifications.';

type NotificationsState = {
  isAllowed: boolean;
  isExact: boolean;
  sync: () => Promise<unknown>;
  /** For the moment when a notification is first needed. */
  requestPermission: () => Promise<unknown>;
  requestExact: () => Promise<unknown>;
};

export const notificationsStore: StoreDefinition<NotificationsState> = (tools) => {
  const { services, set } = tools;
  const { notifier, changes } = services;
  let lastSync: Promise<unknown> = Promise.resolve();

  async function syncNow(): Promise<void> {
    set({ isAllowed: await notifier.isAllowed(), isExact: await notifier.isExact() });
    await syncNotifications(services);
  }

  // One at a time, or a slow run could schedule what a later one has just cancelled.
  function sync(): Promise<unknown> {
    lastSync = lastSync.then(() => attempt(tools, NOT_UPDATED, syncNow));
    return lastSync;
  }

  changes.subscribe(['reminders', 'salary', 'focus', 'settings', 'attendance'], sync);

  return {
    isAllowed: true,
    isExact: true,
    sync,
    requestPermission: () => attempt(tools, NOT_UPDATED, notifier.requestPermission).then(sync),
    requestExact: () => attempt(tools, NOT_UPDATED, notifier.requestExact).then(sync),
  };
};

export const useNotifications = defineStore(notificationsStore);

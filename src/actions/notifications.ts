import { readCheckInSources, readNotificationSources } from './notificationSources';
import { enqueue } from './queue';
import { reconcilePending, type SyncMode, type SyncOutcome } from './reconcileNotifications';
import type { Services } from './services';
import { CHECK_IN_OWNER } from '../core/notifications/ids';
import { plannedNotifications } from '../core/notifications/plan';

/** Makes the phone's pending notifications match the records. */
export function syncNotifications(
  services: Services,
  mode: SyncMode = 'changes',
): Promise<SyncOutcome> {
  return enqueue(services.notifier, () =>
    reconcilePending(services, readNotificationSources(services), mode),
  );
}

/** Syncs only the check-in, since nothing else depends on attendance. Null while it is off. */
export function syncCheckIn(services: Services): Promise<SyncOutcome | null> {
  return enqueue(services.notifier, async () => {
    const sources = readCheckInSources(services);
    if (!sources.checkIn) return null;
    return reconcilePending(services, sources, 'changes', ({ owner }) => owner === CHECK_IN_OWNER);
  });
}

export function wantsNotifications(services: Services): boolean {
  return (
    plannedNotifications(readNotificationSources(services), services.clock, []).essential.length > 0
  );
}

import type { ReactElement } from 'react';

import { useNotificationStore } from '../state/stores';
import { Banner } from './UI/feedback/Banner';

/** Says what keeps notifications from arriving on time, if anything does. */
export function NotificationBanner(): ReactElement | null {
  const isAllowed = useNotificationStore((state) => state.isAllowed);
  const isExact = useNotificationStore((state) => state.isExact);
  const allow = useNotificationStore((state) => state.allow);
  const requestExact = useNotificationStore((state) => state.requestExact);

  if (!isAllowed)
    return (
      <Banner
        icon="notifications-off"
        hue="warning"
        title="Notifications are off."
        action={{ label: 'Settings', onPress: allow }}
      />
    );
  if (isExact) return null;
  return (
    <Banner
      icon="alarm"
      hue="warning"
      title="Notifications may come late."
      detail="Allow alarms to get them on time."
      action={{ label: 'Allow', onPress: requestExact }}
    />
  );
}

import { useEffect, useEffectEvent } from 'react';

import { STATUSES } from '../core/attendance/types';
import type { NotificationResponse } from '../device/notifications';
import { useDayActions } from '../state/days';
import { useServices } from '../state/services';
import { useSessionStore } from '../state/stores';

/** Acts on a tap on a notification, or on one of its buttons. */
export function useNotificationResponses(): void {
  const { notifier, logError } = useServices();
  const { answerCheckIn } = useDayActions();
  const setCheckInDay = useSessionStore((state) => state.setCheckInDay);
  const setDestinations = useSessionStore((state) => state.setDestinations);

  const handleResponse = useEffectEvent(({ notification, button }: NotificationResponse) => {
    const status = STATUSES.find((each) => each === button);
    if (notification.asksAbout && status) answerCheckIn(notification.asksAbout, status);
    else if (notification.asksAbout) setCheckInDay(notification.asksAbout);
    setDestinations([notification.opens]);
    notifier.dismiss(notification.id).catch(logError);
  });

  useEffect(() => notifier.onResponse((response) => handleResponse(response)), [notifier]);
}

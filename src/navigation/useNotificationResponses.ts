import { useEffect, useEffectEvent } from 'react';

import { STATUSES } from '../core/attendance/types';
import type { AlertResponse } from '../device/notifications';
import { useDayActions } from '../state/dayEdits';
import { useServices } from '../state/services';
import { useSessionStore } from '../state/stores';

/** Acts on a tap on a notification, or on one of its buttons. */
export function useNotificationResponses(): void {
  const { notifier, logError } = useServices();
  const { answerCheckIn } = useDayActions();
  const setCheckInDay = useSessionStore((state) => state.setCheckInDay);
  const setDestination = useSessionStore((state) => state.setDestination);

  const handleResponse = useEffectEvent(({ alert, button }: AlertResponse) => {
    const status = STATUSES.find((each) => each === button);
    if (alert.asksAbout && status) answerCheckIn(alert.asksAbout, status);
    else if (alert.asksAbout) setCheckInDay(alert.asksAbout);
    setDestination(alert.opens);
    notifier.dismiss(alert.id).catch(logError);
  });

  useEffect(() => notifier.onResponse((response) => handleResponse(response)), [notifier]);
}

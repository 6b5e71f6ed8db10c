import type { ReactElement } from 'react';

import { NotificationBanner } from './NotificationBanner';
import { Group } from './UI/Group';
import { PickerRow } from './UI/PickerRow';
import { SwitchRow } from './UI/Row';
import { CHECK_IN_OWNER, NOT_SCHEDULED } from '../core/notifications/alert';
import type { Settings } from '../core/records';
import { useNotifications } from '../state/notifications';
import { useSettings } from '../state/settings';

export function CheckInRows({
  settings: { checkIn, checkInTime },
}: {
  settings: Settings;
}): ReactElement {
  const { update } = useSettings();
  const { unscheduled, requestPermission } = useNotifications();

  function turn(isOn: boolean): void {
    if (update({ checkIn: isOn }) && isOn) void requestPermission();
  }

  return (
    <>
      <Group caption="Reminder">
        <SwitchRow
          icon="notifications"
          label="Daily check-in"
          hint={
            unscheduled.includes(CHECK_IN_OWNER)
              ? NOT_SCHEDULED
              : 'Asks on days you haven’t logged.'
          }
          value={checkIn}
          onChange={turn}
        />
        {checkIn && (
          <PickerRow
            mode="time"
            label="Check-in time"
            value={checkInTime}
            onChange={(time) => update({ checkInTime: time })}
          />
        )}
      </Group>
      {checkIn && <NotificationBanner />}
    </>
  );
}

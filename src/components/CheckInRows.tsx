import type { ReactElement } from 'react';

import { NotificationBanner } from './NotificationBanner';
import { Group } from './UI/Group';
import { PickerRow } from './UI/PickerRow';
import { SwitchRow } from './UI/Row';
import { CHECK_IN_OWNER, NOT_SCHEDULED } from '../core/notifications/alert';
import type { Settings } from '../core/records';
import { useNotifications } from '../state/notifications';
import { useSettings } from '../state/settings';

type Props = { caption: string; settings: Settings };

export function CheckInRows({ caption, settings: { checkIn, checkInTime } }: Props): ReactElement {
  const { update } = useSettings();
  const { unscheduled, requestPermission } = useNotifications();

  function turn(isOn: boolean): void {
    if (update({ checkIn: isOn }) && isOn) void requestPermission();
  }

  return (
    <>
      <Group caption={caption}>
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

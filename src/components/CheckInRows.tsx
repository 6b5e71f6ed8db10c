import type { ReactElement } from 'react';

import { NotificationBanner } from './NotificationBanner';
import type { Settings } from '../core/settings/settings';
import { useSaveSettings } from '../state/settings';
import { useNotificationStore } from '../state/stores';
import { Group } from './UI/Group';
import { PickerRow } from './UI/PickerRow';
import { SwitchRow } from './UI/Row';
import { CHECK_IN_OWNER, NOT_SCHEDULED } from '../core/notifications/alert';

type Props = { caption: string; settings: Settings };

export function CheckInRows({ caption, settings: { checkIn, checkInTime } }: Props): ReactElement {
  const saveSettings = useSaveSettings();
  const unscheduled = useNotificationStore((state) => state.unscheduled);
  const requestPermission = useNotificationStore((state) => state.requestPermission);

  function turn(isOn: boolean): void {
    if (saveSettings({ checkIn: isOn }) && isOn) void requestPermission();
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
            onChange={(time) => saveSettings({ checkInTime: time })}
          />
        )}
      </Group>
      {checkIn && <NotificationBanner />}
    </>
  );
}

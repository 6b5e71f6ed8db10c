import type { ReactElement } from 'react';

import { NotificationBanner } from './NotificationBanner';
import { PickerRow } from './UI/forms/PickerRow';
import { Group } from './UI/layout/Group';
import { SwitchRow } from './UI/layout/Row';
import { CHECK_IN_OWNER } from '../core/notifications/ids';
import { NOT_SCHEDULED } from '../core/notifications/types';
import type { Settings } from '../core/settings/settings';
import { useSaveSettings } from '../state/settings';
import { useNotificationStore } from '../state/stores';

type Props = { caption: string; settings: Settings };

export function CheckInRows({ caption, settings: { checkIn, checkInTime } }: Props): ReactElement {
  const saveSettings = useSaveSettings();
  const unscheduled = useNotificationStore((state) => state.unscheduled);
  const requestPermission = useNotificationStore((state) => state.requestPermission);

  function handleToggle(isOn: boolean): void {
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
          onChange={handleToggle}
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

import type { ReactElement } from 'react';

import { WeekdayChecklist } from '../../components/days/WeekdayChecklist';
import { Screen } from '../../components/UI/layout/Screen';
import { Text } from '../../components/UI/Text';
import { useSaveSettings, useSettings } from '../../state/settings';

export default function UsualDaysScreen(): ReactElement {
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <Screen title="Usual office days" query={settings}>
      <Text tone="muted">
        One tap in the Calendar then plans a month from these, round holidays and leave.
      </Text>
      {settings.data && (
        <WeekdayChecklist
          chosen={settings.data.usualDays}
          onChange={(usualDays) => saveSettings({ usualDays })}
        />
      )}
    </Screen>
  );
}

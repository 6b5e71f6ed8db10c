import type { ReactElement } from 'react';

import { WeekdayChecklist } from '../../components/days/WeekdayChecklist';
import { Screen } from '../../components/UI/Screen';
import { Text } from '../../components/UI/Text';
import { useSettings } from '../../state/settings';

export default function UsualDaysScreen(): ReactElement {
  const settings = useSettings();
  return (
    <Screen title="Usual office days" source={settings}>
      <Text tone="muted">
        One tap in the Calendar then plans a month from these, round holidays and leave.
      </Text>
      {settings.view && (
        <WeekdayChecklist
          chosen={settings.view.usualDays}
          onChange={(usualDays) => settings.update({ usualDays })}
        />
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { WeekdayChecklist } from '../../components/days/WeekdayChecklist';
import { Group } from '../../components/UI/layout/Group';
import { SwitchRow } from '../../components/UI/layout/Row';
import { Screen } from '../../components/UI/layout/Screen';
import { Text } from '../../components/UI/Text';
import { useSaveSettings } from '../../state/settings';
import { useSaveUsualDays, useUsualDays } from '../../state/usualDays';

export default function UsualDaysScreen(): ReactElement {
  const query = useUsualDays();
  const saveUsualDays = useSaveUsualDays();
  const saveSettings = useSaveSettings();
  if (!query.data) return <Screen title="Usual office days" query={query} />;

  const { chosen, notWorked, repeats } = query.data;
  return (
    <Screen title="Usual office days" query={query}>
      <Text tone="muted">
        Lanyard plans these around holidays and leave, and can fill in a missed week with one tap.
      </Text>
      <WeekdayChecklist chosen={chosen} hidden={notWorked} onChange={saveUsualDays} />
      {chosen.length > 0 && (
        <Group>
          <SwitchRow
            icon="repeat"
            label="Repeat every week"
            hint={
              repeats
                ? 'They count as planned from today on. Plan WFH to skip one.'
                : 'Plan them a month at a time in the Calendar.'
            }
            value={repeats}
            onChange={(repeatUsualDays) => saveSettings({ repeatUsualDays })}
          />
        </Group>
      )}
    </Screen>
  );
}

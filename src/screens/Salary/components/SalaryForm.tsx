import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';

import { NextPayday } from './NextPayday';
import { NotificationBanner } from '../../../components/NotificationBanner';
import { Button } from '../../../components/UI/buttons/Button';
import { DiscardGuard } from '../../../components/UI/forms/DiscardGuard';
import { Field } from '../../../components/UI/forms/Field';
import { PickerRow } from '../../../components/UI/forms/PickerRow';
import { Group } from '../../../components/UI/layout/Group';
import { SwitchRow } from '../../../components/UI/layout/Row';
import { Screen } from '../../../components/UI/layout/Screen';
import { NOT_SCHEDULED } from '../../../core/notifications/types';
import { nextPaydays, parsePayday } from '../../../core/tools/payday';
import type { SalaryReminder } from '../../../core/tools/types';
import { useSaveSalary, type SalaryData } from '../../../state/salary';

type Draft = Omit<SalaryReminder, 'payday'> & { payday: string };

function draftOf(salary: SalaryReminder | null): Draft {
  if (!salary) return { payday: '', time: '09:00', shiftWeekend: false, enabled: true };
  const { payday, time, shiftWeekend, enabled } = salary;
  return { payday: String(payday), time, shiftWeekend, enabled };
}

export function SalaryForm({
  data: { salary, today, weekends },
}: {
  data: SalaryData;
}): ReactElement {
  const saveSalary = useSaveSalary();
  const [draft, setDraft] = useState(draftOf(salary));
  const [triedToSave, setTriedToSave] = useState(false);
  const edit = (change: Partial<Draft>): void => setDraft({ ...draft, ...change });

  const payday = parsePayday(draft.payday);
  const typed = payday.ok ? { ...draft, payday: payday.value } : null;
  const [next] = typed ? nextPaydays(typed, weekends, today, 1) : [];

  function handleSave(): void {
    setTriedToSave(true);
    if (!typed) return;
    setDraft(draftOf(typed));
    saveSalary(typed);
  }

  return (
    <Screen title="Salary Reminder" footer={<Button label="Save payday" onPress={handleSave} />}>
      {salary?.enabled && <NotificationBanner />}
      <NextPayday payday={next} today={today} />
      <Field
        label="Payday"
        unit="of the month"
        placeholder="1 to 31"
        inputMode="numeric"
        returnKeyType="done"
        value={draft.payday}
        onChangeText={(text) => edit({ payday: text })}
        error={triedToSave || draft.payday !== '' ? payday.error : null}
      />
      <Group>
        <SwitchRow
          icon="arrow-undo"
          label="Move before a weekend"
          hint="To the last day before it, usually Friday."
          value={draft.shiftWeekend}
          onChange={(shiftWeekend) => edit({ shiftWeekend })}
        />
        <SwitchRow
          icon="notifications"
          label="Remind me on payday"
          hint={salary?.enabled && salary.notificationId === null ? NOT_SCHEDULED : undefined}
          value={draft.enabled}
          onChange={(enabled) => edit({ enabled })}
        />
        <PickerRow
          mode="time"
          label="Time"
          value={draft.time}
          onChange={(time) => edit({ time })}
        />
      </Group>
      <DiscardGuard hasChanges={!isEqual(draft, draftOf(salary))} />
    </Screen>
  );
}

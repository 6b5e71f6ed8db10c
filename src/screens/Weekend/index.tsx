import { useState, type ReactElement } from 'react';

import { ChangeScopeDialog } from '../../components/ChangeScopeDialog';
import { WeekdayChecklist } from '../../components/days/WeekdayChecklist';
import { Button } from '../../components/UI/buttons/Button';
import { DiscardGuard } from '../../components/UI/forms/DiscardGuard';
import { FieldError } from '../../components/UI/forms/FieldError';
import { Screen } from '../../components/UI/layout/Screen';
import { Text } from '../../components/UI/Text';
import { whyNotWeekend } from '../../core/attendance/dayRules';
import type { Weekday } from '../../core/time/days';
import type { ChangeScope } from '../../core/time/periods';
import { sameWeekdays } from '../../core/time/weeks';
import { useSaveWeekend, useWeekend } from '../../state/weekend';

export default function WeekendScreen(): ReactElement {
  const query = useWeekend();
  const saveWeekend = useSaveWeekend();
  const [edited, setEdited] = useState<Weekday[] | null>(null);
  const [isAsking, setAsking] = useState(false);
  const [isDone, setDone] = useState(false);
  if (!query.data) return <Screen title="Weekend days" query={query} />;

  const { weekendDays, hasEarlierEntries, hasKeptWeekends } = query.data;
  const chosen = edited ?? weekendDays;
  const hasChanges = !sameWeekdays(chosen, weekendDays);
  const error = whyNotWeekend(chosen);

  function handleApply(scope: ChangeScope): void {
    setAsking(false);
    setDone(saveWeekend(chosen, scope));
  }

  function handleSave(): void {
    // With nothing changed, Save can still extend an earlier change to all months.
    if (!hasChanges && !hasKeptWeekends) setDone(true);
    else if (hasEarlierEntries) setAsking(true);
    else handleApply('allMonths');
  }

  const footer = (
    <>
      <FieldError message={error} />
      <Button label="Save weekend" disabled={error !== null} onPress={handleSave} />
    </>
  );
  return (
    <Screen title="Weekend days" query={query} footer={footer}>
      <Text tone="muted">
        Weekend days can’t be logged or planned, and don’t count as working days. Days you have
        already logged are kept.
      </Text>
      <WeekdayChecklist chosen={chosen} onChange={setEdited} />
      {isAsking && <ChangeScopeDialog onChoose={handleApply} onCancel={() => setAsking(false)} />}
      <DiscardGuard hasChanges={hasChanges} isDone={isDone} />
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';

import { WeekendScopeDialog } from './components/WeekendScopeDialog';
import { WeekdayChecklist } from '../../components/days/WeekdayChecklist';
import { Button } from '../../components/UI/buttons/Button';
import { Banner } from '../../components/UI/feedback/Banner';
import { DiscardGuard } from '../../components/UI/forms/DiscardGuard';
import { FieldError } from '../../components/UI/forms/FieldError';
import { Screen } from '../../components/UI/layout/Screen';
import { Text } from '../../components/UI/Text';
import { whyNotWeekend } from '../../core/attendance/dayRules';
import type { WeekendScope } from '../../core/attendance/weekends';
import type { Weekday } from '../../core/time/days';
import { sameWeekdays } from '../../core/time/weeks';
import { useSaveWeekend, useWeekend } from '../../state/weekend';

export default function WeekendScreen(): ReactElement {
  const query = useWeekend();
  const saveWeekend = useSaveWeekend();
  const [edited, setEdited] = useState<Weekday[] | null>(null);
  const [isAsking, setAsking] = useState(false);
  const [isDone, setDone] = useState(false);
  if (!query.data) return <Screen title="Weekend days" query={query} />;

  const { weekendDays, startsNextMonth, hasEarlierRecords, hasKeptWeekends } = query.data;
  const chosen = edited ?? weekendDays;
  const hasChanges = !sameWeekdays(chosen, weekendDays);
  const error = whyNotWeekend(chosen);

  function handleApply(scope: WeekendScope): void {
    setAsking(false);
    setDone(saveWeekend(chosen, scope));
  }

  function handleSave(): void {
    // With nothing changed, Save can still extend an earlier change to more months.
    if (!hasChanges && !hasKeptWeekends) setDone(true);
    else if (hasEarlierRecords) setAsking(true);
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
      {startsNextMonth && (
        <Banner
          icon="calendar-clear"
          hue="secondary"
          title="Your last change starts next month."
          detail="Save again to start it sooner."
        />
      )}
      <WeekdayChecklist chosen={chosen} onChange={setEdited} />
      {isAsking && <WeekendScopeDialog onChoose={handleApply} onCancel={() => setAsking(false)} />}
      <DiscardGuard hasChanges={hasChanges} isDone={isDone} />
    </Screen>
  );
}

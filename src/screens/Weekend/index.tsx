import { useState, type ReactElement } from 'react';

import { WeekdayChecklist } from '../../components/days/WeekdayChecklist';
import { Button } from '../../components/UI/Button';
import { Dialog } from '../../components/UI/Dialog';
import { FieldError } from '../../components/UI/FieldError';
import { Screen } from '../../components/UI/Screen';
import { Text } from '../../components/UI/Text';
import type { Weekday } from '../../core/days';
import { whyNotWeekend } from '../../core/logging';
import { sameWeekdays } from '../../core/weeks';
import type { StackProps } from '../../navigation/routes';
import { useWeekend, type Reach } from '../../state/weekend';

export default function WeekendScreen({ navigation }: StackProps<'Weekend'>): ReactElement {
  const weekend = useWeekend();
  const [edited, setEdited] = useState<Weekday[] | null>(null);
  const [isAsking, setAsking] = useState(false);
  if (!weekend.view) return <Screen title="Weekend days" source={weekend} />;

  const { weekendDays, hasEarlierEntries } = weekend.view;
  const chosen = edited ?? weekendDays;
  const error = whyNotWeekend(chosen);

  function store(reach: Reach): void {
    setAsking(false);
    if (weekend.save(chosen, reach)) navigation.goBack();
  }

  function save(): void {
    if (sameWeekdays(chosen, weekendDays)) navigation.goBack();
    else if (hasEarlierEntries) setAsking(true);
    else store('allMonths');
  }

  const footer = (
    <>
      <FieldError message={error} />
      <Button label="Save weekend" disabled={error !== null} onPress={save} />
    </>
  );
  return (
    <Screen title="Weekend days" source={weekend} footer={footer}>
      <Text tone="muted">
        Weekend days can’t be logged or planned, and don’t count as working days. Days you have
        already logged are kept.
      </Text>
      <WeekdayChecklist chosen={chosen} onChange={setEdited} />
      {isAsking && (
        <Dialog
          question="Change earlier months too?"
          consequence="From this month on, your old reports stay as they are. All months counts them again with the new weekend."
          confirm={{ label: 'From this month on', onPress: () => store('fromThisMonth') }}
          alternative={{ label: 'All months', onPress: () => store('allMonths') }}
          onCancel={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}

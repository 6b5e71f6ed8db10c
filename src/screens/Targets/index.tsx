import { useState, type ReactElement } from 'react';

import { TargetForm } from './components/TargetForm';
import { Screen } from '../../components/UI/layout/Screen';
import { scheduleOf, type ScheduleDraft } from '../../core/targets/scheduleDraft';
import type { Day } from '../../core/time/days';
import type { StackProps } from '../../navigation/routes';
import { useTargets } from '../../state/targets';

export default function TargetsScreen({ route }: StackProps<'Targets'>): ReactElement {
  const [day, setDay] = useState<Day | null>(null);
  const [chosen, setChosen] = useState<ScheduleDraft | null>(null);
  const query = useTargets(day, chosen && scheduleOf(chosen));

  if (!query.data) return <Screen title="Targets" query={query} />;
  return (
    <TargetForm
      data={query.data}
      query={query}
      chosen={chosen}
      thisPeriodOnly={route.params?.thisPeriodOnly ?? false}
      onChoose={setChosen}
      onShowDay={setDay}
    />
  );
}

import { useState, type ReactElement } from 'react';

import { TargetForm } from './components/TargetForm';
import { Screen } from '../../components/UI/layout/Screen';
import type { Month } from '../../core/time/days';
import type { StackProps } from '../../navigation/routes';
import { useMarkHolidayHintSeen, useTargets } from '../../state/targets';

export default function TargetsScreen({ route }: StackProps<'Targets'>): ReactElement {
  const [month, setMonth] = useState<Month | null>(null);
  const query = useTargets(month);
  const { data } = query;
  useMarkHolidayHintSeen();

  if (!data) return <Screen title="Targets" query={query} />;
  return (
    <TargetForm
      data={data}
      query={query}
      onShowMonth={setMonth}
      thisMonthOnly={route.params?.thisMonthOnly ?? false}
    />
  );
}

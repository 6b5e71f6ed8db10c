import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '../../../components/UI/layout/Row';
import type { JudgedPeriod } from '../../../core/targets/judge';
import { countOf, targetText } from '../../../core/wording/amounts';
import { useMonth } from '../../../state/calendar';

function summary(period: JudgedPeriod | null): string {
  if (!period) return 'None';
  const { target, required } = period;
  const days = countOf(required, 'day');
  return target.type === 'days' ? days : `${targetText(target)} · ${days}`;
}

export function TargetRow(): ReactElement {
  const navigation = useNavigation();
  const month = useMonth(null).data;
  return (
    <LinkRow
      icon="disc-outline"
      label="Monthly target"
      value={month ? summary(month.summary.periods[0] ?? null) : undefined}
      onPress={() => navigation.navigate('Targets')}
    />
  );
}

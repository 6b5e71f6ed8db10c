import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '../../../components/UI/layout/Row';
import type { JudgedPeriod } from '../../../core/targets/judge';
import { countOf } from '../../../core/wording/amounts';
import { ruleText } from '../../../core/wording/targets';
import { useStanding } from '../../../state/targets';

function summary(period: JudgedPeriod | null): string {
  if (!period) return 'None';
  const { target, required } = period;
  const rule = ruleText(target);
  return target.type === 'days' ? rule : `${rule} · ${countOf(required, 'day')}`;
}

export function TargetRow(): ReactElement {
  const navigation = useNavigation();
  const standing = useStanding().data;
  return (
    <LinkRow
      icon="disc-outline"
      label="Target"
      value={standing ? summary(standing.period) : undefined}
      onPress={() => navigation.navigate('Targets')}
    />
  );
}

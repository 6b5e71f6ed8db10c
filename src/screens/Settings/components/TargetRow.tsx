import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '../../../components/UI/Row';
import type { MonthFigures } from '../../../core/figures';
import { countOf, targetText } from '../../../core/wording/amounts';
import { useToday } from '../../../state/today';

function summary({ target, result }: MonthFigures): string {
  if (!target || !result) return 'None';
  const days = countOf(result.required, 'day');
  return target.type === 'days' ? days : `${targetText(target)} · ${days}`;
}

export function TargetRow(): ReactElement {
  const navigation = useNavigation();
  const figures = useToday().view?.figures;
  return (
    <LinkRow
      icon="disc-outline"
      label="Monthly target"
      value={figures && summary(figures)}
      onPress={() => navigation.navigate('Targets')}
    />
  );
}

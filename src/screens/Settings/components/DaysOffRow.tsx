import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '../../../components/UI/layout/Row';
import { daysOffSummary } from '../../../core/wording/daysOff';
import { useDaysOff } from '../../../state/daysOff';
import { useLocale } from '../../../state/stores';

export function DaysOffRow(): ReactElement {
  const navigation = useNavigation();
  const locale = useLocale();
  const { data } = useDaysOff();
  return (
    <LinkRow
      icon="moon"
      label="Days off"
      value={data ? daysOffSummary(data.patterns, data.today, locale) : undefined}
      onPress={() => navigation.navigate('DaysOff')}
    />
  );
}

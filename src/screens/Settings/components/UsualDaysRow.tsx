import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '../../../components/UI/layout/Row';
import { weekdayList } from '../../../core/wording/dates';
import { useLocale } from '../../../state/stores';
import { useUsualDays } from '../../../state/usualDays';

export function UsualDaysRow(): ReactElement {
  const navigation = useNavigation();
  const locale = useLocale();
  const chosen = useUsualDays().data?.chosen;

  return (
    <LinkRow
      icon="repeat"
      label="Usual office days"
      value={chosen && weekdayList(chosen, locale)}
      onPress={() => navigation.navigate('UsualDays')}
    />
  );
}

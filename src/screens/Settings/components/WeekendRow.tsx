import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '../../../components/UI/layout/Row';
import { weekdayList } from '../../../core/wording/dates';
import { useLocale } from '../../../state/stores';
import { useCurrentWeekend } from '../../../state/weekend';

export function WeekendRow(): ReactElement {
  const navigation = useNavigation();
  const locale = useLocale();
  const { thisMonth, nextMonth } = useCurrentWeekend().data ?? {};

  return (
    <LinkRow
      icon="calendar-clear"
      label="Weekend days"
      value={thisMonth && weekdayList(thisMonth, locale)}
      hint={nextMonth ? `From next month: ${weekdayList(nextMonth, locale)}` : undefined}
      onPress={() => navigation.navigate('Weekend')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../../components/UI/buttons/Button';
import type { CalendarDay } from '../../../core/attendance/calendar';
import { usualDatesToPlan } from '../../../core/attendance/selection';
import { countOf } from '../../../core/wording/amounts';
import { useDayActions } from '../../../state/days';
import { useSettings } from '../../../state/settings';

export function UsualDaysButton({ days }: { days: CalendarDay[] }): ReactElement | null {
  const navigation = useNavigation();
  const { plan } = useDayActions();
  const usualDays = useSettings().data?.usualDays ?? [];
  const dates = usualDatesToPlan(days, usualDays);

  if (usualDays.length === 0 && days.some(({ kind }) => kind === 'open')) {
    return (
      <Button
        label="Set your usual office days"
        icon="repeat"
        look="dashed"
        small
        onPress={() => navigation.navigate('UsualDays')}
      />
    );
  }
  if (dates.length === 0) return null;
  return (
    <Button
      label={`Plan ${countOf(dates.length, 'usual day')}`}
      icon="repeat"
      look="dashed"
      small
      onPress={() => plan(dates, 'office')}
    />
  );
}

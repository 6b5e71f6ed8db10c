import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../../components/UI/buttons/Button';
import { isAvailable, type CalendarDay } from '../../../core/attendance/calendar';
import { usualDatesToPlan } from '../../../core/attendance/selection';
import { countOf } from '../../../core/wording/amounts';
import { weekdayList } from '../../../core/wording/dates';
import { useDayActions } from '../../../state/days';
import { useLocale } from '../../../state/stores';
import { useUsualDays } from '../../../state/usualDays';

export function UsualDaysButton({ days }: { days: CalendarDay[] }): ReactElement | null {
  const navigation = useNavigation();
  const locale = useLocale();
  const { plan } = useDayActions();
  const { data: usualDays } = useUsualDays();
  if (!usualDays || !days.some(isAvailable)) return null;

  const { chosen, repeats } = usualDays;
  const look = { icon: 'repeat', look: 'plain', small: true } as const;
  const handleEdit = (): void => navigation.navigate('UsualDays');
  if (chosen.length === 0)
    return <Button {...look} label="Set your usual office days" onPress={handleEdit} />;
  if (repeats)
    return (
      <Button
        {...look}
        label={`Office every ${weekdayList(chosen, locale)}`}
        onPress={handleEdit}
      />
    );

  const dates = usualDatesToPlan(days, chosen);
  if (dates.length === 0) return null;
  return (
    <Button
      {...look}
      label={`Plan ${countOf(dates.length, 'usual day')}`}
      onPress={() => plan(dates, 'office')}
    />
  );
}

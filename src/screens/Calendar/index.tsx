import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';

import { MonthCard } from './components/MonthCard';
import { MonthSummary } from './components/MonthSummary';
import { Button } from '../../components/UI/Button';
import { Screen } from '../../components/UI/Screen';
import { monthOf } from '../../core/days';
import { usePausedOffScreen } from '../../hooks/usePausedOffScreen';
import type { TabRoutes } from '../../navigation/routes';
import { useCalendar } from '../../state/calendar';

export default function CalendarScreen({
  route: { params },
}: BottomTabScreenProps<TabRoutes, 'Calendar'>): ReactElement {
  const source = useCalendar();
  const { view, showMonth } = source;
  usePausedOffScreen(source);

  useEffect(() => {
    if (params) showMonth(params.month);
  }, [params, showMonth]);

  if (!view) return <Screen title="Calendar" source={source} />;

  const { today, figures } = view;
  const backToToday = figures.month !== monthOf(today) && (
    <Button
      label="Back to today"
      icon="today-outline"
      look="dashed"
      small
      onPress={() => showMonth(null)}
    />
  );
  return (
    <Screen title="Calendar" source={source} headerAction={backToToday}>
      <MonthCard figures={figures} today={today} onShowMonth={showMonth} />
      <MonthSummary figures={figures} today={today} />
    </Screen>
  );
}

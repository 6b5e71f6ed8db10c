import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';

import { MonthCard } from './components/MonthCard';
import { MonthSummary } from './components/MonthSummary';
import { SelectionBar } from './components/SelectionBar';
import { UsualDaysButton } from './components/UsualDaysButton';
import { useSelection } from './useSelection';
import { Button } from '../../components/UI/Button';
import { IconButton } from '../../components/UI/IconButton';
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
  const [selection, select] = useSelection();
  usePausedOffScreen(source);

  useEffect(() => {
    if (params) showMonth(params.month);
  }, [params, showMonth]);

  if (!view) return <Screen title="Calendar" source={source} />;

  const { today, figures } = view;
  const actions = selection ? (
    <Button label="Cancel" icon="close" look="dashed" small onPress={() => select(null)} />
  ) : (
    <>
      {figures.month !== monthOf(today) && (
        <IconButton
          icon="today-outline"
          label="Back to today"
          hue="primary"
          onPress={() => showMonth(null)}
        />
      )}
      <Button label="Select" icon="checkmark-done" look="dashed" small onPress={() => select([])} />
    </>
  );

  return (
    <Screen
      title={selection ? `${selection.length} selected` : 'Calendar'}
      source={source}
      headerAction={actions}
      footer={
        selection && <SelectionBar dates={selection} today={today} onDone={() => select(null)} />
      }
    >
      <MonthCard
        figures={figures}
        today={today}
        selection={selection}
        onSelect={select}
        onShowMonth={showMonth}
      />
      {!selection && <UsualDaysButton days={figures.days} />}
      {!selection && <MonthSummary figures={figures} today={today} />}
    </Screen>
  );
}

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthCard } from './components/MonthCard';
import { MonthSummary } from './components/MonthSummary';
import { SelectionBar } from './components/SelectionBar';
import { SharePlanButton } from './components/SharePlanButton';
import { UsualDaysButton } from './components/UsualDaysButton';
import { useSelection } from './useSelection';
import { Button } from '../../components/UI/buttons/Button';
import { IconButton } from '../../components/UI/buttons/IconButton';
import { Screen } from '../../components/UI/layout/Screen';
import { monthOf, type Month } from '../../core/time/days';
import { useReturnOnNewDay } from '../../hooks/useReturnOnNewDay';
import type { TabRoutes } from '../../navigation/routes';
import { useMonth } from '../../state/calendar';
import { useDayActions } from '../../state/days';

export default function CalendarScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabRoutes, 'Calendar'>): ReactElement {
  const query = useMonth(route.params?.month ?? null);
  const { planForTarget } = useDayActions();
  const [selection, select] = useSelection();
  const handleShowThisMonth = (): void => navigation.setParams({ month: null });
  useReturnOnNewDay(handleShowThisMonth);

  if (!query.data) return <Screen title="Calendar" query={query} />;

  const { today, month, days, weeks, needsPlans } = query.data;
  const handleShowMonth = (next: Month): void =>
    navigation.setParams({ month: next === monthOf(today) ? null : next });
  const actions = selection ? (
    <Button label="Cancel" icon="close" look="dashed" small onPress={() => select(null)} />
  ) : (
    <>
      {month !== monthOf(today) && (
        <IconButton
          icon="today-outline"
          label="Back to today"
          hue="primary"
          onPress={handleShowThisMonth}
        />
      )}
      <Button label="Select" icon="checkmark-done" look="dashed" small onPress={() => select([])} />
    </>
  );

  return (
    <Screen
      title={selection ? `${selection.length} selected` : 'Calendar'}
      query={query}
      headerAction={actions}
      footer={
        selection && <SelectionBar dates={selection} today={today} onDone={() => select(null)} />
      }
    >
      <MonthCard
        month={month}
        days={days}
        targetWeeks={weeks}
        today={today}
        selection={selection}
        onSelect={select}
        onShowMonth={handleShowMonth}
      />
      {!selection && (
        <>
          {needsPlans && (
            <Button label="Plan it for me" icon="sparkles" small onPress={planForTarget} />
          )}
          <MonthSummary overview={query.data} />
          <View style={styles.links}>
            <UsualDaysButton days={days} />
            <SharePlanButton month={month} days={days} />
          </View>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { MonthBars } from './components/MonthBars';
import { Patterns } from './components/Patterns';
import { PeriodPicker } from './components/PeriodPicker';
import { StatTiles } from './components/StatTiles';
import { StatusPie } from './components/StatusPie';
import { TargetPeriods } from './components/TargetPeriods';
import { Trend } from './components/Trend';
import { WeekBars } from './components/WeekBars';
import { Button } from '../../components/UI/buttons/Button';
import { EmptyState } from '../../components/UI/feedback/EmptyState';
import { Screen } from '../../components/UI/layout/Screen';
import { monthOf, type Month } from '../../core/time/days';
import { lastMonthOf, type Period, type PeriodType } from '../../core/time/periods';
import { useReturnOnNewDay } from '../../hooks/useReturnOnNewDay';
import { useInsights } from '../../state/insights';

export default function InsightsScreen(): ReactElement {
  const navigation = useNavigation();
  const [type, setType] = useState<PeriodType>('month');
  const [month, setMonth] = useState<Month | null>(null);
  const query = useInsights(type, month);
  useReturnOnNewDay(() => setMonth(null));
  if (!query.data) return <Screen title="Insights" query={query} />;

  const { today, period, insights } = query.data;

  function handlePeriodChange(next: Period): void {
    const isRunning = lastMonthOf(next) >= monthOf(today);
    setType(next.type);
    setMonth(isRunning ? null : next.first);
  }

  const exportButton = (
    <Button
      label="Export PDF"
      icon="share-outline"
      look="dashed"
      small
      onPress={() => navigation.navigate('Report', period)}
    />
  );

  if (!insights) {
    const action = {
      label: 'Go to Today',
      onPress: () => navigation.navigate('Tabs', { screen: 'Today' }),
    };
    return (
      <Screen title="Insights" query={query} headerAction={exportButton}>
        <EmptyState
          icon="stats-chart-outline"
          message="No entries yet – log your first day on Today."
          action={action}
        />
      </Screen>
    );
  }

  const { summary, periods, months, weeks, trend } = insights;
  return (
    <Screen title="Insights" query={query} headerAction={exportButton}>
      <PeriodPicker period={period} today={today} onChange={handlePeriodChange} />
      {months.length === 0 ? (
        <EmptyState icon="hourglass-outline" message="Your records begin after this period." />
      ) : (
        <>
          <StatTiles insights={insights} type={period.type} />
          {!summary.total && periods.length > 0 && (
            <TargetPeriods
              key={summary.range.first + period.type}
              periods={periods}
              today={today}
            />
          )}
          {weeks.length > 0 && <WeekBars weeks={weeks} today={today} />}
          <StatusPie counts={summary.counts} />
          <MonthBars months={months} today={today} />
          <Trend points={trend} />
          <Patterns insights={insights} />
        </>
      )}
    </Screen>
  );
}

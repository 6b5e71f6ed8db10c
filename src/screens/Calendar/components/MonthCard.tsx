import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Legend } from './Legend';
import { Swipeable } from './Swipeable';
import { DaySheet } from '../../../components/days/DaySheet';
import { WeekdayHeadings } from '../../../components/days/WeekdayHeadings';
import { WeekRow } from '../../../components/days/WeekRow';
import { Card } from '../../../components/UI/Card';
import { Pager } from '../../../components/UI/Pager';
import { shiftMonth, type Day, type Month } from '../../../core/days';
import type { MonthFigures } from '../../../core/figures';
import { inWeeks } from '../../../core/weeks';
import { monthTitle } from '../../../core/wording/dates';
import { useOpenDay } from '../../../hooks/useOpenDay';
import { useLocale } from '../../../state/locale';

type Props = { figures: MonthFigures; today: Day; onShowMonth: (month: Month) => void };

export function MonthCard({ figures: { month, days }, today, onShowMonth }: Props): ReactElement {
  const { firstWeekday } = useLocale();
  const sheet = useOpenDay(days);
  const step = (direction: number): void => onShowMonth(shiftMonth(month, direction));

  return (
    <Card style={styles.card}>
      <Pager title={monthTitle(month)} unit="month" onStep={step} />
      <WeekdayHeadings />
      <Swipeable onStep={step}>
        {inWeeks(days, firstWeekday).map((week, row) => (
          <WeekRow key={row} days={week} today={today} onPress={sheet.open} />
        ))}
      </Swipeable>
      <Legend />
      {sheet.day && <DaySheet day={sheet.day} today={today} onClose={sheet.close} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, padding: 10, paddingTop: 4 } });

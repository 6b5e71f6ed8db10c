import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/UI/Icon';
import { Text } from '../../../components/UI/Text';
import type { CalendarDay } from '../../../core/attendance/calendar';
import type { TargetWeek } from '../../../core/targets/weeks';
import { shiftDay } from '../../../core/time/days';
import { isInRange } from '../../../core/time/ranges';
import { dayRangeText } from '../../../core/wording/dates';
import { useLocale } from '../../../state/stores';

type Props = { row: (CalendarDay | null)[]; weeks: TargetWeek[] };

/** A target's weeks may start on another weekday than the grid's, so a row goes by its middle day. */
function weekOfRow({ row, weeks }: Props): TargetWeek | undefined {
  const column = row.findIndex(Boolean);
  const day = row[column];
  return day
    ? weeks.find(({ range }) => isInRange(shiftDay(day.date, 3 - column), range))
    : undefined;
}

/** The line under a row of the grid. It keeps its height when empty, since a drag counts on equal rows. */
export function WeekCount(props: Props): ReactElement {
  const locale = useLocale();
  const week = weekOfRow(props);
  if (!week) return <View style={styles.line} />;

  const { range, done, plannedOffice, goal } = week;
  const isMet = done >= goal;
  const plans = plannedOffice > 0 ? `, ${plannedOffice} planned` : '';
  return (
    <View style={styles.line}>
      {isMet && <Icon name="checkmark-circle" size={13} tone="success" />}
      <Text variant="caption" tone={isMet ? 'success' : 'muted'} tight numberOfLines={1}>
        {`${dayRangeText(range, locale)}: ${done} of ${goal}${plans}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    height: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    paddingRight: 4,
    paddingBottom: 3,
  },
});

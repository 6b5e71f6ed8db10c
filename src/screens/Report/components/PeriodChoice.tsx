import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { YearStartRow } from './YearStartRow';
import { FieldError } from '../../../components/UI/forms/FieldError';
import { PickerRow } from '../../../components/UI/forms/PickerRow';
import { RadioGroup } from '../../../components/UI/forms/RadioGroup';
import { Group } from '../../../components/UI/layout/Group';
import { Pager } from '../../../components/UI/layout/Pager';
import {
  reportRange,
  reportTitle,
  shiftTargetPeriod,
  targetPeriodNear,
  type ReportPeriod,
  type TargetHistory,
} from '../../../core/report/period';
import { isMonthly } from '../../../core/targets/types';
import { monthOf } from '../../../core/time/days';
import { periodAround, shiftPeriod } from '../../../core/time/periods';
import { nearestDayIn } from '../../../core/time/ranges';
import { useLocale } from '../../../state/stores';

const TYPES = [
  { value: 'target', label: 'Target' },
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year' },
  { value: 'dates', label: 'Dates' },
] as const;

type Props = {
  period: ReportPeriod;
  history: TargetHistory;
  error: string | undefined;
  onChange: (period: ReportPeriod) => void;
};

export function PeriodChoice({ period, history, error, onChange }: Props): ReactElement {
  const locale = useLocale();
  const range = reportRange(period);
  // Another type of period opens on the same stretch of time.
  const day = nearestDayIn(range, history.today);
  // A monthly target's own periods are the months.
  const hasOwnPeriods = history.targets.some((each) => each.type !== 'none' && !isMonthly(each));

  function periodOfType(type: ReportPeriod['type']): ReportPeriod {
    if (type === 'target') return targetPeriodNear(history, day) ?? period;
    return type === 'dates' ? { type, ...range } : periodAround(monthOf(day), type);
  }

  function shifted(direction: 1 | -1): ReportPeriod | null {
    return 'last' in period
      ? shiftTargetPeriod(history, period.last, direction)
      : shiftPeriod(period, direction);
  }

  return (
    <View>
      <RadioGroup
        label="Period"
        options={TYPES.filter(({ value }) => value !== 'target' || hasOwnPeriods)}
        value={period.type}
        onChange={(type) => type !== period.type && onChange(periodOfType(type))}
      />
      {period.type === 'dates' ? (
        <View style={styles.dates}>
          <Group>
            <PickerRow
              mode="date"
              label="First day"
              value={period.first}
              onChange={(first) => onChange({ ...period, first })}
            />
            <PickerRow
              mode="date"
              label="Last day"
              value={period.last}
              onChange={(last) => onChange({ ...period, last })}
            />
            <YearStartRow day={day} chosen={null} onChange={onChange} />
          </Group>
          <FieldError message={error} />
        </View>
      ) : (
        <View style={period.type !== 'year' && styles.pager}>
          <Pager
            title={reportTitle(period, locale)}
            unit={period.type === 'target' ? 'period' : period.type}
            atStart={!shifted(-1)}
            atEnd={!shifted(1)}
            onStep={(direction) => onChange(shifted(direction) ?? period)}
          />
        </View>
      )}
      {period.type === 'year' && (
        <Group>
          <YearStartRow day={day} chosen={period.first} onChange={onChange} />
        </Group>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { gap: 8, marginTop: 12 },
  pager: { marginBottom: -8 },
});

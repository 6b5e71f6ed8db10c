import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RadioGroup } from '../../../components/UI/forms/RadioGroup';
import { Pager } from '../../../components/UI/layout/Pager';
import { monthOf, type Day } from '../../../core/time/days';
import {
  lastMonthOf,
  changePeriodType,
  shiftPeriod,
  type Period,
} from '../../../core/time/periods';
import { periodTitle } from '../../../core/wording/periods';

const TYPES = [
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year' },
] as const;

type Props = { period: Period; today: Day; onChange: (period: Period) => void };

export function PeriodPicker({ period, today, onChange }: Props): ReactElement {
  const thisMonth = monthOf(today);
  return (
    <View>
      <RadioGroup
        label="Period"
        options={TYPES}
        value={period.type}
        onChange={(type) => onChange(changePeriodType(period, type, thisMonth))}
      />
      <Pager
        title={periodTitle(period)}
        unit={period.type}
        atEnd={lastMonthOf(period) >= thisMonth}
        onStep={(direction) => onChange(shiftPeriod(period, direction))}
      />
    </View>
  );
}

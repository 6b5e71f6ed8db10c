import type { ReactElement } from 'react';

import { statusCounts } from '../../../components/days/statusCounts';
import { TargetPips } from '../../../components/targets/TargetPips';
import { Counts } from '../../../components/UI/Counts';
import { IconText } from '../../../components/UI/IconText';
import { Card } from '../../../components/UI/layout/Card';
import type { MonthOverview } from '../../../core/targets/monthOverview';
import { progressOf } from '../../../core/targets/progress';
import { isMonthly } from '../../../core/targets/types';
import { monthOf } from '../../../core/time/days';
import { dayAndMonth, monthName } from '../../../core/wording/dates';
import { progressText, periodName } from '../../../core/wording/targets';
import { useLocale } from '../../../state/stores';

export function MonthSummary({ overview }: { overview: MonthOverview }): ReactElement {
  const { today, month, days, period, counts } = overview;
  const locale = useLocale();
  const monthText = month === monthOf(today) ? 'Month so far' : monthName(month);
  const title = period && !isMonthly(period.target) ? periodName(period, today, locale) : monthText;
  return (
    <Card title={title} aside={progressText(period, counts)}>
      {period && <TargetPips progress={progressOf(period)} />}
      <Counts
        counts={[
          ...statusCounts(counts),
          { label: 'Planned', value: counts.plannedOffice, tone: 'primary' },
          { label: 'Not logged', value: counts.unlogged, tone: 'warning' },
        ]}
      />
      {days.map(
        ({ date, holiday }) =>
          holiday && (
            <IconText
              key={date}
              icon="flag"
              text={`${dayAndMonth(date, locale, 'abbreviated')}: ${holiday.name}`}
            />
          ),
      )}
    </Card>
  );
}

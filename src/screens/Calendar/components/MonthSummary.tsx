import type { ReactElement } from 'react';

import { statusCounts } from '../../../components/days/statusCounts';
import { TargetPips } from '../../../components/targets/TargetPips';
import { Card } from '../../../components/UI/Card';
import { Counts } from '../../../components/UI/Counts';
import { Remark } from '../../../components/UI/Remark';
import { monthOf, type Day } from '../../../core/days';
import type { MonthFigures } from '../../../core/figures';
import { progressOf } from '../../../core/progress';
import { officeDaysText } from '../../../core/wording/amounts';
import { dayAndMonth, monthName } from '../../../core/wording/dates';
import { useLocale } from '../../../state/locale';

export function MonthSummary({
  figures,
  today,
}: {
  figures: MonthFigures;
  today: Day;
}): ReactElement {
  const locale = useLocale();
  const title = figures.month === monthOf(today) ? 'Month so far' : monthName(figures.month);
  return (
    <Card title={title} aside={officeDaysText(figures)}>
      {figures.result && <TargetPips progress={progressOf(figures)} />}
      <Counts
        counts={[
          ...statusCounts(figures),
          { label: 'Planned', value: figures.plannedOffice, tone: 'primary' },
          { label: 'Not logged', value: figures.unlogged, tone: 'warning' },
        ]}
      />
      {figures.days.map(
        ({ date, holiday }) =>
          holiday && (
            <Remark
              key={date}
              icon="flag"
              text={`${dayAndMonth(date, locale, 'abbreviated')}: ${holiday.name}`}
            />
          ),
      )}
    </Card>
  );
}

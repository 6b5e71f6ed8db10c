import type { ReactElement } from 'react';

import { ColumnChart } from '../../../components/charts/ColumnChart';
import { Card } from '../../../components/UI/Card';
import { monthOf, type Day } from '../../../core/days';
import type { MonthFigures } from '../../../core/figures';
import { officeDaysText } from '../../../core/wording/amounts';
import { monthName } from '../../../core/wording/dates';

const TITLE = 'Office days per month';

export function MonthBars({ months, today }: { months: MonthFigures[]; today: Day }): ReactElement {
  const spoken = months.map((figures) => `${monthName(figures.month)} ${officeDaysText(figures)}`);
  const columns = months.map(({ month, office, plannedOffice, result }) => ({
    label: monthName(month, months.length > 6 ? 'narrow' : 'abbreviated'),
    count: office,
    planned: plannedOffice,
    line: result?.required ?? null,
    hue: 'primary' as const,
    isCurrent: month === monthOf(today),
  }));

  return (
    <Card title={TITLE} aside={months.some(({ result }) => result) ? '— Target' : undefined}>
      <ColumnChart columns={columns} summary={`${TITLE}: ${spoken.join(', ')}`} />
    </Card>
  );
}

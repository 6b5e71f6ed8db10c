import type { ReactElement } from 'react';

import { ColumnChart } from '../../../components/charts/ColumnChart';
import { Card } from '../../../components/UI/layout/Card';
import type { Summary } from '../../../core/targets/summary';
import type { Day } from '../../../core/time/days';
import { isInRange } from '../../../core/time/ranges';
import { officeDaysText } from '../../../core/wording/amounts';
import { monthName } from '../../../core/wording/dates';

const TITLE = 'Office days per month';

export function MonthBars({ months, today }: { months: Summary[]; today: Day }): ReactElement {
  const spoken = months.map((month) => `${monthName(month.range.first)} ${officeDaysText(month)}`);
  const columns = months.map(({ range, counts, total }) => ({
    label: monthName(range.first, months.length > 6 ? 'narrow' : 'abbreviated'),
    count: counts.office,
    planned: counts.plannedOffice,
    line: total?.required ?? null,
    hue: 'primary' as const,
    isCurrent: isInRange(today, range),
  }));

  return (
    <Card title={TITLE}>
      <ColumnChart columns={columns} lineName="Target" summary={`${TITLE}: ${spoken.join(', ')}`} />
    </Card>
  );
}

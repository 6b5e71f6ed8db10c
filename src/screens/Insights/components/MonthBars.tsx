import type { ReactElement } from 'react';

import { ColumnChart } from '../../../components/charts/ColumnChart';
import { Card } from '../../../components/UI/layout/Card';
import type { Summary } from '../../../core/targets/summary';
import type { Day } from '../../../core/time/days';
import { isInRange } from '../../../core/time/ranges';
import { monthName } from '../../../core/wording/dates';
import { progressText } from '../../../core/wording/targets';

const TITLE = 'Office days per month';

function spokenMonth({ range, counts, total, periods }: Summary): string {
  const ownPeriod = (total && periods[0]) ?? null;
  return `${monthName(range.first)} ${progressText(ownPeriod, counts)}`;
}

export function MonthBars({ months, today }: { months: Summary[]; today: Day }): ReactElement {
  const spoken = months.map(spokenMonth);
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

import type { ReactElement } from 'react';

import { ColumnChart } from '../../../components/charts/ColumnChart';
import { Card } from '../../../components/UI/layout/Card';
import { weekdayOf } from '../../../core/time/days';
import { isOverLimit } from '../../../core/tools/coffee';
import type { CoffeeDay } from '../../../core/tools/types';
import { weekdayName } from '../../../core/wording/dates';

export function WeekChart({
  week,
  limit,
}: {
  week: CoffeeDay[];
  limit: number | null;
}): ReactElement {
  const spoken = week.map(({ date, count }) => `${weekdayName(weekdayOf(date))} ${count}`);
  return (
    <Card title="Last 7 days">
      <ColumnChart
        lineName="Limit"
        summary={`Cups a day: ${spoken.join(', ')}`}
        columns={week.map(({ date, count }) => ({
          label: weekdayName(weekdayOf(date), 'abbreviated'),
          count,
          line: limit,
          hue: isOverLimit(count, limit) ? 'danger' : 'warning',
          isCurrent: date === week.at(-1)?.date,
        }))}
      />
    </Card>
  );
}

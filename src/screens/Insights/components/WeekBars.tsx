import type { ReactElement } from 'react';

import { ColumnChart } from '../../../components/charts/ColumnChart';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import type { WeekBar } from '../../../core/insights/insights';
import { dayOfMonth, type Day } from '../../../core/time/days';
import { isInRange } from '../../../core/time/ranges';
import { dayRangeText, monthName } from '../../../core/wording/dates';
import { useLocale } from '../../../state/stores';

const TITLE = 'Office days per week';

export function WeekBars({ weeks, today }: { weeks: WeekBar[]; today: Day }): ReactElement {
  const locale = useLocale();
  const spoken = weeks.map(
    ({ range, done, goal, isCounted }) =>
      `${dayRangeText(range, locale)} ${done} of ${goal}${isCounted ? '' : ', not counted'}`,
  );
  const columns = weeks.map(({ range, done, planned, goal, isCounted }, index) => ({
    label: String(dayOfMonth(range.first)),
    // The first week names its month too, unless the next week is about to name another.
    group:
      dayOfMonth(range.first) <= (index === 0 ? 21 : 7)
        ? monthName(range.first, 'abbreviated')
        : undefined,
    count: done,
    planned,
    line: goal,
    hue: 'primary' as const,
    isLeftOut: !isCounted,
    isCurrent: isInRange(today, range),
  }));

  return (
    <Card title={TITLE}>
      <ColumnChart columns={columns} lineName="Target" summary={`${TITLE}: ${spoken.join('; ')}`} />
      {weeks.some(({ done, office }) => done > office) && (
        <Text variant="caption" tone="muted">
          Leave and holidays count as office days.
        </Text>
      )}
    </Card>
  );
}

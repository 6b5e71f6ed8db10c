import type { ReactElement } from 'react';

import { statusCounts } from '../../../components/days/statusCounts';
import { TargetPips } from '../../../components/targets/TargetPips';
import { Counts } from '../../../components/UI/Counts';
import { IconText } from '../../../components/UI/IconText';
import { Card } from '../../../components/UI/layout/Card';
import { progressOf } from '../../../core/targets/progress';
import type { Summary } from '../../../core/targets/summary';
import type { Day } from '../../../core/time/days';
import { isInRange } from '../../../core/time/ranges';
import { officeDaysText } from '../../../core/wording/amounts';
import { dayAndMonth, monthName } from '../../../core/wording/dates';
import { useLocale } from '../../../state/stores';

type Props = { summary: Summary; today: Day };

export function MonthSummary({ summary, today }: Props): ReactElement {
  const { range, days, counts, total } = summary;
  const locale = useLocale();
  const title = isInRange(today, range) ? 'Month so far' : monthName(range.first);
  return (
    <Card title={title} aside={officeDaysText(summary)}>
      {total && <TargetPips progress={progressOf(total)} />}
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

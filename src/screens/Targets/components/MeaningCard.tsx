import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TargetPips } from '../../../components/targets/TargetPips';
import { IconText } from '../../../components/UI/IconText';
import { LabeledValue } from '../../../components/UI/LabeledValue';
import { Card } from '../../../components/UI/layout/Card';
import { Divider } from '../../../components/UI/layout/Divider';
import { Text } from '../../../components/UI/Text';
import { countDays, type DayCounts } from '../../../core/attendance/counts';
import { leaveShortfall } from '../../../core/targets/advice';
import { judgePeriods, type JudgedPeriod } from '../../../core/targets/judge';
import { periodsOf } from '../../../core/targets/periods';
import { progressOf } from '../../../core/targets/progress';
import type { Target } from '../../../core/targets/types';
import { countOf } from '../../../core/wording/amounts';
import { dayRangeText } from '../../../core/wording/dates';
import { ruleText } from '../../../core/wording/targets';
import { useLocale } from '../../../state/stores';
import type { TargetsData } from '../../../state/targets';

type Props = { data: TargetsData; target: Target | null };

/** How the required days come about: "60% of 20", "3 × 8 weeks" or just "Required". */
function arithmeticText({ target, counted }: JudgedPeriod, { countedDays }: DayCounts): string {
  if (target.type === 'percent') return `${target.value}% of ${countedDays}`;
  return target.rolling ? `${target.value} × ${countOf(counted.length, target.unit)}` : 'Required';
}

/** What the target in the form would come to. */
export function MeaningCard({
  data: { today, firstEntry, days, interval },
  target,
}: Props): ReactElement {
  const locale = useLocale();
  const counts = countDays(days);
  const [period] = target
    ? judgePeriods(periodsOf(target, interval, firstEntry ?? today), days, today)
    : [];
  const shortfall = period && leaveShortfall(period);
  const timeOff = counts.leave + counts.holidays;

  return (
    <Card title="What that means" style={styles.card}>
      {target && <Text strong>{ruleText(target)}</Text>}
      {period?.target.rolling && (
        <LabeledValue label="Dates" value={dayRangeText(period.range, locale)} />
      )}
      <LabeledValue label="Working days" value={counts.workingDays} />
      {target?.type === 'percent' && counts.leave > 0 && (
        <LabeledValue label="Less leave" value={`− ${counts.leave}`} />
      )}
      {target?.timeOffCounts && timeOff > 0 && (
        <LabeledValue label="Leave and holidays" value={timeOff} />
      )}
      <Divider />
      {period ? (
        <>
          <LabeledValue
            label={arithmeticText(period, counts)}
            value={countOf(period.required, 'office day')}
            hue="primary"
          />
          <TargetPips progress={progressOf(period)} />
          <Text variant="caption" tone="muted">
            {period.done} done · {period.planned} planned · {progressOf(period).unplanned} more
            needed
          </Text>
          {shortfall && <IconText icon="warning" tone="warning" text={shortfall} />}
        </>
      ) : (
        <Text tone="muted">Enter a target to see how many days it comes to.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 } });

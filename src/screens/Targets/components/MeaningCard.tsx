import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TargetPips } from '../../../components/targets/TargetPips';
import { IconText } from '../../../components/UI/IconText';
import { LabeledValue } from '../../../components/UI/LabeledValue';
import { Card } from '../../../components/UI/layout/Card';
import { Divider } from '../../../components/UI/layout/Divider';
import { Text } from '../../../components/UI/Text';
import type { DayCounts } from '../../../core/attendance/counts';
import { leaveShortfall } from '../../../core/targets/advice';
import type { JudgedPeriod } from '../../../core/targets/judge';
import { progressOf } from '../../../core/targets/progress';
import { countOf } from '../../../core/wording/amounts';

type Props = { counts: DayCounts; period: JudgedPeriod | null };

/** What the target in the form would come to. */
export function MeaningCard({ counts, period }: Props): ReactElement {
  const { workingDays, leave, countedDays } = counts;
  const shortfall = period && leaveShortfall(period);
  const isPercent = period?.target.type === 'percent';

  return (
    <Card title="What that means" style={styles.card}>
      <LabeledValue label="Working days" value={workingDays} />
      {isPercent && leave > 0 && <LabeledValue label="Less leave" value={`− ${leave}`} />}
      <Divider />
      {period ? (
        <>
          <LabeledValue
            label={isPercent ? `${period.target.value}% of ${countedDays}` : 'Required'}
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

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TargetPips } from '../../../components/targets/TargetPips';
import { Card } from '../../../components/UI/Card';
import { Divider } from '../../../components/UI/Divider';
import { Fact } from '../../../components/UI/Fact';
import { Remark } from '../../../components/UI/Remark';
import { Text } from '../../../components/UI/Text';
import { leaveShortfall } from '../../../core/advice';
import type { MonthFigures } from '../../../core/figures';
import { progressOf } from '../../../core/progress';
import { countOf } from '../../../core/wording/amounts';

/** What the target in the form would come to. */
export function MeaningCard({ figures }: { figures: MonthFigures }): ReactElement {
  const { target, office, plannedOffice, workingDays, leave, countedDays } = figures;
  const progress = progressOf(figures);
  const shortfall = leaveShortfall(figures);
  const isPercent = target?.type === 'percent';

  return (
    <Card title="What that means" style={styles.card}>
      <Fact label="Working days" value={workingDays} />
      {isPercent && leave > 0 && <Fact label="Less leave" value={`− ${leave}`} />}
      <Divider />
      {target ? (
        <>
          <Fact
            label={isPercent ? `${target.value}% of ${countedDays}` : 'Required'}
            value={countOf(progress.goal, 'office day')}
            hue="primary"
          />
          <TargetPips progress={progress} />
          <Text variant="caption" tone="muted">
            {office} done · {plannedOffice} planned · {progress.unplanned} more needed
          </Text>
          {shortfall && <Remark icon="warning" tone="warning" text={shortfall} />}
        </>
      ) : (
        <Text tone="muted">Enter a target to see how many days it comes to.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 } });

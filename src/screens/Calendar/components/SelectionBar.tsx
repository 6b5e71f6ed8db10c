import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusChips } from '../../../components/days/StatusChips';
import { Button } from '../../../components/UI/buttons/Button';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import type { Status } from '../../../core/attendance/types';
import type { Day } from '../../../core/time/days';
import { useDayActions } from '../../../state/days';

type Props = { dates: Day[]; today: Day; onDone: () => void };

export function SelectionBar({ dates, today, onDone }: Props): ReactElement {
  const { log, plan, takeLeave, clear } = useDayActions();
  const hasBegun = dates.some((date) => date <= today);
  const hasComingDays = dates.some((date) => date > today);

  function finishIf(saved: boolean): void {
    if (saved) onDone();
  }

  // Either way of choosing leave covers the whole selection. Only logging replaces an entry.
  function handleBookLeave(): void {
    finishIf(hasBegun ? takeLeave(dates, 'keep') : plan(dates, 'leave'));
  }

  function handleLog(status: Status): void {
    const runsOn = status === 'leave' && hasComingDays;
    finishIf(runsOn ? takeLeave(dates, 'replace') : log(dates, status));
  }

  if (dates.length === 0) {
    return (
      <Card>
        <Text tone="muted" centered tight>
          Tap days or a weekday’s name, or hold and drag.
        </Text>
      </Card>
    );
  }
  return (
    <Card style={styles.bar}>
      {hasComingDays && (
        <View style={styles.row}>
          <Button
            label="Plan office"
            small
            onPress={() => finishIf(plan(dates, 'office'))}
            style={styles.plan}
          />
          <Button
            label="Plan WFH"
            look="dashed"
            hue="teal"
            small
            onPress={() => finishIf(plan(dates, 'wfh'))}
            style={styles.plan}
          />
          <Button
            label="Book leave"
            look="dashed"
            hue="accent"
            small
            onPress={handleBookLeave}
            style={styles.plan}
          />
        </View>
      )}
      <View style={styles.row}>
        {hasBegun && <StatusChips subject="the selection" onPick={handleLog} />}
        <Button
          label="Clear"
          look="plain"
          hue="danger"
          small
          onPress={() => finishIf(clear(dates))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 4, padding: 10 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 6,
    rowGap: 4,
  },
  plan: { flexGrow: 1, paddingHorizontal: 6 },
});

import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusChips } from '../../../components/days/StatusChips';
import { Card } from '../../../components/UI/Card';
import { IconButton } from '../../../components/UI/IconButton';
import { Text } from '../../../components/UI/Text';
import type { Day } from '../../../core/days';
import type { Status } from '../../../core/records';
import { dayTitle } from '../../../core/wording/dates';
import { useDayEdits } from '../../../state/dayEdits';
import { useLocale } from '../../../state/locale';
import { RADIUS } from '../../../theme/tokens';

const DOUBLE_TAP_MS = 300;

/** It sits above the ring, where the snackbar from one answer can't cover the next question. */
export function CatchUp({ date, onDismiss }: { date: Day; onDismiss: () => void }): ReactElement {
  const { log } = useDayEdits();
  const name = dayTitle(date, useLocale(), 'abbreviated');

  const answeredAt = useRef(-Infinity);

  // The next day takes this one's place at once, where a double tap's second half would log it.
  function answer(status: Status): void {
    if (performance.now() - answeredAt.current < DOUBLE_TAP_MS) return;
    log([date], status);
    answeredAt.current = performance.now();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.question}>
        <View accessible style={styles.day}>
          <Text strong>{name}</Text>
          <Text variant="caption" tone="muted">
            isn’t logged
          </Text>
        </View>
        <StatusChips subject={name} onPick={answer} />
      </View>
      <IconButton icon="close" label="Stop asking about missed days" onPress={onDismiss} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 2,
    paddingLeft: 12,
    borderRadius: RADIUS.field,
  },
  question: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  // Wide enough for any date, so that the chips stay put from one day to the next.
  day: { minWidth: 92, paddingVertical: 4 },
});

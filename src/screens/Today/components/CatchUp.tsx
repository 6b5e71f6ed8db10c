import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusChips } from '../../../components/days/StatusChips';
import { IconButton } from '../../../components/UI/buttons/IconButton';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import type { Day } from '../../../core/time/days';
import { dayTitle } from '../../../core/wording/dates';
import { useDayActions } from '../../../state/days';
import { useLocale } from '../../../state/stores';
import { RADIUS } from '../../../theme/tokens';

/** It sits above the ring, where the snackbar from one answer can't cover the next question. */
export function CatchUp({ date, onDismiss }: { date: Day; onDismiss: () => void }): ReactElement {
  const { log } = useDayActions();
  const name = dayTitle(date, useLocale(), 'abbreviated');

  return (
    <Card style={styles.card}>
      <View style={styles.question}>
        <View accessible style={styles.day}>
          <Text strong>{name}</Text>
          <Text variant="caption" tone="muted">
            isn’t logged
          </Text>
        </View>
        <StatusChips subject={name} onPick={(status) => log([date], status)} />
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

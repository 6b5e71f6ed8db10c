import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FillRunButton } from './FillRunButton';
import { StatusChips } from '../../../components/days/StatusChips';
import { IconButton } from '../../../components/UI/buttons/IconButton';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import { dayTitle } from '../../../core/wording/dates';
import { useDayActions } from '../../../state/days';
import { useLocale } from '../../../state/stores';
import { useDismissCatchUp, type CatchUpData } from '../../../state/today';
import { RADIUS } from '../../../theme/tokens';

/** It sits above the ring, where the snackbar from one answer can't cover the next question. */
export function CatchUp({ date, missed, asUsual }: CatchUpData): ReactElement {
  const { log } = useDayActions();
  const dismiss = useDismissCatchUp();
  const name = dayTitle(date, useLocale(), 'abbreviated');
  const isRun = missed.length > 1;
  const closeButton = (
    <IconButton icon="close" label="Stop asking about missed days" onPress={dismiss} />
  );

  return (
    <Card style={styles.card}>
      <View style={[styles.row, isRun && styles.inset]}>
        <View style={styles.question}>
          <View accessible style={styles.day}>
            <Text strong>{name}</Text>
            <Text variant="caption" tone="muted">
              isn’t logged
            </Text>
          </View>
          <StatusChips subject={name} onPick={(status) => log([date], status)} />
        </View>
        {!isRun && closeButton}
      </View>
      {isRun && (
        <View style={styles.row}>
          <FillRunButton missed={missed} asUsual={asUsual} />
          {closeButton}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 2, paddingLeft: 10, borderRadius: RADIUS.field },
  row: { flexDirection: 'row', alignItems: 'center' },
  inset: { paddingRight: 4 },
  question: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // Wide enough for any date, so that the chips stay put from one day to the next.
  day: { minWidth: 92, paddingVertical: 4 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import type { Summary } from '../../../core/targets/summary';
import type { PeriodType } from '../../../core/time/periods';
import { percentText } from '../../../core/wording/amounts';
import { RADIUS } from '../../../theme/tokens';

const TARGET_CAPTIONS = {
  met: 'Target met',
  inProgress: 'In progress',
  notMet: 'Not met',
};

export function StatTiles({ summary, type }: { summary: Summary; type: PeriodType }): ReactElement {
  const { counts, total } = summary;
  const tiles = [
    { value: percentText(counts.officePct), caption: `of the ${type}` },
    { value: percentText(counts.workedPct), caption: 'of days worked' },
    total?.verdict
      ? {
          value: `${total.done} of ${total.required}`,
          caption: TARGET_CAPTIONS[total.verdict],
        }
      : { value: '–', caption: 'No target' },
  ];

  return (
    <View style={styles.row}>
      {tiles.map(({ value, caption }) => (
        <Card key={caption} accessible aria-label={`${value} ${caption}`} style={styles.tile}>
          <Text variant="stat">{value}</Text>
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: -8 },
  tile: {
    flexGrow: 1,
    minWidth: '29%',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/UI/Card';
import { Text } from '../../../components/UI/Text';
import type { Figures } from '../../../core/figures';
import type { PeriodType } from '../../../core/periods';
import { percentText } from '../../../core/wording/amounts';
import { RADIUS } from '../../../theme/tokens';

const TARGET_CAPTIONS = {
  met: 'Target met',
  inProgress: 'In progress',
  notMet: 'Not met',
};

export function StatTiles({ figures, type }: { figures: Figures; type: PeriodType }): ReactElement {
  const { officePct, workedPct, result } = figures;
  const tiles = [
    { value: percentText(officePct), caption: `of the ${type}` },
    { value: percentText(workedPct), caption: 'of days worked' },
    result
      ? {
          value: `${result.office} of ${result.required}`,
          caption: TARGET_CAPTIONS[result.verdict],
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

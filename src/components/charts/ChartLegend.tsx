import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { dashed } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Text } from '../UI/Text';

type Props = { lineName: string; lines: number[]; hasPlanned: boolean; hasLeftOut: boolean };

/** Explains only the marks that the chart has. */
export function ChartLegend({
  lineName,
  lines,
  hasPlanned,
  hasLeftOut,
}: Props): ReactElement | null {
  const styles = useStyles();
  const lineValues = [...new Set([Math.min(...lines), Math.max(...lines)])].join(' to ');
  const items = [
    { isShown: lines.length > 0, mark: styles.line, label: `${lineName} ${lineValues}` },
    { isShown: hasLeftOut, mark: styles.counted, label: 'Counts' },
    { isShown: hasLeftOut, mark: styles.leftOut, label: 'Doesn’t count' },
    { isShown: hasPlanned, mark: styles.planned, label: 'Planned' },
  ].filter(({ isShown }) => isShown);
  if (items.length === 0) return null;

  return (
    <View style={styles.legend}>
      {items.map(({ mark, label }) => (
        <View key={label} style={styles.item}>
          <View style={[styles.mark, mark]} />
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 4 },
    item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    mark: { width: 12, height: 12, borderRadius: 3 },
    line: { height: 2, backgroundColor: palette.text },
    counted: { backgroundColor: palette.primary.graphic },
    leftOut: { backgroundColor: palette.outline },
    planned: { ...dashed(palette.primary.graphic), backgroundColor: palette.primary.tint },
  }),
);

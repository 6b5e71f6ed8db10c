import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { STATUS_LOOKS } from '../../../components/days/dayLooks';
import { IconChip } from '../../../components/UI/IconChip';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import type { DayCounts } from '../../../core/attendance/counts';
import { STATUSES } from '../../../core/attendance/types';
import { countOf } from '../../../core/wording/amounts';
import { KIND_NAMES } from '../../../core/wording/days';
import { usePalette } from '../../../theme/useTheme';

export function StatusPie({ counts }: { counts: DayCounts }): ReactElement {
  const palette = usePalette();
  const total = counts.daysWorked + counts.leave;
  const slices = STATUSES.filter((status) => counts[status] > 0).map((status) => ({
    value: counts[status],
    color: palette[STATUS_LOOKS[status].hue].graphic,
  }));
  const summary = STATUSES.map(
    (status) => `${KIND_NAMES[status]} ${countOf(counts[status], 'day')}`,
  ).join(', ');

  const middle = (): ReactElement => (
    <View>
      <Text variant="stat" centered tight>
        {total}
      </Text>
      <Text variant="caption" tone="muted" centered tight>
        {total === 1 ? 'day' : 'days'}
      </Text>
    </View>
  );

  return (
    <Card accessible role="img" aria-label={summary} style={styles.card}>
      {/* The library draws the pie inside a button with no name. */}
      <View aria-hidden>
        <PieChart
          data={total > 0 ? slices : [{ value: 1, color: palette.sunken }]}
          donut
          radius={52}
          innerRadius={35}
          innerCircleColor={palette.surface}
          strokeWidth={slices.length > 1 ? 2 : 0}
          strokeColor={palette.surface}
          centerLabelComponent={middle}
        />
      </View>
      <View style={styles.legend}>
        {STATUSES.map((status) => (
          <View key={status} style={styles.line}>
            <IconChip {...STATUS_LOOKS[status]} />
            <Text style={styles.name}>{KIND_NAMES[status]}</Text>
            <Text strong>{countOf(counts[status], 'day')}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 12,
  },
  legend: { flexGrow: 1, gap: 4 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexGrow: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { BARE_PLOT, ChartFrame, PLOT_HEIGHT } from './ChartFrame';
import { useCardWidth } from '../../hooks/useCardWidth';
import type { Hue } from '../../theme/palette';
import { dashed } from '../../theme/tokens';
import { themedStyles, usePalette } from '../../theme/useTheme';

const WIDEST_BAR = 32;
const CORNER = 6;

type Column = {
  label: string;
  count: number;
  /** Drawn dashed, on top of the count. */
  planned?: number;
  /** Where the line crosses this column. Null leaves a gap in it. */
  line: number | null;
  hue: Hue;
  isCurrent: boolean;
};

export function ColumnChart({
  columns,
  summary,
}: {
  columns: Column[];
  summary: string;
}): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const width = useCardWidth();
  const slot = width / columns.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.6);
  const top = Math.max(
    1,
    ...columns.flatMap(({ count, planned = 0, line }) => [count + planned, line ?? 0]),
  );

  const stackData = columns.map(({ count, planned = 0, hue }) => ({
    stacks: [
      { value: count, color: palette[hue].graphic },
      {
        value: planned,
        color: palette[hue].tint,
        innerBarComponent: () => planned > 0 && <View style={styles.planned} />,
      },
    ],
  }));

  return (
    <ChartFrame
      summary={summary}
      ticks={columns.map((column) => ({ ...column, value: String(column.count) }))}
    >
      <View style={{ marginLeft: (slot - barWidth) / 2 }}>
        <BarChart
          {...BARE_PLOT}
          stackData={stackData}
          width={width - (slot - barWidth)}
          maxValue={top}
          barWidth={barWidth}
          spacing={slot - barWidth}
          initialSpacing={0}
          stackBorderTopLeftRadius={CORNER}
          stackBorderTopRightRadius={CORNER}
          disablePress
        />
      </View>
      {/* The library's own line can neither step nor break, so this one is drawn over it. */}
      {columns.map(({ line }, index) =>
        line === null ? null : (
          <View
            key={index}
            style={[
              styles.line,
              { left: index * slot, width: slot, bottom: (line / top) * PLOT_HEIGHT - 1 },
            ]}
          />
        ),
      )}
    </ChartFrame>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    planned: {
      ...dashed(palette.primary.graphic),
      flex: 1,
      borderTopLeftRadius: CORNER,
      borderTopRightRadius: CORNER,
    },
    line: { position: 'absolute', height: 2, backgroundColor: palette.text },
  }),
);

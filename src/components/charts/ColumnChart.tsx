import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { useSlotWidth, BARE_PLOT, ChartFrame, PLOT_HEIGHT } from './ChartFrame';
import { ChartLegend } from './ChartLegend';
import type { Hue } from '../../theme/palette';
import { dashed } from '../../theme/tokens';
import { themedStyles, usePalette } from '../../theme/useTheme';
import { Text } from '../UI/Text';

const WIDEST_BAR = 32;
const CORNER = 6;
const LINE_LABEL_WIDTH = 26;

type Column = {
  label: string;
  count: number;
  /** Drawn dashed, on top of the count. */
  planned?: number;
  /** Where the line crosses this column. Null leaves a gap in it. */
  line: number | null;
  group?: string;
  hue: Hue;
  /** Drawn grey: it doesn't count toward the line. */
  isLeftOut?: boolean;
  isCurrent: boolean;
};

export function ColumnChart({
  columns,
  lineName,
  summary,
}: {
  columns: Column[];
  lineName: string;
  summary: string;
}): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const lines = columns.flatMap(({ line }) => line ?? []);
  const lastLine = columns.at(-1)?.line ?? null;
  const ticks = columns.map((column) => ({ ...column, value: String(column.count) }));
  const slot = useSlotWidth(ticks, lastLine === null ? 0 : LINE_LABEL_WIDTH);
  const width = slot * columns.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.6);
  const top = Math.max(
    1,
    ...columns.flatMap(({ count, planned = 0, line }) => [count + planned, line ?? 0]),
  );

  const stackData = columns.map(({ count, planned = 0, hue, isLeftOut }) => ({
    stacks: [
      { value: count, color: isLeftOut ? palette.outline : palette[hue].graphic },
      {
        value: planned,
        color: palette[hue].tint,
        innerBarComponent: () => planned > 0 && <View style={styles.planned} />,
      },
    ],
  }));

  return (
    <>
      <View style={styles.chart}>
        <ChartFrame summary={summary} ticks={ticks} slot={slot}>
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
        {lastLine !== null && (
          <Text
            aria-hidden
            variant="caption"
            strong
            tight
            numberOfLines={1}
            style={[styles.lineLabel, { marginTop: (1 - lastLine / top) * PLOT_HEIGHT }]}
          >
            {lastLine}
          </Text>
        )}
      </View>
      <ChartLegend
        lineName={lineName}
        lines={lines}
        hasPlanned={columns.some(({ planned }) => planned)}
        hasLeftOut={columns.some(({ isLeftOut }) => isLeftOut)}
      />
    </>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    chart: { flexDirection: 'row', alignItems: 'flex-start' },
    lineLabel: { width: LINE_LABEL_WIDTH, paddingLeft: 3 },
    planned: {
      ...dashed(palette.primary.graphic),
      flex: 1,
      borderTopLeftRadius: CORNER,
      borderTopRightRadius: CORNER,
    },
    line: { position: 'absolute', height: 2, backgroundColor: palette.text },
  }),
);

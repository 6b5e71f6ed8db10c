import type { ReactElement } from 'react';
import { LineChart } from 'react-native-gifted-charts';

import { BARE_PLOT, ChartFrame } from '../../../components/charts/ChartFrame';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import type { TrendPoint } from '../../../core/insights/insights';
import { monthOf } from '../../../core/time/days';
import { percentText } from '../../../core/wording/amounts';
import { monthName } from '../../../core/wording/dates';
import { periodTick, periodTitle } from '../../../core/wording/periods';
import { useCardWidth } from '../../../hooks/useCardWidth';
import { usePalette } from '../../../theme/useTheme';

const TITLE = 'Office percentage';

function lateStartText([first]: TrendPoint[]): string | null {
  const from = first?.summary.range.first;
  if (!first || !from || monthOf(from) === first.period.first) return null;
  return `Here, ${periodTitle(first.period)} counts from ${monthName(from)}, when your records begin.`;
}

export function Trend({ points }: { points: TrendPoint[] }): ReactElement {
  const { graphic } = usePalette().primary;
  const width = useCardWidth();
  const slot = width / points.length;
  const running = points.find(({ isRunning }) => isRunning);
  const lateStart = lateStartText(points);

  const percents = points.map(({ summary }) => summary.counts.officePct);
  const top = Math.max(10, ...percents.map((value) => value ?? 0));
  // Zero sits a little above the plot's edge, which would cut its dot in half.
  const lift = top / 20;
  const spoken = points.map(
    ({ period, summary, isRunning }) =>
      `${periodTitle(period)} ${percentText(summary.counts.officePct)}${isRunning ? ' so far' : ''}`,
  );
  const ticks = points.map(({ period, summary, isRunning }) => ({
    label: periodTick(period),
    value: percentText(summary.counts.officePct),
    isCurrent: isRunning,
  }));
  // A period spent wholly on leave has no percentage, so the line breaks there.
  const segments = points.slice(1).map(({ isRunning }, index) => ({
    startIndex: index,
    endIndex: index + 1,
    color: percents.slice(index, index + 2).includes(null) ? 'transparent' : graphic,
    strokeDashArray: isRunning ? [4, 4] : undefined,
  }));

  return (
    <Card title={TITLE} aside={running && `${periodTick(running.period)} in progress`}>
      <ChartFrame summary={`${TITLE}: ${spoken.join(', ')}`} ticks={ticks}>
        <LineChart
          {...BARE_PLOT}
          data={percents.map((value) => ({ value: value ?? 0, hideDataPoint: value === null }))}
          lineSegments={segments}
          width={width}
          maxValue={top + lift}
          spacing={slot}
          initialSpacing={slot / 2}
          color={graphic}
          thickness={2.5}
          yAxisOffset={-lift}
          dataPointsColor={graphic}
          dataPointsRadius={4.5}
        />
      </ChartFrame>
      {lateStart && (
        <Text variant="caption" tone="muted">
          {lateStart}
        </Text>
      )}
    </Card>
  );
}

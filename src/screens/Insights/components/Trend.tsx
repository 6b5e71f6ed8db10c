import type { ReactElement } from 'react';
import { LineChart } from 'react-native-gifted-charts';

import { useSlotWidth, BARE_PLOT, ChartFrame } from '../../../components/charts/ChartFrame';
import { Card } from '../../../components/UI/layout/Card';
import type { TrendPoint } from '../../../core/insights/insights';
import { shareQualifier, percentText } from '../../../core/wording/amounts';
import { periodTick, periodTitle } from '../../../core/wording/periods';
import { useLocale } from '../../../state/stores';
import { usePalette } from '../../../theme/useTheme';

const TITLE = 'Office percentage';

export function Trend({ points }: { points: TrendPoint[] }): ReactElement {
  const { graphic } = usePalette().primary;
  const locale = useLocale();
  const percents = points.map(({ share }) => share.percent);
  const top = Math.max(10, ...percents.map((value) => value ?? 0));
  // Zero sits a little above the plot's edge, which would cut its dot in half.
  const lift = top / 20;
  const spoken = points.map(({ period, share }) =>
    [periodTitle(period), percentText(share.percent), shareQualifier(share, locale)]
      .filter(Boolean)
      .join(' '),
  );
  const partial = points
    .filter(({ share }) => share.isPartial)
    .map(({ period, share }) => `${periodTick(period)} ${shareQualifier(share, locale)}`);
  const ticks = points.map(({ period, share, isRunning }) => ({
    label: periodTick(period),
    value: percentText(share.percent),
    isCurrent: isRunning,
  }));
  const slot = useSlotWidth(ticks);
  // A period spent wholly on leave has no percentage, so the line breaks there.
  const segments = points.slice(1).map(({ isRunning }, index) => ({
    startIndex: index,
    endIndex: index + 1,
    color: percents.slice(index, index + 2).includes(null) ? 'transparent' : graphic,
    strokeDashArray: isRunning ? [4, 4] : undefined,
  }));

  return (
    <Card title={TITLE} aside={partial.join(', ') || undefined}>
      <ChartFrame summary={`${TITLE}: ${spoken.join(', ')}`} ticks={ticks} slot={slot}>
        <LineChart
          {...BARE_PLOT}
          data={percents.map((value) => ({ value: value ?? 0, hideDataPoint: value === null }))}
          lineSegments={segments}
          width={slot * points.length}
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
    </Card>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconText } from '../../../components/UI/IconText';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import type { Insights } from '../../../core/insights/insights';
import type { TargetResult } from '../../../core/targets/judge';
import type { Summary } from '../../../core/targets/summary';
import { monthsBetween } from '../../../core/time/days';
import type { PeriodType } from '../../../core/time/periods';
import { listText, percentText, shareQualifier } from '../../../core/wording/amounts';
import { monthName } from '../../../core/wording/dates';
import { doneText, resultText, periodsMetText } from '../../../core/wording/targets';
import { useLocale } from '../../../state/stores';
import { RADIUS } from '../../../theme/tokens';

type Tile = { value: string; caption: string };

function resultTile(result: TargetResult): Tile {
  const caption = result.verdict === 'met' ? 'Target met' : resultText(result);
  return { value: doneText(result), caption };
}

function targetTile({ summary: { total }, periods }: Insights): Tile {
  if (total) return resultTile(total);
  const judged = periods.filter(({ verdict }) => verdict !== null);
  const met = judged.length > 1 && periodsMetText(judged);
  if (met) return { value: met.count, caption: met.words };
  const only = judged[0] ?? periods[0];
  return only ? resultTile(only) : { value: '–', caption: 'No target' };
}

/** Null unless monthly targets are added up over only some of the months. */
function judgedMonthsText({ range, periods, total }: Summary): string | null {
  if (!total || periods.length > monthsBetween(range.first, range.last)) return null;
  const names = listText(
    periods.map((month) =>
      monthName(month.range.first, periods.length > 3 ? 'abbreviated' : 'wide'),
    ),
  );
  return `The target covers only ${names}.`;
}

export function StatTiles({
  insights,
  type,
}: {
  insights: Insights;
  type: PeriodType;
}): ReactElement {
  const { counts, share } = insights.summary;
  const qualifier = shareQualifier(share, useLocale());
  const judgedMonths = judgedMonthsText(insights.summary);
  const tiles = [
    { value: percentText(share.percent), caption: qualifier ?? `of the ${type}` },
    share.isPartial
      ? { value: percentText(counts.officePct), caption: `whole ${type}` }
      : { value: `${counts.office} of ${counts.countedDays}`, caption: 'days in the office' },
    targetTile(insights),
  ];

  return (
    <>
      <View style={styles.row}>
        {tiles.map(({ value, caption }, index) => (
          <Card key={caption} accessible aria-label={`${value} ${caption}`} style={styles.tile}>
            <Text variant="stat" tone={index === 0 ? 'primary' : 'text'}>
              {value}
            </Text>
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          </Card>
        ))}
      </View>
      {judgedMonths && <IconText icon="information-circle-outline" text={judgedMonths} />}
    </>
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

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconText } from '../../../components/UI/IconText';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import type { Insights } from '../../../core/insights/insights';
import { judgedMonthsText, targetTile } from '../../../core/insights/targetTile';
import type { PeriodType } from '../../../core/time/periods';
import { percentText, shareQualifier } from '../../../core/wording/amounts';
import { useLocale } from '../../../state/stores';
import { RADIUS } from '../../../theme/tokens';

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

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LongGroup } from './LongGroup';
import { verdictTone } from '../../../components/targets/verdictTone';
import { Row } from '../../../components/UI/layout/Row';
import { Text } from '../../../components/UI/Text';
import { rangeTitle } from '../../../core/report/period';
import type { Report } from '../../../core/report/types';
import type { JudgedPeriod } from '../../../core/targets/judge';
import { resultText } from '../../../core/wording/targets';
import { useLocale } from '../../../state/stores';

function PeriodRow({ period, isPlan }: { period: JudgedPeriod; isPlan: boolean }): ReactElement {
  const { range, done, planned, required, isCutShort } = period;
  const title = rangeTitle(range, useLocale());
  const counted = isPlan ? `${done + planned} with plans` : `${done} counted`;
  const score = isCutShort ? counted : `${counted}, ${required} required`;

  return (
    <View accessible aria-label={`${title}, ${score}: ${resultText(period)}`}>
      <Row label={title} hint={score}>
        <Text tone={verdictTone(period)} strong tight>
          {resultText(period)}
        </Text>
      </Row>
    </View>
  );
}

/** The target's periods. A single one is left to the headline. */
export function PeriodList({ report }: { report: Report }): ReactElement | null {
  const { listedPeriods, isPlan } = report;
  if (listedPeriods.length < 2) return null;
  return (
    <LongGroup
      caption="Target"
      items={listedPeriods}
      plural="periods"
      pageSize={14}
      renderItem={(period) => <PeriodRow key={period.range.last} period={period} isPlan={isPlan} />}
    />
  );
}

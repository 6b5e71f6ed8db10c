import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { statusCounts } from '../../../components/days/statusCounts';
import { Counts } from '../../../components/UI/Counts';
import { IconText } from '../../../components/UI/IconText';
import { LabeledValue } from '../../../components/UI/LabeledValue';
import { Card } from '../../../components/UI/layout/Card';
import { Divider } from '../../../components/UI/layout/Divider';
import { Text } from '../../../components/UI/Text';
import {
  hasEntries,
  recordsBeginText,
  targetLines,
  workedShareText,
  type Report,
} from '../../../core/report/content';
import { countOf, officeDaysText, percentText } from '../../../core/wording/amounts';
import { monthName } from '../../../core/wording/dates';
import { verdictText } from '../../../core/wording/targets';
import { useLocale } from '../../../state/stores';

export function Summary({ report }: { report: Report }): ReactElement {
  const { period, months } = report;
  const { counts, total } = report.summary;
  const recordsBegin = recordsBeginText(report, useLocale());

  return (
    <Card
      title={hasEntries(report) ? 'Summary' : 'No entries'}
      aside={countOf(counts.workingDays, 'working day')}
      style={styles.card}
    >
      <Counts
        counts={[
          ...statusCounts(counts),
          { label: 'Not logged', value: counts.unlogged, tone: 'warning' },
          { label: 'To come', value: counts.daysLeft, tone: 'muted' },
        ]}
      />
      <Divider />
      <LabeledValue
        label={`Office, whole ${period.type}`}
        value={percentText(counts.officePct)}
        hue="primary"
      />
      <Text tone="muted">{workedShareText(counts)}</Text>
      <Divider />
      <LabeledValue
        label="Target"
        value={verdictText(total)}
        hue={total?.verdict === 'met' ? 'success' : 'primary'}
      />
      <Text tone="muted">{targetLines(report).join(' ')}</Text>
      {period.type !== 'month' &&
        months.map((month) => (
          <LabeledValue
            key={month.range.first}
            label={`${monthName(month.range.first, 'abbreviated')} · ${officeDaysText(month)}`}
            value={verdictText(month.total)}
          />
        ))}
      {recordsBegin && <IconText icon="information-circle-outline" text={recordsBegin} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8, marginTop: -8 } });

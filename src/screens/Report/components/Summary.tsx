import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { statusCounts } from '../../../components/days/statusCounts';
import { Card } from '../../../components/UI/Card';
import { Counts } from '../../../components/UI/Counts';
import { Divider } from '../../../components/UI/Divider';
import { Fact } from '../../../components/UI/Fact';
import { Remark } from '../../../components/UI/Remark';
import { Text } from '../../../components/UI/Text';
import {
  hasEntries,
  recordsBeginText,
  targetLines,
  verdictText,
  workedShareText,
  type Report,
} from '../../../core/report/content';
import { countOf, officeDaysText, percentText } from '../../../core/wording/amounts';
import { monthName } from '../../../core/wording/dates';
import { useLocale } from '../../../state/locale';

export function Summary({ report }: { report: Report }): ReactElement {
  const { figures, period } = report;
  const recordsBegin = recordsBeginText(report, useLocale());

  return (
    <Card
      title={hasEntries(report) ? 'Summary' : 'No entries'}
      aside={countOf(figures.workingDays, 'working day')}
      style={styles.card}
    >
      <Counts
        counts={[
          ...statusCounts(figures),
          { label: 'Not logged', value: figures.unlogged, tone: 'warning' },
          { label: 'To come', value: figures.daysLeft, tone: 'muted' },
        ]}
      />
      <Divider />
      <Fact
        label={`Office, whole ${period.type}`}
        value={percentText(figures.officePct)}
        hue="primary"
      />
      <Text tone="muted">{workedShareText(figures)}</Text>
      <Divider />
      <Fact
        label="Target"
        value={verdictText(figures)}
        hue={figures.result?.verdict === 'met' ? 'success' : 'primary'}
      />
      <Text tone="muted">{targetLines(report).join(' ')}</Text>
      {period.type !== 'month' &&
        figures.months.map((month) => (
          <Fact
            key={month.month}
            label={`${monthName(month.month, 'abbreviated')} · ${officeDaysText(month)}`}
            value={verdictText(month)}
          />
        ))}
      {recordsBegin && <Remark icon="information-circle-outline" text={recordsBegin} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8, marginTop: -8 } });

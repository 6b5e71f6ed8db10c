import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { statusCounts } from '../../../components/days/statusCounts';
import { Counts, type Count } from '../../../components/UI/Counts';
import { IconText } from '../../../components/UI/IconText';
import { LabeledValue } from '../../../components/UI/LabeledValue';
import { Card } from '../../../components/UI/layout/Card';
import { Divider } from '../../../components/UI/layout/Divider';
import { Text } from '../../../components/UI/Text';
import type { ReportChoices } from '../../../core/report/choices';
import { details, percentages, planCounts, recordsBeginText } from '../../../core/report/figures';
import { headline } from '../../../core/report/headline';
import { headlineRemarks } from '../../../core/report/remarks';
import type { Report } from '../../../core/report/types';
import { countOf } from '../../../core/wording/amounts';
import { useLocale } from '../../../state/stores';

function shownCounts({ summary: { counts }, isPlan }: Report): Count[] {
  if (isPlan) {
    const { office, wfh, open } = planCounts(counts);
    return [
      ...statusCounts({ office, wfh, leave: counts.leave }),
      { label: 'Nothing planned', value: open, tone: 'muted' },
    ];
  }
  return [
    ...statusCounts(counts),
    { label: 'Not logged', value: counts.unlogged, tone: 'warning' },
    { label: 'To come', value: counts.daysLeft, tone: 'muted' },
  ];
}

type Props = { report: Report; choices: ReportChoices };

export function SummaryCard({ report, choices }: Props): ReactElement {
  const locale = useLocale();
  const remarks = headlineRemarks(report, locale);
  const recordsBegin = recordsBeginText(report, locale);
  const figures = [...percentages(report, locale), ...details(report, choices)];

  return (
    <Card
      title={report.isPlan ? 'Plan' : 'Summary'}
      aside={countOf(report.summary.counts.workingDays, 'working day')}
      style={styles.card}
    >
      <Text variant="row" strong>
        {headline(report, locale).join('\n')}
      </Text>
      {remarks !== '' && <Text tone="muted">{remarks}</Text>}
      <Divider />
      <Counts counts={shownCounts(report)} />
      {figures.length > 0 && <Divider />}
      {figures.map(({ label, value }, index) => (
        <LabeledValue
          key={label}
          label={label}
          value={value}
          hue={index === 0 ? 'primary' : undefined}
        />
      ))}
      {recordsBegin && <IconText icon="information-circle-outline" text={recordsBegin} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 } });

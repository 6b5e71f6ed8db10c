import { useNavigation } from '@react-navigation/native';
import { Fragment, useEffect, useState, type ReactElement } from 'react';

import { DayList } from './DayList';
import { PeriodChoice } from './PeriodChoice';
import { PeriodList } from './PeriodList';
import { PrivateDetails } from './PrivateDetails';
import { SummaryCard } from './SummaryCard';
import { Button } from '../../../components/UI/buttons/Button';
import { DiscardGuard } from '../../../components/UI/forms/DiscardGuard';
import { Field } from '../../../components/UI/forms/Field';
import { Divider } from '../../../components/UI/layout/Divider';
import { Screen } from '../../../components/UI/layout/Screen';
import { parseOptionalText } from '../../../core/input/parsed';
import { DEFAULT_CHOICES } from '../../../core/report/choices';
import { checkPeriod, reportFileName, type ReportPeriod } from '../../../core/report/period';
import { useReport, useShareReport, type ReportSetup } from '../../../state/report';
import { useSaveSettings } from '../../../state/settings';

type Props = { setup: ReportSetup; firstPeriod: ReportPeriod };

export function ReportForm({ setup, firstPeriod }: Props): ReactElement {
  const navigation = useNavigation();
  const saveSettings = useSaveSettings();
  const { isBusy, sharePdf, shareCsv } = useShareReport();
  const [period, setPeriod] = useState(firstPeriod);
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const [nameText, setNameText] = useState(setup.name ?? '');
  const [refusals, setRefusals] = useState(0);

  const checked = checkPeriod(period);
  const query = useReport(checked.value);
  const report = query.data;

  const name = parseOptionalText(nameText, 'name');

  function saveName(): void {
    if (name.ok && name.value !== setup.name) saveSettings({ reportName: name.value });
  }

  useEffect(() => navigation.addListener('beforeRemove', saveName));

  function handlePeriodChange(next: ReportPeriod): void {
    setPeriod(next);
    setChoices(DEFAULT_CHOICES);
  }

  function handleExport(): void {
    saveName();
    // The name goes as typed, so that a full disk doesn't stop the export.
    if (name.ok) void sharePdf(period, choices, name.value);
    else setRefusals(refusals + 1);
  }

  const nameField = (
    <Field
      label={setup.asksForName ? 'What name goes on the report?' : 'Name on the report'}
      placeholder="Optional"
      autoComplete="name"
      autoCapitalize="words"
      returnKeyType="done"
      value={nameText}
      onChangeText={setNameText}
      error={name.error}
      refusals={refusals}
    />
  );

  return (
    <Screen
      title="Report"
      query={query}
      headerAction={
        <Button
          label="Spreadsheet"
          icon="share-outline"
          look="dashed"
          small
          disabled={isBusy || !checked.ok}
          onPress={() => shareCsv(period, choices)}
        />
      }
      footer={
        <>
          {setup.asksForName && <Divider />}
          {setup.asksForName && nameField}
          <Button
            label="Export"
            icon="share-outline"
            busy={isBusy}
            disabled={!checked.ok}
            onPress={handleExport}
          />
        </>
      }
    >
      <PeriodChoice
        period={period}
        history={setup}
        error={checked.error}
        onChange={handlePeriodChange}
      />
      {report && (
        <Fragment key={reportFileName(report.period)}>
          <SummaryCard report={report} choices={choices} />
          {!setup.asksForName && nameField}
          <PrivateDetails days={report.summary.days} choices={choices} onChange={setChoices} />
          <PeriodList report={report} />
          <DayList report={report} choices={choices} />
        </Fragment>
      )}
      <DiscardGuard hasChanges={!name.ok} />
    </Screen>
  );
}

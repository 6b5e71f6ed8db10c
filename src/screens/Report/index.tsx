import { useEffect, useState, type ReactElement } from 'react';

import { DayList } from './components/DayList';
import { Summary } from './components/Summary';
import { PeriodPicker } from '../../components/PeriodPicker';
import { Button } from '../../components/UI/buttons/Button';
import { DiscardGuard } from '../../components/UI/forms/DiscardGuard';
import { Field } from '../../components/UI/forms/Field';
import { Group } from '../../components/UI/layout/Group';
import { SwitchRow } from '../../components/UI/layout/Row';
import { Screen } from '../../components/UI/layout/Screen';
import { parseOptionalText } from '../../core/input/parsed';
import { listedDays } from '../../core/report/content';
import { periodKey } from '../../core/time/periods';
import type { StackProps } from '../../navigation/routes';
import { useReport, useShareReport } from '../../state/report';
import { useSaveSettings, useSettings } from '../../state/settings';

export default function ReportScreen({ navigation, route }: StackProps<'Report'>): ReactElement {
  const query = useReport(route.params);
  const { isBusy, share } = useShareReport();
  const saveSettings = useSaveSettings();
  const settings = useSettings();
  const report = query.data;
  const [nameText, setNameText] = useState(settings.data?.reportName ?? '');
  const [withNotes, setWithNotes] = useState(false);

  const name = parseOptionalText(nameText, 'name');

  function saveName(): void {
    if (name.ok && name.value !== settings.data?.reportName)
      saveSettings({ reportName: name.value });
  }

  useEffect(() => navigation.addListener('beforeRemove', saveName));
  if (!report) return <Screen title="Report" query={query} />;

  const { period, today } = report;

  function handleExportPdf(): void {
    saveName();
    // The name goes as typed, so that a full disk doesn't stop the export.
    if (name.ok) void share(period, withNotes, name.value);
  }

  return (
    <Screen
      title="Report"
      query={query}
      footer={
        <Button label="Export" icon="share-outline" busy={isBusy} onPress={handleExportPdf} />
      }
    >
      <PeriodPicker period={period} today={today} onChange={navigation.setParams} />
      <Summary report={report} />
      <Field
        label="Name on the report"
        placeholder="Optional"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        value={nameText}
        onChangeText={setNameText}
        error={name.error}
      />
      <Group>
        <SwitchRow
          icon="document-text"
          label="Include day notes"
          hint="Off, they stay private."
          value={withNotes}
          onChange={setWithNotes}
        />
      </Group>
      <DayList key={periodKey(period)} days={listedDays(report)} withNotes={withNotes} />
      <DiscardGuard hasChanges={!name.ok} />
    </Screen>
  );
}

import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';

import { DayList } from './components/DayList';
import { Summary } from './components/Summary';
import { PeriodPicker } from '../../components/PeriodPicker';
import { Button } from '../../components/UI/Button';
import { DiscardGuard } from '../../components/UI/DiscardGuard';
import { Field } from '../../components/UI/Field';
import { Group } from '../../components/UI/Group';
import { SwitchRow } from '../../components/UI/Row';
import { Screen } from '../../components/UI/Screen';
import { parseOptionalText } from '../../core/parsed';
import { periodKey } from '../../core/periods';
import { listedDays } from '../../core/report/content';
import { usePausedOffScreen } from '../../hooks/usePausedOffScreen';
import type { StackProps } from '../../navigation/routes';
import { useReport } from '../../state/report';
import { useSettings } from '../../state/settings';

export default function ReportScreen({ navigation, route }: StackProps<'Report'>): ReactElement {
  const source = useReport();
  const settings = useSettings();
  const { view: report, showPeriod } = source;
  const [nameText, setNameText] = useState(settings.view?.reportName ?? '');
  const [withNotes, setWithNotes] = useState(false);

  const name = parseOptionalText(nameText, 'name');
  // An unchanged name is not written, so that a full disk doesn't stop the export.
  const saveName = (): boolean =>
    name.ok &&
    (name.value === settings.view?.reportName || settings.update({ reportName: name.value }));

  useEffect(() => navigation.addListener('beforeRemove', saveName));
  useLayoutEffect(() => showPeriod(route.params), [showPeriod, route.params]);
  usePausedOffScreen(source);
  if (!report) return <Screen title="Report" source={source} />;

  const { period, today } = report;

  function exportPdf(): void {
    if (saveName()) void source.share(period, withNotes);
  }

  return (
    <Screen
      title="Report"
      source={source}
      footer={
        <Button label="Export" icon="share-outline" busy={source.isBusy} onPress={exportPdf} />
      }
    >
      <PeriodPicker period={period} today={today} onChange={showPeriod} />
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

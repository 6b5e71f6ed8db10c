import { useMemo, useState, type ReactElement } from 'react';

import { DaysSummary } from './DaysSummary';
import { EventTitles } from './EventTitles';
import { ImportOptions } from './ImportOptions';
import { Questions } from './Questions';
import { SkippedRows } from './SkippedRows';
import { Button } from '../../../components/UI/buttons/Button';
import { EmptyState } from '../../../components/UI/feedback/EmptyState';
import { Screen } from '../../../components/UI/layout/Screen';
import { DEFAULT_IMPORT_CHOICES, previewImport, fileDatesOf } from '../../../core/files/preview';
import type { Answers } from '../../../core/files/questions';
import { readSource, type DaySource } from '../../../core/files/source';
import { countOf } from '../../../core/wording/amounts';
import { useImportContext, useImportDays } from '../../../state/importDays';
import { useLocale } from '../../../state/stores';

type Props = { source: DaySource; onBack: () => void; onDone: () => void };

/** A table's or a calendar's questions, with the preview below them once they are answered. */
export function DaysImport({ source, onBack, onDone }: Props): ReactElement {
  const locale = useLocale();
  const { isBusy, store } = useImportDays();
  const [answers, setAnswers] = useState<Answers>({});
  const [untickedTitles, setUntickedTitles] = useState<string[]>([]);
  const [choices, setChoices] = useState(DEFAULT_IMPORT_CHOICES);

  const { questions, open, file, refusal } = useMemo(
    () => readSource(source, { answers, untickedTitles }, locale),
    [source, answers, untickedTitles, locale],
  );
  const query = useImportContext(fileDatesOf(file));
  const context = query.readFailed ? null : query.data;
  const preview = useMemo(
    () => file && context && previewImport(file, context, choices),
    [file, context, choices],
  );

  async function handleImport(): Promise<void> {
    if (file && (await store(file, choices))) onDone();
  }

  function mainButton(): ReactElement {
    const count = preview?.before.length ?? 0;
    if (open.length > 0)
      return <Button label="Answer to see the preview" disabled onPress={handleImport} />;
    if (count > 0)
      return (
        <Button label={`Import ${countOf(count, 'day')}`} busy={isBusy} onPress={handleImport} />
      );
    // The target may have been set after this file was first imported.
    if (choices.extendsTarget && context?.extendedTargets)
      return <Button label="Extend target" busy={isBusy} onPress={handleImport} />;
    return <Button label="Go back" look="dashed" onPress={onBack} />;
  }

  return (
    <Screen title="Import data" query={query} onBack={onBack} footer={mainButton()}>
      <Questions questions={questions} answers={answers} onChange={setAnswers} />
      {refusal && <EmptyState icon="warning-outline" hue="danger" message={refusal} />}
      {preview && context && (
        <>
          <DaysSummary preview={preview} />
          <ImportOptions
            preview={preview}
            context={context}
            choices={choices}
            onChange={setChoices}
          />
        </>
      )}
      {source.calendar && (
        <EventTitles
          calendar={source.calendar}
          unticked={untickedTitles}
          onChange={setUntickedTitles}
        />
      )}
      {preview && <SkippedRows skipped={preview.skipped} />}
    </Screen>
  );
}

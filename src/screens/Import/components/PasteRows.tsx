import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/UI/buttons/Button';
import { Field } from '../../../components/UI/forms/Field';
import { Screen } from '../../../components/UI/layout/Screen';
import { Text } from '../../../components/UI/Text';
import type { DaySource } from '../../../core/files/source';
import { useParsePasted } from '../../../state/importFile';

type Props = {
  text: string;
  onChange: (text: string) => void;
  onCancel: () => void;
  onParsed: (source: DaySource) => void;
};

export function PasteRows({ text, onChange, onCancel, onParsed }: Props): ReactElement {
  const parse = useParsePasted();
  const [error, setError] = useState<string>();

  function handleChange(next: string): void {
    onChange(next);
    setError(undefined);
  }

  function handlePreview(): void {
    const parsed = parse(text);
    if (parsed.ok) onParsed(parsed.value);
    else setError(parsed.error);
  }

  return (
    <Screen
      title="Paste rows"
      // With text in the field, Back leaves the screen, which asks first.
      onBack={text === '' ? onCancel : undefined}
      footer={<Button label="Preview" onPress={handlePreview} />}
    >
      <Text tone="muted">
        Copy the rows in your spreadsheet, with their header if they have one.
      </Text>
      <Field
        label="Rows"
        placeholder={'Date, Status\n2026-09-14, Office\n2026-09-15, WFH'}
        value={text}
        onChangeText={handleChange}
        error={error}
        multiline
        rows={6}
        textAlignVertical="top"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';

import { Field } from '../../../components/UI/forms/Field';
import { parseCoffeeLimit } from '../../../core/tools/coffee';

type Props = { limit: number | null; onChange: (limit: number | null) => void };

export function LimitField({ limit, onChange }: Props): ReactElement {
  const [text, setText] = useState(String(limit ?? ''));

  function handleEdit(next: string): void {
    setText(next);
    const parsed = parseCoffeeLimit(next);
    if (parsed.ok) onChange(parsed.value);
  }

  return (
    <Field
      label="Daily limit"
      unit="cups"
      placeholder="No limit"
      inputMode="numeric"
      maxLength={2}
      returnKeyType="done"
      value={text}
      onChangeText={handleEdit}
      error={parseCoffeeLimit(text).error}
    />
  );
}

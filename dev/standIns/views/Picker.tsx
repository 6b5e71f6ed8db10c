import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { PickerProps } from '../../../src/device/views/types';

const COMPLETE = { date: /^\d{4}-\d\d-\d\d$/, time: /^\d\d:\d\d$/ };

/** Opens as a text box, and picks as soon as that holds a whole date or time. */
export function Picker({ mode, label, onChange, renderButton }: PickerProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  if (!isOpen) return renderButton(() => setOpen(true));

  function handleChangeText(text: string): void {
    if (!COMPLETE[mode].test(text)) return;
    onChange(text);
    setOpen(false);
  }

  return (
    <TextInput
      autoFocus
      aria-label={label}
      placeholder={mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'}
      onChangeText={handleChangeText}
    />
  );
}

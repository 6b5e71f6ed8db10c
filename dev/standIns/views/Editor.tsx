import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { EditorProps } from '../../../src/device/views/types';

const LAG_MS = 50;

/** Edits the HTML as text. Like the real one, it reports late, and not at all once unmounted. */
export function Editor({
  ref,
  initialHtml,
  look,
  onChange,
  onFormatsChange,
}: EditorProps): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const report = useEffectEvent(onChange);

  useImperativeHandle(ref, () => ({ toggle: (format) => onFormatsChange([format]) }));
  useEffect(() => {
    if (typed === null) return;
    const timer = setTimeout(() => report(typed), LAG_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <TextInput
      multiline
      aria-label="Text"
      placeholder="Write something"
      placeholderTextColor={look.placeholderColor}
      defaultValue={initialHtml}
      onChangeText={setTyped}
      style={{ flex: 1, padding: 12, color: look.color, fontSize: look.fontSize }}
    />
  );
}

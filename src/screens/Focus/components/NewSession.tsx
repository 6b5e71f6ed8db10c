import { useState, type ReactElement } from 'react';

import { Dial } from './Dial';
import { Button } from '../../../components/UI/buttons/Button';
import { Field } from '../../../components/UI/forms/Field';
import { RadioGroup } from '../../../components/UI/forms/RadioGroup';
import { Card } from '../../../components/UI/layout/Card';
import { parseFocusMinutes } from '../../../core/tools/focus';

const LENGTHS = [
  ...['15', '25', '50'].map((value) => ({ value, label: `${value} min` })),
  { value: 'custom', label: 'Custom' },
];

export function NewSession({ onStart }: { onStart: (minutes: number) => void }): ReactElement {
  const [length, setLength] = useState('25');
  const [custom, setCustom] = useState('30');
  const minutes = parseFocusMinutes(length === 'custom' ? custom : length);

  return (
    <>
      <RadioGroup
        label="Length"
        hue="secondary"
        options={LENGTHS}
        value={length}
        onChange={setLength}
      />
      {length === 'custom' && (
        <Field
          label="Minutes"
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          value={custom}
          onChangeText={setCustom}
          error={minutes.error}
        />
      )}
      <Card>
        <Dial
          state="Ready"
          clock={minutes.ok ? `${minutes.value}:00` : '–'}
          caption="of focus"
          filled={0}
        />
        <Button
          label="Start"
          icon="play"
          hue="secondary"
          disabled={!minutes.ok}
          onPress={() => minutes.ok && onStart(minutes.value)}
        />
      </Card>
    </>
  );
}

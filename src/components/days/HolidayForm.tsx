import { useState, type ReactElement } from 'react';

import type { Day } from '../../core/days';
import { parseOptionalText } from '../../core/parsed';
import { KIND_NAMES } from '../../core/wording/days';
import { useDayEdits } from '../../state/dayEdits';
import { Button } from '../UI/Button';
import { Field } from '../UI/Field';

export function HolidayForm({ date, onDone }: { date: Day; onDone: () => void }): ReactElement {
  const { markHoliday } = useDayEdits();
  const [text, setText] = useState('');
  const name = parseOptionalText(text, 'name');

  function save(): void {
    if (name.ok && markHoliday(date, name.value ?? KIND_NAMES.holiday)) onDone();
  }

  return (
    <>
      <Field
        label="Holiday name"
        placeholder="Optional"
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        error={name.error}
      />
      <Button label="Save holiday" icon="flag" look="dashed" onPress={save} />
    </>
  );
}

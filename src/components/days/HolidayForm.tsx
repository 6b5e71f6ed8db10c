import type { ReactElement } from 'react';

import type { HolidayName } from './useHolidayName';
import { parseOptionalText } from '../../core/input/parsed';
import type { Day } from '../../core/time/days';
import { KIND_NAMES } from '../../core/wording/days';
import { useHolidayActions } from '../../state/holidays';
import { Button } from '../UI/buttons/Button';
import { Field } from '../UI/forms/Field';

type Props = {
  date: Day;
  name: HolidayName;
  /** Filled where saving the holiday is the sheet's main action. */
  saveLook: 'filled' | 'dashed';
  onSaved: () => void;
  onDiscarded: () => void;
};

export function HolidayForm({ date, name, saveLook, onSaved, onDiscarded }: Props): ReactElement {
  const { markHoliday } = useHolidayActions();
  const parsed = parseOptionalText(name.text, 'name');

  function handleSave(): void {
    if (!parsed.ok || !markHoliday(date, parsed.value ?? KIND_NAMES.holiday)) return;
    name.setText('');
    onSaved();
  }

  function handleDiscard(): void {
    name.setText('');
    onDiscarded();
  }

  return (
    <>
      <Field
        label="Holiday name"
        placeholder="Optional"
        returnKeyType="done"
        value={name.text}
        onChangeText={name.setText}
        onSubmitEditing={handleSave}
        error={parsed.error ?? (name.isAsking ? 'Save the holiday to keep this name.' : null)}
      />
      <Button label="Save holiday" icon="flag" look={saveLook} onPress={handleSave} />
      {name.isAsking && (
        <Button label="Discard name" look="plain" hue="danger" onPress={handleDiscard} />
      )}
    </>
  );
}

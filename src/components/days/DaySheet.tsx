import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { LinkedNotes } from './LinkedNotes';
import { StatusButtons } from './StatusButtons';
import type { CalendarDay } from '../../core/calendar';
import type { Day } from '../../core/days';
import { parseDayNote, whyNotLog, whyNotPlan } from '../../core/logging';
import type { Status } from '../../core/records';
import { dayTitle } from '../../core/wording/dates';
import { dayStatusText } from '../../core/wording/days';
import { useDayEdits } from '../../state/dayEdits';
import { useLocale } from '../../state/locale';
import { Button } from '../UI/Button';
import { Field } from '../UI/Field';
import { Sheet } from '../UI/Sheet';

type Props = { day: CalendarDay; today: Day; onClose: () => void };

export function DaySheet({ day, today, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const locale = useLocale();
  const edits = useDayEdits();
  const storedNote = day.entry?.note ?? null;
  const [noteText, setNoteText] = useState(storedNote ?? '');
  const [isNoteStranded, setNoteStranded] = useState(false);

  const status = dayStatusText(day, day.date === today);
  const note = parseDayNote(noteText);
  const canLog = day.entry !== undefined || whyNotLog(day, today) === null;
  const canPlan = day.date > today && day.kind !== 'planned' && whyNotPlan(day, today) === null;
  const needsStatus = isNoteStranded && !day.entry;

  function closeIf(saved: boolean): void {
    if (saved) onClose();
  }

  function log(picked: Status): void {
    closeIf(note.ok && edits.log(day.date, picked, note.value));
  }

  // Closing keeps what was typed. If it can't be kept, the sheet stays and offers to discard it.
  function close(): boolean {
    const isKept =
      note.ok &&
      (note.value === storedNote ||
        (day.entry !== undefined && edits.saveNote(day.date, note.value)));
    setNoteStranded(!isKept);
    closeIf(isKept);
    return isKept;
  }

  function openNote(id: string): void {
    if (close()) navigation.navigate('NoteEditor', { id });
  }

  return (
    <Sheet
      title={dayTitle(day.date, locale)}
      subtitle={day.entry?.source === 'auto' ? `${status} · detected automatically` : status}
      onClose={close}
    >
      {canLog && (
        <>
          <StatusButtons current={day.entry?.status} onPick={log} tinted />
          <Field
            label="Note"
            placeholder="Optional"
            value={noteText}
            onChangeText={setNoteText}
            returnKeyType="done"
            onSubmitEditing={day.entry && close}
            error={note.error ?? (needsStatus ? 'Pick a status to keep this note.' : null)}
          />
        </>
      )}
      {isNoteStranded && <Button label="Discard note" look="dashed" onPress={onClose} />}
      {canPlan && (
        <Button
          label="Plan office day"
          icon="business-outline"
          onPress={() => closeIf(edits.planOffice(day.date))}
        />
      )}
      <LinkedNotes date={day.date} onOpen={openNote} />
      {(day.entry ?? day.plan) && (
        <Button
          label={day.entry ? 'Delete entry' : 'Clear plan'}
          icon="trash-outline"
          look="plain"
          hue="danger"
          onPress={() => closeIf(edits.clear(day))}
        />
      )}
    </Sheet>
  );
}

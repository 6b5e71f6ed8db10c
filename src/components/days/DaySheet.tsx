import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { HolidayButton } from './HolidayButton';
import { LinkedNotes } from './LinkedNotes';
import { OfficeVisit } from './OfficeVisit';
import { StatusButtons } from './StatusButtons';
import { useHolidayName } from './useHolidayName';
import type { CalendarDay } from '../../core/attendance/calendar';
import { isPlanOffered, parseDayNote, whyNotSetStatus } from '../../core/attendance/dayRules';
import type { Status } from '../../core/attendance/types';
import type { Day } from '../../core/time/days';
import { dayTitle } from '../../core/wording/dates';
import { dayStatusText } from '../../core/wording/days';
import { useDayActions } from '../../state/days';
import { useLocale } from '../../state/stores';
import { Button } from '../UI/buttons/Button';
import { Field } from '../UI/forms/Field';
import { Sheet } from '../UI/overlays/Sheet';

type Props = { day: CalendarDay; today: Day; onClose: () => void };

export function DaySheet({ day, today, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const locale = useLocale();
  const edits = useDayActions();
  const storedNote = day.entry?.note ?? null;
  const [noteText, setNoteText] = useState(storedNote ?? '');
  const [isNoteStranded, setNoteStranded] = useState(false);
  const holidayName = useHolidayName();

  const status = dayStatusText(day, day.date === today);
  const note = parseDayNote(noteText);
  const canLog = whyNotSetStatus(day, today) === null;
  const canPlan = isPlanOffered(day, today);
  const clearPlanLabel = day.plan?.plannedStatus === 'leave' ? 'Clear leave' : 'Clear plan';
  const needsStatus = isNoteStranded && !day.entry;

  function closeIf(saved: boolean): boolean {
    const canClose = saved && holidayName.requestClose();
    if (canClose) onClose();
    return canClose;
  }

  function handleLog(picked: Status): void {
    closeIf(note.ok && edits.log([day.date], picked, note.value));
  }

  // Closing keeps what was typed. If it can't be kept, the sheet stays and offers to discard it.
  function keepNote(): boolean {
    const isKept =
      note.ok &&
      (note.value === storedNote ||
        (day.entry !== undefined && edits.saveNote(day.date, note.value)));
    setNoteStranded(!isKept);
    return isKept;
  }

  const handleClose = (): boolean => closeIf(keepNote());

  function discardNote(revertTo: string | null): void {
    setNoteText(revertTo ?? '');
    setNoteStranded(false);
    closeIf(true);
  }

  // A deleted entry takes its note with it. Clearing a plan leaves a typed note to be dealt with.
  function handleClear(): void {
    if (!edits.clear([day.date])) return;
    if (day.entry) discardNote(null);
    else handleClose();
  }

  function handleOpenNote(id: string): void {
    if (handleClose()) navigation.navigate('NoteEditor', { id });
  }

  return (
    <Sheet
      title={dayTitle(day.date, locale)}
      subtitle={day.entry?.source === 'auto' ? `${status} · detected automatically` : status}
      onClose={handleClose}
    >
      {day.entry && <OfficeVisit entry={day.entry} />}
      {canLog && (
        <>
          <StatusButtons current={day.entry?.status} onPick={handleLog} tinted />
          <Field
            label="Note"
            placeholder="Optional"
            value={noteText}
            onChangeText={setNoteText}
            returnKeyType="done"
            onSubmitEditing={day.entry && handleClose}
            error={note.error ?? (needsStatus ? 'Pick a status to keep this note.' : null)}
          />
        </>
      )}
      {isNoteStranded && (
        <Button label="Discard note" look="dashed" onPress={() => discardNote(storedNote)} />
      )}
      {canPlan && day.kind !== 'planned' && (
        <Button
          label="Plan office day"
          icon="business-outline"
          onPress={() => closeIf(edits.plan([day.date], 'office'))}
        />
      )}
      {canPlan && day.kind !== 'plannedWfh' && (
        <Button
          label="Plan WFH"
          icon="home-outline"
          look="dashed"
          hue="teal"
          onPress={() => closeIf(edits.plan([day.date], 'wfh'))}
        />
      )}
      {canPlan && day.kind !== 'bookedLeave' && (
        <Button
          label="Book leave"
          icon="airplane-outline"
          look="dashed"
          hue="accent"
          onPress={() => closeIf(edits.plan([day.date], 'leave'))}
        />
      )}
      <LinkedNotes date={day.date} onOpen={handleOpenNote} />
      <HolidayButton day={day} name={holidayName} onDone={() => keepNote() && onClose()} />
      {(day.entry ?? day.plan) && (
        <Button
          label={day.entry ? 'Delete entry' : clearPlanLabel}
          small
          icon="trash-outline"
          look="plain"
          hue="danger"
          onPress={handleClear}
        />
      )}
    </Sheet>
  );
}

import { useState } from 'react';

import type { CalendarDay } from '../../core/attendance/calendar';
import { parseDayNote } from '../../core/attendance/dayRules';
import { hasStatus, type EntryDetails } from '../../core/attendance/details';
import { hoursText, parseHours } from '../../core/attendance/homeHours';
import type { Status } from '../../core/attendance/types';
import { valid } from '../../core/input/parsed';
import { useDayActions } from '../../state/days';
import { useSettings } from '../../state/settings';

type FieldProps = { value: string; onChangeText: (text: string) => void; error: string | null };

type DayFields = {
  note: FieldProps;
  /** Null on a day that takes no home hours. */
  hours: FieldProps | null;
  /** The field that `save` could not store. The sheet offers to discard it. */
  unsaved: 'note' | 'hours' | null;
  /** Logs the day, with the note as it is typed. */
  log: (status: Status) => void;
  /** Stores what was typed, and returns whether all of it is stored now. */
  save: () => boolean;
  /** Stores the rest without the unsaved field. */
  discardUnsaved: () => boolean;
  reset: () => void;
};

/** A field that is missing here shows what is stored, so it follows an Undo. */
type Typed = { note?: string; hours?: string };

/** The day sheet's text fields. Unlike its buttons, they are saved when it closes. */
export function useDayFields({ date, entry }: CalendarDay): DayFields {
  const edits = useDayActions();
  const usualHours = useSettings().data?.usualHomeHours ?? null;
  const [typed, setTyped] = useState<Typed>({});
  const [triedToSave, setTriedToSave] = useState(false);

  const storedNote = entry?.note ?? null;
  const storedHours = entry?.homeHours ?? null;
  const hasHours =
    entry !== undefined && hasStatus(entry, 'wfh') && (usualHours ?? storedHours) !== null;
  const note = typed.note === undefined ? valid(storedNote) : parseDayNote(typed.note);
  const hours =
    typed.hours === undefined || !hasHours ? valid(storedHours) : parseHours(typed.hours);

  const changes: EntryDetails = {
    ...(note.ok && note.value !== storedNote && { note: note.value }),
    ...(hours.ok && hours.value !== storedHours && { homeHours: hours.value }),
  };
  const needsStatus = !entry && 'note' in changes;
  const saveChanges = (): boolean =>
    Object.keys(changes).length === 0 || edits.saveDetails(date, changes);

  function firstUnsaved(): DayFields['unsaved'] {
    if (!hours.ok) return 'hours';
    if (!note.ok || 'note' in changes) return 'note';
    return 'homeHours' in changes ? 'hours' : null;
  }

  function reset(): void {
    setTyped({});
    setTriedToSave(false);
  }

  return {
    note: {
      value: typed.note ?? storedNote ?? '',
      onChangeText: (text) => setTyped({ ...typed, note: text }),
      error: note.error ?? (triedToSave && needsStatus ? 'Pick a status to keep this note.' : null),
    },
    hours: hasHours
      ? {
          value: typed.hours ?? (storedHours === null ? '' : hoursText(storedHours)),
          onChangeText: (text) => setTyped({ ...typed, hours: text }),
          error: hours.error ?? null,
        }
      : null,
    unsaved: triedToSave ? firstUnsaved() : null,
    log(status) {
      if (note.ok && edits.log([date], status, note.value)) setTriedToSave(false);
    },
    save() {
      const isSaved = note.ok && hours.ok && !needsStatus && saveChanges();
      setTriedToSave(!isSaved);
      return isSaved;
    },
    discardUnsaved() {
      // A field with a mistake in it doesn't take the other one with it.
      const hasMistake = !note.ok || !hours.ok;
      if (hasMistake && !saveChanges()) return false;
      reset();
      return true;
    },
    reset,
  };
}

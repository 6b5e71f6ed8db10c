import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateLink } from './DateLink';
import { RichText } from './RichText';
import { ConfirmedButton } from '../../../components/UI/buttons/ConfirmedButton';
import { DiscardGuard } from '../../../components/UI/forms/DiscardGuard';
import { Field } from '../../../components/UI/forms/Field';
import { FieldError } from '../../../components/UI/forms/FieldError';
import { Screen } from '../../../components/UI/layout/Screen';
import { validateNote, withoutInvalidFields } from '../../../core/tools/notes';
import type { Note } from '../../../core/tools/types';
import { useNoteActions } from '../../../state/notes';
import { GUTTER } from '../../../theme/tokens';

// The editor reports a change 50 ms after it happens.
const LAST_CHANGE_MS = 100;

/** Saves at each change, so that nothing depends on how the user leaves. */
export function NoteForm({ opened }: { opened: Note }): ReactElement {
  const navigation = useNavigation();
  const { save, remove } = useNoteActions();
  const [note, setNote] = useState(opened);
  const [stored, setStored] = useState(opened);
  const [isDeleted, setDeleted] = useState(false);
  const leaving = useRef<ReturnType<typeof setTimeout>>(undefined);
  const errors = validateNote(note);

  function edit(change: Partial<Note>): void {
    if (isDeleted) return;
    const next = { ...note, ...change };
    const storable = withoutInvalidFields(next, stored);
    setNote(next);
    if (save(storable)) setStored(storable);
  }

  function handleBack(): void {
    clearTimeout(leaving.current);
    leaving.current = setTimeout(navigation.goBack, LAST_CHANGE_MS);
  }

  const actions = (
    <>
      <DateLink date={note.linkedDate} onChange={(linkedDate) => edit({ linkedDate })} />
      <ConfirmedButton
        label="Delete"
        small
        question="Delete this note?"
        consequence="You can’t undo this."
        verb="Delete"
        onConfirm={() => setDeleted(remove(note.id))}
      />
    </>
  );
  return (
    <Screen title="Note" fixed headerAction={actions} onBack={handleBack}>
      <View style={styles.form}>
        <Field
          label="Title"
          placeholder="Untitled"
          value={note.title}
          onChangeText={(title) => edit({ title })}
          error={errors.title}
        />
        <FieldError message={errors.body} />
        <RichText initialHtml={opened.bodyHtml} onChange={(bodyHtml) => edit({ bodyHtml })} />
      </View>
      <DiscardGuard hasChanges={!isEqual(note, stored)} isDone={isDeleted} />
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { flex: 1, gap: 8, paddingHorizontal: GUTTER } });

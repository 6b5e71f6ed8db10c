import { useLayoutEffect, type ReactElement } from 'react';

import { NoteForm } from './components/NoteForm';
import { Screen } from '../../components/UI/Screen';
import type { StackProps } from '../../navigation/routes';
import { useNoteEditor } from '../../state/noteEditor';

export default function NoteEditorScreen({ route }: StackProps<'NoteEditor'>): ReactElement {
  const { id } = route.params;
  const source = useNoteEditor();
  const { view: note, open } = source;

  useLayoutEffect(() => {
    open(id);
    return () => open(null);
  }, [open, id]);

  // The editor reads its text once, so it waits for the note.
  return note ? <NoteForm key={note.id} opened={note} /> : <Screen title="Note" source={source} />;
}

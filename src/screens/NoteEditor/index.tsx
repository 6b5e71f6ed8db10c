import { type ReactElement } from 'react';

import { NoteForm } from './components/NoteForm';
import { Screen } from '../../components/UI/layout/Screen';
import type { StackProps } from '../../navigation/routes';
import { useNote } from '../../state/notes';

export default function NoteEditorScreen({ route }: StackProps<'NoteEditor'>): ReactElement {
  const query = useNote(route.params.id);
  const note = query.data;

  // The editor reads its text once, so it waits for the note.
  return note ? <NoteForm key={note.id} opened={note} /> : <Screen title="Note" query={query} />;
}

import { useState, type ReactElement } from 'react';

import { NoteCard } from './components/NoteCard';
import { Button } from '../../components/UI/buttons/Button';
import { EmptyState } from '../../components/UI/feedback/EmptyState';
import { Field } from '../../components/UI/forms/Field';
import { PagedList } from '../../components/UI/layout/PagedList';
import { Screen } from '../../components/UI/layout/Screen';
import { usePagination } from '../../hooks/usePagination';
import { useTimestampText } from '../../hooks/useTimestampText';
import type { StackProps } from '../../navigation/routes';
import { useNotes } from '../../state/notes';
import { useServices } from '../../state/services';

export default function NotesScreen({ navigation }: StackProps<'Notes'>): ReactElement {
  const { crypto } = useServices();
  const timestampText = useTimestampText();
  const [search, setSearch] = useState('');
  const { limit, loadMore, reset } = usePagination();
  const query = useNotes(search, limit);
  const notes = query.data;
  const open = (id: string): void => navigation.navigate('NoteEditor', { id });

  function handleSearch(text: string): void {
    setSearch(text);
    reset();
  }

  return (
    <Screen
      title="Notes"
      query={query}
      fixed
      headerAction={
        <Button
          label="New note"
          icon="add"
          look="dashed"
          small
          onPress={() => open(crypto.newId())}
        />
      }
    >
      {notes && (
        <PagedList
          items={notes}
          keyOf={(note) => note.id}
          renderItem={(note) => (
            <NoteCard
              note={note}
              edited={timestampText(note.updatedAt)}
              onPress={() => open(note.id)}
            />
          )}
          onEndReached={() => loadMore(notes.length)}
          header={
            <Field
              label="Search"
              placeholder="Titles and text"
              autoCorrect={false}
              returnKeyType="search"
              maxLength={100}
              value={search}
              onChangeText={handleSearch}
            />
          }
          empty={
            search.trim() ? (
              <EmptyState icon="search" message="No note matches that." />
            ) : (
              <EmptyState
                icon="document-text-outline"
                message="No notes yet"
                detail="Tap New note to write one."
              />
            )
          }
        />
      )}
    </Screen>
  );
}

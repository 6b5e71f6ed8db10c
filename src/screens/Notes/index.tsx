import { useEffect, useState, type ReactElement } from 'react';

import { NoteCard } from './components/NoteCard';
import { Button } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { Field } from '../../components/UI/Field';
import { PagedList } from '../../components/UI/PagedList';
import { Screen } from '../../components/UI/Screen';
import { usePausedOffScreen } from '../../hooks/usePausedOffScreen';
import { useWhenText } from '../../hooks/useWhenText';
import type { StackProps } from '../../navigation/routes';
import { useServices } from '../../state/base/defineStore';
import { useNotes } from '../../state/notes';

export default function NotesScreen({ navigation }: StackProps<'Notes'>): ReactElement {
  const { crypto } = useServices();
  const whenText = useWhenText();
  const source = useNotes();
  const { view, search } = source;
  const [query, setQuery] = useState('');
  const open = (id: string): void => navigation.navigate('NoteEditor', { id });

  usePausedOffScreen(source);
  useEffect(() => () => search(''), [search]);

  function changeQuery(text: string): void {
    setQuery(text);
    search(text);
  }

  return (
    <Screen
      title="Notes"
      source={source}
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
      {view && (
        <PagedList
          items={view.rows}
          keyOf={(note) => note.id}
          renderItem={(note) => (
            <NoteCard note={note} edited={whenText(note.updatedAt)} onPress={() => open(note.id)} />
          )}
          onEndReached={source.showMore}
          header={
            <Field
              label="Search"
              placeholder="Titles and text"
              autoCorrect={false}
              returnKeyType="search"
              maxLength={100}
              value={query}
              onChangeText={changeQuery}
            />
          }
          empty={
            query.trim() ? (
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

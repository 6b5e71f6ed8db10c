import type { ReactElement } from 'react';

import type { Day } from '../../core/time/days';
import { noteTitle } from '../../core/wording/notes';
import { useLinkedNotes } from '../../state/linkedNotes';
import { ReadError } from '../UI/feedback/ReadError';
import { Group } from '../UI/layout/Group';
import { LinkRow } from '../UI/layout/Row';

export function LinkedNotes({
  date,
  onOpen,
}: {
  date: Day;
  onOpen: (id: string) => void;
}): ReactElement | null {
  const { data: notes, readFailed, reload } = useLinkedNotes(date);

  if (readFailed) return <ReadError onRetry={reload} />;
  if (!notes?.length) return null;
  return (
    <Group caption="Linked notes">
      {notes.map(({ id, title }) => (
        <LinkRow
          key={id}
          icon="document-text"
          label={noteTitle(title)}
          onPress={() => onOpen(id)}
        />
      ))}
    </Group>
  );
}

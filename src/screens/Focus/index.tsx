import type { ReactElement } from 'react';

import { HistoryCard } from './components/HistoryCard';
import { NewSession } from './components/NewSession';
import { OpenSession } from './components/OpenSession';
import { Heading } from '../../components/UI/layout/Heading';
import { PagedList } from '../../components/UI/layout/PagedList';
import { Screen } from '../../components/UI/layout/Screen';
import { Text } from '../../components/UI/Text';
import { durationText, isOpen } from '../../core/tools/focus';
import { usePagination } from '../../hooks/usePagination';
import { useTimestampText } from '../../hooks/useTimestampText';
import { useFocusActions, useFocusSessions } from '../../state/focus';

export default function FocusScreen(): ReactElement {
  const timestampText = useTimestampText();
  const { start, remove } = useFocusActions();
  const { limit, loadMore } = usePagination();
  const query = useFocusSessions(limit);
  if (!query.data) return <Screen title="Focus Timer" query={query} />;

  const { open, rows, secondsToday } = query.data;
  const header = (
    <>
      {open ? <OpenSession session={open} /> : <NewSession onStart={start} />}
      <Heading title="History" aside={`${durationText(secondsToday)} today`} />
    </>
  );
  return (
    <Screen title="Focus Timer" query={query} fixed>
      <PagedList
        items={rows.filter((session) => !isOpen(session))}
        keyOf={(session) => session.id}
        renderItem={(session) => (
          <HistoryCard
            session={session}
            when={timestampText(session.startedAt)}
            onDelete={() => remove(session.id)}
          />
        )}
        onEndReached={() => loadMore(rows.length)}
        header={header}
        empty={<Text tone="muted">Your sessions will be listed here.</Text>}
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { HistoryCard } from './components/HistoryCard';
import { NewSession } from './components/NewSession';
import { OpenSession } from './components/OpenSession';
import { Heading } from '../../components/UI/Heading';
import { PagedList } from '../../components/UI/PagedList';
import { Screen } from '../../components/UI/Screen';
import { Text } from '../../components/UI/Text';
import { durationText, isOpen } from '../../core/tools/focus';
import { useWhenText } from '../../hooks/useWhenText';
import { useFocus } from '../../state/focus';

export default function FocusScreen(): ReactElement {
  const whenText = useWhenText();
  const source = useFocus();
  if (!source.view) return <Screen title="Focus Timer" source={source} />;

  const { open, rows, secondsToday } = source.view;
  const header = (
    <>
      {open ? <OpenSession session={open} /> : <NewSession onStart={source.start} />}
      <Heading title="History" aside={`${durationText(secondsToday)} today`} />
    </>
  );
  return (
    <Screen title="Focus Timer" source={source} fixed>
      <PagedList
        items={rows.filter((session) => !isOpen(session))}
        keyOf={(session) => session.id}
        renderItem={(session) => (
          <HistoryCard
            session={session}
            when={whenText(session.startedAt)}
            onDelete={() => source.remove(session.id)}
          />
        )}
        onEndReached={source.showMore}
        header={header}
        empty={<Text tone="muted">Your sessions will be listed here.</Text>}
      />
    </Screen>
  );
}

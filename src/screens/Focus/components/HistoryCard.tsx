import { useState, type ReactElement } from 'react';

import { IconButton } from '../../../components/UI/buttons/IconButton';
import { Group } from '../../../components/UI/layout/Group';
import { Row } from '../../../components/UI/layout/Row';
import { Dialog } from '../../../components/UI/overlays/Dialog';
import { Text } from '../../../components/UI/Text';
import { sessionLengthText } from '../../../core/tools/focus';
import type { FocusSession } from '../../../core/tools/types';

type Props = { session: FocusSession; when: string; onDelete: () => void };

export function HistoryCard({ session, when, onDelete }: Props): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const isDone = session.state === 'done';

  function handleConfirm(): void {
    setAsking(false);
    onDelete();
  }

  return (
    <>
      <Group>
        <Row
          icon={isDone ? 'checkmark' : 'stop'}
          hue={isDone ? 'success' : 'slate'}
          label={sessionLengthText(session)}
          hint={session.endedWhileClosed ? `${when} · Ended while Lanyard was closed` : when}
        >
          {!session.endedWhileClosed && (
            <Text tone={isDone ? 'success' : 'muted'}>{isDone ? 'Done' : 'Stopped'}</Text>
          )}
          <IconButton
            icon="trash-outline"
            label={`Delete the session of ${when}`}
            onPress={() => setAsking(true)}
          />
        </Row>
      </Group>
      {isAsking && (
        <Dialog
          question="Delete this session?"
          consequence="Its time will no longer count as focus."
          confirm={{ label: 'Delete', hue: 'danger', onPress: handleConfirm }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

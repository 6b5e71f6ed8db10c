import type { ReactElement } from 'react';

import { Group } from '../../../components/UI/Group';
import { Row } from '../../../components/UI/Row';
import { Text } from '../../../components/UI/Text';
import type { FocusSession } from '../../../core/records';
import { durationText } from '../../../core/tools/focus';

export function HistoryCard({
  session,
  when,
}: {
  session: FocusSession;
  when: string;
}): ReactElement {
  const length = durationText(session.actualSec);
  return (
    <Group>
      {session.state === 'done' ? (
        <Row icon="checkmark" hue="success" label={length} hint={when}>
          <Text tone="success">Done</Text>
        </Row>
      ) : (
        <Row icon="stop" hue="slate" label={`${length} of ${session.plannedMin} min`} hint={when}>
          <Text tone="muted">Stopped</Text>
        </Row>
      )}
    </Group>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dial } from './Dial';
import { NotificationBanner } from '../../../components/NotificationBanner';
import { Button } from '../../../components/UI/buttons/Button';
import { IconText } from '../../../components/UI/IconText';
import { Card } from '../../../components/UI/layout/Card';
import { FOCUS_OWNER } from '../../../core/notifications/ids';
import { NOT_SCHEDULED } from '../../../core/notifications/types';
import { countdownClock, endsAt, remainingMs, shareDone } from '../../../core/tools/focus';
import type { FocusSession } from '../../../core/tools/types';
import { useNow } from '../../../hooks/useNow';
import { useTimestampText } from '../../../hooks/useTimestampText';
import { useFocusActions } from '../../../state/focus';
import { useNotificationStore } from '../../../state/stores';

/** The only part that renders each second. */
function TickingDial({ session }: { session: FocusSession }): ReactElement {
  const isRunning = session.state === 'running';
  const now = useNow(isRunning);
  return (
    <Dial
      state={isRunning ? 'Focusing' : 'Paused'}
      clock={countdownClock(remainingMs(session, now))}
      caption={`left of ${session.plannedMin} min`}
      filled={shareDone(session, now)}
    />
  );
}

export function OpenSession({ session }: { session: FocusSession }): ReactElement {
  const { pause, resume, stop } = useFocusActions();
  const isScheduled = useNotificationStore((state) => !state.unscheduled.includes(FOCUS_OWNER));
  const end = useTimestampText()(new Date(endsAt(session)).toISOString());
  const isRunning = session.state === 'running';
  const ending = isScheduled ? `You’ll be notified ${end}` : `Notification ${NOT_SCHEDULED}`;

  return (
    <>
      <NotificationBanner />
      <Card>
        <TickingDial session={session} />
        <IconText
          icon={isRunning ? 'notifications-outline' : 'pause'}
          text={isRunning ? ending : 'A pause doesn’t count as focus'}
          centered
        />
        <View style={styles.buttons}>
          <Button
            label="Stop"
            icon="stop"
            look="dashed"
            hue="secondary"
            onPress={stop}
            style={styles.button}
          />
          <Button
            label={isRunning ? 'Pause' : 'Resume'}
            icon={isRunning ? 'pause' : 'play'}
            hue="secondary"
            onPress={isRunning ? pause : resume}
            style={styles.button}
          />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  button: { flexGrow: 1 },
});

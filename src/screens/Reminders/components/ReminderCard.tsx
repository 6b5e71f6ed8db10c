import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/UI/Card';
import { Remark } from '../../../components/UI/Remark';
import { Tappable } from '../../../components/UI/Tappable';
import { Text } from '../../../components/UI/Text';
import { Toggle } from '../../../components/UI/Toggle';
import { NOT_SCHEDULED } from '../../../core/notifications/alert';
import { splitWallTime } from '../../../core/time/clock';
import type { Day } from '../../../core/time/days';
import { REPEATS } from '../../../core/tools/reminders';
import { nearTimeText } from '../../../core/wording/dates';
import type { ReminderLine } from '../../../state/reminders';
import { useLocale } from '../../../state/stores';

type Props = ReminderLine & {
  today: Day;
  onOpen: () => void;
  onToggle: (enabled: boolean) => void;
};

export function ReminderCard({ reminder, next, today, onOpen, onToggle }: Props): ReactElement {
  const { title, at, repeat, enabled, notificationId } = reminder;
  const when = nearTimeText(splitWallTime(next ?? at), today, useLocale());
  const upcoming = `${enabled ? 'Next' : 'Off'}: ${when}`;
  const repeats = REPEATS.find(({ value }) => value === repeat)?.label;
  const line = next ? `${upcoming} · ${repeats}` : `Passed: ${when}`;
  const isUnscheduled = enabled && next !== null && notificationId === null;

  return (
    <Card style={styles.card}>
      <Tappable
        aria-label={`${title}, ${line}${isUnscheduled ? `, ${NOT_SCHEDULED}` : ''}`}
        onPress={onOpen}
        style={styles.words}
      >
        <Text variant="row" strong tone={enabled && next ? 'text' : 'muted'}>
          {title}
        </Text>
        <Text tone="muted">{line}</Text>
        {isUnscheduled && <Remark icon="notifications-off" tone="warning" text={NOT_SCHEDULED} />}
      </Tappable>
      {next && <Toggle label={title} value={enabled} onChange={onToggle} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0 },
  words: { flex: 1, gap: 2, paddingVertical: 12 },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../../components/UI/buttons/Touchable';
import { Toggle } from '../../../components/UI/forms/Toggle';
import { IconText } from '../../../components/UI/IconText';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import { NOT_SCHEDULED } from '../../../core/notifications/types';
import type { Day } from '../../../core/time/days';
import { splitWallTime } from '../../../core/time/wallTime';
import { REPEATS } from '../../../core/tools/reminders';
import { nearTimeText } from '../../../core/wording/dates';
import type { ReminderListItem } from '../../../state/reminders';
import { useLocale } from '../../../state/stores';

type Props = ReminderListItem & {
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
      <Touchable
        aria-label={`${title}, ${line}${isUnscheduled ? `, ${NOT_SCHEDULED}` : ''}`}
        onPress={onOpen}
        style={styles.words}
      >
        <Text variant="row" strong tone={enabled && next ? 'text' : 'muted'}>
          {title}
        </Text>
        <Text tone="muted">{line}</Text>
        {isUnscheduled && <IconText icon="notifications-off" tone="warning" text={NOT_SCHEDULED} />}
      </Touchable>
      {next && <Toggle label={title} value={enabled} onChange={onToggle} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0 },
  words: { flex: 1, gap: 2, paddingVertical: 12 },
});

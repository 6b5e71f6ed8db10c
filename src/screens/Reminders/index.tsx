import type { ReactElement } from 'react';

import { ReminderCard } from './components/ReminderCard';
import { NotificationBanner } from '../../components/NotificationBanner';
import { Button } from '../../components/UI/buttons/Button';
import { EmptyState } from '../../components/UI/feedback/EmptyState';
import { PagedList } from '../../components/UI/layout/PagedList';
import { Screen } from '../../components/UI/layout/Screen';
import { usePagination } from '../../hooks/usePagination';
import type { StackProps } from '../../navigation/routes';
import { useReminderActions, useReminders } from '../../state/reminders';

export default function RemindersScreen({ navigation }: StackProps<'Reminders'>): ReactElement {
  const { limit, loadMore } = usePagination();
  const { save } = useReminderActions();
  const query = useReminders(limit);
  const { data } = query;

  return (
    <Screen
      title="Reminders"
      query={query}
      fixed
      headerAction={
        <Button
          label="New"
          icon="add"
          look="dashed"
          small
          onPress={() => navigation.navigate('ReminderEditor')}
        />
      }
    >
      {data && (
        <PagedList
          items={data.rows}
          keyOf={({ reminder }) => reminder.id}
          renderItem={(line) => (
            <ReminderCard
              {...line}
              today={data.today}
              onOpen={() => navigation.navigate('ReminderEditor', line.reminder)}
              onToggle={(enabled) => save({ ...line.reminder, enabled })}
            />
          )}
          onEndReached={() => loadMore(data.rows.length)}
          header={
            data.rows.some(({ reminder, next }) => reminder.enabled && next) ? (
              <NotificationBanner />
            ) : undefined
          }
          empty={
            <EmptyState
              icon="alarm-outline"
              hue="accent"
              message="No reminders yet"
              detail="Tap New to be reminded once, or again and again."
            />
          }
        />
      )}
    </Screen>
  );
}

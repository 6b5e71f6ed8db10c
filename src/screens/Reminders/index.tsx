import type { ReactElement } from 'react';

import { ReminderCard } from './components/ReminderCard';
import { NotificationBanner } from '../../components/NotificationBanner';
import { Button } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { PagedList } from '../../components/UI/PagedList';
import { Screen } from '../../components/UI/Screen';
import { usePausedOffScreen } from '../../hooks/usePausedOffScreen';
import type { StackProps } from '../../navigation/routes';
import { useReminders } from '../../state/reminders';

export default function RemindersScreen({ navigation }: StackProps<'Reminders'>): ReactElement {
  const source = useReminders();
  const { view } = source;
  usePausedOffScreen(source);

  return (
    <Screen
      title="Reminders"
      source={source}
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
      {view && (
        <PagedList
          items={view.rows}
          keyOf={({ reminder }) => reminder.id}
          renderItem={(line) => (
            <ReminderCard
              {...line}
              today={view.today}
              onOpen={() => navigation.navigate('ReminderEditor', line.reminder)}
              onToggle={(enabled) => source.save({ ...line.reminder, enabled })}
            />
          )}
          onEndReached={source.showMore}
          header={
            view.rows.some(({ reminder, next }) => reminder.enabled && next) ? (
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

import { useState, type ReactElement } from 'react';

import { Button } from '../../components/UI/buttons/Button';
import { ConfirmedButton } from '../../components/UI/buttons/ConfirmedButton';
import { DiscardGuard } from '../../components/UI/forms/DiscardGuard';
import { Field } from '../../components/UI/forms/Field';
import { FieldError } from '../../components/UI/forms/FieldError';
import { PickerRow } from '../../components/UI/forms/PickerRow';
import { Group } from '../../components/UI/layout/Group';
import { CheckRow } from '../../components/UI/layout/Row';
import { Screen } from '../../components/UI/layout/Screen';
import { parseRequiredText } from '../../core/input/parsed';
import { readClock } from '../../core/time/clock';
import { wallTime, splitWallTime } from '../../core/time/wallTime';
import { nextFullHour, REPEATS, whyNotSchedule } from '../../core/tools/reminders';
import type { Reminder } from '../../core/tools/types';
import type { StackProps } from '../../navigation/routes';
import { useReminderActions } from '../../state/reminders';
import { useServices } from '../../state/services';

type Draft = Pick<Reminder, 'title' | 'at' | 'repeat'>;

export default function ReminderEditorScreen({
  route: { params: existing },
}: StackProps<'ReminderEditor'>): ReactElement {
  const { clock } = useServices();
  const reminders = useReminderActions();
  const [opened] = useState<Draft>(
    () => existing ?? { title: '', at: nextFullHour(readClock(clock)), repeat: 'none' },
  );
  const [draft, setDraft] = useState(opened);
  const [errors, setErrors] = useState<{ title?: string; time?: string | null }>({});
  const [isDone, setDone] = useState(false);
  const { day, time } = splitWallTime(draft.at);

  function edit(change: Partial<Draft>): void {
    setDraft({ ...draft, ...change });
    setErrors({});
  }

  function handleSave(): void {
    const title = parseRequiredText(draft.title, 'title');
    const keepsSchedule = draft.at === existing?.at && draft.repeat === existing.repeat;
    const timeError = keepsSchedule ? null : whyNotSchedule(draft, readClock(clock));
    setErrors({ title: title.error, time: timeError });
    if (!title.ok || timeError) return;
    // Giving a reminder a new time turns it on. Other edits leave the switch alone.
    const enabled = draft.at !== existing?.at || existing.enabled;
    setDone(reminders.save({ ...draft, id: existing?.id, title: title.value, enabled }));
  }

  return (
    <Screen
      title={existing ? 'Reminder' : 'New reminder'}
      footer={<Button label="Save reminder" disabled={isDone} onPress={handleSave} />}
    >
      <Field
        label="Title"
        autoFocus={!existing}
        returnKeyType="done"
        value={draft.title}
        onChangeText={(title) => edit({ title })}
        error={errors.title}
      />
      <Group>
        <PickerRow
          mode="date"
          label={draft.repeat === 'none' ? 'Date' : 'Starts'}
          value={day}
          onChange={(picked) => edit({ at: wallTime(picked, time) })}
        />
        <PickerRow
          mode="time"
          label="Time"
          value={time}
          onChange={(picked) => edit({ at: wallTime(day, picked) })}
        />
      </Group>
      <FieldError message={errors.time} />
      <Group caption="Repeat">
        {REPEATS.map(({ value, label }) => (
          <CheckRow
            key={value}
            role="radio"
            label={label}
            checked={value === draft.repeat}
            onPress={() => edit({ repeat: value })}
          />
        ))}
      </Group>
      {existing && (
        <ConfirmedButton
          label="Delete reminder"
          question="Delete this reminder?"
          consequence="It will not notify you again."
          verb="Delete"
          onConfirm={() => setDone(reminders.remove(existing.id))}
        />
      )}
      <DiscardGuard hasChanges={draft !== opened} isDone={isDone} />
    </Screen>
  );
}

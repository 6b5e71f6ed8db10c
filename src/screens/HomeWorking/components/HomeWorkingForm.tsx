import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HoursField } from '../../../components/days/HoursField';
import { Button } from '../../../components/UI/buttons/Button';
import { DiscardGuard } from '../../../components/UI/forms/DiscardGuard';
import { Field } from '../../../components/UI/forms/Field';
import { Group } from '../../../components/UI/layout/Group';
import { SwitchRow } from '../../../components/UI/layout/Row';
import { Screen } from '../../../components/UI/layout/Screen';
import { Text } from '../../../components/UI/Text';
import { parseHomeDayLimit } from '../../../core/attendance/homeDayLimit';
import { hoursText, parseUsualHours } from '../../../core/attendance/homeHours';
import { valid } from '../../../core/input/parsed';
import type { Settings } from '../../../core/settings/settings';
import { useSaveSettings } from '../../../state/settings';

/** Each is what is typed in its field, or null while its switch is off. */
type Draft = { hours: string | null; limit: string | null };

function draftOf({ usualHomeHours, homeDayLimit }: Settings): Draft {
  return {
    hours: usualHomeHours === null ? null : hoursText(usualHomeHours),
    limit: homeDayLimit === null ? null : String(homeDayLimit),
  };
}

export function HomeWorkingForm({ settings }: { settings: Settings }): ReactElement {
  const saveSettings = useSaveSettings();
  const stored = draftOf(settings);
  const [draft, setDraft] = useState(stored);
  const [triedToSave, setTriedToSave] = useState(false);
  const [isDone, setDone] = useState(false);
  const edit = (change: Partial<Draft>): void => setDraft({ ...draft, ...change });

  const hours = draft.hours === null ? valid(null) : parseUsualHours(draft.hours);
  const limit = draft.limit === null ? valid(null) : parseHomeDayLimit(draft.limit);

  function handleSave(): void {
    setTriedToSave(true);
    if (hours.ok && limit.ok)
      setDone(saveSettings({ usualHomeHours: hours.value, homeDayLimit: limit.value }));
  }

  return (
    <Screen title="Home hours and limit" footer={<Button label="Save" onPress={handleSave} />}>
      <Text tone="muted">
        Some tax offices ask how much you work from home. Neither of these changes your target.
      </Text>
      <Group>
        <SwitchRow
          icon="time"
          hue="teal"
          label="Keep home hours"
          hint="For a diary of hours, as in Australia."
          value={draft.hours !== null}
          onChange={(isOn) => edit({ hours: isOn ? (stored.hours ?? '') : null })}
        />
        {draft.hours !== null && (
          <View style={styles.field}>
            <HoursField
              label="Usual hours a day"
              value={draft.hours}
              onChangeText={(text) => edit({ hours: text })}
              error={triedToSave ? hours.error : null}
            />
            <Text variant="caption" tone="muted">
              Each WFH day that you log from now on gets these hours. Open a day to change its own.
            </Text>
          </View>
        )}
      </Group>
      <Group>
        <SwitchRow
          icon="home"
          hue="teal"
          label="Limit home days"
          hint="For cross-border commuters: 34 in Luxembourg."
          value={draft.limit !== null}
          onChange={(isOn) => edit({ limit: isOn ? (stored.limit ?? '') : null })}
        />
        {draft.limit !== null && (
          <View style={styles.field}>
            <Field
              label="Home days a year"
              unit="days"
              inputMode="numeric"
              returnKeyType="done"
              value={draft.limit}
              onChangeText={(text) => edit({ limit: text })}
              error={triedToSave ? limit.error : null}
            />
            <Text variant="caption" tone="muted">
              Counted from 1 January, with a half day as a whole one. Today shows how many are used.
            </Text>
          </View>
        )}
      </Group>
      <DiscardGuard hasChanges={!isEqual(draft, stored)} isDone={isDone} />
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { gap: 6, padding: 12 } });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StartChoice } from './StartChoice';
import { Field } from '../../../components/UI/forms/Field';
import { RadioGroup } from '../../../components/UI/forms/RadioGroup';
import { SelectRow } from '../../../components/UI/forms/SelectRow';
import { Group } from '../../../components/UI/layout/Group';
import {
  hasOwnLength,
  parseLength,
  scheduleOf,
  withCountedOver,
  withUnit,
  type ScheduleDraft,
} from '../../../core/targets/scheduleDraft';
import type { Day } from '../../../core/time/days';

const CHOICES = [
  { value: 'week', label: 'Week' },
  { value: 'twoWeeks', label: '2 weeks' },
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year' },
  {
    value: 'rolling',
    label: 'Rolling',
    hint: 'The last few weeks or months, as in “best 8 of 12”',
  },
  { value: 'other', label: 'Other', hint: 'Another number of weeks or months' },
] as const;

const UNITS = [
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' },
] as const;

type Props = { draft: ScheduleDraft; today: Day; onChange: (draft: ScheduleDraft) => void };

/** "Counted over", and whatever that choice needs to know. */
export function ScheduleGroup({ draft, today, onChange }: Props): ReactElement {
  const { unit, length, rolling } = scheduleOf(draft);

  return (
    <Group>
      <SelectRow
        icon="time"
        label="Counted over"
        options={CHOICES}
        value={draft.countedOver}
        onChange={(countedOver) => onChange(withCountedOver(draft, countedOver, today))}
      />
      {hasOwnLength(draft) && (
        <View style={styles.fields}>
          <Field
            label="Length"
            unit={`${unit}s`}
            inputMode="numeric"
            returnKeyType="done"
            value={draft.length}
            onChangeText={(text) => onChange({ ...draft, length: text })}
            error={parseLength(draft).error}
          />
          <RadioGroup
            label="Unit"
            look="chips"
            options={UNITS}
            value={unit}
            onChange={(next) => onChange(withUnit(draft, next))}
          />
        </View>
      )}
      {(unit === 'week' || (length > 1 && !rolling)) && (
        <StartChoice
          schedule={scheduleOf(draft)}
          today={today}
          onChange={(day) => onChange({ ...draft, startsOn: { ...draft.startsOn, [unit]: day } })}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({ fields: { gap: 4, padding: 12, paddingBottom: 6 } });

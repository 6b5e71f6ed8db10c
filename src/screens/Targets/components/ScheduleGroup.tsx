import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StartChoice } from './StartChoice';
import { Field } from '../../../components/UI/forms/Field';
import { RadioGroup } from '../../../components/UI/forms/RadioGroup';
import { Group } from '../../../components/UI/layout/Group';
import { CheckRow, LinkRow } from '../../../components/UI/layout/Row';
import { Sheet } from '../../../components/UI/overlays/Sheet';
import {
  hasOwnLength,
  parseLength,
  scheduleOf,
  withCountedOver,
  withUnit,
  type CountedOver,
  type ScheduleDraft,
} from '../../../core/targets/scheduleDraft';
import type { Day } from '../../../core/time/days';

const CHOICES: Record<CountedOver, { label: string; hint?: string }> = {
  week: { label: 'Week' },
  twoWeeks: { label: '2 weeks' },
  month: { label: 'Month' },
  quarter: { label: 'Quarter' },
  year: { label: 'Year' },
  rolling: { label: 'Rolling', hint: 'The last few weeks or months, as in “best 8 of 12”' },
  other: { label: 'Other', hint: 'Another number of weeks or months' },
};

const UNITS = [
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' },
] as const;

type Props = { draft: ScheduleDraft; today: Day; onChange: (draft: ScheduleDraft) => void };

/** "Counted over", and whatever that choice needs to know. */
export function ScheduleGroup({ draft, today, onChange }: Props): ReactElement {
  const [isChoosing, setChoosing] = useState(false);
  const { unit, length, rolling } = scheduleOf(draft);

  function handleChoose(countedOver: CountedOver): void {
    setChoosing(false);
    onChange(
      countedOver === draft.countedOver ? draft : withCountedOver(draft, countedOver, today),
    );
  }

  return (
    <>
      <Group>
        <LinkRow
          icon="calendar-outline"
          label="Counted over"
          value={CHOICES[draft.countedOver].label}
          onPress={() => setChoosing(true)}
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
      {isChoosing && (
        <Sheet title="Counted over" onClose={() => setChoosing(false)}>
          <View role="radiogroup" aria-label="Counted over">
            {(Object.keys(CHOICES) as CountedOver[]).map((choice) => (
              <CheckRow
                key={choice}
                role="radio"
                {...CHOICES[choice]}
                checked={choice === draft.countedOver}
                onPress={() => handleChoose(choice)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: 4, padding: 12, paddingBottom: 6 } });

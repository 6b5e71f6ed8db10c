import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RadioGroup } from '../../../components/UI/forms/RadioGroup';
import { Group } from '../../../components/UI/layout/Group';
import { SwitchRow } from '../../../components/UI/layout/Row';
import { Text } from '../../../components/UI/Text';
import { areFortnightsApart, firstTwoDates } from '../../../core/attendance/daysOff';
import type { DaysOffPattern } from '../../../core/attendance/types';
import { weekdayOf, type Day, type Weekday } from '../../../core/time/days';
import { weekOrder } from '../../../core/time/weeks';
import { dayTitle, weekdayName } from '../../../core/wording/dates';
import { useLocale } from '../../../state/stores';

type Props = {
  pattern: DaysOffPattern;
  weekendDays: Weekday[];
  onChange: (everyOtherWeek: Day | null) => void;
};

/** Picks the weekday of a nine-day fortnight, and which of the two weeks it is off in. */
export function EveryOtherWeek({ pattern, weekendDays, onChange }: Props): ReactElement | null {
  const locale = useLocale();
  const { from, weekdays, everyOtherWeek } = pattern;
  const worked = weekOrder(locale.firstWeekday).filter(
    (weekday) => !weekendDays.includes(weekday) && !weekdays.includes(weekday),
  );
  const lastWorked = worked.at(-1);
  if (lastWorked === undefined) return null;

  const handleWeekday = (weekday: Weekday): void => onChange(firstTwoDates(weekday, from)[0]);

  function renderChoices(dayOff: Day): ReactElement {
    const dates = firstTwoDates(weekdayOf(dayOff), from);
    return (
      <View style={styles.choices}>
        <RadioGroup
          label="Day off every other week"
          look="chips"
          options={worked.map((value) => ({ value, label: weekdayName(value, 'abbreviated') }))}
          value={weekdayOf(dayOff)}
          onChange={handleWeekday}
        />
        <Text strong aria-hidden>
          First day off
        </Text>
        <RadioGroup
          label="First day off"
          look="chips"
          options={dates.map((value) => ({ value, label: dayTitle(value, locale, 'abbreviated') }))}
          value={dates.find((date) => areFortnightsApart(date, dayOff)) ?? null}
          onChange={onChange}
        />
      </View>
    );
  }

  return (
    <Group>
      <SwitchRow
        icon="repeat"
        label="One day every other week"
        value={everyOtherWeek !== null}
        onChange={(isOn) => (isOn ? handleWeekday(lastWorked) : onChange(null))}
      />
      {everyOtherWeek !== null && renderChoices(everyOtherWeek)}
    </Group>
  );
}

const styles = StyleSheet.create({
  choices: { gap: 4, paddingHorizontal: 12, paddingVertical: 8 },
});

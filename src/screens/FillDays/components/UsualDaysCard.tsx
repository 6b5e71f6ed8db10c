import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToggleChip } from '../../../components/UI/forms/ToggleChip';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import { toggleWeekday, weekOrder } from '../../../core/time/weeks';
import { weekdayName } from '../../../core/wording/dates';
import { useLocale } from '../../../state/stores';
import { useSaveUsualDays, type UsualDays } from '../../../state/usualDays';

export function UsualDaysCard({ usualDays }: { usualDays: UsualDays }): ReactElement {
  const { chosen, notWorked, repeats } = usualDays;
  const saveUsualDays = useSaveUsualDays();
  const offered = weekOrder(useLocale().firstWeekday).filter(
    (weekday) => !notWorked.includes(weekday),
  );

  return (
    <Card style={styles.card}>
      <Text strong>Which are your usual office days?</Text>
      <View style={styles.chips}>
        {offered.map((weekday) => (
          <ToggleChip
            key={weekday}
            label={weekdayName(weekday, 'abbreviated')}
            spokenLabel={weekdayName(weekday)}
            hue="primary"
            checked={chosen.includes(weekday)}
            onChange={() => saveUsualDays(toggleWeekday(chosen, weekday))}
          />
        ))}
      </View>
      {repeats && chosen.length > 0 && (
        <Text variant="caption" tone="muted">
          They are also planned for every week ahead.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 12, paddingBottom: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
});

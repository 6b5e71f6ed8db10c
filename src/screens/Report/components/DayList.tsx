import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { dayLook } from '../../../components/days/dayLooks';
import { Button } from '../../../components/UI/buttons/Button';
import { Group } from '../../../components/UI/layout/Group';
import { Row } from '../../../components/UI/layout/Row';
import { Text } from '../../../components/UI/Text';
import type { CalendarDay } from '../../../core/attendance/calendar';
import { statusText } from '../../../core/report/content';
import { dayTitle } from '../../../core/wording/dates';
import { useLocale } from '../../../state/stores';
import { usePalette } from '../../../theme/useTheme';

// A month's worth at first, so that a year opens as fast as a month.
const SHOWN_AT_FIRST = 31;

export function DayList({
  days,
  withNotes,
}: {
  days: CalendarDay[];
  withNotes: boolean;
}): ReactElement | null {
  const locale = useLocale();
  const palette = usePalette();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (days.length === 0) return null;

  return (
    <>
      <Group caption="Day by day">
        {days.slice(0, shown).map((day) => (
          <Row
            key={day.date}
            label={dayTitle(day.date, locale, 'abbreviated')}
            hint={(withNotes && day.entry?.note) || undefined}
          >
            <Text
              tone={dayLook(day.kind, palette).tone}
              strong={day.entry !== undefined}
              style={styles.status}
            >
              {statusText(day)}
            </Text>
          </Row>
        ))}
      </Group>
      {days.length > shown && (
        <Button
          label={`Show all ${days.length} days`}
          look="dashed"
          onPress={() => setShown(days.length)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ status: { maxWidth: '55%', textAlign: 'right' } });

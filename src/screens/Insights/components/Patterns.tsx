import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../../components/UI/feedback/ProgressBar';
import { Card } from '../../../components/UI/layout/Card';
import { Divider } from '../../../components/UI/layout/Divider';
import { Text } from '../../../components/UI/Text';
import type { Insights } from '../../../core/insights/insights';
import { changeText, habitsText, weekdayHabits } from '../../../core/insights/patterns';
import { weekdayName } from '../../../core/wording/dates';
import { useLocale } from '../../../state/stores';

export function Patterns({ insights }: { insights: Insights }): ReactElement {
  const locale = useLocale();
  const habits = weekdayHabits(insights.summary.days, locale.firstWeekday);
  return (
    <Card title="Work patterns">
      <Text>{habitsText(habits)}</Text>
      {habits.length > 0 && (
        <View style={styles.week}>
          {habits.map(({ weekday, office, worked }) => (
            <View
              key={weekday}
              accessible
              aria-label={`${weekdayName(weekday)}: office on ${office} of ${worked} worked`}
              style={styles.day}
            >
              <Text variant="caption" strong centered tight>
                {weekdayName(weekday, 'abbreviated')}
              </Text>
              <ProgressBar part={office} whole={worked} hue="primary" />
              <Text variant="caption" tone="muted" centered tight>
                {office}/{worked}
              </Text>
            </View>
          ))}
        </View>
      )}
      <Divider />
      <Text>{changeText(insights.trend, locale)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: 8 },
  day: { flex: 1, maxWidth: 72, gap: 4 },
});

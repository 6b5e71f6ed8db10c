import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { verdictTone } from '../../../components/targets/verdictTone';
import { Button } from '../../../components/UI/buttons/Button';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import { rangeTitle } from '../../../core/report/period';
import type { JudgedPeriod } from '../../../core/targets/judge';
import type { Day } from '../../../core/time/days';
import { doneText, resultText, ruleText } from '../../../core/wording/targets';
import { useLocale } from '../../../state/stores';

const FIRST_SHOWN = 5;

/** The target's own periods that have begun, the latest first. */
export function TargetPeriods({
  periods,
  today,
}: {
  periods: JudgedPeriod[];
  today: Day;
}): ReactElement | null {
  const locale = useLocale();
  const [showsAll, setShowsAll] = useState(false);
  const begun = periods.filter(({ interval }) => interval.first <= today).reverse();
  const rules = new Set(begun.map(({ target }) => ruleText(target)));
  if (begun.length === 0) return null;

  return (
    <Card title="Target" style={styles.card}>
      <Text tone="muted">{[...rules].join('; ')}</Text>
      {begun.slice(0, showsAll ? undefined : FIRST_SHOWN).map((period) => {
        const title = rangeTitle(period.range, locale);
        const count = doneText(period);
        return (
          <View
            key={period.interval.first}
            accessible
            aria-label={`${title}: ${count}, ${resultText(period)}`}
            style={styles.row}
          >
            <Text style={styles.title}>{title}</Text>
            <Text tone={verdictTone(period)} strong>
              {resultText(period)}
            </Text>
            <Text strong>{count}</Text>
          </View>
        );
      })}
      {!showsAll && begun.length > FIRST_SHOWN && (
        <Button
          label={`Show all ${begun.length}`}
          look="plain"
          small
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 8 },
  title: { flexGrow: 1 },
});

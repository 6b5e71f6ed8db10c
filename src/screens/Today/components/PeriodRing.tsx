import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressRing } from '../../../components/UI/feedback/ProgressRing';
import { Text } from '../../../components/UI/Text';
import { ringShares } from '../../../core/targets/progress';
import type { Standing } from '../../../core/targets/standing';
import { countedNoun } from '../../../core/wording/targets';
import { TYPE } from '../../../theme/tokens';

/** A smaller ring has no room for the goal beside the number. */
const FULL_SIZE = 148;

export function PeriodRing({ standing, size }: { standing: Standing; size: number }): ReactElement {
  const { counts } = standing;
  // A period that is cut short requires nothing, so it is drawn like a month with no target.
  const period = standing.period?.isCutShort ? null : standing.period;
  const done = period?.done ?? counts.office;
  const plural = (period?.required ?? done) === 1 ? '' : 's';
  const ring = {
    ...ringShares(period, counts),
    size,
    hue: period?.verdict === 'met' ? 'success' : 'primary',
  } as const;

  if (size < FULL_SIZE) {
    return (
      <ProgressRing {...ring} thickness={10}>
        <Text variant="hero" tight numberOfLines={1} adjustsFontSizeToFit style={styles.small}>
          {done}
        </Text>
        <Text variant="caption" tone="muted" strong tight>
          {period ? `of ${period.required}` : `day${plural}`}
        </Text>
      </ProgressRing>
    );
  }
  return (
    <ProgressRing {...ring}>
      <Text variant="hero" tight numberOfLines={1} adjustsFontSizeToFit>
        {done}
        {period && (
          <Text variant="row" tone="muted" strong tight style={styles.required}>
            {` of ${period.required}`}
          </Text>
        )}
      </Text>
      <Text variant="caption" tone="muted" tight>
        {countedNoun(period ? [period] : []) + plural}
      </Text>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  small: { fontSize: 28, lineHeight: 32 },
  // Android gives the whole line the height of its last part, which would clip the big number.
  required: { lineHeight: TYPE.hero.lineHeight },
});

import type { ReactElement } from 'react';

import { IconButton } from '../../../components/UI/buttons/IconButton';
import { Group } from '../../../components/UI/layout/Group';
import { Row } from '../../../components/UI/layout/Row';
import type { DaysOffPattern } from '../../../core/attendance/types';
import { patternDatesText, patternText } from '../../../core/wording/daysOff';
import { useDaysOffActions } from '../../../state/daysOff';
import { useLocale } from '../../../state/stores';

/** Every stored pattern, the latest first. Removing one lets the one before it run on. */
export function PatternList({ patterns }: { patterns: DaysOffPattern[] }): ReactElement | null {
  const locale = useLocale();
  const { removePattern } = useDaysOffActions();
  if (patterns.length === 0) return null;

  const rows = patterns.map((pattern, index) => {
    const name = patternText(pattern, locale);
    const dates = patternDatesText(pattern, patterns[index + 1], locale);
    return (
      <Row key={pattern.from} label={name} hint={dates}>
        <IconButton
          icon="trash-outline"
          label={`Remove ${name}, ${dates}`}
          onPress={() => removePattern(pattern)}
        />
      </Row>
    );
  });
  return <Group caption="Saved patterns">{rows.reverse()}</Group>;
}

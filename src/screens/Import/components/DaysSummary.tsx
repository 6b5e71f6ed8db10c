import type { ReactElement } from 'react';

import { statusCounts } from '../../../components/days/statusCounts';
import { Counts, type Count } from '../../../components/UI/Counts';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import { NOTE_LIMIT } from '../../../core/attendance/dayRules';
import type { ImportPreview } from '../../../core/files/preview';
import { countOf } from '../../../core/wording/amounts';
import { fullDate } from '../../../core/wording/dates';
import { useLocale } from '../../../state/stores';

function remarksOn({ plans, droppedNotes, shortenedNotes, unchanged }: ImportPreview): string {
  return [
    plans.length > 0 && `${countOf(plans.length, 'day')} still to come will be planned.`,
    droppedNotes > 0 &&
      `A plan holds no note, so ${countOf(droppedNotes, 'note')} will be left out.`,
    shortenedNotes > 0 &&
      `${countOf(shortenedNotes, 'note')} will be cut to ${NOTE_LIMIT} characters.`,
    unchanged > 0 && `This phone already has ${countOf(unchanged, 'day')} just as given.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function DaysSummary({ preview }: { preview: ImportPreview }): ReactElement {
  const locale = useLocale();
  const { before, counts } = preview;
  const ends = [before[0], before.at(-1)].flatMap((day) =>
    day ? fullDate(day.date, locale, 'abbreviated') : [],
  );
  const allCounts: Count[] = [
    ...statusCounts(counts),
    { label: 'Holidays', value: counts.holiday, tone: 'text' },
    { label: 'Days off', value: counts.dayOff, tone: 'text' },
  ];
  const remarks = remarksOn(preview);

  return (
    <Card title={[...new Set(ends)].join(' to ') || 'Nothing to import'}>
      {before.length > 0 && <Counts counts={allCounts.filter(({ value }) => value > 0)} />}
      {remarks !== '' && <Text tone="muted">{remarks}</Text>}
    </Card>
  );
}

import { useMemo, type ReactElement } from 'react';

import { Group } from '../../../components/UI/layout/Group';
import { CheckRow } from '../../../components/UI/layout/Row';
import type { Calendar } from '../../../core/files/calendar/occurrences';
import { listTitles } from '../../../core/files/calendar/read';
import { shorten } from '../../../core/files/text';
import { LINE_LIMIT } from '../../../core/input/parsed';
import { toggleItem } from '../../../core/input/toggle';
import { fullDate } from '../../../core/wording/dates';
import { useLocale } from '../../../state/stores';
import { useShowMore } from '../useShowMore';

type Props = { calendar: Calendar; unticked: string[]; onChange: (unticked: string[]) => void };

export function EventTitles({ calendar, unticked, onChange }: Props): ReactElement | null {
  const locale = useLocale();
  const titles = useMemo(() => listTitles(calendar), [calendar]);
  const { shown, moreButton } = useShowMore(titles, 20, 'Show more events');
  if (titles.length === 0) return null;

  const handleToggleAll = (): void =>
    onChange(unticked.length > 0 ? [] : titles.map(({ title }) => title));

  return (
    <Group caption="Events">
      {titles.length > 2 && (
        <CheckRow
          role="checkbox"
          label="All events"
          checked={unticked.length === 0}
          onPress={handleToggleAll}
        />
      )}
      {shown.map(({ title, first, dayCount }) => (
        <CheckRow
          key={title}
          role="checkbox"
          label={shorten(title, LINE_LIMIT) || 'No title'}
          hint={
            (dayCount > 1 ? `${dayCount} days, from ` : '') + fullDate(first, locale, 'abbreviated')
          }
          checked={!unticked.includes(title)}
          onPress={() => onChange(toggleItem(unticked, title))}
        />
      ))}
      {moreButton}
    </Group>
  );
}

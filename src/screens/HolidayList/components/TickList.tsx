import type { ReactElement } from 'react';

import { IconText } from '../../../components/UI/IconText';
import { Group } from '../../../components/UI/layout/Group';
import { CheckRow } from '../../../components/UI/layout/Row';
import type { Tick } from '../../../core/holidays/lists';
import { tickLabel, tickHint } from '../../../core/wording/holidays';
import { useLocale } from '../../../state/stores';

type Props = { ticks: Tick[]; onToggle: (tick: Tick) => void };

export function TickList({ ticks, onToggle }: Props): ReactElement {
  const locale = useLocale();
  if (ticks.length === 0) {
    return (
      <IconText
        icon="information-circle-outline"
        text="This list has no holidays for this year or next. Add them yourself in Public holidays."
      />
    );
  }

  const groups = [
    {
      caption: 'Tick the days your employer observes',
      rows: ticks.filter((tick) => tick.isPublic),
    },
    { caption: 'Some employers also observe', rows: ticks.filter((tick) => !tick.isPublic) },
  ].filter(({ rows }) => rows.length > 0);

  return (
    <>
      {groups.map(({ caption, rows }) => (
        <Group key={caption} caption={caption}>
          {rows.map((tick) => (
            <CheckRow
              key={tick.name}
              role="checkbox"
              label={tickLabel(tick)}
              hint={tickHint(tick, locale)}
              checked={tick.isTicked}
              onPress={() => onToggle(tick)}
            />
          ))}
        </Group>
      ))}
    </>
  );
}

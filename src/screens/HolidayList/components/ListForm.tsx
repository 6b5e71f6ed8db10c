import { useState, type ReactElement } from 'react';

import { AreaRow } from './AreaRow';
import { ReachDialog } from '../../../components/ReachDialog';
import { Button } from '../../../components/UI/Button';
import { DiscardGuard } from '../../../components/UI/DiscardGuard';
import { Group } from '../../../components/UI/Group';
import { Remark } from '../../../components/UI/Remark';
import { CheckRow } from '../../../components/UI/Row';
import { Screen } from '../../../components/UI/Screen';
import { ticksFor, type HolidayData } from '../../../core/holidays';
import type { Reach } from '../../../core/periods';
import { fullDate } from '../../../core/wording/dates';
import { useHolidays, type HolidaysView } from '../../../state/holidays';
import { useLocale } from '../../../state/locale';

const NATIONAL = 'national';

/** A region is never assumed, since a national list can lack days that every region has. */
type Draft = {
  country: string | null;
  regionCode: string | null;
  /** Null while every holiday is ticked. */
  observed: string[] | null;
};

export function ListForm({
  view: { today, list, hasEarlierEntries },
  data,
}: {
  view: HolidaysView;
  data: HolidayData;
}): ReactElement {
  const locale = useLocale();
  const { chooseList } = useHolidays();
  const [edited, setEdited] = useState<Draft | null>(null);
  const [isAsking, setAsking] = useState(false);
  const [isDone, setDone] = useState(false);

  const suggested = { country: locale.region, regionCode: null, observed: null };
  const draft = edited ?? (list ? { ...list, regionCode: list.region ?? NATIONAL } : suggested);
  const { country, regionCode } = draft;
  const regions = data[country ?? '']?.regions;
  const hasRegions = Object.keys(regions ?? {}).length > 0;
  const isPlaced = regions !== undefined && (regionCode !== null || !hasRegions);

  const area = { country: country ?? '', region: regionCode === NATIONAL ? null : regionCode };
  const ticks = ticksFor(data, area, today);
  const observed = draft.observed ?? ticks.map(({ name }) => name);

  function toggle(name: string): void {
    const others = observed.filter((other) => other !== name);
    setEdited({ ...draft, observed: observed.includes(name) ? others : [...others, name] });
  }

  function store(reach: Reach): void {
    setAsking(false);
    setDone(chooseList({ ...area, observed }, reach));
  }

  const save = (): void => (hasEarlierEntries ? setAsking(true) : store('allMonths'));

  return (
    <Screen
      title="Country’s list"
      footer={<Button label="Save holidays" disabled={!isPlaced} onPress={save} />}
    >
      <Group>
        <AreaRow
          label="Country"
          areas={data}
          code={country}
          onChange={(code) => setEdited({ country: code, regionCode: null, observed: null })}
        />
        {hasRegions && (
          <AreaRow
            label="Region"
            areas={{ [NATIONAL]: { name: 'National days only' }, ...regions }}
            code={regionCode}
            onChange={(code) => setEdited({ country, regionCode: code, observed: null })}
          />
        )}
      </Group>
      {isPlaced ? (
        <Group caption="Tick the days your employer observes">
          {ticks.map(({ name, date }) => (
            <CheckRow
              key={name}
              role="checkbox"
              label={name}
              hint={fullDate(date, locale)}
              checked={observed.includes(name)}
              onPress={() => toggle(name)}
            />
          ))}
        </Group>
      ) : (
        <Remark icon="earth" text="Choose where you work to see its holidays." />
      )}
      {isAsking && <ReachDialog onChoose={store} onCancel={() => setAsking(false)} />}
      <DiscardGuard hasChanges={edited !== null} isDone={isDone} />
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';

import { AreaRow } from './AreaRow';
import { RemoveListButton } from './RemoveListButton';
import { ChangeScopeDialog } from '../../../components/ChangeScopeDialog';
import { Button } from '../../../components/UI/buttons/Button';
import { DiscardGuard } from '../../../components/UI/forms/DiscardGuard';
import { IconText } from '../../../components/UI/IconText';
import { Group } from '../../../components/UI/layout/Group';
import { CheckRow } from '../../../components/UI/layout/Row';
import { Screen } from '../../../components/UI/layout/Screen';
import { removedDays, ticksFor } from '../../../core/holidays/lists';
import type { Day } from '../../../core/time/days';
import type { ChangeScope } from '../../../core/time/periods';
import { fullDate } from '../../../core/wording/dates';
import { useHolidayActions, type HolidayListData } from '../../../state/holidays';
import { useLocale } from '../../../state/stores';

const NATIONAL = 'national';

/** A region is never assumed, since a national list can lack days that every region has. */
type Draft = {
  country: string | null;
  regionCode: string | null;
  /** Null while every holiday is ticked. */
  observed: string[] | null;
  unmarked: Day[];
};

const ALL_TICKED = { observed: null, unmarked: [] };

export function ListForm({
  today,
  list,
  countries,
  hasEarlierEntries,
}: HolidayListData): ReactElement {
  const locale = useLocale();
  const { chooseList, removeList } = useHolidayActions();
  const [edited, setEdited] = useState<Draft | null>(null);
  const [isAsking, setAsking] = useState(false);
  const [isDone, setDone] = useState(false);

  const suggested = { country: locale.region, regionCode: null, ...ALL_TICKED };
  const draft: Draft =
    edited ?? (list ? { ...list, regionCode: list.region ?? NATIONAL } : suggested);
  const { country, regionCode } = draft;
  const regions = countries[country ?? '']?.regions;
  const hasRegions = Object.keys(regions ?? {}).length > 0;
  const isPlaced = regions !== undefined && (regionCode !== null || !hasRegions);

  const area = { country: country ?? '', region: regionCode === NATIONAL ? null : regionCode };
  const ticks = ticksFor(countries, area, today);
  const observed = draft.observed ?? ticks.map(({ name }) => name);
  const choice = { ...area, observed, unmarked: draft.unmarked };
  const removed = removedDays(countries, choice, today);

  const removedDates = (name: string): Day[] =>
    removed.filter((day) => day.name === name).map(({ date }) => date);
  const isTicked = (name: string): boolean =>
    observed.includes(name) && removedDates(name).length === 0;

  function hintFor(name: string, firstDate: Day): string {
    const dates = removedDates(name).map((date) => fullDate(date, locale));
    return dates.length > 0 ? `Removed: ${dates.join(', ')}` : fullDate(firstDate, locale);
  }

  function toggle(name: string): void {
    const others = observed.filter((other) => other !== name);
    const unmarked = draft.unmarked.filter((date) => !removedDates(name).includes(date));
    setEdited({ ...draft, observed: isTicked(name) ? others : [...others, name], unmarked });
  }

  function handleApply(scope: ChangeScope): void {
    setAsking(false);
    setDone(chooseList(choice, scope));
  }

  const handleSave = (): void => (hasEarlierEntries ? setAsking(true) : handleApply('allMonths'));

  const footer = (
    <>
      <Button label="Save holidays" disabled={!isPlaced} onPress={handleSave} />
      {list && (
        <RemoveListButton
          hasEarlierEntries={hasEarlierEntries}
          onRemove={(scope) => setDone(removeList(scope))}
        />
      )}
    </>
  );
  return (
    <Screen title="Country’s list" footer={footer}>
      <Group>
        <AreaRow
          label="Country"
          areas={countries}
          code={country}
          onChange={(code) => setEdited({ country: code, regionCode: null, ...ALL_TICKED })}
        />
        {hasRegions && (
          <AreaRow
            label="Region"
            areas={{ [NATIONAL]: { name: 'National days only' }, ...regions }}
            code={regionCode}
            onChange={(code) => setEdited({ country, regionCode: code, ...ALL_TICKED })}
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
              hint={hintFor(name, date)}
              checked={isTicked(name)}
              onPress={() => toggle(name)}
            />
          ))}
        </Group>
      ) : (
        <IconText icon="earth" text="Choose where you work to see its holidays." />
      )}
      {isAsking && <ChangeScopeDialog onChoose={handleApply} onCancel={() => setAsking(false)} />}
      <DiscardGuard hasChanges={edited !== null} isDone={isDone} />
    </Screen>
  );
}

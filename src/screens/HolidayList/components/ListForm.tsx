import { useState, type ReactElement } from 'react';

import { AreaRow } from './AreaRow';
import { ChangeScopeDialog } from './ChangeScopeDialog';
import { RemoveListButton } from './RemoveListButton';
import { TickList } from './TickList';
import { Button } from '../../../components/UI/buttons/Button';
import { DiscardGuard } from '../../../components/UI/forms/DiscardGuard';
import { IconText } from '../../../components/UI/IconText';
import { Group } from '../../../components/UI/layout/Group';
import { Screen } from '../../../components/UI/layout/Screen';
import { DEFAULT_TICKS, ticksFor, toggleTick } from '../../../core/holidays/lists';
import type { HolidayChoice } from '../../../core/holidays/types';
import type { ChangeScope } from '../../../core/time/periods';
import { useHolidayActions, type HolidayListData } from '../../../state/holidays';
import { useLocale } from '../../../state/stores';

const NATIONAL = { code: 'national', name: 'National days only' };

/** A region is never assumed, since a national list can lack days that every region has. */
type Draft = HolidayChoice & { isRegionChosen: boolean };

function draftFor(country: string, regionCode?: string): Draft {
  const region = regionCode === NATIONAL.code ? null : (regionCode ?? null);
  return { country, region, ...DEFAULT_TICKS, isRegionChosen: regionCode !== undefined };
}

export function ListForm({ today, list, data, hasEarlierEntries }: HolidayListData): ReactElement {
  const locale = useLocale();
  const { chooseList, removeList } = useHolidayActions();
  const [edited, setEdited] = useState<Draft | null>(null);
  const [isAsking, setAsking] = useState(false);
  const [isDone, setDone] = useState(false);

  const saved = list && { ...list, isRegionChosen: true };
  const { country, region, unticked, extras, unmarked, isRegionChosen } =
    edited ?? saved ?? draftFor(locale.region ?? '');
  const choice = { country, region, unticked, extras, unmarked };
  const regions = data.countries[country]?.regions;
  const hasRegions = regions !== undefined && Object.keys(regions).length > 0;
  const isPlaced = regions !== undefined && (isRegionChosen || !hasRegions);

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
          areas={data.countries}
          code={country}
          onChange={(match) => setEdited(draftFor(match.code, match.region?.code))}
        />
        {hasRegions && (
          <AreaRow
            label="Region"
            areas={regions}
            pinned={NATIONAL}
            code={isRegionChosen ? (region ?? NATIONAL.code) : null}
            onChange={(match) => setEdited(draftFor(country, match.code))}
          />
        )}
      </Group>
      {isPlaced ? (
        <TickList
          ticks={ticksFor(data, choice, today)}
          onToggle={(tick) => setEdited({ ...toggleTick(choice, tick), isRegionChosen })}
        />
      ) : (
        <IconText icon="earth" text="Choose where you work to see its holidays." />
      )}
      {isAsking && <ChangeScopeDialog onChoose={handleApply} onCancel={() => setAsking(false)} />}
      <DiscardGuard hasChanges={edited !== null} isDone={isDone} />
    </Screen>
  );
}

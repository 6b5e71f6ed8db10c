import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { AreaRow } from './AreaRow';
import { SaveButton } from './SaveButton';
import { Group } from '../../../components/UI/Group';
import { CheckRow } from '../../../components/UI/Row';
import { Screen } from '../../../components/UI/Screen';
import { yearOf, type Day } from '../../../core/days';
import {
  fillHorizon,
  holidaysOf,
  ticksFor,
  type Area,
  type HolidayData,
} from '../../../core/holidays';
import type { Holiday } from '../../../core/records';
import { fullDate } from '../../../core/wording/dates';
import { useHolidays, type HolidaysView } from '../../../state/holidays';
import { useLocale } from '../../../state/locale';

type Draft = Area & { observed: string[] };

const WHOLE_COUNTRY = '';

export function ListForm({ view, data }: { view: HolidaysView; data: HolidayData }): ReactElement {
  const navigation = useNavigation();
  const locale = useLocale();
  const { chooseList } = useHolidays();
  const { today, list } = view;

  const ticksOf = (area: Area): Holiday[] =>
    ticksFor(holidaysOf(data, area, `${yearOf(today)}-01-01`, fillHorizon(today)));
  const allTicked = (area: Area): Draft => ({
    ...area,
    observed: ticksOf(area).map(({ name }) => name),
  });
  const [draft, setDraft] = useState<Draft>(
    () => list ?? allTicked({ country: locale.region ?? '', region: null }),
  );
  const { country, region, observed } = draft;
  const regions = data[country]?.regions;

  function toggle(name: string): void {
    setDraft({
      ...draft,
      observed: observed.includes(name)
        ? observed.filter((other) => other !== name)
        : [...observed, name],
    });
  }

  function save(from: Day): void {
    if (chooseList({ country, region, observed, from })) navigation.goBack();
  }

  return (
    <Screen title="Country’s list" footer={regions && <SaveButton view={view} onSave={save} />}>
      <Group>
        <AreaRow
          label="Country"
          areas={data}
          code={country}
          onChange={(code) => setDraft(allTicked({ country: code, region: null }))}
        />
        {regions && Object.keys(regions).length > 0 && (
          <AreaRow
            label="Region"
            areas={{ [WHOLE_COUNTRY]: { name: 'National only' }, ...regions }}
            code={region ?? WHOLE_COUNTRY}
            onChange={(code) => setDraft(allTicked({ country, region: code || null }))}
          />
        )}
      </Group>
      {regions && (
        <Group caption="Tick the days your employer observes">
          {ticksOf(draft).map(({ name, date }) => (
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
      )}
    </Screen>
  );
}

// Builds the bundled holiday lists from date-holidays. See src/assets/data/README.md.
import { millisecondsInDay } from 'date-fns/constants';
import Holidays from 'date-holidays';
import { copyFileSync, writeFileSync } from 'node:fs';

import { EPOCH, type HolidayData, type DaysByName } from '../src/core/holidays/lists';
import { daysBetween } from '../src/core/time/days';

const FIRST_YEAR = 2020;
const LAST_YEAR = 2040;

/** Whole public days only: a half day has no length here. */
function daysOf(calendar: Holidays): DaysByName {
  calendar.setTimezone('UTC');
  const named: DaysByName = {};
  for (let year = FIRST_YEAR; year <= LAST_YEAR; year += 1) {
    for (const { type, name, date, start, end } of calendar.getHolidays(year, 'en')) {
      // From `date`, because an Islamic holiday's `start` is the evening before.
      const first = daysBetween(EPOCH, date.slice(0, 10));
      const length = Math.floor((end.getTime() - start.getTime()) / millisecondsInDay);
      if (type !== 'public' || length === 0) continue;
      const days = Array.from({ length }, (_, index) => first + index);
      named[name] = [...new Set([...(named[name] ?? []), ...days])];
    }
  }
  return named;
}

function without(all: DaysByName, others: DaysByName): DaysByName {
  const rest = Object.entries(all).map(
    ([name, days]) => [name, days.filter((day) => !others[name]?.includes(day))] as const,
  );
  return Object.fromEntries(rest.filter(([, days]) => days.length > 0));
}

const atlas = new Holidays();
const data: HolidayData = {};

for (const [country, name] of Object.entries(atlas.getCountries('en'))) {
  const days = daysOf(new Holidays(country));
  const regions = Object.entries(atlas.getStates(country, 'en') ?? {}).map(
    ([region, regionName]) => {
      const own = daysOf(new Holidays(country, region));
      return [
        region,
        { name: regionName, added: without(own, days), removed: without(days, own) },
      ] as const;
    },
  );
  data[country] = { name, days, regions: Object.fromEntries(regions) };
}

writeFileSync('src/assets/data/holidays.json', JSON.stringify(data));
copyFileSync('node_modules/date-holidays/LICENSE', 'src/assets/data/holidays.LICENSE.txt');

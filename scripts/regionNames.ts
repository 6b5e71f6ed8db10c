import areaNames from './areaNames.json';
import holidays from '../src/assets/data/holidays.json';

const COUNTRY_ALIASES: Record<string, string[]> = areaNames.countryAliases;

function namesByCode(regions: Record<string, { name: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(regions).map(([code, { name }]) => [code, name]));
}

// By GeoNames' region code. For Canada and Australia, those are numbers of its own.
const STATES: Record<string, Record<string, string>> = {
  US: namesByCode(holidays.countries.US.regions),
  GB: namesByCode(holidays.countries.GB.regions),
  CA: {
    '01': 'Alberta AB',
    '02': 'British Columbia BC',
    '03': 'Manitoba MB',
    '04': 'New Brunswick NB',
    '05': 'Newfoundland and Labrador NL',
    '07': 'Nova Scotia NS',
    '08': 'Ontario ON',
    '10': 'Quebec QC',
    '11': 'Saskatchewan SK',
  },
  AU: {
    '01': 'Australian Capital Territory ACT',
    '02': 'New South Wales NSW',
    '03': 'Northern Territory NT',
    '04': 'Queensland QLD',
    '05': 'South Australia SA',
    '06': 'Tasmania',
    '07': 'Victoria',
    '08': 'Western Australia WA',
  },
};

/** What people type after a city's name, besides its country's usual name. */
export function otherRegionNames(country: string, adminCode: string): string[] {
  return [country, ...(COUNTRY_ALIASES[country] ?? []), STATES[country]?.[adminCode] ?? ''];
}

import Holidays from 'date-holidays';

const COUNTRY_ALIASES: Record<string, string> = {
  AE: 'UAE',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain',
  NL: 'The Netherlands Holland',
  TR: 'Turkey',
  US: 'USA United States of America',
};

// By GeoNames' region code. For Canada and Australia, those are numbers of its own.
const STATES: Record<string, Record<string, string>> = {
  US: new Holidays().getStates('US', 'en'),
  GB: new Holidays().getStates('GB', 'en'),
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
  return [country, COUNTRY_ALIASES[country] ?? '', STATES[country]?.[adminCode] ?? ''];
}

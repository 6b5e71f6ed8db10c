import { EMPTY, type Shot } from './common';
import { scrollTo, tap, type, type Step } from '../../pageActions';

const HOLIDAYS = [tap('Settings'), tap(/^Public holidays/)];
const ENGLAND = [tap(/^Country’s list/), tap(/^Region/), tap('England')];
const OLD_HOLIDAYS = 'data=old-holidays&now=2027-01-08T09:00Z';
const findCountry = (query: string): Step[] => [
  ...HOLIDAYS,
  tap(/^Country’s list/),
  tap(/^Country,/),
  type('Search', query),
];

export const HOLIDAY_SHOTS: Shot[] = [
  { name: 'holidays-empty', query: EMPTY, steps: HOLIDAYS },
  {
    name: 'holidays',
    query: EMPTY,
    steps: [...HOLIDAYS, ...ENGLAND, tap('Save holidays')],
  },
  { name: 'holidays-list', steps: [...HOLIDAYS, ...ENGLAND] },
  {
    name: 'holidays-add-unsaved',
    steps: [...HOLIDAYS, tap('Add a holiday'), type('Holiday name', 'Diwali'), tap('Close')],
  },
  { name: 'holidays-search', steps: findCountry('England') },
  {
    name: 'holidays-optional',
    steps: [...findCountry('Ontario'), tap('Canada'), scrollTo('Remembrance Day')],
  },
  {
    name: 'holidays-estimated',
    query: `${EMPTY}&now=2027-01-08T09:00Z`,
    steps: [...findCountry('UAE'), tap('United Arab Emirates'), tap('Save holidays')],
  },
  {
    name: 'holidays-review',
    query: OLD_HOLIDAYS,
    steps: [...HOLIDAYS, tap('Review'), tap('Add Boxing Day')],
  },
];

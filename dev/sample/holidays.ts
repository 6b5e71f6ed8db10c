import type { Stored } from './store';

const DAYS = [
  ['2026-12-25', 'Christmas Day'],
  ['2027-01-01', 'New Year’s Day'],
  ['2027-02-15', 'Family Day'],
  ['2027-03-26', 'Good Friday'],
  ['2027-03-29', 'Easter Monday'],
  ['2027-07-01', 'Canada Day'],
  ['2027-09-06', 'Labour Day'],
  ['2027-10-11', 'Thanksgiving'],
  ['2027-12-25', 'Christmas Day'],
  ['2027-12-26', 'Boxing Day'],
] as const;

/** Ontario's list as version 1 stored it, with Victoria Day unticked. */
export const OLD_HOLIDAYS: Stored = {
  settings: {
    holidayList: {
      country: 'CA',
      region: 'ON',
      observed: [...new Set(DAYS.map(([, name]) => name))],
      unmarked: [],
      filledTo: '2027-12-31',
    },
  },
  holidays: DAYS.map(([date, name]) => ({ date, name, fromList: true })),
};

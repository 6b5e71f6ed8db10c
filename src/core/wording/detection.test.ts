import { detectionText } from './detection';
import { entryOn } from '../../../test/helpers/records';

const DATE = '2026-09-16';
const LOCALE = { dayFirst: true, uses24HourClock: true };
const DAYS = {
  empty: { date: DATE, kind: 'open' },
  WFH: { date: DATE, kind: 'wfh', entry: entryOn(DATE, 'wfh') },
};

test.each([
  ['logged', 'empty'],
  ['logged', 'WFH'],
  ['alreadyLogged', 'empty'],
  ['weekend', 'empty'],
  ['holiday', 'WFH'],
  ['deleted', 'WFH'],
  ['notSaved', 'WFH'],
])('a check that ended as “%s” says only what it saw once the day is %s', (result, day) => {
  const last = { day: DATE, time: '09:41', result };

  expect(detectionText(DAYS[day], last, null, LOCALE)).toBe('Last check 09:41: at the office.');
});

test('yesterday’s check gives its date, and says only what it saw', () => {
  const last = { day: '2026-09-15', time: '09:41', result: 'logged' };

  expect(detectionText(DAYS.empty, last, null, LOCALE)).toBe(
    'Last check Tue 15 Sep, 09:41: at the office.',
  );
});

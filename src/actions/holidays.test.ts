import * as fc from 'fast-check';

import { earlierHolidays, extendHolidayList } from './earlierHolidays';
import {
  chooseHolidayList,
  holidayData,
  holidayListStart,
  holidayListUpdates,
  readHolidayList,
  removeHolidayList,
  reviewHolidayList,
} from './holidayList';
import { logDays } from './logDays';
import { storedDates, phoneWith, rowsOf } from '../../test/helpers/phone';
import { entryOn } from '../../test/helpers/records';
import { DEFAULT_TICKS } from '../core/holidays/lists';
import { consecutiveDays } from '../core/time/days';

const TODAY = '2027-01-08';
const JANUARY = { now: `${TODAY}T09:00Z` };
const ENGLAND = { country: 'GB', region: 'ENG', ...DEFAULT_TICKS };

const updatesOn = ({ db }) => holidayListUpdates(db, readHolidayList(db), TODAY);

async function phoneInEngland(stored = {}, scope = 'allMonths', choice = ENGLAND) {
  const phone = await phoneWith(stored, JANUARY);
  chooseHolidayList(phone, choice, scope);
  return phone;
}

describe('extending the list back', () => {
  test('there is no start, and nothing to add, without a list', async () => {
    const { db } = await phoneWith({}, JANUARY);

    expect([holidayListStart(db), earlierHolidays(db, '2024-06-03')]).toEqual([null, []]);
  });

  test('moves its start to January of that year', async () => {
    const { db } = await phoneInEngland();

    db.transaction((tx) => extendHolidayList(tx, '2024-06-03'));

    expect(holidayListStart(db)).toBe('2024-01-01');
  });

  test('keeps to its ticks', async () => {
    const phone = await phoneInEngland({}, 'allMonths', { ...ENGLAND, unticked: ['Boxing Day'] });

    extendHolidayList(phone.db, '2024-06-03');

    expect(storedDates(phone, 'holidays').filter((date) => date.startsWith('2024-12'))).toEqual([
      '2024-12-25',
    ]);
  });

  test('stops at the source’s first year, and then has no more to offer', async () => {
    const { db } = await phoneInEngland();

    extendHolidayList(db, '2017-01-02');

    expect([holidayListStart(db), earlierHolidays(db, '2017-01-02')]).toEqual(['2020-01-01', []]);
  });

  test('can be undone, which keeps a day marked by hand', async () => {
    const phone = await phoneInEngland({ holidays: [{ date: '2024-12-25', name: 'Closed' }] });
    const before = rowsOf(phone, 'holidays');

    extendHolidayList(phone.db, '2024-06-03').undo(phone.db);

    expect(rowsOf(phone, 'holidays')).toEqual(before);
  });
});

describe('logging a year before the list starts', () => {
  test('skips that year’s holidays', async () => {
    const phone = await phoneInEngland({ entries: [entryOn('2027-01-04', 'office')] });

    logDays(phone, ['2025-12-24', '2025-12-25'], 'wfh');

    expect(storedDates(phone, 'entries').sort()).toEqual(['2025-12-24', '2027-01-04']);
  });

  test('adds no holiday to a month that the user chose to leave as it was', async () => {
    const phone = await phoneInEngland(
      { entries: [entryOn('2026-12-01', 'office')] },
      'fromThisMonth',
    );

    logDays(phone, ['2026-11-02'], 'wfh');

    expect(holidayListStart(phone.db)).toBe('2027-01-01');
  });
});

test('a single day off on a listed date outlasts the list, and is no update', async () => {
  const dayOff = { date: '2027-03-26', name: 'Day off', fromList: false, dayOff: true };
  const phone = await phoneInEngland({ holidays: [dayOff] });
  expect(updatesOn(phone)).toEqual([]);

  removeHolidayList(phone, 'allMonths');

  expect(rowsOf(phone, 'holidays')).toEqual([dayOff]);
});

test('any answer to a version 1 list’s updates settles them, and changes no past day', async () => {
  const anyCase = fc.record({
    country: fc.constantFrom(...Object.keys(holidayData().countries)),
    dates: fc.subarray(consecutiveDays('2026-12-01', 396), { maxLength: 60 }),
    answers: fc.array(fc.boolean(), { minLength: 1 }),
  });
  const pastOf = (phone) => rowsOf(phone, 'holidays').filter(({ date }) => date < TODAY);

  await fc.assert(
    fc.asyncProperty(anyCase, async ({ country, dates, answers }) => {
      const holidayList = {
        country,
        region: null,
        observed: [],
        unmarked: [],
        filledTo: '2027-12-31',
      };
      const holidays = dates.map((date) => ({ date, name: date, fromList: true }));
      const phone = await phoneWith({ settings: { holidayList }, holidays }, JANUARY);
      const past = pastOf(phone);
      const updates = updatesOn(phone);
      const accepted = updates.filter((_, index) => answers[index % answers.length]);

      reviewHolidayList(
        phone,
        accepted,
        updates.filter((update) => !accepted.includes(update)),
      );

      expect(updatesOn(phone)).toEqual([]);
      expect(pastOf(phone)).toEqual(past);
    }),
    { numRuns: 60 },
  );
});

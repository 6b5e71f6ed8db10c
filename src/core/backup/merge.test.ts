import { merged } from './merge';
import { parseBackup } from './parse';
import { targetFrom } from '../../../dev/sample/targets';
import { noteOn } from '../../../dev/sample/tools';
import { bytesOf, fileWith } from '../../../test/helpers/backupFile';
import { entryOn, planOn } from '../../../test/helpers/records';

const DAY = '2026-09-01';
const holding = (parts) => parseBackup(bytesOf(fileWith(parts)));
const settingsWith = (change) => ({ mode: 'manual', weekendDays: [0, 6], ...change });

/** The phone's user has changed the settings that are given for it. */
function merge(
  { settings = {}, deletions = [], ...phone },
  file,
  { restoresDeleted = false } = {},
) {
  const history = { changedSettings: new Set(Object.keys(settings)), deletions };
  return merged(
    { ...holding({ ...phone, settings: settingsWith(settings) }), ...history },
    holding({ ...file, settings: settingsWith(file.settings) }),
    { thisMonth: '2026-09', restoresDeleted },
  );
}

const loggedOn = (...dates) => dates.map((date) => entryOn(date, 'office'));
const days = (month, value) => targetFrom(`${month}-01`, 'days', value);
const listed = (date) => ({ date, name: 'Bank holiday', fromList: true });
const listFor = (region) => ({
  holidayList: { country: 'GB', region, observed: [], unmarked: [], filledTo: '2027-12-31' },
});
const entry = (note, source, hour) =>
  entryOn(DAY, 'office', { note, source, updatedAt: `${DAY}T${hour}:00:00.000Z` });

test.each([
  ['manual', 10, 'auto', 12, 'phone'],
  ['auto', 12, 'manual', 10, 'file'],
  ['manual', 10, 'manual', 12, 'file'],
  ['manual', 12, 'manual', 10, 'phone'],
  ['auto', 10, 'auto', 10, 'phone'],
  ['auto', 12, 'import', 10, 'file'],
  ['manual', 10, 'import', 12, 'file'],
])(
  'the phone’s %s entry of %i:00 against the file’s %s one of %i:00: the %s wins',
  (own, ownHour, other, otherHour, winner) => {
    const { entries } = merge(
      { entries: [entry('phone', own, ownHour)] },
      { entries: [entry('file', other, otherHour)] },
    );

    expect(entries).toMatchObject([{ note: winner }]);
  },
);

test('the later version of a note wins', () => {
  const { notes } = merge(
    { notes: [noteOn(DAY, 'Old', { id: 'a' })] },
    { notes: [noteOn('2026-09-02', 'New', { id: 'a' })] },
  );

  expect(notes).toMatchObject([{ title: 'New' }]);
});

test('for other records the phone’s copy stays', () => {
  const { coffeeDays } = merge(
    { coffeeDays: [{ date: DAY, count: 1 }] },
    { coffeeDays: [{ date: DAY, count: 5 }] },
  );

  expect(coffeeDays).toEqual([{ date: DAY, count: 1 }]);
});

test('a day that ends up logged keeps no plan', () => {
  expect(merge({ plans: [planOn(DAY)] }, { entries: [entryOn(DAY, 'wfh')] }).plans).toEqual([]);
});

test('a past month that only the phone has logged takes no booked leave', () => {
  const file = { plans: [planOn('2026-08-10', 'leave'), planOn('2026-10-05', 'leave')] };

  const { plans } = merge({ entries: loggedOn('2026-08-03') }, file);

  expect(plans).toMatchObject([{ date: '2026-10-05' }]);
});

test('a day’s note outlives a later entry that has none', () => {
  const { entries } = merge(
    { entries: [entry('Client visit', 'manual', 10)] },
    { entries: [entry(null, 'manual', 12)] },
  );

  expect(entries).toMatchObject([{ note: 'Client visit' }]);
});

test('each setting is the phone’s if it was changed there, or else the file’s', () => {
  const { settings } = merge(
    { settings: { theme: 'light' } },
    { settings: { theme: 'dark', checkIn: true } },
  );

  expect(settings).toMatchObject({ theme: 'light', checkIn: true });
});

describe('the weekend', () => {
  const weekendIn = ({ pastWeekends, settings }, month) =>
    (pastWeekends.find((row) => row.month === month) ?? settings).weekendDays;
  const FILE = { entries: loggedOn('2026-07-05'), settings: { weekendDays: [5, 6] } };

  test.each([
    ['2026-07', [5, 6]],
    ['2026-08', [0, 6]],
    ['2026-09', [5, 6]],
  ])(
    'if never set is the file’s, but for a past month that only the phone logged (%s)',
    (month, weekend) => {
      expect(weekendIn(merge({ entries: loggedOn('2026-08-03', DAY) }, FILE), month)).toEqual(
        weekend,
      );
    },
  );

  test.each([
    ['2026-07', [5, 6]],
    ['2026-08', [0]],
    ['2026-09', [0]],
  ])('once set is the file’s only before the phone’s first entry (%s)', (month, weekend) => {
    const phone = { entries: loggedOn('2026-08-03'), settings: { weekendDays: [0] } };

    expect(weekendIn(merge(phone, FILE), month)).toEqual(weekend);
  });

  test('of the file beats one that the phone kept for a month before its first entry', () => {
    const phone = {
      entries: loggedOn(DAY),
      pastWeekends: [{ month: '2026-07', weekendDays: [0] }],
    };

    expect(weekendIn(merge(phone, { entries: loggedOn('2026-07-06') }), '2026-07')).toEqual([0, 6]);
  });
});

describe('the file’s target', () => {
  test('does not cut off one that the phone carries', () => {
    const phone = { entries: loggedOn('2026-03-02'), targets: [days('2026-03', 12)] };

    expect(merge(phone, { targets: [days('2026-06', 8)] }).targets).toEqual(phone.targets);
  });

  test('stops at the month of the phone’s first entry', () => {
    const { targets } = merge(
      { entries: loggedOn('2026-07-01'), targets: [days('2026-09', 12)] },
      { entries: loggedOn('2026-03-02'), targets: [days('2026-03', 8)] },
    );

    expect(targets).toEqual([
      days('2026-03', 8),
      { from: '2026-07-01', type: 'none', oneOff: true },
      days('2026-09', 12),
    ]);
  });

  test('on a phone with none, skips a past month that only the phone logged', () => {
    const { targets } = merge(
      { entries: loggedOn('2026-07-01') },
      { targets: [days('2026-03', 8)] },
    );

    expect(targets).toEqual([
      days('2026-03', 8),
      { from: '2026-07-01', type: 'none', oneOff: true },
      days('2026-08', 8),
    ]);
  });
});

describe('before the phone’s first entry', () => {
  const ENGLAND = {
    entries: loggedOn('2026-07-01'),
    holidays: ['2026-08-31', '2027-08-30'].map(listed),
    settings: listFor('ENG'),
  };
  const datesAfter = (phone, file) =>
    merge(phone, file)
      .holidays.map(({ date }) => date)
      .sort();
  const SCOTLAND = {
    entries: loggedOn(DAY),
    holidays: ['2026-08-03', '2027-08-02'].map(listed),
    settings: listFor('SCT'),
  };

  test('the file’s holiday list takes the place of the phone’s', () => {
    expect(datesAfter(SCOTLAND, ENGLAND)).toEqual(['2026-08-31', '2027-08-02']);
  });

  test('the phone’s holiday list stays if the file has none', () => {
    expect(datesAfter(SCOTLAND, { entries: ENGLAND.entries })).toEqual([
      '2026-08-03',
      '2027-08-02',
    ]);
  });

  test('a holiday marked by hand on the phone stays', () => {
    const phone = { entries: loggedOn(DAY), holidays: [{ date: '2026-08-14', name: 'Closed' }] };

    expect(datesAfter(phone, ENGLAND)).toEqual(['2026-08-14', '2026-08-31']);
  });
});

describe('days off', () => {
  const off = (from, ...weekdays) => ({ from, weekdays, everyOtherWeek: null });
  const single = (date) => ({ date, name: 'Day off', fromList: false, dayOff: true });
  const FILE = { entries: loggedOn('2026-03-02'), daysOff: [off('2026-03-01', 5)] };

  test('come whole from the file if the phone never had any', () => {
    expect(merge({ entries: loggedOn(DAY) }, FILE).daysOff).toEqual(FILE.daysOff);
  });

  test('otherwise end where the phone’s entries begin', () => {
    const phone = { entries: loggedOn('2026-07-06'), daysOff: [off('2026-08-10', 1)] };

    expect(merge(phone, FILE).daysOff).toEqual([
      off('2026-03-01', 5),
      off('2026-07-01'),
      off('2026-08-10', 1),
    ]);
  });

  test('go round a past month that only the phone has logged', () => {
    expect(merge({ entries: loggedOn('2026-07-06') }, FILE).daysOff).toEqual([
      off('2026-03-01', 5),
      off('2026-07-01'),
      off('2026-08-01', 5),
    ]);
  });

  test('a deleted single one returns with “Bring them back”', () => {
    const dayOff = { date: '2026-09-09', name: 'Day off', dayOff: true };
    const deletions = [
      { part: 'singleDaysOff', key: dayOff.date, deletedAt: '2026-09-17T08:00:00.000Z' },
    ];

    const { holidays } = merge({ deletions }, { holidays: [dayOff] }, { restoresDeleted: true });

    expect(holidays).toMatchObject([dayOff]);
  });

  test('a single one on the phone doesn’t keep the file’s holidays out', () => {
    const { holidays } = merge({ holidays: [single(DAY)] }, { holidays: [listed('2026-12-25')] });

    expect(holidays.map(({ date }) => date).sort()).toEqual([DAY, '2026-12-25']);
  });

  test('the phone’s holidays don’t keep the file’s single ones out', () => {
    const { holidays } = merge({ holidays: [listed('2026-12-25')] }, { holidays: [single(DAY)] });

    expect(holidays).toContainEqual(single(DAY));
  });
});

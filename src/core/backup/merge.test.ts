import { merged } from './merge';
import { parseBackup } from './parse';
import { noteOn } from '../../../dev/sample/tools';
import { bytesOf, fileWith } from '../../../test/helpers/backupFile';
import { entryOn, planOn } from '../../../test/helpers/records';

const DAY = '2026-09-01';
const holding = (parts) => parseBackup(bytesOf(fileWith(parts)));
const merge = (phone, file) => merged(holding(phone), holding(file), '2026-09-16');
const entry = (note, source, hour) =>
  entryOn(DAY, 'office', { note, source, updatedAt: `${DAY}T${hour}:00:00.000Z` });

test.each([
  ['manual', 10, 'auto', 12, 'phone'],
  ['auto', 12, 'manual', 10, 'file'],
  ['manual', 10, 'manual', 12, 'file'],
  ['manual', 12, 'manual', 10, 'phone'],
  ['auto', 10, 'auto', 10, 'phone'],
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

test.each([
  [[entryOn(DAY, 'wfh')], [0, 6]],
  [[], [5, 6]],
])(
  'the file’s settings are taken only by a phone with no entries (case %#)',
  (entries, weekendDays) => {
    const { settings } = merge({ entries }, { settings: { mode: 'manual', weekendDays: [5, 6] } });

    expect(settings.weekendDays).toEqual(weekendDays);
  },
);

test('past months that come from the file keep the file’s weekend', () => {
  const file = {
    entries: [entryOn('2026-07-05', 'office')],
    settings: { mode: 'manual', weekendDays: [5, 6] },
  };

  expect(merge({ entries: [entryOn(DAY, 'wfh')] }, file).pastWeekends).toEqual([
    { month: '2026-07', weekendDays: [5, 6] },
  ]);
});

test('the file’s weekend also beats one that the phone kept for a month it never logged', () => {
  const phone = {
    entries: [entryOn(DAY, 'wfh')],
    pastWeekends: [{ month: '2026-07', weekendDays: [0] }],
  };

  expect(merge(phone, { entries: [entryOn('2026-07-06', 'office')] }).pastWeekends).toEqual([
    { month: '2026-07', weekendDays: [0, 6] },
  ]);
});

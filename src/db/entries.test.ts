import { readDates } from './days';
import { insertEntries } from './entries';
import { breakStatements, phoneWith, rowsOf } from '../../test/helpers/phone';
import { entryOn, planOn } from '../../test/helpers/records';
import { readClock } from '../core/time/clock';

function log({ db, clock }, date) {
  const now = readClock(clock);
  const fields = { status: 'office', source: 'manual' };
  db.transaction((tx) => insertEntries(tx, readDates(tx, [date], now.today), fields, now));
}

test.each([
  ['a weekend', '2026-09-12', 'Weekend – not logged'],
  ['a second entry for a date', '2026-09-15', 'That day is already logged.'],
  ['a future day', '2026-09-17', 'A future day can only be planned.'],
  ['a date that doesn’t exist', '2026-02-30', 'That is not a date.'],
])('refuses %s', async (_case, date, message) => {
  const existing = entryOn('2026-09-15', 'wfh');
  const phone = await phoneWith({ entries: [existing] });

  expect(() => log(phone, date)).toThrow(message);
  expect(rowsOf(phone, 'entries')).toEqual([existing]);
});

test('judges an earlier month by the weekend that it kept', async () => {
  const phone = await phoneWith({ pastWeekends: [{ month: '2026-08', weekendDays: [5, 6] }] });

  expect(() => log(phone, '2026-08-07')).toThrow('Weekend – not logged');
});

test('accepts a holiday', async () => {
  const phone = await phoneWith({ holidays: [{ date: '2026-08-31', name: 'Bank holiday' }] });

  log(phone, '2026-08-31');

  expect(rowsOf(phone, 'entries')).toMatchObject([{ date: '2026-08-31' }]);
});

test('removes that day’s plan and no other', async () => {
  const phone = await phoneWith({ plans: [planOn('2026-09-16', 'leave'), planOn('2026-09-17')] });

  log(phone, '2026-09-16');

  expect(rowsOf(phone, 'plans')).toEqual([planOn('2026-09-17')]);
});

test('stores no entry if the plan can’t be removed', async () => {
  const phone = await phoneWith({ plans: [planOn('2026-09-16')] });
  breakStatements(phone, /^delete from "plans"/);

  expect(() => log(phone, '2026-09-16')).toThrow('disk I/O error');
  expect(rowsOf(phone, 'entries')).toEqual([]);
});

import { readDates } from './days';
import { upsertPlans } from './plans';
import { phoneWith, rowsOf } from '../../test/helpers/phone';
import { entryOn } from '../../test/helpers/records';
import { readClock } from '../core/time/clock';

test.each([
  ['a weekend', '2026-09-19', 'Weekend – not logged'],
  ['a past day', '2026-09-15', 'A past day can’t be planned.'],
  ['a holiday', '2026-12-25', 'A holiday can’t be planned'],
  ['a logged day', '2026-09-16', 'That day is already logged.'],
])('refuses %s', async (_case, date, message) => {
  const phone = await phoneWith({
    entries: [entryOn('2026-09-16', 'wfh')],
    holidays: [{ date: '2026-12-25', name: 'Christmas Day' }],
  });

  const days = readDates(phone.db, [date], '2026-09-16');

  expect(() => upsertPlans(phone.db, days, 'office', readClock(phone.clock))).toThrow(message);
  expect(rowsOf(phone, 'plans')).toEqual([]);
});

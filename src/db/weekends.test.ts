import { readDays } from './days';
import { changeWeekend } from './weekends';
import { phoneWith, rowsOf } from '../../test/helpers/phone';
import { entryOn, planOn } from '../../test/helpers/records';
import { monthRange } from '../core/time/ranges';

const SINCE_MAY = { entries: [entryOn('2026-05-08', 'office')] };

function weekendsOf(db, months) {
  return months.map((month) => {
    const weekend = readDays(db, monthRange(month), '2026-09-16').filter(
      ({ kind }) => kind === 'weekend',
    );
    return [...new Set(weekend.map(({ weekday }) => weekday))].sort();
  });
}

test('a change from this month on leaves every earlier month of a tracked year', async () => {
  const { db } = await phoneWith(SINCE_MAY);

  changeWeekend(db, [5, 6], '2026-09');

  expect(weekendsOf(db, ['2026-04', '2026-05', '2026-08', '2026-09'])).toEqual([
    [0, 6],
    [0, 6],
    [0, 6],
    [5, 6],
  ]);
});

test('a second change leaves each month with the weekend that it had', async () => {
  const { db } = await phoneWith(SINCE_MAY);

  changeWeekend(db, [5, 6], '2026-07');
  changeWeekend(db, [0], '2026-09');

  expect(weekendsOf(db, ['2026-06', '2026-07', '2026-09'])).toEqual([[0, 6], [5, 6], [0]]);
});

test('a change for all months overrides earlier changes', async () => {
  const { db } = await phoneWith(SINCE_MAY);

  changeWeekend(db, [5, 6], '2026-07');
  changeWeekend(db, [0], null);

  expect(weekendsOf(db, ['2026-06', '2026-07'])).toEqual([[0], [0]]);
});

test('a change deletes no entry and no plan', async () => {
  const phone = await phoneWith({ ...SINCE_MAY, plans: [planOn('2026-09-18')] });

  changeWeekend(phone.db, [5, 6], null);

  expect([...rowsOf(phone, 'entries'), ...rowsOf(phone, 'plans')]).toHaveLength(2);
});

test('a seven-day weekend is refused', async () => {
  const { db } = await phoneWith();

  expect(() => changeWeekend(db, [0, 1, 2, 3, 4, 5, 6], null)).toThrow(
    'Keep at least one working day.',
  );
});

import { openApp } from '../helpers/app';
import { rowsOf } from '../helpers/phone';
import { entryOn, planOn, weekdaysOf } from '../helpers/records';
import { tap, text, type } from '../helpers/user';

const homeDays = (count) =>
  [...weekdaysOf('2026-01'), ...weekdaysOf('2026-02')]
    .slice(0, count)
    .map((date) => entryOn(date, 'wfh'));
const limitedWith = (count) => ({ settings: { homeDayLimit: 34 }, entries: homeDays(count) });

test('a commuter passes 34 home days', async () => {
  // 32 whole days and a half, which counts as a whole one. Last year's doesn't count.
  await openApp({
    entries: [
      entryOn('2025-12-31', 'wfh'),
      ...homeDays(32),
      entryOn('2026-09-14', 'office', { otherHalf: 'wfh' }),
    ],
  });

  await tap('Settings', /^Home hours and limit/, 'Limit home days');
  await type('Home days a year', '34');
  await tap('Save', 'Today');
  expect(text('33 of 34 home days used')).toBeOnTheScreen();

  await tap(/^Tuesday 15 September/, 'WFH', 'Done');
  expect(text('34 of 34 home days used')).toBeOnTheScreen();
  expect(text(/over your limit/)).toBeNull();

  await tap('WFH');
  expect(
    text('Today logged as WFH. That makes 35 home days in 2026, over your limit of 34.'),
  ).toBeOnTheScreen();
  expect(text('35 of 34 home days used · 1 over')).toBeOnTheScreen();
});

test('with no limit, Today says nothing of home days', async () => {
  await openApp({ entries: homeDays(40) });

  await tap('WFH');

  expect(text(/home days/)).toBeNull();
});

test('a plan that passes the limit is saved, with a warning', async () => {
  const phone = await openApp({ ...limitedWith(33), plans: [planOn('2026-09-17', 'wfh')] });

  await tap(/^Friday 18 September/, 'Plan WFH');

  expect(
    text(/With 2 planned, that makes 35 home days in 2026, over your limit of 34/),
  ).toBeOnTheScreen();
  expect(rowsOf(phone, 'plans')).toHaveLength(2);
});

test('Today counts a WFH plan that is months ahead', async () => {
  await openApp({ ...limitedWith(29), plans: [planOn('2026-12-31', 'wfh')] });

  expect(text('29 of 34 home days used · 1 planned')).toBeOnTheScreen();
});

test('half a day at home warns too', async () => {
  await openApp(limitedWith(34));

  await tap(/^Monday 14 September/, 'Office', 'Half day', '½ WFH');

  expect(text(/That makes 35 home days/)).toBeOnTheScreen();
});

test('an office day gets no warning, even over the limit', async () => {
  await openApp(limitedWith(40));

  await tap('Office');

  expect(text('Today logged as Office')).toBeOnTheScreen();
});

test('a plan that has passed, is on a day off or is in another year uses no home day', async () => {
  await openApp({
    ...limitedWith(29),
    daysOff: [{ from: '2026-09-01', weekdays: [5] }],
    plans: ['2026-09-15', '2026-09-18', '2027-01-04'].map((date) => planOn(date, 'wfh')),
  });

  expect(text('29 of 34 home days used')).toBeOnTheScreen();
});

test('a limit must be a number of days in a year', async () => {
  await openApp();
  await tap('Settings', /^Home hours and limit/, 'Limit home days');

  await type('Home days a year', '400');
  await tap('Save');

  expect(text('Enter a whole number from 1 to 366.')).toBeOnTheScreen();
});

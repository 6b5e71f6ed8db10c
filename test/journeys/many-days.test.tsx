import { targetFrom } from '../../dev/sample/targets';
import { openCalendar } from '../helpers/app';
import { breakStatements, loggedDays, rowsOf } from '../helpers/phone';
import { entryOn, planOn } from '../helpers/records';
import { control, holdAndDrag, tap, text } from '../helpers/user';

const plannedDates = (phone) =>
  rowsOf(phone, 'plans')
    .map(({ date }) => date)
    .sort();

test('a drag backwards selects a run, and taps then add and remove days', async () => {
  const phone = await openCalendar();

  await holdAndDrag(/^Wednesday 23 September/, /^Monday 21 September/);
  await tap(/^Tuesday 22 September/, /^Friday 25 September/, 'Plan office');

  expect(plannedDates(phone)).toEqual(['2026-09-21', '2026-09-23', '2026-09-25']);
});

test('Select works without gestures, and across months', async () => {
  const phone = await openCalendar();

  await tap('Select', /^Wednesday 30 September/, 'Next month', /^Thursday 1 October/, 'Book leave');

  expect(plannedDates(phone)).toEqual(['2026-09-30', '2026-10-01']);
});

test('forbidden days are skipped, and it says so', async () => {
  await openCalendar({ holidays: [{ date: '2026-09-14', name: 'Closed' }] });

  await holdAndDrag(/^Friday 11 September/, /^Thursday 17 September/);
  await tap('Log the selection as WFH');

  expect(
    text('3 days logged as WFH. Skipped 4: weekend, holiday, in the future'),
  ).toBeOnTheScreen();
});

test('one Undo restores every cleared day', async () => {
  const entries = [entryOn('2026-09-15', 'office', { source: 'auto', note: 'Desk 4' })];
  const plans = [planOn('2026-09-17', 'leave')];
  const phone = await openCalendar({ entries, plans });
  await holdAndDrag(/^Monday 14 September/, /^Friday 18 September/);

  await tap('Clear');
  expect(text('2 days cleared')).toBeOnTheScreen();

  await tap('Undo');
  expect([rowsOf(phone, 'entries'), rowsOf(phone, 'plans')]).toEqual([entries, plans]);
});

test('an edit that fails halfway changes no day', async () => {
  const entries = [entryOn('2026-09-15', 'office')];
  const phone = await openCalendar({ entries });
  await holdAndDrag(/^Monday 14 September/, /^Wednesday 16 September/);
  breakStatements(phone, /^insert/);

  await tap('Log the selection as Leave');

  expect(rowsOf(phone, 'entries')).toEqual(entries);
});

test('booked leave lowers a percent target at once', async () => {
  await openCalendar({ targets: [targetFrom('2026-09-01', 'percent', 60)] });
  expect(text('0 of 14 office days')).toBeOnTheScreen();

  await tap(/^Friday 25 September/, 'Book leave');

  expect(text('0 of 13 office days')).toBeOnTheScreen();
});

test('usual days that don’t repeat plan the month round holidays and leave', async () => {
  const phone = await openCalendar({
    holidays: [{ date: '2026-09-22', name: 'Closed' }],
    plans: [planOn('2026-09-24', 'leave')],
    settings: { usualDays: [2, 4] },
  });

  await tap('Plan 2 usual days');

  const office = rowsOf(phone, 'plans').filter(({ plannedStatus }) => plannedStatus === 'office');
  expect(office).toMatchObject([{ date: '2026-09-17' }, { date: '2026-09-29' }]);
});

test('planning by weekday goes round booked leave', async () => {
  await openCalendar({ plans: [planOn('2026-09-22', 'leave')] });

  await tap('Select Tuesdays', 'Plan office');

  expect(text('Tue 29 Sep planned. Skipped 4: in the past, on leave')).toBeOnTheScreen();
  expect(control('Tuesday 22 September, Booked leave')).toBeOnTheScreen();
});

test('in a month that is over, a heading selects only its unlogged days', async () => {
  await openCalendar({
    entries: [entryOn('2026-08-07', 'leave')],
    plans: [planOn('2026-08-14', 'leave')],
  });

  await tap('Previous month', 'Select Fridays');

  expect(text('2 selected')).toBeOnTheScreen();
});

test('booked leave that has passed shows as Leave, and can be cleared', async () => {
  await openCalendar({ plans: [planOn('2026-09-14', 'leave')] });

  await tap('Monday 14 September, Leave', 'Clear leave');

  expect(control('Monday 14 September, Not logged')).toBeOnTheScreen();
});

test('in the running month, a heading includes its unlogged past days', async () => {
  const phone = await openCalendar({ entries: [entryOn('2026-09-08', 'wfh')] });

  await tap('Select Tuesdays', 'Log the selection as Office');

  expect(loggedDays(phone)).toEqual(['09-01 office', '09-08 wfh', '09-15 office']);
});

describe('leave that has already begun', () => {
  async function selectThisWeek(stored = {}) {
    const phone = await openCalendar(stored);
    await holdAndDrag(/^Monday 14 September/, /^Friday 18 September/);
    return phone;
  }

  test.each(['Book leave', 'Log the selection as Leave'])(
    '%s logs it up to today, and books the rest',
    async (button) => {
      const phone = await selectThisWeek();

      await tap(button);

      expect(loggedDays(phone)).toEqual(['09-14 leave', '09-15 leave', '09-16 leave']);
      expect(plannedDates(phone)).toEqual(['2026-09-17', '2026-09-18']);
    },
  );

  test('booking it keeps a day that was worked', async () => {
    const phone = await selectThisWeek({ entries: [entryOn('2026-09-14', 'office')] });

    await tap('Book leave');

    expect(loggedDays(phone)).toContain('09-14 office');
    expect(text('4 days set as leave. Skipped 1: already logged')).toBeOnTheScreen();
  });

  test('one Undo restores both the entries and the plans', async () => {
    const entries = [entryOn('2026-09-14', 'office')];
    const plans = [planOn('2026-09-16'), planOn('2026-09-17', 'wfh')];
    const phone = await selectThisWeek({ entries, plans });

    await tap('Log the selection as Leave', 'Undo');

    expect([rowsOf(phone, 'entries'), rowsOf(phone, 'plans')]).toEqual([entries, plans]);
  });

  test('if the booking fails, nothing is logged', async () => {
    const phone = await selectThisWeek();
    breakStatements(phone, /^insert into "plans"/);

    await tap('Book leave');

    expect(loggedDays(phone)).toEqual([]);
  });
});

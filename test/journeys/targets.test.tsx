import { entryOn } from '../../dev/sample/attendance';
import { QUARTERLY, targetFrom } from '../../dev/sample/targets';
import { openApp } from '../helpers/app';
import { rowsOf } from '../helpers/phone';
import { entriesOn, planOn } from '../helpers/records';
import { control, controls, labelled, pick, tap, text, type } from '../helpers/user';

const EIGHT_DAYS = { targets: [targetFrom('2026-01-01', 'days', 8)] };
const RING = /^September: /;

test('the form says how many days a percentage comes to as it is typed', async () => {
  await openApp();
  await tap(RING, 'Percent');

  await type('Percent of working days', '37,5');

  expect(labelled('37.5% of 22: 9 office days')).toBeOnTheScreen();
});

test('the stepper raises the target', async () => {
  await openApp(EIGHT_DAYS);

  await tap(RING, 'Raise the target', 'Save target');

  expect(control(/^September: 0 of 9 office days/)).toBeOnTheScreen();
});

test('a saved target carries into later months', async () => {
  await openApp(EIGHT_DAYS);

  await tap(RING, '12', 'Save target', 'Calendar', 'Next month');

  expect(text('0 of 12 office days')).toBeOnTheScreen();
});

test('with carrying turned off, the next month keeps the old target', async () => {
  await openApp(EIGHT_DAYS);

  await tap(RING, '12', 'Use for later months', 'Save target', 'Calendar', 'Next month');

  expect(text('0 of 8 office days')).toBeOnTheScreen();
});

test('saving a past month changes that month only', async () => {
  const phone = await openApp(EIGHT_DAYS);

  await tap(RING, 'Previous month', '4', 'Save target');

  expect(rowsOf(phone, 'targets')).toContainEqual(
    expect.objectContaining({ from: '2026-08-01', value: 4 }),
  );
  expect(control(/^September: 0 of 8 office days/)).toBeOnTheScreen();
});

test('a target can be removed', async () => {
  await openApp(EIGHT_DAYS);

  await tap(RING, 'Remove target');

  expect(text('No target set')).toBeOnTheScreen();
});

test('the form names the later month where carrying stops', async () => {
  await openApp({ targets: [targetFrom('2026-12-01', 'days', 4)] });

  await tap(RING);

  expect(text('Until December 2026, when 4 days a month takes over.')).toBeOnTheScreen();
});

test('Targets opens on this month again after a look at another', async () => {
  await openApp();

  await tap(RING, 'Next month', 'Back', RING);

  expect(text('September 2026')).toBeOnTheScreen();
});

test('22 days carried into February opens as 20', async () => {
  await openApp({ targets: [targetFrom('2026-01-01', 'days', 22)] }, { now: '2026-02-10T09:00Z' });

  await tap(/^February: /);

  expect(labelled('Office days')).toHaveDisplayValue('20');
});

test('a typed target stays when the month is stepped', async () => {
  await openApp(EIGHT_DAYS);
  await tap(RING);
  await type('Office days', '13');

  await tap('Next month');

  expect(labelled('Office days')).toHaveDisplayValue('13');
});

test('days done and planned beyond the target are still counted', async () => {
  await openApp({
    ...EIGHT_DAYS,
    entries: entriesOn('2026-09', [1, 2, 3, 4, 7, 8, 9, 10, 11, 14, 15], 'office'),
    plans: [planOn('2026-09-17'), planOn('2026-09-18')],
  });

  await tap(RING);

  expect(text('11 done · 2 planned · 0 more needed')).toBeOnTheScreen();
});

test('a change to one month is not named as a setting of the month after it', async () => {
  await openApp(EIGHT_DAYS);
  await tap(RING, '12', 'Use for later months', 'Save target');

  await tap(RING);

  expect(text(/^Until /)).toBeNull();
});

test.each(['Save target', 'Remove target'])('“%s” can be undone', async (button) => {
  const phone = await openApp(EIGHT_DAYS);

  await tap(RING, '12', button, 'Undo');

  expect(rowsOf(phone, 'targets')).toEqual(EIGHT_DAYS.targets);
});

test('one save gives a target to every month since a past one', async () => {
  const phone = await openApp();

  await tap(RING, 'Previous month', 'Previous month', '8', 'Use for later months', 'Save target');

  expect(rowsOf(phone, 'targets')).toEqual([targetFrom('2026-07-01', 'days', 8)]);
});

test('a year of past months gets a target in four taps', async () => {
  const phone = await openApp({ entries: [entryOn('2025-09-10', 'office')] });

  await tap(RING, '8', 'Start from your first entry, 10 Sep 2025', 'Save target');

  expect(rowsOf(phone, 'targets')).toEqual([targetFrom('2025-09-01', 'days', 8)]);
});

test('a monthly target shows none of the other periods’ options', async () => {
  await openApp(EIGHT_DAYS);

  await tap(RING);

  expect(controls(/^(Count only|Leave and holidays|Weeks start|Starts in)/)).toEqual([]);
});

describe('changing how a target is counted', () => {
  const COUNTED_OVER = /^Counted over, /;

  test.each([
    ['Week', '6', 'Enter 1 to 5, the week’s working days.'],
    ['2 weeks', '11', 'Enter 1 to 10, the period’s working days.'],
    ['Quarter', '70', 'Enter 1 to 66, the quarter’s working days.'],
    ['Rolling', '2.3', 'Enter 0.5 to 5 days a week, in whole or half days.'],
  ])('over %s, %s days is refused in that period’s terms', async (choice, days, error) => {
    await openApp();
    await tap(RING, COUNTED_OVER, choice);

    await type('Office days', days);

    expect(text(error)).toBeOnTheScreen();
  });

  test.each([
    ['Length', '54', 'Enter 2 to 53 weeks.'],
    ['Best weeks', '13', 'Enter 1 to 12 weeks.'],
  ])('a wrong “%s” stops the save', async (field, typed, error) => {
    const phone = await openApp();
    await tap(RING, COUNTED_OVER, 'Rolling', '3', 'Count only the best');

    await type(field, typed);
    await tap('Save target');

    expect(text(error)).toBeOnTheScreen();
    expect(rowsOf(phone, 'targets')).toEqual([]);
  });

  test('5 days a week can be set in a week with a holiday', async () => {
    await openApp({ holidays: [{ date: '2026-09-18', name: 'Closed' }] });

    await tap(RING, COUNTED_OVER, 'Week', '5', 'Save target');

    expect(control(/^This week: 1 of 5 counted days/)).toBeOnTheScreen();
  });

  test('weeks can start on any day', async () => {
    await openApp();

    await tap(RING, COUNTED_OVER, 'Week', /^Weeks start on, Mon/, 'Thursday');

    expect(text('10 to 16 Sep 2026')).toBeOnTheScreen();
  });

  test('a fortnight can start on any date', async () => {
    await openApp();
    await tap(RING, COUNTED_OVER, '2 weeks');

    await pick('A period starts on', '2026-08-24');

    expect(text('7 to 20 Sep 2026')).toBeOnTheScreen();
  });

  test('the arrows step by the target’s own period', async () => {
    await openApp({ targets: [targetFrom('2026-02-01', 'days', 39, QUARTERLY)] });

    await tap(/^Aug to Oct: /, 'Next quarter');

    expect(text('Nov 2026 to Jan 2027')).toBeOnTheScreen();
  });

  test('the form says when it starts, and which period it cuts short', async () => {
    await openApp(EIGHT_DAYS);

    await tap(RING, COUNTED_OVER, 'Week');

    expect(
      text(
        'This holds from 7 September 2026 on. Your earlier target gets no verdict for September 2026.',
      ),
    ).toBeOnTheScreen();
  });

  describe('with a later target', () => {
    const LATER = { targets: [targetFrom('2026-12-01', 'days', 4)] };

    test('that target is named first', async () => {
      await openApp(LATER);

      await tap(RING, COUNTED_OVER, 'Week', '3', 'Save target');

      expect(text('4 days a month, from 1 Dec 2026')).toBeOnTheScreen();
    });

    test('that target is replaced', async () => {
      const phone = await openApp(LATER);

      await tap(RING, COUNTED_OVER, 'Week', '3', 'Save target', 'Replace');

      expect(rowsOf(phone, 'targets')).toMatchObject([{ from: '2026-09-14', unit: 'week' }]);
    });
  });
});

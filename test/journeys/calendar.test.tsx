import { SAMPLE } from '../../dev/sample';
import { noteOn } from '../../dev/sample/tools';
import { awayUntil, openApp, openCalendar } from '../helpers/app';
import { rowsOf } from '../helpers/phone';
import { entryOn, planOn } from '../helpers/records';
import { control, controls, labelled, swipeMonth, tap, text, type } from '../helpers/user';

describe('moving between months', () => {
  test.each([
    [-120, 'October 2026'],
    [120, 'August 2026'],
    [20, 'September 2026'],
  ])('a swipe of %i points shows %s', async (distance, title) => {
    await openCalendar();

    await swipeMonth(distance);

    expect(text(title)).toBeOnTheScreen();
  });

  test('one tap leads back to today', async () => {
    await openCalendar();
    await tap('Next month', 'Next month');

    await tap('Back to today');

    expect(text('September 2026')).toBeOnTheScreen();
  });
});

test('the summary counts the month', async () => {
  await openCalendar(SAMPLE);

  for (const count of ['Office: 6', 'WFH: 3', 'Leave: 2', 'Planned: 2', 'Not logged: 1']) {
    expect(labelled(count)).toBeOnTheScreen();
  }
});

describe('the day sheet', () => {
  const MONDAY = /^Monday 14 September/;
  const LOGGED = { entries: [entryOn('2026-09-14', 'wfh')] };

  test('logs a past day with its note', async () => {
    const phone = await openCalendar();
    await tap(MONDAY);

    await type('Note', ' Client’s site; 100% "on-site" ');
    await tap('Office');

    expect(rowsOf(phone, 'entries')).toMatchObject([
      { date: '2026-09-14', status: 'office', note: 'Client’s site; 100% "on-site"' },
    ]);
  });

  test('keeps a typed note when it is closed, and leaves the source alone', async () => {
    const phone = await openCalendar({
      entries: [entryOn('2026-09-14', 'office', { source: 'auto' })],
    });
    await tap(MONDAY);

    await type('Note', 'Third floor');
    await tap('Close');

    expect(rowsOf(phone, 'entries')).toMatchObject([{ source: 'auto', note: 'Third floor' }]);
  });

  test('asks before dropping a note that has no status', async () => {
    await openCalendar();
    await tap(MONDAY);

    await type('Note', 'Dentist');
    await tap('Close');

    expect(text('Pick a status to keep this note.')).toBeOnTheScreen();
    expect(control('Discard note')).toBeOnTheScreen();
  });

  test('refuses an overlong note at the field', async () => {
    const phone = await openCalendar();
    await tap(MONDAY);

    await type('Note', 'x'.repeat(501));
    await tap('Office');

    expect(text('Keep the note to 500 characters.')).toBeOnTheScreen();
    expect(rowsOf(phone, 'entries')).toEqual([]);
  });

  test('deletes an entry', async () => {
    await openCalendar(LOGGED);

    await tap(MONDAY, 'Delete entry');

    expect(control('Monday 14 September, Not logged')).toBeOnTheScreen();
  });

  test('offers no status for a future day', async () => {
    await openCalendar();

    await tap(/^Thursday 17 September/);

    expect(controls('Office')).toEqual([]);
  });

  test('clears a plan', async () => {
    await openCalendar({ plans: [planOn('2026-09-17')] });

    await tap(/^Thursday 17 September/, 'Clear plan');

    expect(control('Thursday 17 September, Nothing planned')).toBeOnTheScreen();
  });

  test('opens an entry on what is now a weekend, and can undo its deletion', async () => {
    await openCalendar({ entries: [entryOn('2026-09-12', 'office')] });

    await tap(/^Saturday 12 September/, 'Delete entry');
    expect(control('Saturday 12 September, Weekend')).toBeOnTheScreen();

    await tap('Undo');
    expect(control('Saturday 12 September, Office')).toBeOnTheScreen();
  });
});

test('a half-typed note outlasts the turn of the month', async () => {
  const phone = await openCalendar();
  await tap(/^Monday 14 September/);
  await type('Note', 'Dentist');

  await awayUntil(phone, '2026-10-01T08:00+01:00');
  await tap('Calendar');

  expect(labelled('Note')).toHaveDisplayValue('Dentist');
});

describe('a note linked to a date', () => {
  const linkedTo = (linkedDate) => ({ notes: [noteOn('2026-09-01', 'Offsite', { linkedDate })] });

  test.each(['Today', 'Calendar'])('marks that day on %s', async (tab) => {
    await openApp(linkedTo('2026-09-18'));

    await tap(tab);

    expect(control('Friday 18 September, Nothing planned, has a note')).toBeOnTheScreen();
  });

  test('opens from a weekend too', async () => {
    await openCalendar(linkedTo('2026-09-12'));

    await tap(/^Saturday 12 September/, 'Offsite');

    expect(labelled('Title')).toHaveDisplayValue('Offsite');
  });

  test('doesn’t let a weekend be logged', async () => {
    await openCalendar(linkedTo('2026-09-12'));

    await tap(/^Saturday 12 September/);

    expect(controls('Office')).toEqual([]);
  });
});

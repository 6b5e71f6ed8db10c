import { openApp } from '../helpers/app';
import { countsOf, rowsOf } from '../helpers/phone';
import { entryOn } from '../helpers/records';
import { holdAndDrag, labelled, tap, text, type } from '../helpers/user';

const MONDAY = /^Monday 14 September/;
const KEEPING = {
  settings: { usualHomeHours: 7.6 },
  entries: [entryOn('2026-09-14', 'wfh', { homeHours: 7.6 })],
};

test('someone keeps a month of home hours', async () => {
  const phone = await openApp({}, { now: '2026-09-30T18:00+01:00' });
  const september = () => countsOf(phone, '2026-09');
  await tap('Settings', /^Home hours and limit/, 'Keep home hours');
  await type('Usual hours a day', '7:36');
  await tap('Save', 'Calendar');

  // Two weeks at home: 10 × 7.6.
  await holdAndDrag(/^Monday 7 September/, /^Friday 18 September/);
  await tap('Log the selection as WFH');
  expect(september().homeHours).toBe(76);

  // One long day adds 1.65, and half a day's leave takes off 3.8.
  await tap(MONDAY);
  await type('Home hours', '9,25');
  await tap('Done', /^Friday 18 September/, 'Half day', 'Done');
  expect(september().homeHours).toBe(73.85);

  // New usual hours go to the next day that is logged, and to no earlier one.
  await tap('Settings', /^Home hours and limit/);
  await type('Usual hours a day', '8');
  await tap('Save', 'Today', 'WFH');
  expect(september()).toMatchObject({ homeHours: 81.85, homeDays: 11, wfh: 10.5 });
});

test('until hours are turned on, a day gets none and its sheet asks for none', async () => {
  const phone = await openApp();

  await tap(MONDAY, 'WFH');

  expect(labelled('Home hours')).toBeNull();
  expect(rowsOf(phone, 'entries')).toMatchObject([{ homeHours: null }]);
});

test('a day’s hours can still be corrected once hours are turned off', async () => {
  await openApp({ entries: KEEPING.entries });

  await tap(MONDAY);

  expect(labelled('Home hours')).toHaveDisplayValue('7.6');
});

test('a day that is no longer WFH loses its hours, typed ones too', async () => {
  const phone = await openApp(KEEPING);
  await tap(MONDAY);
  await type('Home hours', '9');

  await tap('Office', 'Done');

  expect(rowsOf(phone, 'entries')).toMatchObject([{ status: 'office', homeHours: null }]);
});

test('hours that were typed before “Half day” are not halved', async () => {
  const phone = await openApp(KEEPING);
  await tap(MONDAY);
  await type('Home hours', '4');

  await tap('Half day', 'Done');

  expect(rowsOf(phone, 'entries')).toMatchObject([{ homeHours: 4 }]);
});

describe('more than 24 hours', () => {
  let phone;

  beforeEach(async () => {
    phone = await openApp(KEEPING);
    await tap(MONDAY);
    await type('Home hours', '76');
    await type('Note', 'Release day');
    await tap('Done');
  });

  test('are refused at the field', () => {
    expect(text('Enter at most 24 hours.')).toBeOnTheScreen();
  });

  test('can be discarded without losing the note', async () => {
    await tap('Discard hours');

    expect(rowsOf(phone, 'entries')).toMatchObject([{ homeHours: 7.6, note: 'Release day' }]);
  });
});

test('turning hours on asks for the usual ones', async () => {
  await openApp();

  await tap('Settings', /^Home hours and limit/, 'Keep home hours', 'Save');

  expect(text('Enter the hours of your usual day at home.')).toBeOnTheScreen();
});

import GLYPHS from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { screen } from '@testing-library/react-native';

import { awayUntil, openApp } from '../helpers/app';
import { rowsOf } from '../helpers/phone';
import { entryOn } from '../helpers/records';
import { controls, control, labelled, tap, type } from '../helpers/user';

const MONDAY = /^Monday 14 September/;
const mondayAs = (status, details = {}) => ({ entries: [entryOn('2026-09-14', status, details)] });
const DETECTED = { source: 'auto', officeName: 'Head office', arrivedAt: '08:52' };

test('a status, a kind and a note take one opening of the sheet', async () => {
  const phone = await openApp();

  await tap(MONDAY, 'Office', 'Travel');
  await type('Note', 'Leeds');
  await tap('Done');

  expect(rowsOf(phone, 'entries')).toMatchObject([
    { status: 'office', kind: 'travel', note: 'Leeds' },
  ]);
  expect(control('Monday 14 September, Office (Travel), has a note')).toBeOnTheScreen();
});

test('a typed note stays with its day when the sheet moves on', async () => {
  const phone = await openApp(mondayAs('office'));
  await tap(MONDAY);
  await type('Note', 'Leeds');

  await tap('Next: Tue 15 Sep', 'WFH');

  expect(rowsOf(phone, 'entries')).toMatchObject([{ note: 'Leeds' }, { note: null }]);
});

test('a kind can be tapped off again', async () => {
  const phone = await openApp(mondayAs('leave', { kind: 'sick' }));

  await tap(MONDAY, 'Sick');

  expect(rowsOf(phone, 'entries')).toMatchObject([{ kind: null }]);
});

test('a sick day shows no aeroplane', async () => {
  await openApp({ entries: [entryOn('2026-09-16', 'leave')] });
  const aeroplanes = () =>
    screen.queryAllByText(String.fromCodePoint(GLYPHS.airplane), {
      includeHiddenElements: true,
    });
  expect(aeroplanes()).not.toEqual([]);

  await tap(/^Wednesday 16 September/, 'Sick');

  expect(aeroplanes()).toEqual([]);
});

describe('a half day', () => {
  const HALF_TODAY = { entries: [entryOn('2026-09-16', 'office', { otherHalf: 'wfh' })] };

  test('is read aloud', async () => {
    await openApp(mondayAs('office'));

    await tap(MONDAY, 'Half day', 'Sick', 'Done');

    expect(control('Monday 14 September, Half Office, half Leave (Sick)')).toBeOnTheScreen();
  });

  test('takes either other status', async () => {
    const phone = await openApp(mondayAs('office'));

    await tap(MONDAY, 'Half day', '½ WFH');

    expect(rowsOf(phone, 'entries')).toMatchObject([{ status: 'office', otherHalf: 'wfh' }]);
  });

  test('keeps what Auto mode saw of the office', async () => {
    const phone = await openApp(mondayAs('office', DETECTED));

    await tap(MONDAY, 'Half day');

    expect(rowsOf(phone, 'entries')).toMatchObject([{ ...DETECTED, source: 'manual' }]);
  });

  test('shows on both of Today’s buttons', async () => {
    await openApp(HALF_TODAY);

    expect(control('Office, half day')).toBeSelected();
    expect(control('WFH, half day')).toBeSelected();
  });

  test.each([
    ['Office', 'office'],
    ['WFH', 'wfh'],
  ])('becomes whole with one tap on %s', async (name, status) => {
    const phone = await openApp(HALF_TODAY);

    await tap(`${name}, half day`);

    expect(rowsOf(phone, 'entries')).toMatchObject([{ status, otherHalf: null }]);
  });

  test('stays when its week is logged with its status', async () => {
    const phone = await openApp(mondayAs('office', { otherHalf: 'leave' }));

    await tap('Calendar', 'Select', MONDAY, /^Tuesday 15/, 'Log the selection as Office');

    expect(rowsOf(phone, 'entries')).toMatchObject([{ otherHalf: 'leave' }, { otherHalf: null }]);
  });

  test('counts as a half in the work patterns', async () => {
    await openApp(mondayAs('wfh', { otherHalf: 'office' }));

    await tap('Insights');

    expect(labelled('Monday: office on 0.5 of 1 worked')).toBeOnTheScreen();
  });
});

describe('changing a status', () => {
  const DETAILED = mondayAs('office', {
    ...DETECTED,
    kind: 'otherSite',
    otherHalf: 'leave',
    note: 'Dentist',
    recordedOn: '2026-09-14',
  });

  test('keeps the note, makes the day manual, and drops what no longer fits', async () => {
    const phone = await openApp(DETAILED);

    await tap(MONDAY, 'WFH');

    expect(rowsOf(phone, 'entries')).toMatchObject([
      {
        status: 'wfh',
        otherHalf: 'leave',
        note: 'Dentist',
        source: 'manual',
        kind: null,
        officeName: null,
        arrivedAt: null,
      },
    ]);
  });

  test('can be undone, with every detail', async () => {
    const phone = await openApp(DETAILED);

    await tap(MONDAY, 'WFH', 'Done', 'Undo');

    expect(rowsOf(phone, 'entries')).toEqual(DETAILED.entries);
  });
});

test.each([
  ['WFH', '2026-09-16'],
  ['Half day', '2026-09-16'],
  ['Office', '2026-09-14'],
  ['Travel', '2026-09-14'],
])('after a tap on %s, an office day is recorded on %s', async (button, recordedOn) => {
  const phone = await openApp(mondayAs('office', { recordedOn: '2026-09-14' }));

  await tap(MONDAY, button);

  expect(rowsOf(phone, 'entries')).toMatchObject([{ recordedOn }]);
});

test('a day that is logged late is recorded on the day of logging', async () => {
  const phone = await openApp();

  await tap(MONDAY, 'Office');

  expect(rowsOf(phone, 'entries')).toMatchObject([{ recordedOn: '2026-09-16' }]);
});

test('a sheet that was left open after logging is gone the next day', async () => {
  const phone = await openApp();
  await tap(MONDAY, 'Office');

  await awayUntil(phone, '2026-09-17T08:00+01:00');

  expect(controls('Done')).toEqual([]);
});

import { awayUntil, install, openApp } from '../helpers/app';
import { rowsOf } from '../helpers/phone';
import { entryOn } from '../helpers/records';
import { sharedReport } from '../helpers/report';
import { control, holdAndDrag, labelled, pick, tap, text, type } from '../helpers/user';

const openLists = () => tap('Settings', /^Public holidays/, /^Country’s list/);
const openEngland = () => openLists().then(() => tap(/^Region/, 'England'));
const storedDates = (phone) => rowsOf(phone, 'holidays').map(({ date }) => date);

test('60% in England in April 2026, with a week of leave, requires 9 days everywhere', async () => {
  const phone = await install({ now: '2026-04-01T09:00+01:00' });
  await tap('60% a month', 'Get started', 'Office');
  await openEngland();
  await tap('Save holidays', 'Back', 'Calendar');
  await holdAndDrag(/^Monday 20 April/, /^Friday 24 April/);
  await tap('Book leave');

  await tap('Today');
  expect(control(/^April: 1 of 9 office days/)).toBeOnTheScreen();
  await tap('Insights');
  expect(labelled('1 of 9 In progress')).toBeOnTheScreen();
  await tap('Export PDF', 'Export');
  expect(sharedReport(phone)).toContain('1 office day against 9 required');
});

test('the phone’s country is suggested, and nothing is stored until it is saved', async () => {
  const phone = await openApp({}, { locale: { region: 'DE' } });

  await openLists();

  expect(control('Country, Germany')).toBeOnTheScreen();
  expect(storedDates(phone)).toEqual([]);
});

test('another country can be found by search', async () => {
  const phone = await openApp();
  await openLists();
  await tap(/^Country,/);

  await type('Search', ' IRELAND');
  await tap('Ireland', 'Save holidays');

  expect(storedDates(phone)).toContain('2026-03-17');
});

test('later years fill in by themselves, with the same ticks', async () => {
  const phone = await openApp();
  await openEngland();
  await tap('Boxing Day', 'Save holidays');

  await awayUntil(phone, '2028-02-01T09:00Z');

  expect(storedDates(phone).filter((date) => date > '2029-12')).toEqual(['2029-12-25']);
});

test('a day removed by hand stays removed when the list is saved again', async () => {
  const phone = await openApp();
  await openEngland();

  await tap(
    'Save holidays',
    'Remove Good Friday',
    /^Country’s list/,
    'Easter Monday',
    'Save holidays',
  );

  expect(storedDates(phone).filter((date) => date.startsWith('2026-04'))).toEqual([]);
});

test('“From this month on” leaves earlier months as they were reported', async () => {
  const phone = await openApp({ entries: [entryOn('2026-04-01', 'office')] });
  await openEngland();

  await tap('Save holidays', 'From this month on');

  expect(storedDates(phone).sort()[0]).toBe('2026-12-25');
});

test('a missing holiday can be added', async () => {
  await openApp();
  await tap('Settings', /^Public holidays/, 'Add a holiday');

  await pick('Date', '2026-11-09');
  await type('Holiday name', 'Diwali');
  await tap('Save holiday');

  expect(text('Monday 9 November')).toBeOnTheScreen();
});

test('a day can be marked and unmarked in its sheet', async () => {
  await openApp();

  await tap(/^Friday 18 September/, 'Mark as holiday', 'Save holiday');
  await tap('Friday 18 September, Holiday', 'Not a holiday');

  expect(control('Friday 18 September, Nothing planned')).toBeOnTheScreen();
});

describe('on a holiday', () => {
  const HOLIDAY = {
    holidays: [{ date: '2026-09-16', name: 'Founders’ Day' }],
    entries: [entryOn('2026-09-15', 'wfh')],
  };

  test('its name shows on Today, in the Calendar and in the report', async () => {
    const phone = await openApp(HOLIDAY);

    expect(text('Holiday today · Founders’ Day')).toBeOnTheScreen();
    await tap('Calendar');
    expect(text('16 Sep: Founders’ Day')).toBeOnTheScreen();
    await tap('Insights', 'Export PDF', 'Export');
    expect(sharedReport(phone)).toMatch(/Working days 21 .* Wednesday Holiday · Founders’ Day/);
  });

  test('work that is logged makes it a working day', async () => {
    const phone = await openApp(HOLIDAY);

    await tap('Office', 'Insights', 'Export PDF', 'Export');

    expect(sharedReport(phone)).toMatch(
      /Working days 22 Office 1 .* Office · Founders’ Day Same day/,
    );
  });
});

test('a country with regions can’t be saved until one is chosen', async () => {
  await openApp();

  await openLists();

  expect(control('Save holidays')).toBeDisabled();
});

test('“All months” reaches back to the first entry’s year', async () => {
  const phone = await openApp(
    { entries: [entryOn('2026-12-01', 'office')] },
    { now: '2027-01-07T09:00Z' },
  );
  await openEngland();

  await tap('Save holidays', 'All months');

  expect(storedDates(phone)).toContain('2026-12-28');
});

test('“All months” removes the days of every earlier list, and none added by hand', async () => {
  const phone = await openApp({
    entries: [entryOn('2026-04-01', 'office')],
    holidays: [{ date: '2026-08-14', name: 'Closed' }],
  });
  await openEngland();
  await tap(
    'Save holidays',
    'All months',
    /^Country’s list/,
    /^Region/,
    'Scotland',
    'Save holidays',
    'From this month on',
  );

  await tap(/^Country’s list/, 'Save holidays', 'All months');

  expect(
    storedDates(phone)
      .filter((date) => date.startsWith('2026-08'))
      .sort(),
  ).toEqual(['2026-08-03', '2026-08-14']);
});

test('adding a holiday on a date that has one says so, and renames nothing', async () => {
  const phone = await openApp({ holidays: [{ date: '2026-11-09', name: 'Diwali' }] });
  await tap('Settings', /^Public holidays/, 'Add a holiday');

  await pick('Date', '2026-11-09');
  await type('Holiday name', 'Closed');
  await tap('Save holiday');

  expect(text('That day is already a holiday: Diwali')).toBeOnTheScreen();
  expect(rowsOf(phone, 'holidays')).toMatchObject([{ name: 'Diwali' }]);
});

describe('a listed holiday removed with its bin', () => {
  test('shows unticked in the list', async () => {
    await openApp();
    await openEngland();

    await tap('Save holidays', 'Remove Good Friday', /^Country’s list/);

    expect(control('Good Friday')).not.toBeChecked();
  });

  test('comes back when it is ticked', async () => {
    const phone = await openApp();
    await openEngland();
    await tap('Save holidays', 'Remove Good Friday');

    await tap(/^Country’s list/, 'Good Friday', 'Save holidays');

    expect(storedDates(phone)).toContain('2026-04-03');
  });

  test('keeps next year’s date when the list is saved again', async () => {
    const phone = await openApp();
    await openEngland();
    await tap('Save holidays', 'Remove Good Friday');

    await tap(/^Country’s list/, 'Save holidays');

    expect(storedDates(phone)).toContain('2027-03-26');
  });

  test('stays unticked if its month is left as it was reported', async () => {
    await openApp({ entries: [entryOn('2026-04-01', 'office')] });
    await openEngland();
    await tap('Save holidays', 'All months', 'Remove Good Friday');

    await tap(/^Country’s list/, 'Good Friday', 'Save holidays', 'From this month on');
    await tap(/^Country’s list/);

    expect(control('Good Friday')).not.toBeChecked();
  });
});

describe('removing the list', () => {
  test('leaves only the days added by hand, in later years too', async () => {
    const phone = await openApp({ holidays: [{ date: '2026-08-14', name: 'Closed' }] });
    await openEngland();

    await tap('Save holidays', /^Country’s list/, 'Remove list', 'Remove');
    await awayUntil(phone, '2028-02-01T09:00Z');

    expect(storedDates(phone)).toEqual(['2026-08-14']);
  });

  test('from this month on keeps earlier months’ holidays', async () => {
    const phone = await openApp({ entries: [entryOn('2026-04-01', 'office')] });
    await openEngland();
    await tap('Save holidays', 'All months');

    await tap(/^Country’s list/, 'Remove list', 'From this month on');

    expect(storedDates(phone).sort().at(-1)).toBe('2026-08-31');
  });
});

test('a day removed from one list comes back with another', async () => {
  const phone = await openApp();
  await openEngland();
  await tap('Save holidays', 'Remove Christmas Day');

  await tap(/^Country’s list/, /^Region/, 'Wales', 'Save holidays');

  expect(storedDates(phone)).toContain('2026-12-25');
});

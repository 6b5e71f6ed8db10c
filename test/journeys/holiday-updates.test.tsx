import { OLD_HOLIDAYS } from '../../dev/sample/holidays';
import { buildBackup } from '../../src/actions/backup';
import { awayUntil, install, kill, openApp, relaunch } from '../helpers/app';
import { chooseFile, tapAndFinish } from '../helpers/backup';
import { rowsOf } from '../helpers/phone';
import { control, tap, text } from '../helpers/user';

const BANNER = 'The list has been updated';

let phone;
const storedIn = (period) =>
  rowsOf(phone, 'holidays')
    .map(({ date }) => date)
    .filter((date) => date.startsWith(period))
    .sort();

async function openHolidays(stored) {
  phone = await openApp(stored, { now: '2027-01-08T09:00Z' });
  await tap('Settings', /^Public holidays/);
}

describe('a list chosen in version 1', () => {
  beforeEach(() => openHolidays(OLD_HOLIDAYS));

  test('keeps its stored days', () => {
    expect(rowsOf(phone, 'holidays').filter(({ date }) => date < '2028')).toMatchObject(
      OLD_HOLIDAYS.holidays,
    );
  });

  test('shows its ticks under today’s names', async () => {
    await tap('Country’s list, Ontario');

    expect(control('Thanksgiving Day')).toBeChecked();
    expect(control('Victoria Day')).not.toBeChecked();
  });

  test('gets the next year with the same ticks', () => {
    expect([...storedIn('2028-05'), ...storedIn('2028-10')]).toEqual(['2028-10-09']);
  });

  test('is offered the coming days that it lacks', async () => {
    await tap('Review');

    expect(control('Add Boxing Day')).toHaveTextContent(/Tue 28 Dec 2027/);
  });

  test('is still offered them on a phone restored from its backup', async () => {
    const file = await buildBackup(phone, false);
    await kill(phone);
    phone = await install({ now: '2027-01-09T09:00Z' });
    await tap('Import a spreadsheet or backup');
    await chooseFile(phone, file);
    await tapAndFinish('Merge');

    await relaunch(phone);
    await tap('Settings', /^Public holidays/, 'Review');

    expect(control('Add Victoria Day')).toBeOnTheScreen();
  });
});

describe('reviewing the differences', () => {
  beforeEach(() => openHolidays(OLD_HOLIDAYS));

  test('“All changes” makes every one', async () => {
    await tap('Review', 'All changes', 'Make 3 changes');

    expect(storedIn('2027-05')).toEqual(['2027-05-24']);
    expect(storedIn('2027-12')).toEqual(['2027-12-25', '2027-12-26', '2027-12-27', '2027-12-28']);
  });

  test('past days stay as they were', async () => {
    await tap('Review', 'All changes', 'Make 3 changes');

    expect(storedIn('2026')).toEqual(['2026-12-25']);
  });

  test('only the ticked changes are made', async () => {
    await tap('Review', 'Add Boxing Day', 'Make 1 change');

    expect(storedIn('2027-12')).toEqual(['2027-12-25', '2027-12-26', '2027-12-28']);
  });

  test('an added holiday comes in later years too', async () => {
    await tap('Review', 'Add Victoria Day', 'Make 1 change');

    await awayUntil(phone, '2028-02-01T09:00Z');

    expect(storedIn('2029-05')).toEqual(['2029-05-21']);
  });

  test('“Keep my days” changes none, and ends the offer', async () => {
    const before = storedIn('20');

    await tap('Review', 'Keep my days');

    expect(storedIn('20')).toEqual(before);
    expect(text(BANNER)).toBeNull();
  });

  test('closing the sheet leaves the offer open', async () => {
    await tap('Review', 'Close');

    expect(text(BANNER)).toBeOnTheScreen();
  });
});

describe('a holiday that has since been announced for another day', () => {
  const name = 'Hari Raya Puasa';
  const singapore = { country: 'SG', region: null, observed: [name] };

  beforeEach(() =>
    openHolidays({
      settings: { holidayList: { ...singapore, unmarked: [], filledTo: '2027-12-31' } },
      holidays: [{ date: '2027-03-09', name, fromList: true }],
    }),
  );

  test('is offered as one day to remove and one to add', async () => {
    await tap('Review');

    expect(control(`Remove ${name}`)).toHaveTextContent(/Tue 9 Mar 2027/);
    expect(control(`Add ${name}`)).toHaveTextContent(/Wed 10 Mar 2027/);
  });

  test('moves when both changes are made', async () => {
    await tap('Review', `Remove ${name}`, `Add ${name}`, 'Make 2 changes');

    expect(storedIn('2027-03')).toEqual(['2027-03-10']);
  });

  test('moves with “All changes”', async () => {
    await tap('Review', 'All changes', 'Make 11 changes');

    expect(storedIn('2027-03')).toEqual(['2027-03-10', '2027-03-26']);
  });

  test('stays where it was, with no further offer, after “Keep my days”', async () => {
    await tap('Review', 'Keep my days');

    expect(storedIn('2027-03')).toEqual(['2027-03-09']);
    expect(text(BANNER)).toBeNull();
  });
});

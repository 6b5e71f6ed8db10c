import { act } from '@testing-library/react-native';

import { parsePeriodKey } from '../../dev/periodKey';
import { OFFICE } from '../../dev/sample';
import { noteOn, reminderAt } from '../../dev/sample/tools';
import { buildBackup } from '../../src/actions/backup';
import { clearDays } from '../../src/actions/editDays';
import { chooseHolidayList, removeHolidayList } from '../../src/actions/holidayList';
import { logDays } from '../../src/actions/logDays';
import { readReport } from '../../src/actions/report';
import { removeSecret } from '../../src/actions/secrets/vault';
import { DEFAULT_TICKS } from '../../src/core/holidays/lists';
import { monthRange } from '../../src/core/time/ranges';
import { holidaysIn, setHoliday } from '../../src/db/holidays';
import { deleteNote } from '../../src/db/notes';
import { deleteReminder } from '../../src/db/reminders';
import { listSecrets } from '../../src/db/secrets';
import { readSettings } from '../../src/db/settings';
import { openApp, wait } from '../helpers/app';
import { chooseFile, tapAndFinish } from '../helpers/backup';
import { fileWith } from '../helpers/backupFile';
import { rowsOf } from '../helpers/phone';
import { entriesOn, entryOn, planOn, weekdaysOf } from '../helpers/records';
import { enterPin, keepDoorCode } from '../helpers/secrets';
import { controls, labelled, tap, text } from '../helpers/user';

let phone;

async function choose(file) {
  await tap('Settings', 'Import data');
  await chooseFile(phone, file);
}

async function merge(file) {
  await choose(file);
  await tapAndFinish('Merge');
}

describe('records deleted since the backup', () => {
  const COUNTS = 'Logged days 2, Plans 1, Notes 1, Reminders 1, Secrets 1';
  const LISTS = ['entries', 'plans', 'notes', 'reminders', 'secrets'] as const;
  const sizes = () => LISTS.map((name) => rowsOf(phone, name).length);

  async function mergeBehindPin() {
    await tap('Merge');
    await enterPin();
    await wait(50);
  }

  beforeEach(async () => {
    phone = await openApp({
      entries: entriesOn('2026-09', [1, 2, 3, 8, 9, 10], 'office'),
      plans: [planOn('2026-09-21', 'leave')],
      notes: [noteOn('2026-09-01', 'Minutes')],
      reminders: [reminderAt('2026-09-18T16:00', 'Timesheet')],
    });
    await keepDoorCode();
    await tap('Back');
    const file = await buildBackup(phone, true);
    await act(() => clearDays(phone, ['2026-09-01', '2026-09-02', '2026-09-21']));
    deleteNote(phone.db, 'Minutes');
    deleteReminder(phone.db, 'Timesheet');
    for (const { id } of listSecrets(phone.db)) await act(() => removeSecret(phone, id));
    await choose(file);
  });

  test('are named before anything is written', () => {
    expect(labelled(`Stays deleted: ${COUNTS}`)).toBeOnTheScreen();
    expect(text('Merge has nothing to add or change.')).toBeOnTheScreen();
  });

  test('stay deleted', async () => {
    await mergeBehindPin();

    expect(text('Backup imported')).toBeOnTheScreen();
    expect(sizes()).toEqual([4, 0, 0, 0, 0]);
  });

  test('are shown as added once they are asked for', async () => {
    await tap('Bring them back');

    expect(labelled(`Merge adds: ${COUNTS}`)).toBeOnTheScreen();
    expect(labelled(/^Stays deleted/)).toBeNull();
  });

  test('come back when asked for', async () => {
    await tap('Bring them back');

    await mergeBehindPin();

    expect(sizes()).toEqual([6, 1, 1, 1, 1]);
  });
});

test('the choice says what a merge adds and changes', async () => {
  phone = await openApp({ entries: [entryOn('2026-09-01', 'office', { source: 'auto' })] });

  await choose(
    fileWith({
      entries: entriesOn('2026-09', [1, 2, 3], 'wfh'),
      settings: { mode: 'manual', weekendDays: [0, 6], theme: 'dark' },
    }),
  );

  expect(labelled('Merge adds: Logged days 2')).toBeOnTheScreen();
  expect(labelled('Merge changes: Logged days 1, Settings 1')).toBeOnTheScreen();
  expect(controls('Bring them back')).toEqual([]);
});

test('a quarter that only the phone has logged stands, whatever weekend the file kept', async () => {
  const months = ['2026-01', '2026-02', '2026-03'];
  phone = await openApp({
    entries: months.flatMap(weekdaysOf).map((date) => entryOn(date, 'office')),
  });

  await merge(fileWith({ pastWeekends: months.map((month) => ({ month, weekendDays: [5, 6] })) }));

  expect(readReport(phone, parsePeriodKey('2026-Q1')!).summary.counts.workingDays).toBe(64);
});

describe('leave that the file booked in a past month that only the phone has logged', () => {
  const entries = [entryOn('2026-08-03', 'office')];
  const plans = [planOn('2026-08-14', 'leave')];
  const leaveInAugust = () => readReport(phone, parsePeriodKey('2026-08')!).summary.counts.leave;

  test('is left out', async () => {
    phone = await openApp({ entries });

    await merge(fileWith({ plans }));

    expect(leaveInAugust()).toBe(0);
  });

  test('comes back if it was deleted on the phone and is asked for', async () => {
    phone = await openApp({ entries, plans });
    const file = await buildBackup(phone, false);
    await act(() => clearDays(phone, ['2026-08-14']));
    await choose(file);

    await tapAndFinish('Bring them back', 'Merge');

    expect(leaveInAugust()).toBe(1);
  });
});

describe('on a new phone', () => {
  const settings = { mode: 'auto', weekendDays: [5, 6], checkIn: true, theme: 'dark' };
  const FILE = fileWith({ settings, officeLocation: OFFICE });

  test('the settings return, though a day has been logged', async () => {
    phone = await openApp();
    await act(() => logDays(phone, ['2026-09-16'], 'office'));

    await merge(FILE);

    expect(readSettings(phone.db)).toMatchObject(settings);
  });

  test('a setting that was just chosen stays, though no day has been logged', async () => {
    phone = await openApp({ settings: { theme: 'light' } });

    await merge(FILE);

    expect(readSettings(phone.db)).toMatchObject({ ...settings, theme: 'light' });
  });
});

describe('a backup with England’s holidays', () => {
  let file;
  const LIST = { country: 'GB', ...DEFAULT_TICKS };
  const chooseList = (region) =>
    act(() => chooseHolidayList(phone, { ...LIST, region }, 'allMonths'));
  const augustHolidays = () => holidaysIn(phone.db, monthRange('2026-08')).map(({ date }) => date);

  beforeEach(async () => {
    phone = await openApp({ entries: [entryOn('2026-09-01', 'office')] });
    await chooseList('ENG');
    file = await buildBackup(phone, false);
  });

  test('adds none of them after a switch to Scotland', async () => {
    await chooseList('SCT');

    await merge(file);

    expect(augustHolidays()).toEqual(['2026-08-03']);
  });

  test('does not mix them with Scotland’s when deleted records are brought back', async () => {
    await chooseList('SCT');
    await act(() => clearDays(phone, ['2026-09-01']));
    await choose(file);

    await tapAndFinish('Bring them back', 'Merge');

    expect(augustHolidays()).toEqual(['2026-08-03']);
  });

  test('leaves a removed list removed', async () => {
    await act(() => removeHolidayList(phone, 'allMonths'));

    await merge(file);

    expect(augustHolidays()).toEqual([]);
    expect(readSettings(phone.db).holidayList).toBeNull();
  });

  test('can bring back a removed list', async () => {
    await act(() => removeHolidayList(phone, 'allMonths'));
    await choose(file);

    await tapAndFinish('Bring them back', 'Merge');

    expect(augustHolidays()).toEqual(['2026-08-31']);
    expect(readSettings(phone.db).holidayList).toMatchObject({ region: 'ENG' });
  });

  test('can bring back one that was removed', async () => {
    setHoliday(phone.db, '2026-08-31', null);
    await choose(file);

    await tapAndFinish('Bring them back', 'Merge');

    expect(augustHolidays()).toEqual(['2026-08-31']);
  });
});

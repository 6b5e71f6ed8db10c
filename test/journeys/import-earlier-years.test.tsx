import { storedDays } from '../../dev/inspectDays';
import { QUARTERLY, targetFrom } from '../../dev/sample/targets';
import { chooseHolidayList } from '../../src/actions/holidayList';
import { install, launch } from '../helpers/app';
import { chooseFile, confirmImport, tapAndFinish } from '../helpers/backup';
import { phoneWith, rowsOf } from '../helpers/phone';
import { control, controls, tap } from '../helpers/user';

const CHRISTMAS = 'From,To,Type\n2023-12-22,2023-12-27,Vacation';
const ENGLAND = { country: 'GB', region: 'ENG', unticked: [], extras: [], unmarked: [] };

async function preview(file = CHRISTMAS) {
  const phone = await phoneWith({ targets: [targetFrom('2026-02-01', 'days', 39, QUARTERLY)] });
  chooseHolidayList(phone, ENGLAND, 'allMonths');
  await launch(phone);
  await tap('Settings', 'Import data');
  await chooseFile(phone, file);
  return phone;
}

test('the target stays where it is unless the user extends it', async () => {
  const phone = await preview();

  await confirmImport();

  expect(rowsOf(phone, 'targets')).toMatchObject([{ from: '2026-02-01' }]);
});

test('the target is extended by whole periods', async () => {
  const phone = await preview();

  await tap('Extend your target back');
  await confirmImport();

  expect(rowsOf(phone, 'targets')).toMatchObject([{ from: '2023-11-01', value: 39, length: 3 }]);
});

test('the same file again still offers to extend the target', async () => {
  const phone = await preview();
  await confirmImport();

  await tap('Import data');
  await chooseFile(phone, CHRISTMAS);
  await tapAndFinish('Extend your target back', 'Extend target');

  expect(rowsOf(phone, 'targets')).toMatchObject([{ from: '2023-11-01' }]);
});

test('the holiday list is extended, and leave goes round its days', async () => {
  const phone = await preview();

  await tapAndFinish('Import 2 days');

  expect(storedDays(phone).filter((day) => day.startsWith('2023-12'))).toEqual([
    '2023-12-22 leave',
    '2023-12-25 holiday',
    '2023-12-26 holiday',
    '2023-12-27 leave',
  ]);
});

test('with that turned off, those are days of leave too', async () => {
  await preview();

  await tap('Extend your holiday list back');

  expect(control('Import 4 days')).toBeOnTheScreen();
});

test('one Undo takes back the days and both extensions', async () => {
  const phone = await preview();
  const before = [storedDays(phone), rowsOf(phone, 'targets')];
  await tap('Extend your target back');
  await confirmImport();

  await tap('Undo');

  expect([storedDays(phone), rowsOf(phone, 'targets')]).toEqual(before);
});

test('a file that both cover gets neither offer', async () => {
  await preview('2026-03-16,Office');

  expect(controls(/^Extend/)).toHaveLength(0);
});

describe('from onboarding', () => {
  async function importFirst() {
    const phone = await install();
    await tap('Import a spreadsheet or backup');
    await chooseFile(phone, CHRISTMAS);
    await confirmImport();
    return phone;
  }

  test('a spreadsheet leads back to the choice of a target', async () => {
    const phone = await importFirst();

    await tap('60% a month', 'Get started');

    expect(control('Settings')).toBeOnTheScreen();
    expect(rowsOf(phone, 'targets')).toMatchObject([{ from: '2026-09-01', value: 60 }]);
  });

  test('that target can cover the imported days', async () => {
    const phone = await importFirst();

    await tap('60% a month', 'Apply it to your imported days', 'Get started');

    expect(rowsOf(phone, 'targets')).toMatchObject([{ from: '2023-12-01', value: 60 }]);
  });
});

import { storedDays } from '../../dev/inspectDays';
import { regularSheet } from '../../dev/sample/files';
import { awayUntil, openApp } from '../helpers/app';
import { chooseFile, confirmImport, tapAndFinish } from '../helpers/backup';
import { calendarOf, lines } from '../helpers/dayFiles';
import { breakStatements, mendStatements, rowsOf } from '../helpers/phone';
import { entryOn, planOn } from '../helpers/records';
import { control, controls, labelled, tap, text, type } from '../helpers/user';

// Today is Wednesday 16 September 2026.
const WEEK = lines(
  'Date,Status',
  '2026-09-15,WFH',
  '2026-09-16,Office',
  '2026-09-17,Office',
  '2026-09-19,Office',
);
const HOLIDAY = { holidays: [{ date: '2026-08-31', name: 'Summer bank holiday' }] };

async function preview(file, stored = {}) {
  const phone = await openApp(stored);
  await tap('Settings', 'Import data');
  await chooseFile(phone, file);
  return phone;
}

test('a clean year takes 4 taps from Today', async () => {
  const phone = await openApp();
  phone.files.toPick = regularSheet({ first: '2025-01-01', last: '2025-12-31' });

  await tapAndFinish('Settings', 'Import data', 'Choose a file');
  await tapAndFinish('Import 261 days');

  expect(text('261 days imported')).toBeOnTheScreen();
  expect(rowsOf(phone, 'entries')).toHaveLength(261);
});

test('the preview gives the dates, the counts and each skipped row, and stores nothing', async () => {
  const phone = await preview(WEEK);

  expect(text('15 Sep 2026 to 17 Sep 2026')).toBeOnTheScreen();
  expect(labelled('Office: 2')).toBeOnTheScreen();
  expect(labelled('Line 5 · 19 Sep 2026: Weekend')).toBeOnTheScreen();
  expect(storedDays(phone)).toEqual([]);
});

test('days up to today become imported entries, and later ones plans', async () => {
  const phone = await preview(WEEK);

  await confirmImport();

  expect(rowsOf(phone, 'entries')).toMatchObject([
    { date: '2026-09-15', status: 'wfh', source: 'import' },
    { date: '2026-09-16', status: 'office', source: 'import' },
  ]);
  expect(rowsOf(phone, 'plans')).toMatchObject([{ date: '2026-09-17', plannedStatus: 'office' }]);
});

test('a preview left open overnight goes by the new day', async () => {
  const phone = await preview(WEEK);

  await awayUntil(phone, '2026-09-17T08:00Z');
  await confirmImport();

  expect(rowsOf(phone, 'plans')).toEqual([]);
  expect(rowsOf(phone, 'entries')).toHaveLength(3);
});

test('Undo takes the whole import back, and leaves nothing to hold up a later merge', async () => {
  const phone = await preview(WEEK);
  await confirmImport();

  await tap('Undo');

  expect(storedDays(phone)).toEqual([]);
  expect(rowsOf(phone, 'deletions')).toEqual([]);
});

test('the same file again has nothing to import', async () => {
  const phone = await preview(WEEK);
  await confirmImport();

  await tap('Import data');
  await chooseFile(phone, WEEK);

  expect(text('Nothing to import')).toBeOnTheScreen();
});

test('a write that fails halfway stores nothing', async () => {
  const phone = await preview(WEEK);
  breakStatements(phone, /into "plans"/);

  await confirmImport();

  mendStatements(phone);
  expect(text('Couldn’t import. Nothing was changed.')).toBeOnTheScreen();
  expect(storedDays(phone)).toEqual([]);
});

describe('days that the phone has otherwise', () => {
  const STORED = {
    entries: [{ ...entryOn('2026-09-15', 'office'), note: 'Demo' }],
    plans: [planOn('2026-09-17', 'leave')],
  };

  test('they are kept', async () => {
    const phone = await preview(WEEK, STORED);

    await confirmImport();

    expect(storedDays(phone)).toEqual([
      '2026-09-15 office',
      '2026-09-16 office',
      '2026-09-17 leave',
    ]);
  });

  test('they can be replaced, and keep their notes', async () => {
    const phone = await preview(WEEK, STORED);

    await tap('Replace days that differ');
    await confirmImport();

    expect(storedDays(phone)).toEqual(['2026-09-15 wfh', '2026-09-16 office', '2026-09-17 office']);
    expect(rowsOf(phone, 'entries')[0].note).toBe('Demo');
  });
});

test('a run of leave skips the weekend and a holiday', async () => {
  const phone = await preview('From,To,Type\n2026-08-28,2026-09-01,Vacation', HOLIDAY);

  await confirmImport();

  expect(storedDays(phone)).toEqual(['2026-08-28 leave', '2026-08-31 holiday', '2026-09-01 leave']);
});

test('a row of its own logs a holiday that was worked', async () => {
  const phone = await preview('2026-08-31,Office', HOLIDAY);

  await confirmImport();

  expect(rowsOf(phone, 'entries')).toMatchObject([{ date: '2026-08-31', status: 'office' }]);
});

test('an exported plan whose day has passed is not logged', async () => {
  await preview('Date,Status\n2026-09-15,Planned office');

  expect(text('Only a plan, and its day has come')).toBeOnTheScreen();
});

test('the preview says when a note is too long to keep whole', async () => {
  await preview(`Date,Status,Note\n2026-09-15,Office,${'a'.repeat(501)}`);

  expect(text('1 note will be cut to 500 characters.')).toBeOnTheScreen();
});

test('a long list of skipped rows is shown a part at a time', async () => {
  await preview(lines(WEEK, ...Array(5000).fill('soon,Office')));
  expect(labelled(/^Line 16 /)).toBeNull();

  await tap('Show more skipped rows');

  expect(labelled('Line 16 · “soon”: Not a date')).toBeOnTheScreen();
});

describe('questions', () => {
  const UNCLEAR = 'Date,Status\n03/08/2026,Office\n04/08/2026,Holiday';

  test('nothing can be imported while one is open', async () => {
    await preview(UNCLEAR);

    await tap('3 August 2026');

    expect(control('Answer to see the preview')).toBeDisabled();
  });

  test('the answers decide what is stored', async () => {
    const phone = await preview(UNCLEAR);

    await tap('3 August 2026', 'Leave');
    await confirmImport();

    expect(storedDays(phone)).toEqual(['2026-08-03 office', '2026-08-04 leave']);
  });

  test('a team’s sheet gives only the chosen person’s days', async () => {
    const phone = await preview(
      lines('Employee,Date,Status', 'Sam,2026-09-14,Office', 'Alex,2026-09-15,WFH'),
    );

    await tap('Alex');
    await confirmImport();

    expect(storedDays(phone)).toEqual(['2026-09-15 wfh']);
  });

  test('many unknown words are skipped with one tap', async () => {
    await preview(lines(WEEK, '2026-09-01,Course', '2026-09-02,Trip', '2026-09-03,Off'));

    await tap('Skip the 3 unanswered words');

    expect(controls('Import 3 days')).toHaveLength(1);
  });
});

test('a calendar’s ticked events become named holidays', async () => {
  const phone = await preview(
    calendarOf('SUMMARY:Shutdown DTSTART:20261005', 'SUMMARY:Quiz DTSTART:20261006'),
  );

  await tap('Public holidays', 'Quiz');
  await confirmImport();

  expect(rowsOf(phone, 'holidays')).toMatchObject([{ date: '2026-10-05', name: 'Shutdown' }]);
});

test('a workbook is refused with the way out', async () => {
  await preview(Buffer.from('PK\x03\x04'));

  expect(text(/Excel workbook.* Save it as CSV UTF-8, or paste the rows/)).toBeOnTheScreen();
});

describe('pasted rows', () => {
  async function paste(rows) {
    const phone = await openApp();
    await tap('Settings', 'Import data', 'Paste rows');
    await type('Rows', rows);
    await tap('Preview');
    return phone;
  }

  test('they are imported as a file is', async () => {
    const phone = await paste('14/09/2026\tOffice\n15/09/2026\tHome');

    await confirmImport();

    expect(storedDays(phone)).toEqual(['2026-09-14 office', '2026-09-15 wfh']);
    expect(control('Import data')).toBeOnTheScreen();
  });

  test('a refusal shows at the field, which keeps its text', async () => {
    await paste('Office\nHome');

    expect(text(/^Text not recognized: it has no column of dates/)).toBeOnTheScreen();
    expect(labelled('Rows')).toHaveProp('value', 'Office\nHome');
  });

  test('leaving asks before it drops them', async () => {
    await paste('14/09/2026\tOffice');

    await tap('Back', 'Back');

    expect(control('Discard')).toBeOnTheScreen();
  });
});

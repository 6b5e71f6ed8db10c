import { spawnSync } from 'node:child_process';

const BACKUP = 'test/fixtures/version-1.json';
const DATES = 'test/fixtures/dates.csv';

function inspect(...words: string[]) {
  const command = ['--import', 'tsx', 'dev/inspect.ts', ...words, '--today', '2026-09-16'];
  return spawnSync(process.execPath, command, { encoding: 'utf8' });
}

test('figures prints the period’s figures', () => {
  expect(JSON.parse(inspect('figures', BACKUP, '2026-09').stdout)).toEqual({
    workingDays: 22,
    office: 6,
    wfh: 3,
    leave: 2,
    plannedOffice: 2,
    daysLeft: 10,
    officePct: 30,
    soFarPct: 60,
    homeDays: 3,
    homeHours: 0,
    required: 10,
    met: false,
    nextPayday: '2026-09-25',
  });
});

test('figures takes two dates', () => {
  expect(JSON.parse(inspect('figures', BACKUP, '2026-07-01..2027-06-30').stdout)).toMatchObject({
    office: 6,
    soFarPct: 60,
    homeDays: 3,
  });
});

test('two dates in the wrong order are refused', () => {
  expect(inspect('figures', BACKUP, '2027-06-30..2026-07-01')).toMatchObject({
    status: 1,
    stdout: '',
  });
});

test('figures prints null where there is no value', () => {
  expect(JSON.parse(inspect('figures', BACKUP, '2024').stdout)).toMatchObject({
    required: null,
    met: null,
  });
});

test('report prints the HTML', () => {
  expect(inspect('report', BACKUP, '2026-Q3').stdout).toContain(
    '<title>Attendance report, Q3 2026',
  );
});

test.each([
  ['report', '<title>Attendance report, 7 to 11 Sep 2026'],
  ['csv', 'Note\r\n2026-09-07,Monday'],
])('%s takes two dates', (command, output) => {
  expect(inspect(command, BACKUP, '2026-09-07..2026-09-11').stdout).toContain(output);
});

test('export prints the backup again', () => {
  expect(JSON.parse(inspect('export', BACKUP).stdout).entries).toHaveLength(11);
});

test('a refused file gives the app’s message on standard error, and exit code 1', () => {
  expect(inspect('export', 'package.json')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'File not recognized: it is another app’s file.\n',
  });
});

test('csv prints a row for each listed day', () => {
  expect(inspect('csv', BACKUP, '2026-09').stdout).toContain('\r\n2026-09-01,Tuesday,Office,');
});

test('ics prints an event for each coming office day', () => {
  expect(inspect('ics', BACKUP, '2026-09').stdout.match(/BEGIN:VEVENT/g)).toHaveLength(2);
});

test('days prints what a table stores, with the options as its answers', () => {
  expect(inspect('days', DATES, '--order', 'mdy', '--as', 'office').stdout).toBe(
    '2026-03-04 office\n2026-10-05 office\n',
  );
});

test('a question left unanswered goes to standard error, with exit code 1', () => {
  expect(inspect('days', DATES)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'Which date is “03/04/2026”? 3 April 2026 (dmy), 4 March 2026 (mdy)\n',
  });
});

test('standing prints today’s period', () => {
  expect(JSON.parse(inspect('standing', BACKUP).stdout)).toEqual({
    first: '2026-09-01',
    last: '2026-09-30',
    required: 10,
    done: 6,
    planned: 2,
    met: false,
    firstShortfall: null,
    backBy: null,
  });
});

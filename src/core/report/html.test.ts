import { SAMPLE } from '../../../dev/sample';
import { targetFrom, WEEKLY } from '../../../dev/sample/targets';
import { entryOn, planOn, weekdaysOf } from '../../../test/helpers/records';
import { dates, htmlOf, reportOf, wordsOf } from '../../../test/helpers/report';

test.each([
  'Self-recorded with Lanyard Generated 16 September 2026, 09:41',
  'Office, so far 60.0% Share of the days worked or not logged: 6 ÷ (9 + 1) × 100',
  'Office, whole month 30.0% Share of the working days not on leave: 6 ÷ (22 − 2) × 100',
  'Working days 22 Office 6 Work from home 3 Leave 2 Not logged 1 Still to come 10',
  '7 to 13 Sep 2 office, 1 WFH, 2 leave 7 Sep 2026 Monday',
])('September’s report says “%s”', async (words) => {
  expect(await reportOf(SAMPLE)).toContain(words);
});

test.each([
  'Office 2.5 Work from home 2.5',
  'Split days 1, with each half as 0.5',
  'Office days include 1 at another site, 1 of travel',
  'Home days 3, with a half as a whole day',
  'Home hours 11.4, kept on 2 of the home days',
  '½ Office, ½ WFH Manual 3.8',
])('days with details give “%s”', async (words) => {
  const entries = [
    entryOn('2026-09-01', 'office', { kind: 'otherSite' }),
    entryOn('2026-09-02', 'office', { kind: 'travel' }),
    entryOn('2026-09-03', 'office', { otherHalf: 'wfh', homeHours: 3.8 }),
    entryOn('2026-09-04', 'wfh', { homeHours: 7.6 }),
    entryOn('2026-09-07', 'wfh'),
  ];

  expect(await reportOf({ entries })).toContain(words);
});

test('someone with no such details sees none of them', async () => {
  expect(await reportOf(SAMPLE)).not.toMatch(/Split days|include|Home days|hours/i);
});

test('the days to come get one line, after today’s row', async () => {
  expect(await reportOf(SAMPLE, '2026')).toContain(
    '16 Sep 2026 Wednesday Office Manual Still to come, 17 Sep to 31 Dec 2026: ' +
      '74 working days (2 planned in the office), 1 day of booked leave and 1 holiday.',
  );
});

test('an entry that a flight west has put in the future keeps its row', async () => {
  expect(await reportOf({ entries: [entryOn('2026-09-17', 'office')] })).toContain(
    '17 Sep 2026 Thursday Office',
  );
});

test('the weeks start on the day that the target’s do', async () => {
  const targets = [targetFrom('2026-09-02', 'days', 3, WEEKLY)];

  expect(await reportOf({ ...SAMPLE, targets })).toContain('2 to 8 Sep 2 office, 3 WFH');
});

test.each(['2026-Q1', '2027-Q1'])('an empty %s gives zeros and “No entries”', async (period) => {
  const report = await reportOf({}, period);

  expect(report).toMatch(/office 0 .* Leave 0/i);
  expect(report).toContain('No entries');
});

describe('a period that starts before the first entry', () => {
  const entries = [entryOn('2026-08-27', 'office'), entryOn('2026-08-28', 'wfh')];

  test('leads with the share since then', async () => {
    expect(await reportOf({ entries }, '2026-08')).toContain(
      'Office attendance: 33.3% since 27 Aug.',
    );
  });

  test('gives that day’s year if it is longer than a year', async () => {
    expect(await reportOf({ entries }, dates('2025-01-01', '2026-08-31'))).toContain(
      'Office attendance: 33.3% since 27 Aug 2026.',
    );
  });

  test('says when the records begin', async () => {
    expect(await reportOf({ entries }, '2026-08')).toContain(
      'Records begin on 27 August 2026. “Not logged” includes 18 working days before that.',
    );
  });

  test('lists no unlogged day before then', async () => {
    expect(await reportOf({ entries }, '2026-08')).not.toContain('26 Aug 2026');
  });

  test('still lists booked leave', async () => {
    const plans = [planOn('2026-08-04', 'leave')];

    expect(await reportOf({ entries, plans }, '2026-08')).toContain(
      '4 Aug 2026 Tuesday Leave Booked',
    );
  });

  test('still names a holiday', async () => {
    const holidays = [{ date: '2026-08-03', name: 'Civic Holiday' }];

    expect(await reportOf({ entries, holidays }, '2026-08')).toContain('Holiday · Civic Holiday');
  });
});

test('each table of days has the period, the name and its own headings', async () => {
  const report = await reportOf({ ...SAMPLE, settings: { reportName: 'A. User' } }, '2026-Q2');

  expect(report.match(/Day by day, \d of 3 Q2 2026 · A. User Week and subtotal/g)).toHaveLength(3);
});

test('long notes cut a month into more tables', async () => {
  const noteDates = weekdaysOf('2026-08');
  const entries = noteDates.map((date) => entryOn(date, 'wfh', { note: 'x'.repeat(300) }));

  expect(await reportOf({ entries }, '2026-08', { noteDates })).toContain('Day by day, 5 of 5');
});

const TYPED = '<img src="x"> R&D &amp; more';
const DAY = '2026-09-03';

test.each([
  ['a note', { entries: [entryOn(DAY, 'office', { note: TYPED })] }],
  [
    'the office’s name',
    { entries: [entryOn(DAY, 'office', { source: 'auto', officeName: TYPED })] },
  ],
  ['a holiday’s name', { holidays: [{ date: DAY, name: TYPED }] }],
  ['the user’s name', { settings: { reportName: TYPED } }],
])('%s stays text', async (_what, stored) => {
  const html = await htmlOf(stored, '2026-09', { noteDates: [DAY] });

  expect(html).not.toContain('<img');
  expect(wordsOf(html)).toContain(TYPED);
});

test('a report loads nothing from the network', async () => {
  expect(await htmlOf(SAMPLE, '2026')).not.toMatch(/https?:|url\(|@import|<script|<link/);
});

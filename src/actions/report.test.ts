import { buildReportHtml } from './report';
import { SAMPLE } from '../../dev/sample';
import { targetFrom } from '../../dev/sample/targets';
import { phoneWith } from '../../test/helpers/phone';
import { entryOn, planOn, weekdaysOf } from '../../test/helpers/records';
import { wordsOf } from '../../test/helpers/report';
import { periodAround } from '../core/time/periods';

async function htmlOf(stored, month = '2026-09', type = 'month') {
  return buildReportHtml(await phoneWith(stored), periodAround(month, type), true);
}

const reportOf = async (...choice) => wordsOf(await htmlOf(...choice));

test.each([
  'Generated 16 September 2026, 09:41',
  'Working days 22 Office 6 Work from home 3 Leave 2 Not logged 1 Still to come 10',
  '30.0% Office days divided by working days not on leave: 6 ÷ (22 − 2) × 100',
  'In progress 6 of 10 required office days (50% of 20, rounded up).',
  '17 Sep 2026 Thursday Planned office (not counted)',
])('September’s report says “%s”', async (words) => {
  expect(await reportOf(SAMPLE)).toContain(words);
});

test('a quarter gives each month’s own result', async () => {
  const stored = {
    entries: [entryOn('2026-02-02', 'office')],
    targets: [targetFrom('2026-02-01', 'days', 1)],
  };

  expect(await reportOf(stored, '2026-01', 'quarter')).toContain(
    [
      'January 22 0 0 0 22 – – – No target',
      'February 20 1 0 0 19 5.0% 1 day 1 Met',
      'March 22 0 0 0 22 0.0% 1 day 1 Not met',
      'Total 64 1 0 0 63 1.6% 2 Not met',
    ].join(' '),
  );
});

test('an empty period gives zeros and “No entries”', async () => {
  expect(await reportOf({}, '2026-01', 'quarter')).toMatch(
    /Office 0 Work from home 0 Leave 0 .* No entries/,
  );
});

test('a report that starts before the first entry says when the records begin', async () => {
  const report = await reportOf({ entries: [entryOn('2026-09-03', 'office')] });

  expect(report).toContain(
    'Records begin on 3 September 2026. “Not logged” includes 2 working days before that.',
  );
  expect(report).not.toContain(' 2 Sep 2026');
});

test('booked leave that has passed is listed as Leave', async () => {
  const stored = {
    entries: [entryOn('2026-09-03', 'office')],
    plans: [planOn('2026-09-01', 'leave')],
  };

  expect(await reportOf(stored)).toContain('1 Sep 2026 Tuesday Leave Booked');
});

test('a report says when leave left too few days for a days target', async () => {
  const entries = weekdaysOf('2026-08')
    .slice(6)
    .map((date) => entryOn(date, 'leave'));
  const targets = [targetFrom('2026-08-01', 'days', 8)];

  expect(await reportOf({ entries, targets }, '2026-08')).toContain(
    'Only 6 working days outside leave in August.',
  );
});

test('a note stays text', async () => {
  const note = '<img src="x"> R&D &amp; more';
  const html = await htmlOf({ entries: [entryOn('2026-09-03', 'office', { note })] });

  expect(html).not.toContain('<img');
  expect(wordsOf(html)).toContain(note);
});

test('a report loads nothing from the network', async () => {
  expect(await htmlOf(SAMPLE, '2026-01', 'year')).not.toMatch(
    /https?:|url\(|@import|<script|<link/,
  );
});

test('a month still to come has no percentage', async () => {
  expect(await reportOf(SAMPLE, '2026-01', 'year')).toContain('November 21 0 0 0 0 – 50%');
});

test('a holiday before the first entry is still named', async () => {
  const stored = {
    entries: [entryOn('2026-09-10', 'wfh')],
    holidays: [{ date: '2026-09-07', name: 'Labour Day' }],
  };

  expect(await reportOf(stored)).toContain('Holiday · Labour Day');
});

test('long notes cut a month into tables that each have their headings', async () => {
  const entries = weekdaysOf('2026-08').map((date) =>
    entryOn(date, 'wfh', { note: 'x'.repeat(300) }),
  );

  expect((await reportOf({ entries }, '2026-08')).match(/Date Weekday Status/g)).toHaveLength(7);
});

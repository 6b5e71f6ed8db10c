import { SAMPLE } from '../../dev/sample';
import { targetFrom } from '../../dev/sample/targets';
import { awayUntil, openApp } from '../helpers/app';
import { entriesOn, entryOn, weekdaysOf } from '../helpers/records';
import { control, labelled, tap, text } from '../helpers/user';

const SINCE_AUGUST = {
  entries: [
    ...entriesOn('2026-08', [4, 11], 'office'),
    ...entriesOn('2026-08', [5, 12], 'wfh'),
    ...entriesOn('2026-09', [1, 8, 15], 'office'),
    ...entriesOn('2026-09', [2], 'wfh'),
  ],
  targets: [targetFrom('2026-08-01', 'days', 4), targetFrom('2026-09-01', 'percent', 50)],
};

async function openInsights(stored) {
  await openApp(stored);
  await tap('Insights');
}

test('with no entries, it points to Today', async () => {
  await openInsights({});

  expect(text('No entries yet – log your first day on Today.')).toBeOnTheScreen();
});

test('the tiles give the share of the month, the share of days worked and the target', async () => {
  await openInsights(SAMPLE);

  for (const tile of ['30.0% of the month', '66.7% of days worked', '6 of 10 In progress']) {
    expect(labelled(tile)).toBeOnTheScreen();
  }
});

test('the bars start at the first entry, each against its own month’s target', async () => {
  await openInsights(SINCE_AUGUST);

  expect(
    labelled('Office days per month: August 2 of 4 office days, September 3 of 11 office days'),
  ).toBeOnTheScreen();
});

test('the trend marks the running period', async () => {
  await openInsights(SINCE_AUGUST);

  expect(
    labelled('Office percentage: August 2026 9.5%, September 2026 13.6% so far'),
  ).toBeOnTheScreen();
});

test('the trend doesn’t count months before the first entry as zeros', async () => {
  await openInsights(SINCE_AUGUST);

  await tap('Quarter');

  expect(labelled('Office percentage: Q3 2026 11.6% so far')).toBeOnTheScreen();
  expect(text('Here, Q3 2026 counts from August, when your records begin.')).toBeOnTheScreen();
});

test('work patterns name the usual office days', async () => {
  await openInsights(SINCE_AUGUST);

  expect(text('Usually in the office on Tuesdays.')).toBeOnTheScreen();
});

test('work patterns compare with the period before', async () => {
  await openInsights(SINCE_AUGUST);

  expect(
    text('75.0% of days worked were in the office, up from 50.0% in August 2026.'),
  ).toBeOnTheScreen();
});

test('a period before the first entry says so', async () => {
  await openInsights(SINCE_AUGUST);

  await tap('Year', 'Previous year');

  expect(text('Your records begin after this period.')).toBeOnTheScreen();
});

test('the arrows stop at the running period', async () => {
  await openInsights(SINCE_AUGUST);

  expect(control('Next month')).toBeDisabled();
});

test('a day logged meanwhile shows on return', async () => {
  await openInsights(SINCE_AUGUST);

  await tap('Today', 'Office', 'Insights');

  expect(labelled('4 of 11 In progress')).toBeOnTheScreen();
});

test('left on the running month, it follows into the next', async () => {
  const phone = await openApp(SINCE_AUGUST);
  await tap('Insights', 'Quarter', 'Month');

  await awayUntil(phone, '2026-10-05T09:00+01:00');
  await tap('Insights');

  expect(text('October 2026')).toBeOnTheScreen();
});

test('a month wholly on leave has no percentage in the trend', async () => {
  await openInsights({ entries: weekdaysOf('2026-08').map((date) => entryOn(date, 'leave')) });

  expect(
    labelled('Office percentage: August 2026 –, September 2026 0.0% so far'),
  ).toBeOnTheScreen();
});

import { SAMPLE } from '../../dev/sample';
import { BEST_8_OF_12, QUARTERLY, targetFrom, WEEKLY } from '../../dev/sample/targets';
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

test('the tiles give the share so far, the share of the whole month and the target', async () => {
  await openInsights(SAMPLE);

  for (const tile of ['60.0% so far', '30.0% whole month', '6 of 10 In progress']) {
    expect(labelled(tile)).toBeOnTheScreen();
  }
});

test('the bars start at the first entry, each against its own month’s target', async () => {
  await openInsights(SINCE_AUGUST);

  expect(
    labelled('Office days per month: August 2 of 4 office days, September 3 of 11 office days'),
  ).toBeOnTheScreen();
});

test('the trend counts neither days to come nor days before the first entry', async () => {
  await openInsights(SINCE_AUGUST);

  expect(
    labelled('Office percentage: August 2026 10.0% since 4 Aug, September 2026 27.3% so far'),
  ).toBeOnTheScreen();
});

test('the tile and the trend give the same percentage for a quarter that began before the records', async () => {
  await openInsights(SINCE_AUGUST);

  await tap('Quarter');

  expect(labelled('Office percentage: Q3 2026 16.1% since 4 Aug')).toBeOnTheScreen();
  expect(labelled('16.1% since 4 Aug')).toBeOnTheScreen();
});

test('work patterns name the usual office days', async () => {
  await openInsights(SINCE_AUGUST);

  expect(text('Usually in the office on Tuesdays.')).toBeOnTheScreen();
});

test('work patterns compare with the period before', async () => {
  await openInsights(SINCE_AUGUST);

  expect(
    text('In the office on 27.3% of days so far, up from 10.0% in August 2026.'),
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

test('someone who logs only office days sees no 100%', async () => {
  await openInsights({ entries: entriesOn('2026-08', [3, 4, 5], 'office') });

  await tap('Previous month');

  expect(labelled('14.3% of the month')).toBeOnTheScreen();
  expect(text(/100/)).toBeNull();
});

test('a quarter says which of its months are judged', async () => {
  await openInsights(SINCE_AUGUST);

  await tap('Quarter');

  expect(text('The target covers only August and September.')).toBeOnTheScreen();
});

test('the legend gives the target line’s numbers', async () => {
  await openInsights(SINCE_AUGUST);

  expect(text('Target 4 to 11')).toBeOnTheScreen();
});

test('the legend explains the planned cap', async () => {
  await openInsights(SAMPLE);

  expect(text('Planned')).toBeOnTheScreen();
});

describe('under 3 days a week', () => {
  const WEEKS = {
    entries: entriesOn('2026-09', [1, 2, 3, 8, 9, 15], 'office'),
    targets: [targetFrom('2026-08-31', 'days', 3, WEEKLY)],
  };

  test('the tile counts the weeks that were met', async () => {
    await openInsights(WEEKS);

    expect(labelled('1 of 2 weeks met')).toBeOnTheScreen();
  });

  test('each week has its verdict', async () => {
    await openInsights(WEEKS);

    expect(labelled('31 Aug to 6 Sep 2026: 3 of 3, Met')).toBeOnTheScreen();
    expect(labelled('7 to 13 Sep 2026: 2 of 3, Not met')).toBeOnTheScreen();
    expect(labelled('14 to 20 Sep 2026: 1 of 3, In progress')).toBeOnTheScreen();
  });

  test('over the best 2 of 3, the bars mark the week that doesn’t count', async () => {
    const targets = [targetFrom('2026-09-14', 'days', 3, { ...BEST_8_OF_12, length: 3, best: 2 })];

    await openInsights({ ...WEEKS, targets });

    expect(
      labelled(
        'Office days per week: 31 Aug to 6 Sep 3 of 3; 7 to 13 Sep 2 of 3; 14 to 20 Sep 1 of 3, not counted',
      ),
    ).toBeOnTheScreen();
  });
});

test('a month in the middle of a target’s quarter shows that quarter', async () => {
  await openInsights({
    ...SINCE_AUGUST,
    targets: [targetFrom('2026-07-01', 'days', 39, QUARTERLY)],
  });

  await tap('Previous month');

  expect(labelled('Jul to Sep 2026: 5 of 39, In progress')).toBeOnTheScreen();
});

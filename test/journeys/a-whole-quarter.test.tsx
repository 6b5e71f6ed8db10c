import { screen } from '@testing-library/react-native';

import { regularSheet } from '../../dev/sample/files';
import { weekdayOf } from '../../src/core/time/days';
import { awayUntil, install } from '../helpers/app';
import { chooseFile, tapAndFinish } from '../helpers/backup';
import { weekdaysOf } from '../helpers/records';
import { sharedReport } from '../helpers/report';
import { control, holdAndDrag, labelled, tap, text } from '../helpers/user';

// Five people, each from a fresh install to the end of a quarter.

const OTHER_TARGET = ['Other', 'Get started', /^Counted over/];
const MIDWEEK = ['Tuesday', 'Wednesday', 'Thursday'];

/** Opens the app on each of the days, and says that the days since went as usual. */
async function catchUpOn(phone, days: string[]) {
  for (const day of days) {
    await awayUntil(phone, `${day}T14:00Z`);
    await tap(/^As usual/);
  }
}

/** Reads the running period on Today, the Calendar, Insights, the PDF and the spreadsheet. */
async function expectMetEverywhere(phone, { done, required }) {
  const progress = `${done} of ${required}`;

  await tap('Today');
  expect(control(new RegExp(`: ${progress} office days, .* Target met`))).toBeOnTheScreen();
  await tap('Calendar');
  expect(text(`${progress} office days`)).toBeOnTheScreen();
  expect(labelled(`Office: ${done}`)).toBeOnTheScreen();
  await tap('Insights');
  const [latest] = screen.getAllByLabelText(/ of \d+( Target met|, Met)$/);
  expect(latest).toHaveTextContent(progress, { exact: false });
  await tap('Today', /PDF/, 'Export');
  expect(sharedReport(phone)).toContain(
    `: met, with ${done} office days against ${required} required`,
  );
  await tap('Spreadsheet', 'Back');
  expect(phone.files.shared.at(-1).content.match(/day,Office,/g)).toHaveLength(done);
}

async function quarterReport(phone) {
  await tap('Insights', 'Quarter', 'Export PDF', 'Export');
  return sharedReport(phone);
}

test('60% a month, logged day by day', async () => {
  const phone = await install({ now: '2026-07-01T08:00+01:00' });
  await tap('60% a month', 'Get started', 'Settings', /^Public holidays/, /^Country’s list/);
  await tap(/^Region/, 'England', 'Save holidays', 'Back', 'Calendar', 'Next month');
  await holdAndDrag(/^Monday 10 August/, /^Friday 21 August/);
  await tap('Book leave', 'Today');

  for (const day of ['2026-07', '2026-08', '2026-09'].flatMap(weekdaysOf)) {
    await awayUntil(phone, `${day}T09:00+01:00`);
    if (text('Not logged yet')) await tap([2, 3, 4].includes(weekdayOf(day)) ? 'Office' : 'WFH');
  }

  await expectMetEverywhere(phone, { done: 14, required: 14 });
  expect(await quarterReport(phone)).toContain(
    [
      'Jul 2026 23 14 9 0 0 60.9% 60% 14 Met',
      'Aug 2026 20 6 4 10 0 60.0% 60% 6 Met',
      'Sep 2026 22 14 8 0 0 63.6% so far 60% 14 Met',
      'Total 65 34 21 10 0 61.8% so far – 34 Met',
    ].join(' '),
  );
});

test('60% over a rolling quarter, with Fridays off and “Plan it for me”', async () => {
  const phone = await install({ now: '2026-10-01T08:00+01:00' });
  await tap(...OTHER_TARGET, 'Rolling', 'Months', 'Percent', '60%', 'Save target', 'Office');
  await tap('Settings', /^Days off/, 'Friday', 'Save days off');
  await tap(/^Usual office days/, 'Tuesday', 'Wednesday', 'Back');

  // Two usual days are only half of four, so each month needs more.
  for (const day of ['2026-11-01', '2026-12-01', '2026-12-31']) {
    await tap('Calendar', 'Plan it for me');
    await catchUpOn(phone, [day]);
  }
  await tap('WFH');

  // Monday to Thursday comes to 17, 17 and 19 days. 60% of 17, 34 and 53 is 10.2, 20.4 and 31.8.
  await expectMetEverywhere(phone, { done: 32, required: 32 });
  expect(await quarterReport(phone)).toContain(
    [
      'October 2026 60% 17 11 0 11 Met',
      'Oct to Nov 2026 60% 34 21 0 21 Met',
      'Oct to Dec 2026 60% 53 32 0 32 Met',
    ].join(' '),
  );
});

test('3 days a week in New York, with a week of leave and a week cut short by a trip', async () => {
  const locale = { region: 'US', firstWeekday: 0, dayFirst: false };
  const phone = await install({ now: '2026-10-01T08:00-04:00', zone: 'America/New_York', locale });
  await tap('3 days a week', 'Get started', 'Fill in', ...MIDWEEK, 'Log 2 Office, 1 WFH');
  await tap('Calendar');
  await holdAndDrag(/^Monday, October 12/, /^Friday, October 16/);
  await tap('Book leave');
  await holdAndDrag(/^Monday, October 19/, /^Wednesday, October 21/);
  await tap('Plan WFH');
  expect(text(/These plans fall short in the week to Oct 24$/)).toBeOnTheScreen();

  await catchUpOn(phone, ['2026-11-01', '2026-12-01', '2026-12-31']);
  await tap('Office');

  // 27 September to 2 January is 14 weeks.
  await expectMetEverywhere(phone, { done: 3, required: 3 });
  expect(await quarterReport(phone)).toContain('3 days a week: 13 of 14 weeks met.');
});

test('39 days a quarter from February, moving in from a spreadsheet', async () => {
  const phone = await install({ now: '2027-01-04T08:00Z' });
  await tap(...OTHER_TARGET, 'Quarter', /^Starts in/, 'Feb, May, Aug, Nov', '39', 'Save target');
  await tap('Settings', 'Import data');
  await chooseFile(phone, regularSheet({ first: '2026-11-01', last: '2027-01-03' }));
  await tapAndFinish('Import 45 days');

  // 9 weeks of 3 leave 12 to do in 20 working days.
  await tap('Today');
  expect(text('You can stay home 8 more days')).toBeOnTheScreen();
  await tap('Calendar', 'Plan it for me');
  await catchUpOn(phone, ['2027-01-30']);

  await expectMetEverywhere(phone, { done: 39, required: 39 });
});

test('3 a week over the best 8 of 12, with a month away', async () => {
  const phone = await install({ now: '2026-10-12T08:00+01:00' });
  await tap(...OTHER_TARGET, 'Rolling', '3', 'Count only the best', 'Save target', 'WFH');
  await tap('Settings', /^Usual office days/, ...MIDWEEK, 'Back');
  await catchUpOn(phone, ['2026-11-09', '2026-12-07', '2027-01-04']);

  await tap('Calendar');
  await holdAndDrag(/^Monday 4 January/, /^Friday 29 January/);
  await tap('Plan WFH');
  expect(text(/Your target still holds$/)).toBeOnTheScreen();
  await catchUpOn(phone, ['2027-01-30']);

  // The 12 weeks now hold 8 of 3 days and 4 of none, so next week needs its last 3 days.
  expect(text('Be back by Wed 3 Feb at the latest')).toBeOnTheScreen();
  await expectMetEverywhere(phone, { done: 24, required: 24 });
});

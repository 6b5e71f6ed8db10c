import { BEST_8_OF_12, targetFrom, WEEKLY } from '../../dev/sample/targets';
import { awayUntil, openApp } from '../helpers/app';
import { sharedReport } from '../helpers/report';
import { threeAWeek } from '../helpers/targets';
import { control, labelled, tap, text } from '../helpers/user';

// Today is Wednesday 16 September 2026.
const openUnder = (target) =>
  openApp({ entries: threeAWeek('2026-06-01', '2026-09-15'), targets: [target] });

describe('from 12 days a month to 3 a week, in mid-month', () => {
  const MONTHLY_12 = targetFrom('2026-06-01', 'days', 12);
  const TO_WEEKLY = [/^September: /, /^Counted over/, 'Week', '3'];

  test('Insights and the PDF give the days before it, and require none', async () => {
    const phone = await openUnder(MONTHLY_12);

    await tap(...TO_WEEKLY, 'Save target', 'Insights');
    expect(labelled('1 to 6 Sep 2026: 3, Cut short')).toBeOnTheScreen();

    await tap('Export PDF', 'Export');
    expect(sharedReport(phone)).toContain('1 to 6 Sep 2026 12 days 4 3 0 0 3 – Cut short');
  });

  test('Today requires none either, while it waits for next week', async () => {
    await openUnder(MONTHLY_12);

    await tap(...TO_WEEKLY, 'Next week', 'Next week', 'Save target');

    expect(control(/^September: 7 office days, .* Not judged/)).toBeOnTheScreen();
  });

  test('Undo brings the whole month back', async () => {
    await openUnder(MONTHLY_12);

    await tap(...TO_WEEKLY, 'Save target', 'Undo');

    expect(control(/^September: 7 of 12 office days/)).toBeOnTheScreen();
  });
});

test('a monthly target after a weekly one says when it starts', async () => {
  await openUnder(targetFrom('2026-06-01', 'days', 3, WEEKLY));

  await tap(/^This week: /, /^Counted over/, 'Month', '12', 'Save target');

  expect(text('Target saved. It starts on 1 Oct 2026')).toBeOnTheScreen();
});

test('a rolling target that is lowered for one week resumes the week after', async () => {
  const phone = await openUnder(targetFrom('2026-06-01', 'days', 3, BEST_8_OF_12));

  await tap(/^Best 8 of 12: /, '2', /^Use for later weeks/, 'Save target');
  expect(control(/^Best 8 of 12: 24 of 16 /)).toBeOnTheScreen();

  await awayUntil(phone, '2026-09-21T09:00+01:00');
  expect(control(/^Best 8 of 12: 24 of 24 /)).toBeOnTheScreen();
});

test('removing a weekly target keeps the verdicts of the weeks before', async () => {
  await openUnder(targetFrom('2026-06-01', 'days', 3, WEEKLY));

  await tap(/^This week: /, 'Remove target', 'Insights');

  expect(labelled('2 of 2 weeks met')).toBeOnTheScreen();
});

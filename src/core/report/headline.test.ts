import { SAMPLE } from '../../../dev/sample';
import {
  BEST_8_OF_12,
  noTargetFrom,
  QUARTERLY,
  targetFrom,
  WEEKLY,
} from '../../../dev/sample/targets';
import { entryOn, planOn, weekdaysOf } from '../../../test/helpers/records';
import { dates, reportOf } from '../../../test/helpers/report';
import { threeAWeek } from '../../../test/helpers/targets';

const entries = threeAWeek('2026-03-02', '2026-09-15');
const THREE_A_WEEK = targetFrom('2026-03-02', 'days', 3, WEEKLY);
const BEST_8 = targetFrom('2026-03-02', 'days', 3, BEST_8_OF_12);
const LAST_12_WEEKS = { type: 'target', first: '2026-06-29', last: '2026-09-20' };
const twelveAMonth = (from) => targetFrom(from, 'days', 12);
const under = (targets, period) => reportOf({ entries, targets }, period);

test('a running month leads with the rule, the result and the share so far', async () => {
  expect(await reportOf(SAMPLE)).toContain(
    '09:41 50% a month: in progress, with 6 office days against 10 required. Office attendance: 60.0% so far.',
  );
});

test('a percent target shows how its days come about', async () => {
  expect(await reportOf(SAMPLE)).toContain('50% of 20 working days not on leave, rounded up.');
});

test('weeks are counted, and the running one is not held against the user', async () => {
  expect(await under([THREE_A_WEEK], '2026-Q3')).toContain(
    '3 days a week: 11 of 11 weeks met, and this week is in progress.',
  );
});

test('a week that has not begun has no row', async () => {
  expect(await under([THREE_A_WEEK], '2026-Q3')).not.toContain('21 to 27 Sep');
});

test('a month that has not begun is not “In progress”', async () => {
  expect(await reportOf(SAMPLE, '2026')).toContain('Nov 2026 21 0 0 0 0 – 50% 11 Not begun');
});

test('leave that counts toward the target is not called office days', async () => {
  const stored = {
    entries: [entryOn('2026-09-14', 'leave'), entryOn('2026-09-15', 'office')],
    targets: [{ ...THREE_A_WEEK, timeOffCounts: true }],
  };

  expect(await reportOf(stored, dates('2026-09-14', '2026-09-20'))).toContain(
    'in progress, with 2 counted days against 3 required',
  );
});

test('a report says when leave left too few days for a days target', async () => {
  const leave = weekdaysOf('2026-08')
    .slice(6)
    .map((date) => entryOn(date, 'leave'));

  expect(
    await reportOf({ entries: leave, targets: [twelveAMonth('2026-08-01')] }, '2026-08'),
  ).toContain('Only 6 working days outside leave in August 2026.');
});

describe('a rolling target’s own period', () => {
  test('has one result', async () => {
    expect(await under([BEST_8], LAST_12_WEEKS)).toContain(
      'the best 8 of the last 12 weeks: met, with 24 counted days against 24 required.',
    );
  });

  test('shows which weeks were dropped', async () => {
    expect((await under([BEST_8], LAST_12_WEEKS)).match(/Not in the best 8/g)).toHaveLength(4);
  });

  test('does not say that its earlier weeks had no target', async () => {
    expect(await under([BEST_8], LAST_12_WEEKS)).not.toContain('No target');
  });
});

describe('when the target changes', () => {
  const targets = [twelveAMonth('2026-03-01'), targetFrom('2026-06-15', 'days', 3, WEEKLY)];

  test('both rules are named', async () => {
    expect(await under(targets, '2026-Q2')).toContain(
      '12 days a month, then 3 days a week: 4 of 4 periods met.',
    );
  });

  test('the period that was cut short has no verdict', async () => {
    expect(await under(targets, '2026-Q2')).toContain(
      '1 to 14 Jun 2026 12 days 10 6 0 – Cut short',
    );
  });

  test('a report of that period alone says why', async () => {
    expect(await under(targets, dates('2026-06-01', '2026-06-14'))).toContain(
      '12 days a month: not judged, because a change of target cut it short.',
    );
  });

  test('more than two rules are left to the table', async () => {
    const three = [10, 11, 20].map((days, index) =>
      targetFrom(`2026-0${4 + index}-01`, 'days', days),
    );

    expect(await under(three, '2026-Q2')).toContain(
      'Under a target that changed: 2 of 3 months met.',
    );
  });
});

describe('when only some months have a target', () => {
  test('the one month that is judged is named', async () => {
    expect(await under([twelveAMonth('2026-06-01')], '2026-Q2')).toContain(
      '12 days a month (June 2026): met, with 13 office days against 12 required.',
    );
  });

  test('the others are named', async () => {
    expect(
      await under([twelveAMonth('2026-05-01'), noTargetFrom('2026-06-01')], '2026-Q2'),
    ).toContain('No target was set for April 2026 and June 2026.');
  });

  test('the total counts only their office days', async () => {
    expect(await under([twelveAMonth('2026-05-01')], '2026-Q2')).toContain(
      'Total 65 39 26 0 0 60.0% – 25 24 Met',
    );
  });

  test('a total whose months have all ended is not in progress', async () => {
    const targets = [targetFrom('2026-07-01', 'days', 20), noTargetFrom('2026-09-01')];

    expect(await under(targets, '2026-Q3')).toContain('The 2 monthly targets added up: not met');
  });
});

describe('two dates', () => {
  const cutThrough = () => under([twelveAMonth('2026-03-01')], dates('2026-05-20', '2026-06-10'));

  test('that begin inside a month judge it whole, and say so', async () => {
    expect(await cutThrough()).toMatch(
      /\(May 2026\): met, with 12 office days .* May 2026 is counted whole/,
    );
  });

  test('that end inside a month leave it out, and say so', async () => {
    expect(await cutThrough()).toContain('June 2026 ends after these dates, so it is left out.');
  });

  test('in which no period ends give the rule and no result', async () => {
    const targets = [targetFrom('2026-04-01', 'days', 39, QUARTERLY)];

    expect(await under(targets, dates('2026-04-06', '2026-05-15'))).toContain(
      '39 days a quarter: no quarter ends in these dates.',
    );
  });
});

describe('a period wholly ahead', () => {
  const plans = ['06', '07', '08', '13'].map((day) => planOn(`2026-10-${day}`));
  const planUnder = (target) => reportOf({ entries, plans, targets: [target] }, '2026-10');

  test('prints as a plan', async () => {
    expect(await planUnder(twelveAMonth('2026-03-01'))).toMatch(
      /Attendance plan .* 4 office days planned. 12 days a month: these plans make 4 office days against 12 required./,
    );
  });

  test('says how many weeks its plans would meet', async () => {
    expect(await planUnder(THREE_A_WEEK)).toContain('these plans would meet 1 of 4 weeks.');
  });

  test('has no verdict and no percentage', async () => {
    expect(await planUnder(THREE_A_WEEK)).not.toMatch(/\bmet\b|in progress|%/i);
  });

  test('lists its days', async () => {
    expect(await planUnder(THREE_A_WEEK)).toContain('13 Oct 2026 Tuesday Planned office');
  });
});

import { weekdayOf } from '../../src/core/time/days';
import { awayUntil, install } from '../helpers/app';
import { weekdaysOf } from '../helpers/records';
import { sharedReport } from '../helpers/report';
import { holdAndDrag, tap, text } from '../helpers/user';

test('a quarter logged day by day from a fresh install ends in the right PDF', async () => {
  const phone = await install({ now: '2026-07-01T08:00+01:00' });
  await tap('60% a month', 'Get started', 'Settings', /^Public holidays/, /^Country’s list/);
  await tap(/^Region/, 'England', 'Save holidays', 'Back', 'Calendar', 'Next month');
  await holdAndDrag(/^Monday 10 August/, /^Friday 21 August/);
  await tap('Book leave', 'Today');

  for (const day of ['2026-07', '2026-08', '2026-09'].flatMap(weekdaysOf)) {
    await awayUntil(phone, `${day}T09:00+01:00`);
    if (text('Not logged yet')) await tap([2, 3, 4].includes(weekdayOf(day)) ? 'Office' : 'WFH');
  }
  await tap('Insights', 'Quarter', 'Export PDF', 'Export');

  expect(sharedReport(phone)).toContain(
    [
      'Jul 2026 23 14 9 0 0 60.9% 60% 14 Met',
      'Aug 2026 20 6 4 10 0 60.0% 60% 6 Met',
      'Sep 2026 22 14 8 0 0 63.6% so far 60% 14 Met',
      'Total 65 34 21 10 0 61.8% so far – 34 Met',
    ].join(' '),
  );
});

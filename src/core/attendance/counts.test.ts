import { soFarPct } from './counts';
import { entryOn } from '../../../test/helpers/records';
import { summaryOf } from '../../../test/helpers/targets';
import { monthRange } from '../time/ranges';

const septemberWith = (entries) => summaryOf(monthRange('2026-09'), { entries }, '2026-09-16').days;

test('the share so far counts unlogged days only since the first entry', () => {
  const days = septemberWith([
    entryOn('2026-09-10', 'office'),
    entryOn('2026-09-11', 'office', { otherHalf: 'leave' }),
    entryOn('2026-09-15', 'wfh'),
  ]);

  // 1.5 ÷ (1.5 office + 1 WFH + the 14th)
  expect(soFarPct(days, '2026-09-10')).toBe(42.9);
});

test('there is no share so far before anything is logged', () => {
  expect(soFarPct(septemberWith([]), null)).toBeNull();
});

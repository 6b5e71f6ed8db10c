import { SAMPLE } from '.';
import { entryOn, historyUpTo, planOn } from './attendance';
import type { Stored } from './store';
import { weekdayOf } from '../../src/core/time/days';

const HOURS = { homeHours: 7.6 };

/** A cross-border commuter with Fridays off, who keeps home hours, up to 16 September 2026. */
export const PART_TIMER: Stored = {
  settings: { usualHomeHours: HOURS.homeHours, homeDayLimit: 34 },
  targets: SAMPLE.targets,
  daysOff: [
    { from: '2026-01-01', weekdays: [], everyOtherWeek: '2026-01-09' },
    { from: '2026-05-01', weekdays: [5] },
  ],
  holidays: [{ date: '2026-09-09', name: 'Day off', dayOff: true }],
  entries: [
    ...historyUpTo('2026-09-01', 4).filter(({ date }) => weekdayOf(date) !== 5),
    entryOn('2026-09-01', 'office'),
    entryOn('2026-09-02', 'wfh', HOURS),
    entryOn('2026-09-03', 'office', { kind: 'otherSite' }),
    entryOn('2026-09-07', 'leave', { kind: 'sick' }),
    entryOn('2026-09-08', 'office', { kind: 'travel' }),
    entryOn('2026-09-10', 'office', { otherHalf: 'leave' }),
    entryOn('2026-09-11', 'office', { note: 'Swapped for Wednesday' }),
    entryOn('2026-09-15', 'wfh', HOURS),
    entryOn('2026-09-16', 'office', { otherHalf: 'wfh', homeHours: 3.8 }),
  ],
  plans: [planOn('2026-09-17'), planOn('2026-09-21', 'wfh')],
  metadata: [{ key: 'lastBackupAt', value: '2026-09-15T16:30:00.000Z' }],
};

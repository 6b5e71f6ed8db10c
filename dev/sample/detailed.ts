import { OFFICE } from '.';
import { entryOn, historyUpTo, planOn } from './attendance';
import type { Stored } from './store';
import { targetFrom, WEEKLY } from './targets';
import type { DayEntry } from '../../src/core/attendance/types';
import { dayOfMonth, shiftDay } from '../../src/core/time/days';

function withDetails(entry: DayEntry): DayEntry {
  const { date, status, source } = entry;
  const minutes = 20 + dayOfMonth(date);
  const visit = {
    officeName: OFFICE.name,
    arrivedAt: `08:${minutes}`,
    leftAt: `17:${70 - minutes}`,
  };
  return {
    ...entry,
    recordedOn: source === 'manual' && date.endsWith('3') ? shiftDay(date, 9) : date,
    homeHours: status === 'wfh' ? 7.6 : null,
    ...(source === 'auto' ? visit : {}),
  };
}

const ODD_DAYS = [
  entryOn('2026-08-04', 'office', { note: 'Forgot badge, visitor pass 114' }),
  entryOn('2026-08-06', 'leave', { kind: 'sick', note: 'Sick: migraine, saw GP' }),
  entryOn('2026-08-12', 'office', { kind: 'otherSite', note: 'Leeds depot, stock count' }),
  entryOn('2026-08-20', 'office', { otherHalf: 'leave' }),
  entryOn('2026-08-25', 'office', { kind: 'travel' }),
];

/** Someone held to 3 days a week, whose entries up to 15 September 2026 have every kind of detail. */
export const DETAILED = {
  settings: { reportName: 'Sample User', usualHomeHours: 7.6 },
  offices: [OFFICE],
  targets: [targetFrom('2025-06-30', 'days', 3, { ...WEEKLY, timeOffCounts: true })],
  entries: [
    ...historyUpTo('2026-09-16', 15).filter(({ date }) =>
      ODD_DAYS.every((odd) => odd.date !== date),
    ),
    ...ODD_DAYS,
  ].map(withDetails),
  plans: [
    ...['09-17', '09-22', '10-01', '10-06', '10-07', '10-08', '10-13', '10-15', '10-27'].map(
      (day) => planOn(`2026-${day}`),
    ),
    ...['05', '09', '12'].map((day) => planOn(`2026-10-${day}`, 'wfh')),
    ...['19', '20', '21', '22', '23'].map((day) => planOn(`2026-10-${day}`, 'leave')),
  ],
  holidays: [{ date: '2026-10-26', name: 'October Holiday' }],
} satisfies Stored;

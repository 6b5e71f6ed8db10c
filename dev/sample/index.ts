import { entryOn, historyUpTo, planOn } from './attendance';
import type { Stored } from './store';
import { targetFrom } from './targets';
import { focusAt, noteOn, reminderAt } from './tools';

export const OFFICE = { id: 'office', name: 'Head office', lat: 53.481, lon: -2.237, radiusM: 200 };

/** A year of use, up to 16 September 2026. */
export const SAMPLE: Stored = {
  entries: [
    ...historyUpTo('2026-09-01', 11),
    ...['01', '09', '15', '16'].map((day) => entryOn(`2026-09-${day}`, 'office')),
    ...['03', '08'].map((day) => entryOn(`2026-09-${day}`, 'office', { source: 'auto' })),
    ...['02', '04'].map((day) => entryOn(`2026-09-${day}`, 'wfh')),
    entryOn('2026-09-07', 'wfh', { note: 'Train strike' }),
    ...['10', '11'].map((day) => entryOn(`2026-09-${day}`, 'leave')),
  ],
  plans: [planOn('2026-09-17'), planOn('2026-09-22'), planOn('2026-10-09', 'leave')],
  targets: [targetFrom('2025-10-01', 'days', 8), targetFrom('2026-04-01', 'percent', 50)],
  offices: [OFFICE],
  settings: { coffeeLimit: 4 },
  notes: [
    noteOn('2026-09-15', 'Planning day', {
      bodyHtml: '<p>Book the <b>large</b> room.</p>',
      linkedDate: '2026-09-22',
    }),
    noteOn('2026-08-20', 'Questions for the quarterly review of the hybrid working policy', {
      bodyHtml:
        '<ul><li>Do client visits count as office days?</li><li>Is the target pro rata in a month with training?</li></ul>',
    }),
  ],
  reminders: [
    reminderAt('2026-09-18T16:00', 'Send the timesheet', 'weekly'),
    { ...reminderAt('2026-09-01T08:30', 'Book a desk', 'weekdays'), enabled: false },
    reminderAt('2026-09-09T12:00', 'Renew the rail pass'),
  ],
  salaryReminders: [{ payday: 26, time: '09:00', shiftWeekend: true, enabled: true }],
  coffeeDays: [3, 5, 1, 0, 2, 3, 2].map((count, index) => ({
    date: `2026-09-${10 + index}`,
    count,
  })),
  focusSessions: [
    focusAt('2026-09-16T08:02Z'),
    focusAt('2026-09-15T13:10Z', { plannedMin: 50, actualSec: 3000 }),
    focusAt('2026-09-15T09:30Z', { state: 'stopped', actualSec: 720 }),
  ],
  holidays: [{ date: '2026-12-25', name: 'Christmas Day' }],
};

/** Auto mode saw yesterday from start to end, and today is booked as leave. */
export const VISITED: Stored = {
  settings: { mode: 'auto' },
  offices: [OFFICE],
  entries: [
    {
      ...entryOn('2026-09-15', 'office'),
      source: 'auto',
      officeName: OFFICE.name,
      arrivedAt: '08:52',
      leftAt: '17:31',
    },
  ],
  plans: [planOn('2026-09-16', 'leave')],
};

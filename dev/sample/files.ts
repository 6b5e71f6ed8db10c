import { weekdaysIn } from './attendance';
import type { DayRange } from '../../src/core/time/ranges';

/** A spreadsheet with a row for each weekday: Tuesday to Thursday in the office. */
export function regularSheet(range: DayRange): string {
  const rows = weekdaysIn(range).map(({ date, weekday }) => {
    const dayFirst = date.split('-').reverse().join('/');
    return `${dayFirst},${weekday === 1 || weekday === 5 ? 'WFH' : 'Office'}`;
  });
  return ['Date,Where', ...rows].join('\r\n');
}

const event = (title: string, ...lines: string[]): string[] => [
  'BEGIN:VEVENT',
  `SUMMARY:${title}`,
  ...lines,
  'END:VEVENT',
];

/** What the preview's file picker can return. */
export const SAMPLE_FILES: Record<string, string> = {
  year: [
    regularSheet({ first: '2024-10-01', last: '2026-09-18' }),
    '19/09/2026,Office',
    '21/09/2026,Annual leave',
    '31/09/2026,Office',
    'Total,312',
  ].join('\r\n'),
  unclear: 'Date,Status\n03/08/2026,Office\n04/08/2026,Holiday\n05/08/2026,Client visit',
  calendar: [
    'BEGIN:VCALENDAR',
    ...event('Founders’ day', 'DTSTART;VALUE=DATE:20261012', 'RRULE:FREQ=YEARLY'),
    ...event('Winter shutdown', 'DTSTART;VALUE=DATE:20261229', 'DTEND;VALUE=DATE:20270101'),
    ...event('Summer party', 'DTSTART;VALUE=DATE:20270709'),
    ...event('All hands', 'DTSTART:20261103T100000Z', 'DTEND:20261103T110000Z'),
    'END:VCALENDAR',
  ].join('\r\n'),
};

import type { CalendarDay } from '../../attendance/calendar';
import { whyNotWorked } from '../../attendance/dayRules';
import type { Moment } from '../../time/clock';
import { shiftDay, type Day } from '../../time/days';
import type { DayRange } from '../../time/ranges';
import { loadIcal } from '../libraries';

const TITLES = { office: 'In the office', leave: 'On leave' };

export type PlanEvent = DayRange & { status: keyof typeof TITLES };

/** A weekend or a holiday between two days of leave doesn't end the run. */
function leaveRuns(days: CalendarDay[]): PlanEvent[] {
  const runs: PlanEvent[] = [];
  let run: PlanEvent | undefined;
  for (const { date, kind, entry } of days.filter((day) => !whyNotWorked(day))) {
    // Booked days that have passed stay in their run, so that its event keeps its UID.
    if (kind !== 'bookedLeave' && (kind !== 'leave' || entry)) {
      run = undefined;
    } else if (run) {
      run.last = date;
    } else {
      run = { status: 'leave', first: date, last: date };
      runs.push(run);
    }
  }
  return runs;
}

/** Each coming office day, and each run of booked leave that has not ended. */
export function planEvents(days: CalendarDay[], today: Day): PlanEvent[] {
  const office = days
    .filter(({ kind }) => kind === 'planned')
    .map(({ date }): PlanEvent => ({ status: 'office', first: date, last: date }));
  return [...office, ...leaveRuns(days).filter(({ last }) => last >= today)];
}

/** The UIDs let a calendar update this phone's earlier events, and keep a colleague's apart. */
export function icsText(events: PlanEvent[], phoneId: string, now: Moment): string {
  const { Component, Time } = loadIcal();
  const calendar = new Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Lanyard//Office days//EN');

  for (const { status, first, last } of events) {
    const event = calendar.addSubcomponent(new Component('vevent'));
    event.addPropertyWithValue('uid', `${first}-${phoneId}@lanyard`);
    event.addPropertyWithValue('dtstamp', Time.fromJSDate(new Date(now.timestamp), true));
    event.addPropertyWithValue('summary', TITLES[status]);
    event.addPropertyWithValue('dtstart', Time.fromDateString(first));
    event.addPropertyWithValue('dtend', Time.fromDateString(shiftDay(last, 1)));
    event.addPropertyWithValue('transp', 'TRANSPARENT');
  }
  return `${calendar.toString()}\r\n`;
}

import { dictionary } from './words';

export type Role =
  | 'date'
  | 'from'
  | 'to'
  | 'status'
  // It holds the status, or else says what sort of leave or office day it was.
  | 'type'
  // It holds the status, or else names a building.
  | 'place'
  | 'morning'
  | 'afternoon'
  | 'otherHalf'
  | 'homeHours'
  // Its numbers are days or hours, and no marks of a status.
  | 'amount'
  // Whether the amount is in days or hours.
  | 'unit'
  | 'person'
  | 'allDay'
  | 'note'
  | 'name'
  // A badge log's column. Its cells may read "In" or "Office", but they are not statuses.
  | 'door';

const knownRole = dictionary<Role>([
  ['date', 'date, dates, day, when, time, timestamp, date time, date/time, work date'],
  ['from', 'from, from date, date from, start, start date, starts, begin, first day, leave start'],
  ['to', 'to, to date, date to, end, end date, ends, until, through, last day, leave end'],
  ['status', 'status, work status, attendance, where'],
  ['type', 'type, kind, category, day type, leave type, absence type, time off type'],
  ['place', 'location, work location, place, workplace, site'],
  ['morning', 'AM, morning'],
  ['afternoon', 'PM, afternoon'],
  ['otherHalf', 'other half'],
  ['homeHours', 'home hours, WFH hours, hours at home'],
  ['amount', 'days, total days, number of days, days taken, hours, duration, amount, half day'],
  ['unit', 'unit, unit of time, time unit'],
  ['person', 'employee, employee name, full name, person, staff, team member, worker, cardholder'],
  ['allDay', 'all day event'],
  ['note', 'note, notes, comment, comments, remark, remarks, memo, description, details, reason'],
  ['name', 'name, title, holiday, holiday name, public holiday, bank holiday, occasion'],
  ['door', 'door, gate, reader, direction'],
]);

// HR tools word these in many ways: "No. of Days", "Days/Hours Taken", "Half day start".
const AMOUNT = /\b(days|hours|hrs|duration|amount|quantity|units|requested|taken|half.?day)\b/i;
const BALANCE = /balance|remaining|left|accru|entitle|allowance|available|running|so far|ytd/i;

/** What a column's heading says that it holds. A remark in brackets doesn't count. */
export function roleOf(heading: string): Role | undefined {
  return knownRole(heading.replace(/[(?].*/, ''));
}

/** Whether the column says how much of a day its row covers: in days, in hours or by a mark. */
export function isAmountHeading(heading: string): boolean {
  return AMOUNT.test(heading) && !BALANCE.test(heading);
}

import type { DayEntry, Plan, Status } from '../../src/core/attendance/types';
import {
  datesOf,
  eachMonth,
  monthOf,
  shiftMonth,
  type Weekday,
  type Day,
} from '../../src/core/time/days';
import { datesIn, type DayRange } from '../../src/core/time/ranges';

export function entryOn(date: Day, status: Status, fields: Partial<DayEntry> = {}): DayEntry {
  const at = `${date}T08:10:00.000Z`;
  const details = { note: null, kind: null, otherHalf: null, homeHours: null, recordedOn: null };
  const visit = { officeName: null, arrivedAt: null, leftAt: null };
  return {
    date,
    status,
    source: 'manual',
    createdAt: at,
    updatedAt: at,
    ...details,
    ...visit,
    ...fields,
  };
}

export function planOn(date: Day, plannedStatus: Status = 'office'): Plan {
  return { date, plannedStatus, createdAt: '2026-01-01T08:00:00.000Z' };
}

/** The dates from Monday to Friday. */
export function weekdaysIn(range: DayRange): { date: Day; weekday: Weekday }[] {
  return datesIn(range).filter(({ weekday }) => weekday >= 1 && weekday <= 5);
}

/** The same number from 0 to 1 for the same seed, on every run. */
function chance(seed: number): number {
  return Math.abs(Math.sin(seed) * 10_000) % 1;
}

const OFFICE_ODDS_BY_WEEKDAY = [0, 0.25, 0.9, 0.7, 0.85, 0.1, 0];

/** A hybrid worker's entries for that many whole months, and this month up to yesterday. */
export function historyUpTo(today: Day, months: number): DayEntry[] {
  const thisMonth = monthOf(today);
  return eachMonth(shiftMonth(thisMonth, -months), thisMonth)
    .flatMap(datesOf)
    .filter(({ date, weekday }) => date < today && weekday >= 1 && weekday <= 5)
    .map(({ date, weekday }) => {
      const roll = chance(Number(date.replaceAll('-', '')));
      if (roll > 0.93) return entryOn(date, 'leave');
      if (roll > (OFFICE_ODDS_BY_WEEKDAY[weekday] ?? 0)) return entryOn(date, 'wfh');
      return entryOn(date, 'office', { source: roll < 0.4 ? 'auto' : 'manual' });
    });
}

import { commit, type Undoable } from './commit';
import { restoreListedHoliday } from './holidayList';
import type { Services } from './services';
import type { DaysOffPattern } from '../core/attendance/types';
import type { Day } from '../core/time/days';
import {
  deleteDaysOffPattern,
  deleteSingleDayOff,
  insertSingleDayOff,
  upsertDaysOffPattern,
} from '../db/daysOff';

export function saveDaysOffPattern(services: Services, pattern: DaysOffPattern): void {
  commit(services, 'settings', (tx) => upsertDaysOffPattern(tx, pattern));
}

export function removeDaysOffPattern(services: Services, pattern: DaysOffPattern): Undoable {
  commit(services, 'settings', (tx) => deleteDaysOffPattern(tx, pattern.from));
  return { undo: () => saveDaysOffPattern(services, pattern) };
}

export function markDayOff(services: Services, date: Day, isOff: boolean): Undoable {
  commit(services, 'settings', (tx) => {
    if (isOff) return insertSingleDayOff(tx, date);
    deleteSingleDayOff(tx, date);
    restoreListedHoliday(tx, date);
  });
  return { undo: () => void markDayOff(services, date, !isOff) };
}

import { commit } from './commit';
import type { Services } from './services';
import type { DaysOffPattern } from '../core/attendance/types';
import type { Day } from '../core/time/days';
import { deleteDaysOffPattern, setSingleDayOff, upsertDaysOffPattern } from '../db/daysOff';

export function saveDaysOffPattern(services: Services, pattern: DaysOffPattern): void {
  commit(services, 'settings', (tx) => upsertDaysOffPattern(tx, pattern));
}

export function removeDaysOffPattern(
  services: Services,
  pattern: DaysOffPattern,
): { undo: () => void } {
  commit(services, 'settings', (tx) => deleteDaysOffPattern(tx, pattern.from));
  return { undo: () => saveDaysOffPattern(services, pattern) };
}

export function markDayOff(services: Services, date: Day, isOff: boolean): { undo: () => void } {
  commit(services, 'settings', (tx) => setSingleDayOff(tx, date, isOff));
  return { undo: () => commit(services, 'settings', (tx) => setSingleDayOff(tx, date, !isOff)) };
}

import { commit, type Undoable } from './commit';
import type { Services } from './services';
import type { Holiday, NamedDay } from '../core/holidays/types';
import { insertHoliday, setHoliday } from '../db/holidays';

export function addHoliday(services: Services, holiday: NamedDay): void {
  commit(services, 'settings', (tx) => insertHoliday(tx, holiday));
}

export function removeHoliday(services: Services, holiday: Holiday): Undoable {
  commit(services, 'settings', (tx) => setHoliday(tx, holiday.date, null));
  return {
    undo: () => commit(services, 'settings', (tx) => setHoliday(tx, holiday.date, holiday)),
  };
}

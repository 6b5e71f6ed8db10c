import { useSave } from './mutation';
import { createQueryHook } from './query';
import { saveWeekend } from '../actions/settings';
import { currentMonth } from '../core/time/clock';
import type { Weekday } from '../core/time/days';
import type { ChangeScope } from '../core/time/periods';
import { hasEntriesBefore } from '../db/entries';
import { readSettings } from '../db/settings';
import { hasKeptWeekends } from '../db/weekends';

export const useWeekend = createQueryHook(['attendance', 'settings'], ({ db, clock }) => ({
  weekendDays: readSettings(db).weekendDays,
  hasEarlierEntries: hasEntriesBefore(db, currentMonth(clock)),
  hasKeptWeekends: hasKeptWeekends(db),
}));

export function useSaveWeekend(): (weekendDays: Weekday[], scope: ChangeScope) => boolean {
  const save = useSave();
  return (weekendDays, scope) => save((services) => saveWeekend(services, weekendDays, scope));
}

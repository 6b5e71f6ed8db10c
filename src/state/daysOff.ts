import { useSave } from './mutation';
import { createQueryHook } from './query';
import { markDayOff, removeDaysOffPattern, saveDaysOffPattern } from '../actions/daysOff';
import type { DaysOffPattern } from '../core/attendance/types';
import { readClock } from '../core/time/clock';
import type { Day, Weekday } from '../core/time/days';
import { dayTitle } from '../core/wording/dates';
import { listDaysOffPatterns } from '../db/daysOff';
import { readSettings } from '../db/settings';

export type DaysOffData = { today: Day; patterns: DaysOffPattern[]; weekendDays: Weekday[] };

export const useDaysOff = createQueryHook(['settings'], ({ db, clock }): DaysOffData => ({
  today: readClock(clock).today,
  patterns: listDaysOffPatterns(db),
  weekendDays: readSettings(db).weekendDays,
}));

/** Each edit returns whether it was saved. */
type DaysOffActions = {
  savePattern: (pattern: DaysOffPattern) => boolean;
  removePattern: (pattern: DaysOffPattern) => boolean;
  markDayOff: (date: Day, isOff: boolean) => boolean;
};

export function useDaysOffActions(): DaysOffActions {
  const save = useSave();
  return {
    savePattern: (pattern) => save((services) => saveDaysOffPattern(services, pattern)),
    removePattern: (pattern) =>
      save((services) => ({
        ...removeDaysOffPattern(services, pattern),
        message: 'Pattern removed',
      })),
    markDayOff: (date, isOff) =>
      save((services) => {
        const name = dayTitle(date, services.readLocale(), 'abbreviated');
        return {
          ...markDayOff(services, date, isOff),
          message: isOff ? `${name} is a day off` : `${name} is no longer a day off`,
        };
      }),
  };
}

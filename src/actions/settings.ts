import { commit } from './commit';
import type { Services } from './services';
import type { WeekendScope } from '../core/attendance/weekends';
import type { Settings } from '../core/settings/settings';
import { currentMonth } from '../core/time/clock';
import { shiftMonth, type Weekday } from '../core/time/days';
import { readChangedSettings, readSettings, updateSettings } from '../db/settings';
import { changeWeekend } from '../db/weekends';

export function saveSettings(services: Services, change: Partial<Settings>): void {
  commit(services, 'settings', (tx) => updateSettings(tx, change));
}

export function saveWeekend(services: Services, weekendDays: Weekday[], scope: WeekendScope): void {
  const month = currentMonth(services.clock);
  const firstMonth = { allMonths: null, fromThisMonth: month, fromNextMonth: shiftMonth(month, 1) };
  commit(services, 'settings', (tx) => changeWeekend(tx, weekendDays, firstMonth[scope]));
}

/** The first choice also turns on "Repeat every week". Later ones leave that as it is. */
export function saveUsualDays(services: Services, usualDays: Weekday[]): void {
  const { db } = services;
  const isFirstChoice =
    readSettings(db).usualDays.length === 0 && !readChangedSettings(db).has('usualDays');
  saveSettings(services, isFirstChoice ? { usualDays, repeatUsualDays: true } : { usualDays });
}

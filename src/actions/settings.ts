import { commit } from './commit';
import type { Services } from './services';
import { currentMonth } from '../core/clock';
import type { Weekday } from '../core/days';
import type { Reach } from '../core/periods';
import type { Settings } from '../core/settings/settings';
import { updateSettings } from '../db/settings';
import { changeWeekend } from '../db/weekends';

export function saveSettings(services: Services, change: Partial<Settings>): void {
  commit(services, 'settings', (tx) => updateSettings(tx, change));
}

export function saveWeekend(services: Services, weekendDays: Weekday[], reach: Reach): void {
  const from = reach === 'allMonths' ? null : currentMonth(services.clock);
  commit(services, 'settings', (tx) => changeWeekend(tx, weekendDays, from));
}

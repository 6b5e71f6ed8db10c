import { commit } from './commit';
import type { Services } from './services';
import type { Settings } from '../core/settings/settings';
import { currentMonth } from '../core/time/clock';
import type { Weekday } from '../core/time/days';
import type { ChangeScope } from '../core/time/periods';
import { updateSettings } from '../db/settings';
import { changeWeekend } from '../db/weekends';

export function saveSettings(services: Services, change: Partial<Settings>): void {
  commit(services, 'settings', (tx) => updateSettings(tx, change));
}

export function saveWeekend(services: Services, weekendDays: Weekday[], scope: ChangeScope): void {
  const from = scope === 'allMonths' ? null : currentMonth(services.clock);
  commit(services, 'settings', (tx) => changeWeekend(tx, weekendDays, from));
}

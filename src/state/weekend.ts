import { currentMonth } from '../core/clock';
import type { Weekday } from '../core/days';
import { hasEntriesBefore } from '../db/entries';
import { readSettings } from '../db/settings';
import { changeWeekend, hasKeptWeekends } from '../db/weekends';
import { defineStore } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';
import { write } from './base/write';
import type { Reach } from '../core/periods';

type WeekendState = LiveView<{
  weekendDays: Weekday[];
  hasEarlierEntries: boolean;
  hasKeptWeekends: boolean;
}> & {
  save: (weekendDays: Weekday[], reach: Reach) => boolean;
};

export const useWeekend = defineStore<WeekendState>((tools) => {
  const { db, clock } = tools.services;

  return {
    ...liveView(tools, ['attendance', 'settings'], () => ({
      weekendDays: readSettings(db).weekendDays,
      hasEarlierEntries: hasEntriesBefore(db, currentMonth(clock)),
      hasKeptWeekends: hasKeptWeekends(db),
    })),
    save(weekendDays, reach) {
      const from = reach === 'allMonths' ? null : currentMonth(clock);
      return write(tools, 'settings', () => changeWeekend(db, weekendDays, from));
    },
  };
});

import { readClock } from '../core/clock';
import { daysFrom, shiftDay } from '../core/days';
import type { CoffeeDay } from '../core/records';
import { addCups, cupsOn, readCoffeeDays } from '../db/coffee';
import { readSettings, updateSettings } from '../db/settings';
import { defineStore } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';
import { write } from './base/write';

type CoffeeState = LiveView<{ cups: number; week: CoffeeDay[]; limit: number | null }> & {
  add: (change: 1 | -1) => void;
  setLimit: (limit: number | null) => void;
};

export const useCoffee = defineStore<CoffeeState>((tools) => {
  const { db, clock, haptics, logError } = tools.services;
  return {
    ...liveView(tools, ['coffee'], () => {
      const { today } = readClock(clock);
      return {
        cups: cupsOn(db, today),
        week: readCoffeeDays(db, daysFrom(shiftDay(today, -6), 7)),
        limit: readSettings(db).coffeeLimit,
      };
    }),
    add(change) {
      if (write(tools, 'coffee', () => addCups(db, readClock(clock).today, change)))
        haptics.tick().catch(logError);
    },
    setLimit: (coffeeLimit) => write(tools, 'coffee', () => updateSettings(db, { coffeeLimit })),
  };
});

import { useSave } from './mutation';
import { createQueryHook } from './query';
import { addCupsToday } from '../actions/coffee';
import { readClock } from '../core/time/clock';
import { consecutiveDays, shiftDay } from '../core/time/days';
import { readCoffeeDays } from '../db/coffee';
import { readSettings } from '../db/settings';

export const useCoffee = createQueryHook(['coffee', 'settings'], ({ db, clock }) => {
  const week = readCoffeeDays(db, consecutiveDays(shiftDay(readClock(clock).today, -6), 7));
  return { week, cups: week.at(-1)?.count ?? 0, limit: readSettings(db).coffeeLimit };
});

export function useAddCups(): (change: 1 | -1) => void {
  const save = useSave();
  return (change) =>
    save((services) => {
      addCupsToday(services, change);
      services.haptics.tick().catch(services.logError);
    });
}

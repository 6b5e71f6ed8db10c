import { readClock } from '../core/clock';
import { monthOf, type Day, type Month } from '../core/days';
import type { MonthRecords } from '../core/records';
import type { TargetChange } from '../core/targets';
import { monthName } from '../core/wording/dates';
import { readMonth } from '../db/months';
import { nextMonthWithOwnTarget, saveTarget } from '../db/targets';
import { defineStore } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';
import { write } from './base/write';
import { snackbarStore } from './snackbar';

export type TargetsView = { today: Day; records: MonthRecords; carriesUntil: Month | null };

type TargetsState = LiveView<TargetsView> & {
  /** Null follows today. */
  showMonth: (month: Month | null) => void;
  save: (change: TargetChange) => boolean;
};

export const useTargets = defineStore<TargetsState>((tools) => {
  const { db, clock } = tools.services;
  const { show } = tools.storeOf(snackbarStore).getState();
  let wanted: Month | null = null;

  return {
    ...liveView(tools, ['attendance', 'settings'], () => {
      const { today } = readClock(clock);
      const month = wanted ?? monthOf(today);
      return {
        today,
        records: readMonth(db, month),
        carriesUntil: nextMonthWithOwnTarget(db, month),
      };
    }),
    showMonth(month) {
      wanted = month;
      tools.get().reload();
    },
    save: (change) =>
      write(tools, 'attendance', () => {
        saveTarget(db, change, monthOf(readClock(clock).today));
        const outcome = change.target ? 'saved' : 'removed';
        show({ message: `${monthName(change.month)}’s target ${outcome}`, tone: 'done' });
      }),
  };
});

import { currentMonth, readClock } from '../core/clock';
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
import { readMemo, writeMemo } from '../db/memos';
import { readSettings } from '../db/settings';

export type TargetsView = {
  today: Day;
  records: MonthRecords;
  carriesUntil: Month | null;
  hintsAtHolidays: boolean;
};

type TargetsState = LiveView<TargetsView> & {
  showMonth: (month: Month) => void;
  /** The next visit starts on this month again, and without the hint about holidays. */
  endVisit: () => void;
  save: (change: TargetChange) => boolean;
};

export const useTargets = defineStore<TargetsState>((tools) => {
  const { db, clock } = tools.services;
  const { show } = tools.storeOf(snackbarStore).getState();
  let wanted: Month | null = null;

  return {
    ...liveView(tools, ['attendance', 'settings', 'hints'], () => {
      const { today } = readClock(clock);
      const month = wanted ?? monthOf(today);
      return {
        today,
        records: readMonth(db, month),
        carriesUntil: nextMonthWithOwnTarget(db, month),
        hintsAtHolidays: !readSettings(db).holidayList && !readMemo(db, 'holidayHintSeen'),
      };
    }),
    showMonth(month) {
      wanted = month;
      tools.get().reload();
    },
    endVisit() {
      wanted = null;
      write(tools, 'hints', () => writeMemo(db, 'holidayHintSeen', true));
    },
    save: (change) =>
      write(tools, 'attendance', () => {
        saveTarget(db, change, currentMonth(clock));
        const outcome = change.target ? 'saved' : 'removed';
        show({ message: `${monthName(change.month)}’s target ${outcome}`, tone: 'done' });
      }),
  };
});

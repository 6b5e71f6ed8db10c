import { snackbarStore } from './snackbar';
import { readSummary } from '../actions/attendance';
import { currentMonth, readClock } from '../core/clock';
import { monthOf, type Day, type Month } from '../core/days';
import { monthName } from '../core/wording/dates';
import { nextMonthWithOwnTarget, saveTarget } from '../db/targets';
import { defineStore } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';
import { write } from './base/write';
import type { TargetChange } from '../core/targets/carryForward';
import type { Summary } from '../core/targets/summary';
import { monthRange } from '../core/time/ranges';
import { readMemo, writeMemo } from '../db/memos';
import { readSettings } from '../db/settings';

export type TargetsView = {
  today: Day;
  month: Month;
  summary: Summary;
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
        month,
        summary: readSummary(db, monthRange(month), today),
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

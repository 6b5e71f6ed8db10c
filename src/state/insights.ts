import { currentMonth, readClock } from '../core/clock';
import { monthOf, type Day, type Month } from '../core/days';
import { insightsFor, type Insights } from '../core/insights';
import { lastMonthOf, periodAround, type Period, type PeriodType } from '../core/periods';
import { firstEntryDate } from '../db/entries';
import { readMonths } from '../db/months';
import { defineStore } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';

/** There are no insights until the first entry. */
type InsightsView = { today: Day; period: Period; insights: Insights | null };

type InsightsState = LiveView<InsightsView> & { showPeriod: (period: Period) => void };

export const useInsights = defineStore<InsightsState>((tools) => {
  const { db, clock } = tools.services;
  // With no month of its own, it follows today.
  let wanted: { type: PeriodType; first?: Month } = { type: 'month' };

  return {
    ...liveView(tools, ['attendance', 'settings'], () => {
      const { today } = readClock(clock);
      const period = periodAround(wanted.first ?? monthOf(today), wanted.type);
      const firstEntry = firstEntryDate(db);
      if (firstEntry === null) return { today, period, insights: null };
      return {
        today,
        period,
        insights: insightsFor(period, firstEntry, today, (first, last) =>
          readMonths(db, first, last),
        ),
      };
    }),
    showPeriod(period) {
      const isRunning = lastMonthOf(period) >= currentMonth(clock);
      wanted = isRunning ? { type: period.type } : period;
      tools.get().reload();
    },
  };
});

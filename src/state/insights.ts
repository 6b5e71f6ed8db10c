import { readClock } from '../core/clock';
import { monthOf, type Day } from '../core/days';
import { insightsFor, type Insights } from '../core/insights';
import { periodAround, type Period } from '../core/periods';
import { firstEntryDate } from '../db/entries';
import { readMonths } from '../db/months';
import { defineStore } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';

/** There are no insights until the first entry. */
type InsightsView = { today: Day; period: Period; insights: Insights | null };

type InsightsState = LiveView<InsightsView> & { showPeriod: (period: Period) => void };

export const useInsights = defineStore<InsightsState>((tools) => {
  const { db, clock } = tools.services;
  let wanted: Period | null = null;

  return {
    ...liveView(tools, ['attendance', 'settings'], () => {
      const { today } = readClock(clock);
      const period = wanted ?? periodAround(monthOf(today), 'month');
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
      wanted = period;
      tools.get().reload();
    },
  };
});

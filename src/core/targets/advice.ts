import type { JudgedPeriod } from './judge';
import type { DayCounts } from '../attendance/counts';
import { countOf } from '../wording/amounts';

export type Advice = {
  headline: string;
  detail: string;
  /** The one thing worth doing next. */
  nextStep: { label: string; leadsTo: 'calendar' | 'newTarget' | 'thisMonthsTarget' } | null;
};

/** Leave never lowers a days target, so it can put the target beyond the days that remain. */
export function leaveShortfall({ counts: { countedDays }, required }: JudgedPeriod): string | null {
  if (countedDays >= required) return null;
  return `Only ${countOf(countedDays, 'working day')} outside leave`;
}

function planningStep({ plannedOffice, daysLeft, unlogged }: DayCounts, needed: number): string {
  if (needed > daysLeft) {
    return `${countOf(unlogged, 'earlier day')} ${unlogged === 1 ? 'is' : 'are'} not logged`;
  }
  if (plannedOffice >= needed) return `On track with ${plannedOffice} planned.`;
  if (plannedOffice === 0) return `Plan ${countOf(needed, 'day')} to be on track.`;
  return `${plannedOffice} planned. Plan ${needed - plannedOffice} more to be on track.`;
}

/** Turns the running period into where the user stands and what to do about it. */
export function adviceFor(period: JudgedPeriod | null, month: DayCounts): Advice {
  const { daysLeft, unlogged } = period?.counts ?? month;
  const left = `${countOf(daysLeft, 'working day')} left`;

  if (!period) {
    const nextStep = { label: 'Set a monthly target', leadsTo: 'newTarget' } as const;
    return { headline: 'No target this month', detail: left, nextStep };
  }
  if (period.verdict === 'met') return { headline: 'Target met', detail: left, nextStep: null };

  const needed = period.stillNeeded;
  if (needed > daysLeft + unlogged) {
    return {
      headline: 'Target out of reach',
      detail: leaveShortfall(period) ?? `${needed} more needed, ${left}`,
      nextStep: { label: 'Change this month’s target', leadsTo: 'thisMonthsTarget' },
    };
  }
  return {
    headline: `${countOf(needed, 'more office day')} needed`,
    detail: left,
    nextStep: { label: planningStep(period.counts, needed), leadsTo: 'calendar' },
  };
}

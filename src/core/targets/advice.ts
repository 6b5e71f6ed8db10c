import { canBeMet, officeDaysNeeded, wouldBeMet, type JudgedPeriod } from './judge';
import { periodCount } from './score';
import type { Standing } from './standing';
import type { DayCounts } from '../attendance/counts';
import { shiftDay, type Day } from '../time/days';
import type { Locale } from '../time/locale';
import type { DayRange } from '../time/ranges';
import { countOf } from '../wording/amounts';
import { dayAndMonth, dayTitle } from '../wording/dates';
import { earlierDaysText } from '../wording/days';
import { intervalNoun, shortfallText } from '../wording/targets';

export type NextStep = { label: string } & (
  | { leadsTo: 'calendar'; day: Day }
  | { leadsTo: 'fill'; range: DayRange }
  | { leadsTo: 'targets'; thisPeriodOnly: boolean }
);

export type Advice = {
  headline: string;
  detail: string;
  /** The one thing worth doing next. */
  nextStep: NextStep | null;
};

/** Leave never lowers a days target, so it can put the target beyond the days that remain. */
export function leaveShortfall(period: JudgedPeriod): string | null {
  if (wouldBeMet(period, ({ counts }) => counts.countedDays - counts.office)) return null;
  return `Only ${countOf(periodCount(period, 'countedDays'), 'working day')} outside leave`;
}

function daysLeftText({ daysLeft }: DayCounts): string {
  return `${countOf(daysLeft, 'working day')} left`;
}

function neededText(period: JudgedPeriod): string {
  const needed = officeDaysNeeded(period);
  return needed === 0 ? 'Target met' : `${countOf(needed, 'more office day')} needed`;
}

function planningStep({ today, counts }: Standing, period: JudgedPeriod): NextStep | null {
  if (period.verdict === 'met') return null;
  const planned = counts.plannedOffice;
  const toPlan = Math.ceil(officeDaysNeeded(period, (each) => each.counts.plannedOffice));

  let label = `${planned} planned. Plan ${toPlan} more to be on track.`;
  if (planned === 0) label = `Plan ${countOf(toPlan, 'day')} to be on track.`;
  if (toPlan === 0) label = `On track with ${planned} planned.`;
  return { label, leadsTo: 'calendar', day: today };
}

function timeAtHomeText(
  { today, counts, backBy }: Standing,
  period: JudgedPeriod,
  locale: Locale,
): string {
  if (backBy === today) return 'Go in today to stay on target';
  if (backBy) return `Be back by ${dayTitle(backBy, locale, 'abbreviated')} at the latest`;
  if (period.target.rolling || counts.available === 0) return daysLeftText(counts);

  const spare = counts.available - period.stillNeeded;
  return spare > 0 ? `You can stay home ${countOf(spare, 'more day')}` : 'No days to spare';
}

function plansAdvice(
  today: Day,
  period: JudgedPeriod,
  failed: JudgedPeriod,
  locale: Locale,
): Advice {
  const day = failed === period ? today : failed.interval.first;
  return {
    headline: neededText(period),
    detail: shortfallText(failed, locale),
    nextStep: { label: 'Change your plans', leadsTo: 'calendar', day },
  };
}

/** For a running period that the available days are not enough for. */
function shortfallAdvice(
  { today, range, counts }: Standing,
  period: JudgedPeriod,
  locale: Locale,
): Advice {
  if (wouldBeMet(period, (each) => each.counts.daysLeft))
    return plansAdvice(today, period, period, locale);

  if (wouldBeMet(period, (each) => each.counts.daysLeft + each.counts.unlogged)) {
    return {
      headline: earlierDaysText(counts.unlogged),
      detail: neededText(period),
      nextStep: { label: 'Fill in the earlier days', leadsTo: 'fill', range },
    };
  }
  return {
    headline: 'Target out of reach',
    detail:
      leaveShortfall(period) ?? `${officeDaysNeeded(period)} more needed, ${daysLeftText(counts)}`,
    nextStep: {
      label: `Change this ${intervalNoun(period.target)}’s target`,
      leadsTo: 'targets',
      thisPeriodOnly: true,
    },
  };
}

/** Turns the figures into where the user stands and what to do about it. */
export function adviceFor(standing: Standing, locale: Locale): Advice {
  const { today, period, counts, firstShortfall } = standing;

  if (!period) {
    const nextStep = { label: 'Set a target', leadsTo: 'targets', thisPeriodOnly: false } as const;
    return { headline: 'No target set', detail: daysLeftText(counts), nextStep };
  }
  if (period.isCutShort) {
    const changesOn = dayAndMonth(shiftDay(period.range.last, 1), locale, 'abbreviated');
    return {
      headline: 'Not judged',
      detail: `Your target changes on ${changesOn}`,
      nextStep: null,
    };
  }
  if (firstShortfall === period) return shortfallAdvice(standing, period, locale);
  if (firstShortfall) return plansAdvice(today, period, firstShortfall, locale);
  return {
    headline: neededText(period),
    detail: timeAtHomeText(standing, period, locale),
    nextStep: planningStep(standing, period),
  };
}

/** For while a prompt asks about unlogged days, since the answer may change what is needed. */
export function provisionalAdvice(period: JudgedPeriod): Advice {
  return {
    headline: `Up to ${neededText(period)}`,
    detail: 'Earlier ones count once you log them',
    nextStep: null,
  };
}

/** What to say when time away from the office has just been planned. Null if nothing is at stake. */
export function tripVerdict({ checkedPeriods }: Standing, locale: Locale): string | null {
  // The new plans are not blamed for a period that was out of reach without them.
  const isLostAnyway = (period: JudgedPeriod): boolean =>
    !wouldBeMet(period, ({ counts }) => counts.daysLeft + counts.bookedLeave);

  const failed = checkedPeriods.find((period) => !canBeMet(period) && !isLostAnyway(period));
  if (failed) return shortfallText(failed, locale);

  const firstSafe = checkedPeriods[checkedPeriods.findLastIndex(isLostAnyway) + 1];
  if (!firstSafe) return null;
  return firstSafe === checkedPeriods[0]
    ? 'Your target still holds'
    : `Your target holds again from ${dayAndMonth(firstSafe.interval.first, locale, 'abbreviated')}`;
}

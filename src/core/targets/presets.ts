import { MONTHLY, type Target, type TargetRule } from './types';
import { monthStart, type Day, type Weekday } from '../time/days';
import { weekStart } from '../time/weeks';

function daysAWeek(value: number): TargetRule {
  return {
    unit: 'week',
    length: 1,
    rolling: false,
    type: 'days',
    value,
    best: null,
    timeOffCounts: true,
  };
}

function percentAMonth(value: number): TargetRule {
  return { ...MONTHLY, type: 'percent', value, best: null, timeOffCounts: false };
}

/** The commonest rules, which onboarding offers. */
export const COMMON_RULES = [...[2, 3].map(daysAWeek), ...[40, 50, 60].map(percentAMonth)];

/** The rule as a target from the running week or month on. */
export function startingNow(rule: TargetRule, today: Day, firstWeekday: Weekday): Target {
  return {
    ...rule,
    from: rule.unit === 'week' ? weekStart(today, firstWeekday) : monthStart(today),
  };
}

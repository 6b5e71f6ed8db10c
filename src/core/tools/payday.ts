import type { SalaryReminder } from './types';
import { isWeekend, type Weekends } from '../attendance/weekends';
import { parseWholeNumber, type Parsed } from '../input/parsed';
import {
  dayOrLastIn,
  daysBetween,
  monthOf,
  shiftDay,
  shiftMonth,
  type Day,
  type Month,
} from '../time/days';

type PayRule = Pick<SalaryReminder, 'payday' | 'shiftWeekend'>;

function paydayFor(month: Month, { payday, shiftWeekend }: PayRule, weekends: Weekends): Day {
  let day = dayOrLastIn(month, payday);
  while (shiftWeekend && isWeekend(day, weekends)) day = shiftDay(day, -1);
  return day;
}

/** On payday, the first of them is today. */
export function nextPaydays(rule: PayRule, weekends: Weekends, today: Day, count: number): Day[] {
  const paydays: Day[] = [];
  for (let month = monthOf(today); paydays.length < count; month = shiftMonth(month, 1)) {
    const day = paydayFor(month, rule, weekends);
    if (day >= today) paydays.push(day);
  }
  return paydays;
}

export function countdownText(payday: Day, today: Day): string {
  const days = daysBetween(today, payday);
  if (days === 0) return 'Payday is today';
  return days === 1 ? 'Payday is tomorrow' : `Payday in ${days} days`;
}

export function parsePayday(text: string): Parsed<number> {
  return parseWholeNumber(text, { min: 1, max: 31 }, 'Enter a day from 1 to 31.');
}

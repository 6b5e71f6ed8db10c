import type { TrendPoint } from './insights';
import type { CalendarDay } from '../attendance/calendar';
import { countDays } from '../attendance/counts';
import type { Weekday } from '../time/days';
import type { Locale } from '../time/locale';
import { weekOrder } from '../time/weeks';
import { listText, percentText, shareQualifier } from '../wording/amounts';
import { weekdayName } from '../wording/dates';
import { periodTitle } from '../wording/periods';

type WeekdayHabit = { weekday: Weekday; office: number; worked: number };

/** For each weekday that was worked at all, how often it was an office day. */
export function weekdayHabits(days: CalendarDay[], firstWeekday: Weekday): WeekdayHabit[] {
  return weekOrder(firstWeekday)
    .map((weekday) => {
      const { office, daysWorked } = countDays(days.filter((day) => day.weekday === weekday));
      return { weekday, office, worked: daysWorked };
    })
    .filter((habit) => habit.worked > 0);
}

/** A weekday is usual when more than half of them were office days, and at least two. */
export function habitsText(habits: WeekdayHabit[]): string {
  const usual = habits.filter(({ office, worked }) => office >= 2 && office * 2 > worked);
  if (usual.length === 0) return 'No weekday is a usual office day in this period.';
  return `Usually in the office on ${listText(usual.map(({ weekday }) => `${weekdayName(weekday)}s`))}.`;
}

/** The chosen period's percentage beside that of the period before. */
export function changeText(trend: TrendPoint[], locale: Locale): string {
  const [latest, earlier] = [trend.at(-1), trend.at(-2)];
  const now = latest?.share.percent ?? null;
  if (!latest || now === null) return 'No days worked in this period.';

  const share = [
    `In the office on ${percentText(now)} of days`,
    shareQualifier(latest.share, locale),
  ]
    .filter(Boolean)
    .join(' ');
  const before = earlier?.share.percent ?? null;
  if (!earlier || before === null) return `${share}.`;
  if (now === before) return `${share}, the same as in ${periodTitle(earlier.period)}.`;
  return `${share}, ${now > before ? 'up' : 'down'} from ${percentText(before)} in ${periodTitle(earlier.period)}.`;
}

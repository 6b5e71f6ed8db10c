import { CHECK_IN_OWNER, reminderOwner, SALARY_OWNER } from './ids';
import type { AppNotification, RepeatingTrigger } from './types';
import type { CalendarDay } from '../attendance/calendar';
import type { Weekends } from '../attendance/weekends';
import type { Time } from '../time/clock';
import { consecutiveDays, shiftDay, weekdayOf, type Day } from '../time/days';
import type { Locale } from '../time/locale';
import { splitWallTime, wallTime, type WallTime } from '../time/wallTime';
import { nextPaydays } from '../tools/payday';
import { nextFirings } from '../tools/reminders';
import type { FocusSession, Reminder, SalaryReminder } from '../tools/types';
import { dayTitle } from '../wording/dates';

const DATES_AHEAD = 12;

export type NotificationSources = {
  weekends: Weekends;
  reminders: Reminder[];
  salary: SalaryReminder | null;
  latestFocus: FocusSession | null;
  checkIn: { time: Time; days: CalendarDay[]; locale: Locale } | null;
};

/** One time on the wall clock at which a record notifies. */
export type Firing = Omit<AppNotification, 'id' | 'trigger'> & { at: WallTime };

/** The day to start from, for a record that notifies at the given time. */
type FirstDay = (time: Time) => Day;

export function reminderFirings(
  reminder: Reminder,
  weekends: Weekends,
  firstDay: FirstDay,
  count = DATES_AHEAD,
): Firing[] {
  if (!reminder.enabled) return [];
  const from = firstDay(splitWallTime(reminder.at).time);
  return nextFirings(reminder, weekends, from, count).map((at) => ({
    owner: reminderOwner(reminder.id),
    title: reminder.title,
    body: 'Reminder',
    opens: 'Reminders',
    at,
  }));
}

export function salaryFirings(
  { salary, weekends }: NotificationSources,
  firstDay: FirstDay,
): Firing[] {
  if (!salary?.enabled) return [];
  return nextPaydays(salary, weekends, firstDay(salary.time), DATES_AHEAD).map((day) => ({
    owner: SALARY_OWNER,
    title: 'Payday',
    body: 'Your salary is due today.',
    opens: 'Salary',
    at: wallTime(day, salary.time),
  }));
}

export function checkInFirings({ checkIn }: NotificationSources, firstDay: FirstDay): Firing[] {
  if (!checkIn) return [];
  const from = firstDay(checkIn.time);
  return checkIn.days
    .filter(
      ({ date, kind }) =>
        date >= from && ['open', 'planned', 'plannedWfh', 'unlogged'].includes(kind),
    )
    .map(({ date }) => ({
      owner: CHECK_IN_OWNER,
      title: 'Where did you work?',
      body: dayTitle(date, checkIn.locale),
      opens: 'Today',
      asksAbout: date,
      at: wallTime(date, checkIn.time),
    }));
}

/** The owner's firing at that time, if the records call for one. */
export function firingAt(
  sources: NotificationSources,
  owner: string,
  at: WallTime,
): Firing | undefined {
  const firstDay = (): Day => splitWallTime(at).day;
  const reminder = sources.reminders.find(({ id }) => reminderOwner(id) === owner);
  const firings = reminder
    ? reminderFirings(reminder, sources.weekends, firstDay, 1)
    : [...salaryFirings(sources, firstDay), ...checkInFirings(sources, firstDay)];
  return firings.find((firing) => firing.owner === owner && firing.at === at);
}

/** The trigger's firings, from that many days before the day to that many after it. */
export function repeatsAround(
  trigger: RepeatingTrigger,
  day: Day,
  daysEachWay: number,
): WallTime[] {
  return consecutiveDays(shiftDay(day, -daysEachWay), 2 * daysEachWay + 1)
    .filter((each) => trigger.type === 'daily' || weekdayOf(each) === trigger.weekday)
    .map((each) => wallTime(each, trigger.time));
}

import type { CalendarDay } from '../calendar';
import {
  instantOf,
  readClock,
  splitWallTime,
  wallTime,
  type Clock,
  type Moment,
  type Time,
  type WallTime,
} from '../clock';
import { weekdayOf, type Weekday } from '../days';
import type { FocusSession, Reminder, SalaryReminder } from '../records';
import {
  CHECK_IN_OWNER,
  datedId,
  FOCUS_OWNER,
  reminderOwner,
  SALARY_OWNER,
  type Alert,
  type Trigger,
} from './alert';
import type { Locale } from '../locale';
import { endsAt } from '../tools/focus';
import { nextPaydays } from '../tools/payday';
import { fitsRepeatingTrigger, nextFirings } from '../tools/reminders';
import { countOf } from '../wording/amounts';
import { dayTitle } from '../wording/dates';

// iOS keeps 64, and may lose them all when it is given more.
const MOST_PENDING = 60;
const DATES_AHEAD = 12;

export type AlertSources = {
  weekendDays: Weekday[];
  reminders: Reminder[];
  salary: SalaryReminder | null;
  latestFocus: FocusSession | null;
  checkIn: { time: Time; comingDays: CalendarDay[]; locale: Locale } | null;
};

/** With no `repeats`, it fires once. */
type Firing = Omit<Alert, 'id' | 'trigger'> & { at: WallTime; repeats?: Trigger };

function repeatingTrigger(at: WallTime, isDaily: boolean): Trigger {
  const { day, time } = splitWallTime(at);
  return isDaily ? { type: 'daily', time } : { type: 'weekly', weekday: weekdayOf(day), time };
}

function reminderFirings(reminder: Reminder, weekendDays: Weekday[], now: Moment): Firing[] {
  if (!reminder.enabled) return [];
  const { id, title, repeat } = reminder;
  const content = {
    owner: reminderOwner(id),
    title,
    body: 'Reminder',
    opens: 'Reminders',
  } as const;

  if (!fitsRepeatingTrigger(reminder, weekendDays, now)) {
    return nextFirings(reminder, weekendDays, now, DATES_AHEAD).map((at) => ({ ...content, at }));
  }
  const triggers = repeat === 'weekdays' ? 7 - weekendDays.length : 1;
  return nextFirings(reminder, weekendDays, now, triggers).map((at) => ({
    ...content,
    at,
    repeats: repeatingTrigger(at, repeat === 'daily'),
  }));
}

function salaryFirings({ salary, weekendDays }: AlertSources, now: Moment): Firing[] {
  if (!salary?.enabled) return [];
  return nextPaydays(salary, weekendDays, now.today, DATES_AHEAD).map((day) => ({
    owner: SALARY_OWNER,
    title: 'Payday',
    body: 'Your salary is due today.',
    opens: 'Salary',
    at: wallTime(day, salary.time),
  }));
}

function checkInFirings({ checkIn }: AlertSources): Firing[] {
  if (!checkIn) return [];
  return checkIn.comingDays
    .filter(({ kind }) => kind === 'open' || kind === 'planned')
    .map(({ date }) => ({
      owner: CHECK_IN_OWNER,
      title: 'Where did you work?',
      body: dayTitle(date, checkIn.locale),
      opens: 'Today',
      asksAbout: date,
      at: wallTime(date, checkIn.time),
    }));
}

function alertFor({ at, repeats, ...content }: Firing, zone: string): Alert {
  if (!repeats)
    return {
      id: datedId(content.owner, at),
      ...content,
      trigger: { type: 'date', at: instantOf(at, zone) },
    };
  const slot = repeats.type === 'weekly' ? repeats.weekday : 'daily';
  return { id: `${content.owner}:${slot}`, ...content, trigger: repeats, zone };
}

function focusAlerts(session: FocusSession | null, now: Date): Alert[] {
  const runsToItsEnd = session?.state === 'running' || session?.state === 'done';
  if (!runsToItsEnd || endsAt(session) <= now.getTime()) return [];
  const body = `${countOf(session.plannedMin, 'minute')} done. Time for a break.`;
  return [
    {
      id: FOCUS_OWNER,
      owner: FOCUS_OWNER,
      title: 'Focus session finished',
      body,
      opens: 'Focus',
      trigger: { type: 'date', at: endsAt(session) },
    },
  ];
}

/**
 * The notifications that should be pending. When there are too many, the focus timer comes first,
 * then every item's next firing from the soonest, then every item's second, and so on.
 */
export function plannedAlerts(sources: AlertSources, clock: Clock): Alert[] {
  const now = readClock(clock);
  const zone = clock.timeZone();
  const focus = focusAlerts(sources.latestFocus, clock.now());

  const others = [
    ...sources.reminders.map((reminder) => reminderFirings(reminder, sources.weekendDays, now)),
    salaryFirings(sources, now),
    checkInFirings(sources),
  ]
    .map((firings) => firings.filter(({ at }) => at > wallTime(now.today, now.time)))
    .flatMap((firings) => firings.map((firing, turn) => ({ firing, turn })))
    .sort((a, b) => a.turn - b.turn || Date.parse(a.firing.at) - Date.parse(b.firing.at))
    .slice(0, MOST_PENDING - focus.length)
    .map(({ firing }) => alertFor(firing, zone))
    // In the hour that the clocks repeat, a time can lie ahead and yet have fired.
    .filter(({ trigger }) => trigger.type !== 'date' || trigger.at > clock.now().getTime());

  return [...focus, ...others];
}

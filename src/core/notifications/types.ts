import { wallTime, type Time, type WallTime } from '../time/clock';
import { consecutiveDays, shiftDay, weekdayOf, type Day, type Weekday } from '../time/days';

type RepeatingTrigger =
  { type: 'daily'; time: Time } | { type: 'weekly'; weekday: Weekday; time: Time };

export type Trigger = { type: 'date'; at: number } | RepeatingTrigger;

/** One pending notification. The same one always gets the same id. */
export type AppNotification = {
  id: string;
  /** The record that it is for. */
  owner: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  opens: 'Reminders' | 'Salary' | 'Focus' | 'Today';
  /** A check-in's own day. It gives the notification its Office, WFH and Leave buttons. */
  asksAbout?: Day;
  trigger: Trigger;
  /** The zone that a repeating one was set in. Android doesn't move it when the zone changes. */
  zone?: string;
  /** When it was handed to the phone. Those that version 1 scheduled don't say. */
  setAt?: number;
};

export type DeliveredNotification = { notification: AppNotification; at: Date };

export const NOT_SCHEDULED = 'not scheduled';

export const SALARY_OWNER = 'salary';
export const FOCUS_OWNER = 'focus';
export const CHECK_IN_OWNER = 'checkIn';

export function reminderOwner(id: string): string {
  return `reminder:${id}`;
}

export function datedId(owner: string, at: WallTime): string {
  return `${owner}:${at}`;
}

/** The time that a notification with a dated id is for, whichever zone it was set in. */
export function wallTimeOf({ id, owner }: AppNotification): WallTime {
  return id.slice(owner.length + 1);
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

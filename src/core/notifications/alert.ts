import type { Time, WallTime } from '../clock';
import type { Day, Weekday } from '../days';

export type Trigger =
  | { type: 'date'; at: number }
  | { type: 'daily'; time: Time }
  | { type: 'weekly'; weekday: Weekday; time: Time };

/** One pending notification. The same one always gets the same id. */
export type Alert = {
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
};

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

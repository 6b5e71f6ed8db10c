import type { Time } from '../time/clock';
import type { Day, Weekday } from '../time/days';

export type RepeatingTrigger =
  { type: 'daily'; time: Time } | { type: 'weekly'; weekday: Weekday; time: Time };

export type Trigger = { type: 'date'; at: number } | RepeatingTrigger;

/** One pending notification. The same one always gets the same id. */
export type AppNotification = {
  id: string;
  /** The record that it is for: `reminder:<id>`, `salary`, `focus` or `checkIn`. */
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

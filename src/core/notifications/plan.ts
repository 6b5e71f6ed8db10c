import {
  checkInFirings,
  reminderFirings,
  salaryFirings,
  type Firing,
  type NotificationSources,
} from './firings';
import { datedId, FOCUS_OWNER } from './ids';
import type { AppNotification, Trigger } from './types';
import type { Clock, Time } from '../time/clock';
import { compareDates, weekdayOf, type Day } from '../time/days';
import { firstDayAhead, instantOf, splitWallTime } from '../time/wallTime';
import { endsAt } from '../tools/focus';
import { repeatingTriggerCount } from '../tools/reminders';
import type { FocusSession, Reminder } from '../tools/types';
import { countOf } from '../wording/amounts';

// iOS keeps 64, and may lose them all when it is given more.
export const MAX_PENDING = 60;

/** The notifications that should be pending, in the order that they get a slot. */
export type NotificationPlan = {
  /** The focus timer, then every repeating trigger and each item's next firing, soonest first. */
  essential: AppNotification[];
  /** The soonest of the rest. They matter only while the app stays closed. */
  later: AppNotification[];
};

/** With no `repeats`, it fires once. */
type PlannedFiring = Firing & { repeats?: Trigger };

export function datedNotification({ at, ...content }: Firing, instant: number): AppNotification {
  return { id: datedId(content.owner, at), ...content, trigger: { type: 'date', at: instant } };
}

function notificationFor({ repeats, ...firing }: PlannedFiring, zone: string): AppNotification {
  if (!repeats) return datedNotification(firing, instantOf(firing.at, zone));
  const { at, ...content } = firing;
  const slot = repeats.type === 'weekly' ? repeats.weekday : 'daily';
  return { id: `${content.owner}:${slot}`, ...content, trigger: repeats, zone };
}

export function focusNotification(session: FocusSession | null): AppNotification | null {
  if (session?.state !== 'running' && session?.state !== 'done') return null;
  return {
    id: FOCUS_OWNER,
    owner: FOCUS_OWNER,
    title: 'Focus session finished',
    body: `${countOf(session.plannedMin, 'minute')} done. Time for a break.`,
    opens: 'Focus',
    trigger: { type: 'date', at: endsAt(session) },
  };
}

function repeatingTrigger({ at }: Firing, { repeat }: Reminder): Trigger {
  const { day, time } = splitWallTime(at);
  if (repeat === 'daily') return { type: 'daily', time };
  return { type: 'weekly', weekday: weekdayOf(day), time };
}

/** `fired` has the ids of firings that have come. After a flight west, their time is ahead again. */
export function plannedNotifications(
  sources: NotificationSources,
  clock: Clock,
  fired: string[],
): NotificationPlan {
  const { weekends, latestFocus } = sources;
  const zone = clock.timeZone();
  const now = clock.now();
  const firstDay = (time: Time): Day => firstDayAhead(time, now, zone);
  const isToCome = ({ owner, at }: Firing): boolean => !fired.includes(datedId(owner, at));

  function planReminder(reminder: Reminder): PlannedFiring[] {
    const from = firstDay(splitWallTime(reminder.at).time);
    const triggers = repeatingTriggerCount(reminder, weekends, from);
    const next = reminderFirings(reminder, weekends, () => from, triggers);
    // After a flight west, a repeating trigger would fire again. Dated ones can leave that day out.
    if (triggers > 0 && next.every(isToCome))
      return next.map((firing) => ({ ...firing, repeats: repeatingTrigger(firing, reminder) }));
    return reminderFirings(reminder, weekends, () => from);
  }

  const items: PlannedFiring[][] = [
    ...sources.reminders.map(planReminder),
    salaryFirings(sources, firstDay),
    checkInFirings(sources, firstDay),
  ];
  const essential: PlannedFiring[] = [];
  const later: PlannedFiring[] = [];
  for (const firings of items) {
    for (const [index, firing] of firings.filter(isToCome).entries())
      (index === 0 || firing.repeats ? essential : later).push(firing);
  }

  const bySoonest = (a: Firing, b: Firing): number => compareDates(a.at, b.at);
  const toNotification = (firing: PlannedFiring): AppNotification => notificationFor(firing, zone);
  const focus =
    latestFocus && endsAt(latestFocus) > now.getTime() ? focusNotification(latestFocus) : null;
  const room = Math.max(0, MAX_PENDING - essential.length);
  return {
    essential: [...(focus ? [focus] : []), ...essential.sort(bySoonest).map(toNotification)],
    later: later.sort(bySoonest).slice(0, room).map(toNotification),
  };
}

import { commit } from './commit';
import type { Services } from './services';
import { datedId, reminderOwner } from '../core/notifications/ids';
import { recentlyFired, ZONE_GAP_DAYS } from '../core/notifications/travel';
import { readClock, type Clock } from '../core/time/clock';
import { compareDates, shiftDay } from '../core/time/days';
import { firstDayAhead, splitWallTime, wallTime, type WallTime } from '../core/time/wallTime';
import { nextFirings } from '../core/tools/reminders';
import type { Reminder } from '../core/tools/types';
import type { Database } from '../db/database';
import { readMetadata } from '../db/metadata';
import {
  deleteReminder,
  remindersAfter,
  remindersUpTo,
  upsertReminder,
  type StoredReminder,
} from '../db/reminders';
import { readWeekends } from '../db/weekends';

/** `next` is null once a one-off has come. */
export type ReminderListItem = { reminder: StoredReminder; next: WallTime | null };

/** Those to come, soonest first and whether on or off, then those that have passed, latest first. */
export function listReminders(
  db: Database,
  clock: Clock,
  earlierLimit: number,
): ReminderListItem[] {
  const { today } = readClock(clock);
  const weekends = readWeekends(db, today);
  const now = clock.now();
  const zone = clock.timeZone();
  const fired = recentlyFired(readMetadata(db, 'firingTimes') ?? {}, now);
  const lastNight = wallTime(shiftDay(today, -1), '23:59');

  const upcoming: { reminder: StoredReminder; next: WallTime }[] = [];
  const passed = remindersUpTo(db, lastNight, earlierLimit);
  for (const reminder of remindersAfter(db, lastNight)) {
    const from = firstDayAhead(splitWallTime(reminder.at).time, now, zone);
    const next = nextFirings(reminder, weekends, from, ZONE_GAP_DAYS + 1).find(
      (at) => !(datedId(reminderOwner(reminder.id), at) in fired),
    );
    if (next) upcoming.push({ reminder, next });
    else passed.push(reminder);
  }

  upcoming.sort((a, b) => compareDates(a.next, b.next));
  passed.sort((a, b) => compareDates(b.at, a.at));
  return [...upcoming, ...passed.map((reminder) => ({ reminder, next: null }))];
}

export type ReminderDraft = Omit<Reminder, 'id'> & { id?: string };

export function saveReminder(services: Services, draft: ReminderDraft): void {
  const { id = services.crypto.newId(), title, at, repeat, enabled } = draft;
  commit(services, 'reminders', (tx) => upsertReminder(tx, { id, title, at, repeat, enabled }));
}

export function removeReminder(services: Services, id: string): void {
  commit(services, 'reminders', (tx) => deleteReminder(tx, id));
}

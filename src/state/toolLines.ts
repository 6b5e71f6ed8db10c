import type { Services } from '../actions/services';
import { readClock, splitWallTime, wallClockAt } from '../core/clock';
import { durationText, endsAt } from '../core/tools/focus';
import { countdownText } from '../core/tools/payday';
import { countOf } from '../core/wording/amounts';
import { nearTimeText, timeText } from '../core/wording/dates';
import { cupsOn } from '../db/coffee';
import { focusSecondsToday, openFocusSession } from '../db/focus';
import { countNotes } from '../db/notes';
import { readNextPayday } from '../db/salary';
import { listSecrets } from '../db/secrets';
import { readSettings } from '../db/settings';
import { defineStore } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';
import { upcomingReminders } from '../db/reminders';

export type Tool = 'Notes' | 'Reminders' | 'Secrets' | 'Coffee' | 'Focus' | 'Salary';

function remindersLine({ db, clock, readLocale }: Services): string {
  const now = readClock(clock);
  const soonest = upcomingReminders(db, now).find(({ reminder }) => reminder.enabled);
  if (!soonest) return 'Nothing coming up';
  return `Next: ${nearTimeText(splitWallTime(soonest.next), now.today, readLocale())}`;
}

function coffeeLine({ db, clock }: Services): string {
  const cups = cupsOn(db, readClock(clock).today);
  const limit = readSettings(db).coffeeLimit;
  return limit === null ? `${cups} today` : `${cups} of ${limit} today`;
}

function focusLine({ db, clock, readLocale }: Services): string {
  const session = openFocusSession(db);
  if (!session) return `${durationText(focusSecondsToday(db, clock))} today`;
  if (session.state === 'paused') return 'Paused';
  const { time } = wallClockAt(new Date(endsAt(session)), clock.timeZone());
  return `Running until ${timeText(time, readLocale())}`;
}

function salaryLine({ db, clock }: Services): string {
  const { today } = readClock(clock);
  const payday = readNextPayday(db, today);
  return payday ? countdownText(payday, today) : 'Set your payday';
}

/** The live line under each tile of the Tools hub. */
export const useToolLines = defineStore<LiveView<Record<Tool, string>>>((tools) => {
  const { services } = tools;
  return liveView(
    tools,
    ['notes', 'reminders', 'secrets', 'coffee', 'focus', 'salary', 'settings', 'minute'],
    () => ({
      Notes: countOf(countNotes(services.db), 'note'),
      Reminders: remindersLine(services),
      Secrets: listSecrets(services.db).length > 0 ? 'Locked with your PIN' : 'None stored',
      Coffee: coffeeLine(services),
      Focus: focusLine(services),
      Salary: salaryLine(services),
    }),
  );
});

import { listReminders } from './reminders';
import { readNextPayday } from './salary';
import type { Services } from './services';
import { FOCUS_OWNER, reminderOwner, SALARY_OWNER } from '../core/notifications/ids';
import { readClock, wallClockAt } from '../core/time/clock';
import { splitWallTime } from '../core/time/wallTime';
import { isOverLimit } from '../core/tools/coffee';
import { durationText, endsAt } from '../core/tools/focus';
import { countdownText } from '../core/tools/payday';
import { countOf } from '../core/wording/amounts';
import { nearTimeText, timeText } from '../core/wording/dates';
import { cupsOn } from '../db/coffee';
import { focusSecondsToday, readOpenFocusSession } from '../db/focus';
import { countNotes } from '../db/notes';
import { listSecrets } from '../db/secrets';
import { readSettings } from '../db/settings';

export type Tool = 'Notes' | 'Reminders' | 'Secrets' | 'Coffee' | 'Focus' | 'Salary';

export type ToolSummary = {
  text: string;
  warning?: string;
  /** The owner of the notification that the text speaks of. */
  owner?: string;
};

function remindersLine({ db, clock, readLocale }: Services): ToolSummary {
  const soonest = listReminders(db, clock, 0).find(({ reminder }) => reminder.enabled);
  if (!soonest?.next) return { text: 'Nothing coming up' };
  const when = nearTimeText(splitWallTime(soonest.next), readClock(clock).today, readLocale());
  return { text: `Next: ${when}`, owner: reminderOwner(soonest.reminder.id) };
}

function coffeeLine({ db, clock }: Services): ToolSummary {
  const cups = cupsOn(db, readClock(clock).today);
  const limit = readSettings(db).coffeeLimit;
  return {
    text: limit === null ? `${cups} today` : `${cups} of ${limit} today`,
    warning: isOverLimit(cups, limit) ? 'over your limit' : undefined,
  };
}

function focusLine({ db, clock, readLocale }: Services): ToolSummary {
  const session = readOpenFocusSession(db);
  if (!session) return { text: `${durationText(focusSecondsToday(db, clock))} today` };
  if (session.state === 'paused') return { text: 'Paused' };
  const { time } = wallClockAt(new Date(endsAt(session)), clock.timeZone());
  return { text: `Running until ${timeText(time, readLocale())}`, owner: FOCUS_OWNER };
}

function salaryLine({ db, clock }: Services): ToolSummary {
  const { today } = readClock(clock);
  const payday = readNextPayday(db, today);
  return { text: payday ? countdownText(payday, today) : 'Set your payday', owner: SALARY_OWNER };
}

export function readToolSummaries(services: Services): Record<Tool, ToolSummary> {
  return {
    Notes: { text: countOf(countNotes(services.db), 'note') },
    Reminders: remindersLine(services),
    Secrets: {
      text: listSecrets(services.db).length > 0 ? 'Locked with your PIN' : 'None stored',
    },
    Coffee: coffeeLine(services),
    Focus: focusLine(services),
    Salary: salaryLine(services),
  };
}

import { readClock } from '../../src/core/time/clock';
import { dayIn, monthOf, shiftMonth } from '../../src/core/time/days';
import type { Phone } from '../standIns';
import { historyUpTo } from './attendance';
import type { Stored } from './store';
import { targetFrom } from './targets';
import { focusAt, noteOn, reminderAt } from './tools';

const MINUTES = '<p>Agreed the <b>scope</b> at the café, and who follows up.</p>'.repeat(8);

/** Heavy use: each working day has an entry, a note, a reminder, coffee and four focus sessions. */
export function longHistory({ clock }: Phone, months: number): Stored {
  const { today } = readClock(clock);
  const entries = historyUpTo(today, months);
  return {
    entries,
    targets: [targetFrom(dayIn(shiftMonth(monthOf(today), -months), 1), 'percent', 50)],
    notes: entries.map(({ date }) =>
      noteOn(date, `Minutes ${date}`, { bodyHtml: MINUTES, linkedDate: date }),
    ),
    reminders: entries.map(({ date }) => reminderAt(`${date}T15:00`, `Follow up ${date}`)),
    coffeeDays: entries.map(({ date }) => ({ date, count: 3 })),
    focusSessions: entries.flatMap(({ date }) =>
      ['09', '11', '13', '15'].map((hour) => focusAt(`${date}T${hour}:00Z`)),
    ),
  };
}

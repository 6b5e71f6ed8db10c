import { snackbarStore } from './snackbar';
import { clearDay, logDay, planOfficeDay, setDayNote, type Undo } from '../actions/editDays';
import type { CalendarDay } from '../core/calendar';
import { readClock } from '../core/clock';
import type { Day } from '../core/days';
import { WEEKEND_MESSAGE } from '../core/logging';
import type { Status } from '../core/records';
import { defineStore } from './base/defineStore';
import { write } from './base/write';
import { dayTitle } from '../core/wording/dates';
import { KIND_NAMES } from '../core/wording/days';

/** Each edit returns whether it was saved. */
type DayEdits = {
  logToday: (status: Status) => boolean;
  log: (date: Day, status: Status, note?: string | null) => boolean;
  saveNote: (date: Day, note: string | null) => boolean;
  planOffice: (date: Day) => boolean;
  clear: (day: CalendarDay) => boolean;
  explainWeekend: () => void;
};

export const useDayEdits = defineStore<DayEdits>((tools) => {
  const { services, storeOf, get } = tools;
  const { show } = storeOf(snackbarStore).getState();

  function nameOf(date: Day): string {
    const isToday = date === readClock(services.clock).today;
    return isToday ? 'Today' : dayTitle(date, services.readLocale(), 'abbreviated');
  }

  function edit(message: string, work: () => Undo | null): boolean {
    return write(tools, 'attendance', () => {
      const undo = work();
      services.haptics.tick().catch(services.logError);
      // A double tap's second half changes nothing, and leaves the first one's undo in place.
      if (undo) show({ message, tone: 'done', undo: () => write(tools, 'attendance', undo) });
    });
  }

  return {
    logToday: (status) => get().log(readClock(services.clock).today, status),
    log: (date, status, note) =>
      edit(`${nameOf(date)} logged as ${KIND_NAMES[status]}`, () =>
        logDay(services, date, status, note),
      ),
    saveNote: (date, note) =>
      edit(note ? 'Note saved' : 'Note removed', () => setDayNote(services, date, note)),
    planOffice: (date) => edit(`${nameOf(date)} planned`, () => planOfficeDay(services, date)),
    clear: ({ date, entry }) =>
      edit(entry ? 'Entry deleted' : 'Plan cleared', () => clearDay(services, date)),
    explainWeekend: () => show({ message: WEEKEND_MESSAGE, tone: 'problem' }),
  };
});

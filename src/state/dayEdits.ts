import {
  answerCheckIn,
  emptyDays,
  logDays,
  planDays,
  setDayNote,
  type Edit,
} from '../actions/editDays';
import { readClock } from '../core/clock';
import type { Day } from '../core/days';
import { WEEKEND_MESSAGE } from '../core/logging';
import type { Holiday, Plan, Status } from '../core/records';
import { countOf } from '../core/wording/amounts';
import { dayTitle } from '../core/wording/dates';
import { KIND_NAMES, skippedText } from '../core/wording/days';
import { insertHoliday, setHoliday } from '../db/holidays';
import { defineStore, type StoreDefinition } from './base/defineStore';
import { write } from './base/write';
import { snackbarStore } from './snackbar';

/** Each edit returns whether it was saved. */
type DayEdits = {
  logToday: (status: Status) => boolean;
  log: (dates: Day[], status: Status, note?: string | null) => boolean;
  answerCheckIn: (date: Day, status: Status) => boolean;
  saveNote: (date: Day, note: string | null) => boolean;
  plan: (dates: Day[], plannedStatus: Plan['plannedStatus']) => boolean;
  clear: (dates: Day[]) => boolean;
  markHoliday: (date: Day, name: string) => boolean;
  unmarkHoliday: (holiday: Holiday) => boolean;
  explainWeekend: () => void;
};

export const dayEditsStore: StoreDefinition<DayEdits> = (tools) => {
  const { services, storeOf, get } = tools;
  const { db, clock } = services;
  const { show } = storeOf(snackbarStore).getState();

  function nameOf(dates: Day[]): string {
    const [first, ...rest] = dates;
    if (first === undefined || rest.length > 0) return countOf(dates.length, 'day');
    return first === readClock(clock).today
      ? 'Today'
      : dayTitle(first, services.readLocale(), 'abbreviated');
  }

  function offerUndo(message: string, undo: () => void): void {
    show({ message, tone: 'done', undo: () => write(tools, 'attendance', undo) });
  }

  function edit(outcome: string, work: () => Edit): boolean {
    return write(tools, 'attendance', () => {
      const { changed, skipped, undo } = work();
      services.haptics.tick().catch(services.logError);
      // A double tap's second half says nothing, and leaves the first one's undo in place.
      if (changed.length > 0)
        offerUndo(`${nameOf(changed)} ${outcome}${skippedText(skipped)}`, undo);
      else if (skipped.length > 0)
        show({ message: `Nothing changed${skippedText(skipped)}`, tone: 'problem' });
    });
  }

  return {
    logToday: (status) => get().log([readClock(clock).today], status),
    log: (dates, status, note) =>
      edit(`logged as ${KIND_NAMES[status]}`, () => logDays(services, dates, status, note)),
    answerCheckIn: (date, status) =>
      edit(`logged as ${KIND_NAMES[status]}`, () => answerCheckIn(services, date, status)),
    saveNote: (date, note) =>
      edit(note ? 'has a new note' : 'has no note now', () => setDayNote(services, date, note)),
    plan: (dates, plannedStatus) =>
      edit(plannedStatus === 'leave' ? 'booked as leave' : 'planned', () =>
        planDays(services, dates, plannedStatus),
      ),
    clear: (dates) => edit('cleared', () => emptyDays(services, dates)),
    markHoliday: (date, name) =>
      write(tools, 'attendance', () => insertHoliday(db, { date, name })),
    unmarkHoliday: (holiday) =>
      write(tools, 'attendance', () => {
        setHoliday(db, holiday.date, null);
        offerUndo(`${holiday.name} removed`, () => setHoliday(db, holiday.date, holiday));
      }),
    explainWeekend: () => show({ message: WEEKEND_MESSAGE, tone: 'problem' }),
  };
};

export const useDayEdits = defineStore(dayEditsStore);

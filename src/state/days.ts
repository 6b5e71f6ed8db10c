import { useMemo } from 'react';

import { useSave, type Save } from './mutation';
import { useServices } from './services';
import { readStanding } from '../actions/attendance';
import { clearDays, type Edit } from '../actions/editDays';
import { setEntryDetails, setOtherHalf } from '../actions/entryDetails';
import { answerCheckIn, fillDays, logDays, takeLeave } from '../actions/logDays';
import { planDays } from '../actions/planDays';
import type { Services } from '../actions/services';
import { readDatesToPlan } from '../actions/targets';
import type { EntryDetails } from '../core/attendance/details';
import type { DayEntry, DayStatus, Status } from '../core/attendance/types';
import { UserError } from '../core/input/errors';
import { tripVerdict } from '../core/targets/advice';
import { readClock, type Clock } from '../core/time/clock';
import type { Day } from '../core/time/days';
import { countOf } from '../core/wording/amounts';
import { dayTitle } from '../core/wording/dates';
import {
  ENTRY_KIND_NAMES,
  KIND_NAMES,
  skippedText,
  statusesText,
  tallyText,
} from '../core/wording/days';
import { homeHoursText, overLimitText } from '../core/wording/homeDays';

/** Each edit returns whether it was saved. */
type DayActions = {
  logToday: (status: Status) => boolean;
  log: (dates: Day[], status: Status, note?: string | null) => boolean;
  fill: (statuses: DayStatus[]) => boolean;
  takeLeave: (dates: Day[], entries: 'keep' | 'replace') => boolean;
  answerCheckIn: (date: Day, status: Status) => boolean;
  saveOtherHalf: (entry: DayEntry, otherHalf: Status | null) => boolean;
  saveDetails: (date: Day, details: EntryDetails) => boolean;
  plan: (dates: Day[], plannedStatus: Status) => boolean;
  planForTarget: () => boolean;
  clear: (dates: Day[]) => boolean;
};

const PLAN_OUTCOMES = { office: 'planned', wfh: 'planned as WFH', leave: 'booked as leave' };

function subjectText({ clock, readLocale }: Services, dates: Day[]): string {
  const [first, ...rest] = dates;
  if (first === undefined || rest.length > 0) return countOf(dates.length, 'day');
  return first === readClock(clock).today ? 'Today' : dayTitle(first, readLocale(), 'abbreviated');
}

function tripRemark({ db, clock, readLocale }: Services): string | null {
  return tripVerdict(readStanding(db, readClock(clock).today), readLocale());
}

function detailsOutcome({ note, kind, homeHours }: EntryDetails): string {
  const outcomes = [
    kind !== undefined && (kind ? `marked as ${ENTRY_KIND_NAMES[kind]}` : 'is no longer marked'),
    homeHours !== undefined && `has ${homeHours ? homeHoursText(homeHours) : 'no home hours now'}`,
    note !== undefined && (note ? 'has a new note' : 'has no note now'),
  ];
  return outcomes.filter(Boolean).join(' and ');
}

function createDayActions(save: Save, clock: Clock): DayActions {
  /** `readRemark` runs after the action, and adds a sentence to the snackbar. */
  function edit(
    outcome: string,
    action: (services: Services) => Edit,
    readRemark?: (services: Services) => string | null,
  ): boolean {
    return save((services) => {
      const { changed, skipped, overLimit, undo } = action(services);
      services.haptics.tick().catch(services.logError);
      if (changed.length > 0) {
        const summary = `${subjectText(services, changed)} ${outcome}${skippedText(skipped)}`;
        const remark = readRemark?.(services);
        return {
          message: remark ? `${summary}. ${remark}` : summary,
          warning: overLimit && overLimitText(overLimit),
          undo,
        };
      }
      // With nothing skipped either, it was a double tap, and the first tap's Undo stays.
      if (skipped.length > 0) throw new UserError(`Nothing changed${skippedText(skipped)}`);
    });
  }

  const log: DayActions['log'] = (dates, status, note) =>
    edit(`logged as ${KIND_NAMES[status]}`, (services) => logDays(services, dates, status, note));

  return {
    log,
    logToday: (status) => log([readClock(clock).today], status),
    fill: (statuses) =>
      edit(`logged as ${tallyText(statuses)}`, (services) => fillDays(services, statuses)),
    takeLeave: (dates, entries) =>
      edit('set as leave', (services) => takeLeave(services, dates, entries), tripRemark),
    answerCheckIn: (date, status) =>
      edit(`logged as ${KIND_NAMES[status]}`, (services) => answerCheckIn(services, date, status)),
    saveOtherHalf: ({ date, status }, otherHalf) =>
      edit(`logged as ${statusesText({ status, otherHalf })}`, (services) =>
        setOtherHalf(services, date, otherHalf),
      ),
    saveDetails: (date, details) =>
      edit(detailsOutcome(details), (services) => setEntryDetails(services, date, details)),
    plan: (dates, plannedStatus) =>
      edit(
        PLAN_OUTCOMES[plannedStatus],
        (services) => planDays(services, dates, plannedStatus),
        plannedStatus === 'office' ? undefined : tripRemark,
      ),
    planForTarget: () =>
      edit('planned', (services) => planDays(services, readDatesToPlan(services), 'office')),
    clear: (dates) => edit('cleared', (services) => clearDays(services, dates)),
  };
}

export function useDayActions(): DayActions {
  const { clock } = useServices();
  const save = useSave();
  return useMemo(() => createDayActions(save, clock), [save, clock]);
}

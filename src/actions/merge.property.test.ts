import * as fc from 'fast-check';

import { logArrival, logDeparture, withdrawArrival } from './autoEntries';
import { removeOffice, setMode } from './autoMode';
import { importBackup, previewMerge } from './backup';
import { markDayOff, removeDaysOffPattern, saveDaysOffPattern } from './daysOff';
import { clearDays } from './editDays';
import { setEntryDetails, setOtherHalf } from './entryDetails';
import { chooseHolidayList, removeHolidayList } from './holidayList';
import { logDays } from './logDays';
import { planDays } from './planDays';
import { readReport } from './report';
import { eraseVault, removeSecret, storeSecrets } from './secrets/vault';
import { changeTarget } from './targets';
import { OFFICE } from '../../dev/sample';
import { QUARTERLY, WEEKLY } from '../../dev/sample/targets';
import { focusAt, noteOn, reminderAt } from '../../dev/sample/tools';
import { exportOf } from '../../test/helpers/backupFile';
import { phoneWith } from '../../test/helpers/phone';
import { DEFAULT_TICKS } from '../core/holidays/lists';
import { UserError } from '../core/input/errors';
import { MONTHLY } from '../core/targets/types';
import { readClock } from '../core/time/clock';
import { monthOf } from '../core/time/days';
import { periodAround } from '../core/time/periods';
import { addCups } from '../db/coffee';
import { readDates } from '../db/days';
import { deleteFocusSession, upsertFocusSession } from '../db/focus';
import { setHoliday } from '../db/holidays';
import { deleteNote, upsertNote } from '../db/notes';
import { replaceOffice } from '../db/office';
import { upsertPlans } from '../db/plans';
import { deleteReminder, upsertReminder } from '../db/reminders';
import { upsertSalary } from '../db/salary';
import { upsertSecrets } from '../db/secrets';
import { updateSettings } from '../db/settings';
import { changeWeekend } from '../db/weekends';

// Few keys, so that edits often meet on one record. 31 August is a holiday in England alone.
const pastDay = fc.constantFrom('2026-03-02', '2026-07-03', '2026-08-31', '2026-09-16');
const comingDay = fc.constantFrom('2026-09-16', '2026-09-17');
const day = fc.oneof(pastDay, comingDay);
const id = fc.constantFrom('a', 'b');
const words = fc.constantFrom('One', 'Two');
const status = fc.constantFrom('office', 'wfh', 'leave');
const targetChange = fc.record({
  schedule: fc.constantFrom(
    ...['2026-02-01', '2026-07-01', '2026-09-01', '2026-11-01'].map((from) => ({
      ...MONTHLY,
      from,
    })),
    ...['2026-06-29', '2026-09-14'].map((from) => ({ ...MONTHLY, ...WEEKLY, from })),
    { ...MONTHLY, ...QUARTERLY, from: '2026-05-01' },
  ),
  amount: fc.constantFrom(
    null,
    { type: 'days', value: 4, best: null, timeOffCounts: true },
    { type: 'percent', value: 33.33, best: null, timeOffCounts: false },
  ),
  scope: fc.constantFrom('onePeriod', 'untilNext', 'replaceLater'),
});
const daysOffPattern = fc.record(
  {
    from: fc.constantFrom('2026-02-01', '2026-07-15', '2026-09-16', '2026-11-01'),
    weekdays: fc.constantFrom([], [1], [5]),
    everyOtherWeek: fc.constantFrom(null, '2026-09-16'),
  },
  { noNullPrototype: true },
);
const settingsChange = fc.record(
  {
    theme: fc.constantFrom('system', 'dark'),
    checkIn: fc.boolean(),
    reportName: fc.option(words),
    usualHomeHours: fc.constantFrom(null, 7.6),
    homeDayLimit: fc.constantFrom(null, 1),
  },
  { requiredKeys: [] },
);

const nowOn = ({ clock }, today) => ({ ...readClock(clock), today });

/** Each edit that a user can make: what it does, and then its arguments. */
const EDITS = {
  log: [(phone, date, to) => logDays(phone, [date], to), pastDay, status],
  arrive: [
    (phone, date) =>
      logArrival(phone, { officeName: OFFICE.name, at: nowOn(phone, date), isCrossing: true }),
    pastDay,
  ],
  leave: [(phone, date) => logDeparture(phone, nowOn(phone, date)), pastDay],
  passBy: [(phone, date) => withdrawArrival(phone, nowOn(phone, date)), pastDay],
  dayNote: [
    (phone, date, note) => setEntryDetails(phone, date, { note }),
    pastDay,
    fc.option(words, { freq: 2 }),
  ],
  details: [
    setEntryDetails,
    pastDay,
    fc.constantFrom({ kind: 'sick' }, { kind: 'travel' }, { kind: null }, { homeHours: 7.6 }),
  ],
  otherHalf: [setOtherHalf, pastDay, fc.option(status)],
  plan: [
    (phone, date, to) => planDays(phone, [date], to),
    comingDay,
    fc.constantFrom('office', 'leave'),
  ],
  bookEarlier: [
    (phone, date) =>
      upsertPlans(phone.db, readDates(phone.db, [date], date), 'leave', nowOn(phone, date)),
    fc.constantFrom('2026-03-06', '2026-07-03', '2026-08-28'),
  ],
  clear: [(phone, date) => clearDays(phone, [date]), day],
  undo: [(phone) => phone.lastEdit?.undo?.()],
  markHoliday: [
    ({ db }, date, name) => setHoliday(db, date, { date, name, fromList: false }),
    day,
    words,
  ],
  removeHoliday: [({ db }, date) => setHoliday(db, date, null), day],
  markDayOff: [markDayOff, day, fc.boolean()],
  daysOff: [saveDaysOffPattern, daysOffPattern],
  removeDaysOff: [removeDaysOffPattern, daysOffPattern],
  chooseList: [
    chooseList,
    fc.constantFrom('ENG', 'SCT'),
    fc.constantFrom('allMonths', 'fromThisMonth'),
  ],
  removeList: [removeHolidayList, fc.constantFrom('allMonths', 'fromThisMonth')],
  weekend: [
    ({ db }, days, from) => changeWeekend(db, days, from),
    fc.constantFrom([0, 6], [5, 6], [0]),
    fc.constantFrom(null, '2026-09', '2026-10'),
  ],
  target: [changeTarget, targetChange],
  settings: [({ db }, change) => updateSettings(db, change), settingsChange],
  mode: [(phone, mode) => setMode(phone, mode), fc.constantFrom('auto', 'manual')],
  office: [({ db }, name) => replaceOffice(db, { ...OFFICE, name }), words],
  removeOffice: [removeOffice],
  note: [
    ({ db, clock }, id, title) =>
      upsertNote(db, noteOn('2026-09-01', title, { id, updatedAt: clock.now().toISOString() })),
    id,
    words,
  ],
  deleteNote: [({ db }, id) => deleteNote(db, id), id],
  reminder: [
    ({ db }, id, title) => upsertReminder(db, { ...reminderAt('2026-09-18T16:00', title), id }),
    id,
    words,
  ],
  deleteReminder: [({ db }, id) => deleteReminder(db, id), id],
  coffee: [({ db }, change) => addCups(db, '2026-09-16', change), fc.constantFrom(1, -1)],
  focus: [({ db }, id) => upsertFocusSession(db, focusAt('2026-09-16T08:00Z', { id })), id],
  deleteFocus: [({ db }, id) => deleteFocusSession(db, id), id],
  payday: [
    ({ db }, enabled) =>
      upsertSalary(db, { payday: 26, time: '09:00', shiftWeekend: true, enabled }),
    fc.boolean(),
  ],
  secret: [
    (phone, id, value) =>
      storeSecrets(phone, [{ id, label: id, value }], (rows) => upsertSecrets(phone.db, rows)),
    id,
    words,
  ],
  deleteSecret: [removeSecret, id],
  forgetPin: [eraseVault],
};

function chooseList(phone, region, scope) {
  chooseHolidayList(phone, { country: 'GB', region, ...DEFAULT_TICKS }, scope);
}

const anyEdits = fc.array(
  fc.oneof(
    ...Object.keys(EDITS).map((name) => fc.tuple(fc.constant(name), ...EDITS[name].slice(1))),
  ),
  { maxLength: 40, size: 'max' },
);

/** Makes the edits a second apart. One that the app refuses changes nothing, as for a user. */
async function edited(phone, edits) {
  for (const [name, ...values] of edits) {
    phone.clock.setTime(new Date(phone.clock.now().getTime() + 1000).toISOString());
    try {
      phone.lastEdit = await EDITS[name][0](phone, ...values);
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
    }
  }
  return phone;
}

async function contentOn(phone) {
  const { exportedAt, ...parts } = await exportOf(phone);
  return Object.entries(parts).map(([name, part]) => [
    name,
    Array.isArray(part) ? new Set<unknown>(part) : part,
  ]);
}

const forAnyEdits = (check) =>
  fc.assert(fc.asyncProperty(anyEdits, anyEdits, check), { numRuns: 60 });

test('after any edits, merging the phone’s own earlier backup changes nothing', () =>
  forAnyEdits(async (earlier, later) => {
    const phone = await edited(await phoneWith(), earlier);
    const file = await exportOf(phone);
    const before = await contentOn(await edited(phone, later));

    await importBackup(phone, file, 'merge');

    expect(await contentOn(phone)).toEqual(before);
  }));

async function phoneAndOtherFile(own, other) {
  const file = await exportOf(await edited(await phoneWith(), other));
  return { phone: await edited(await phoneWith(), own), file: { ...file, secrets: [] } };
}

test('once another phone’s backup is merged, it has nothing more to add or change', () =>
  forAnyEdits(async (own, other) => {
    const { phone, file } = await phoneAndOtherFile(own, other);

    await importBackup(phone, file, 'merge');

    expect(previewMerge(phone, file).usual).toMatchObject({ added: [], changed: [] });
  }));

test('a past month that only the phone has logged keeps all that decides its figures', () =>
  forAnyEdits(async (own, other) => {
    const { phone, file } = await phoneAndOtherFile(own, other);
    const monthsIn = ({ entries }) => entries.map(({ date }) => monthOf(date));
    const months = monthsIn(await exportOf(phone)).filter(
      (month) => month < '2026-09' && !monthsIn(file).includes(month),
    );
    const figures = () =>
      months.map((month) => {
        const { days, counts, total } = readReport(phone, periodAround(month, 'month')).summary;
        return { days, counts, total };
      });
    const before = figures();

    await importBackup(phone, file, 'merge');

    expect(figures()).toEqual(before);
  }));

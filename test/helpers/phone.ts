import { Platform } from 'react-native';

import { store, type Stored } from '../../dev/sample/store';
import { createPhone, type Phone, type PhoneOptions } from '../../dev/standIns';
import { syncNotifications } from '../../src/actions/notifications';
import { countDays } from '../../src/core/attendance/counts';
import { readClock, wallClockAt } from '../../src/core/time/clock';
import { monthRange } from '../../src/core/time/ranges';
import { readDays } from '../../src/db/days';
import * as tables from '../../src/db/schema';

/** A phone with nothing stored, of the platform that Jest is running as. */
export function emptyPhone(options?: PhoneOptions) {
  return createPhone({ os: Platform.OS, ...options });
}

export async function phoneWith(stored: Stored = {}, options?: PhoneOptions) {
  const phone = await emptyPhone(options);
  store(phone, stored);
  return phone;
}

export function rowsOf(phone: Phone, name: keyof typeof tables) {
  return phone.db
    .select()
    .from({ ...tables }[name])
    .all();
}

/** The entries in order, as "09-16 office". */
export function loggedDays(phone: Phone) {
  return rowsOf(phone, 'entries')
    .map(({ date, status }) => `${date.slice(5)} ${status}`)
    .sort();
}

/** Lets the app log errors without failing the test, and returns the log. */
export function expectLoggedErrors() {
  return jest.mocked(console.error).mockImplementation(() => {});
}

export function breakStatements(phone: Phone, pattern: RegExp) {
  expectLoggedErrors();
  phone.sqlite.failWhen = (source) => pattern.test(source);
}

export function mendStatements(phone: Phone) {
  phone.sqlite.failWhen = null;
}

/** Moves the clock on, and returns each notification fired so far as "<wall time> <title>". */
export function firedBy(phone: Phone, instant: string) {
  phone.clock.setTime(instant);
  return phone.notifier.delivered().map(({ notification, at }) => {
    const { day, time } = wallClockAt(at, phone.clock.timeZone());
    return `${day} ${time} ${notification.title}`;
  });
}

export function databaseHolds(phone: Phone, words: string) {
  return Buffer.from(phone.sqlite.bytes()).includes(words);
}

export function countsOf({ db, clock }: Phone, month: string) {
  return countDays(readDays(db, monthRange(month), readClock(clock).today));
}

export const storedDates = (phone, table) => rowsOf(phone, table).map(({ date }) => date);

/** A phone whose notifications are scheduled already. */
export async function syncedPhone(stored, options?) {
  const phone = await phoneWith(stored, options);
  await syncNotifications(phone);
  return phone;
}

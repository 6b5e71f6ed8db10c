import { store, type Stored } from '../../dev/sample';
import { createPhone, type Phone, type PhoneOptions } from '../../dev/standIns';
import * as tables from '../../src/db/schema';

export async function phoneWith(stored: Stored = {}, options?: PhoneOptions) {
  const phone = await createPhone(options);
  store(phone, stored);
  return phone;
}

export function rowsOf(phone: Phone, name: keyof typeof tables) {
  return phone.db
    .select()
    .from({ ...tables }[name])
    .all();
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

import * as fc from 'fast-check';

import { importBackup } from './backup';
import { eraseAll } from './erase';
import { readPinStatus, setPin } from './secrets/pin';
import { anyBackup } from '../../test/helpers/anyBackup';
import { exportOf } from '../../test/helpers/backupFile';
import { phoneWith } from '../../test/helpers/phone';

async function importBehindPin(phone, backup) {
  await readPinStatus(phone);
  await setPin(phone, '1234');
  await importBackup(phone, backup, 'replace');
  return phone;
}

const phoneHolding = async (backup) => importBehindPin(await phoneWith(), backup);

/** The same for two backups that differ only in their order and their time. */
function contentOf({ exportedAt, ...parts }) {
  const byKey = (rows) =>
    Object.fromEntries(rows.map((row) => [row.id ?? row.date ?? row.month ?? row.from, row]));
  return Object.fromEntries(
    Object.entries(parts).map(([name, part]) => [name, Array.isArray(part) ? byKey(part) : part]),
  );
}

const contentOn = async (phone) => contentOf(await exportOf(phone));

test('export, erase and replace gives back every record', () =>
  fc.assert(
    fc.asyncProperty(anyBackup, async (original) => {
      const phone = await phoneHolding(original);
      const file = await exportOf(phone);

      await eraseAll(phone);
      await importBehindPin(phone, file);

      expect(await contentOn(phone)).toEqual(contentOf(original));
    }),
    { numRuns: 40 },
  ));

test('merging twice equals merging once', () =>
  fc.assert(
    fc.asyncProperty(anyBackup, anyBackup, async (own, file) => {
      const phone = await phoneHolding(own);
      await importBackup(phone, file, 'merge');
      const once = await contentOn(phone);

      await importBackup(phone, file, 'merge');

      expect(await contentOn(phone)).toEqual(once);
    }),
    { numRuns: 40 },
  ));

/** Fails the nth write to the database or the secure store, and no other. */
function failWrite(phone, nth) {
  let writes = 0;
  const isDue = () => ++writes === nth;
  // The date of the last backup is noted in a memo afterwards, and is no part of the import.
  phone.sqlite.failWhen = (source) =>
    /^(begin|insert|delete|commit)/.test(source) && !source.includes('"memos"') && isDue();
  const set = (key, value) =>
    isDue() ? Promise.reject(new Error('Keystore busy')) : phone.secureStore.set(key, value);
  return { ...phone, secureStore: { ...phone.secureStore, set } };
}

test('a write that fails at any step of an import leaves the old data whole', () =>
  fc.assert(
    fc.asyncProperty(
      anyBackup,
      anyBackup,
      fc.constantFrom('merge', 'replace'),
      async (own, file, mode) => {
        const phone = await phoneHolding(own);
        const fails = (nth) =>
          importBackup(failWrite(phone, nth), file, mode).then(
            () => false,
            () => true,
          );

        let step = 1;
        for (; await fails(step); step += 1) expect(await contentOn(phone)).toEqual(contentOf(own));

        expect(step).toBeGreaterThan(10);
      },
    ),
    { numRuns: 8 },
  ));

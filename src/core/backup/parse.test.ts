import { parseBackup } from './parse';
import { noteOn, reminderAt } from '../../../dev/sample/tools';
import { bytesOf, fileWith } from '../../../test/helpers/backupFile';
import { entryOn } from '../../../test/helpers/records';

const ENTRY = entryOn('2026-09-01', 'office', { note: 'Café' });
const CLEAN = fileWith({ entries: [ENTRY] });
const NOT_JSON = 'it is not JSON in UTF-8, or it was cut short';
const REMINDER = reminderAt('2026-09-18T16:00', 'Timesheet');
const NOTE = noteOn('2026-09-01', 'Minutes');
const listOf = (country, region) =>
  fileWith({
    settings: {
      mode: 'manual',
      weekendDays: [0, 6],
      holidayList: { country, region, observed: [], unmarked: [], filledTo: '2027-12-31' },
    },
  });
const parse = (text) => parseBackup(bytesOf(text));

test.each([
  ['an empty file', '', 'it is empty'],
  ['a truncated file', CLEAN.slice(0, -20), NOT_JSON],
  ['a PDF', '%PDF-1.7\n1 0 obj', NOT_JSON],
  ['another app’s JSON', '{"todos": []}', 'it is another app’s file'],
  ['JSON that is only null', 'null', 'it is another app’s file'],
  ['a newer version', fileWith({ schemaVersion: 3 }), 'it was made by a newer version of Lanyard'],
  ['nesting thousands deep', '['.repeat(5000) + ']'.repeat(5000), 'it is nested too deeply'],
  [
    'an impossible date',
    fileWith({ entries: [{ ...ENTRY, date: '2026-02-30' }] }),
    'entries, record 1, date “2026-02-30” is not a date',
  ],
  [
    'an unknown status',
    fileWith({ entries: [{ ...ENTRY, status: 'beach' }] }),
    'entries, record 1, status “beach” is not one of office, wfh, leave',
  ],
  [
    'a missing field',
    fileWith({ holidays: [{ date: '2026-12-25' }] }),
    'holidays, record 1, name is missing',
  ],
  [
    'two entries for one date',
    fileWith({ entries: [ENTRY, ENTRY] }),
    'entries has two records for 2026-09-01',
  ],
  [
    'a seven-day weekend',
    fileWith({ settings: { mode: 'manual', weekendDays: [0, 1, 2, 3, 4, 5, 6] } }),
    'settings, weekendDays leaves no working day',
  ],
  [
    'a 140% target',
    fileWith({ schemaVersion: 1, targets: [{ month: '2026-09', type: 'percent', value: 140 }] }),
    'targets, record 1, value “140” is not a number from 1 to 100',
  ],
  [
    'a faulty secret, without quoting it',
    fileWith({ secrets: [{ id: 'a', label: 'Door', value: 4821 }] }),
    'secrets, record 1, value is not text',
  ],
  [
    'an object as its version',
    fileWith({ schemaVersion: { toString: 1, valueOf: 1 } }),
    'its schemaVersion is not 1 or 2',
  ],
  ['millions of empty records', `[${'{},'.repeat(1_600_000)}{}]`, 'it holds too many records'],
  [
    'a title that no form allows',
    fileWith({ reminders: [{ ...REMINDER, title: 'a'.repeat(121) }] }),
    `reminders, record 1, title “${'a'.repeat(40)}” is over 120 characters`,
  ],
  [
    'a day’s note that no form allows',
    fileWith({ entries: [{ ...ENTRY, note: 'a'.repeat(501) }] }),
    `entries, record 1, note “${'a'.repeat(40)}” is over 500 characters`,
  ],
  [
    'a note that the editor would not save',
    fileWith({ notes: [{ ...NOTE, bodyHtml: 'a'.repeat(200_001) }] }),
    `notes, record 1, bodyHtml “${'a'.repeat(40)}” is over 200000 characters`,
  ],
  [
    'a country that is no code',
    listOf('__proto__', null),
    'settings, holidayList, country “__proto__” is not a country or region code',
  ],
  [
    'a region that is no code',
    listOf('GB', 'constructor'),
    'settings, holidayList, region “constructor” is not a country or region code',
  ],
  [
    'a time whose zone takes it past 2999',
    fileWith({ entries: [{ ...ENTRY, updatedAt: '2999-12-31T23:30-05:00' }] }),
    'entries, record 1, updatedAt “3000-01-01T04:30:00.000Z” is outside the years 1900 to 2999',
  ],
])('refuses %s', (_case, text, cause) => {
  expect(() => parse(text)).toThrow(`File not recognized: ${cause}.`);
});

test('refuses a file saved in another encoding, rather than garble its text', () => {
  expect(() => parseBackup(Buffer.from(CLEAN, 'latin1'))).toThrow(NOT_JSON);
});

test.each([
  ['a byte order mark', `\ufeff${CLEAN}`],
  ['tabs and CRLF', JSON.stringify(JSON.parse(CLEAN), null, '\t').replaceAll('\n', '\r\n')],
  [
    'another key order',
    JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(CLEAN)).reverse())),
  ],
  ['unknown keys', fileWith({ entries: [{ ...ENTRY, mood: 'fine' }], extra: [1] })],
  ['\\u escapes', CLEAN.replace('é', '\\u00e9')],
  ['null for a list', fileWith({ entries: [ENTRY], plans: null })],
  ['timestamps with no milliseconds', CLEAN.replaceAll('.000Z', 'Z')],
])('reads a file with %s as the clean one', (_case, text) => {
  expect(parse(text)).toEqual(parse(CLEAN));
});

test('a reminder’s time may have a space, as a timestamp may', () => {
  const { reminders } = parse(fileWith({ reminders: [{ ...REMINDER, at: '2026-09-18 16:00' }] }));

  expect(reminders).toEqual([REMINDER]);
});

test.each([
  ['a full title with a space after it', { title: `${'a'.repeat(120)} ` }],
  ['a full body that sanitising lengthened', { bodyHtml: '&gt;'.repeat(200_000) }],
  ['brackets after quotes and backslashes', { title: '\\', bodyHtml: `"${'['.repeat(50)}` }],
])('a note may have %s', (_case, fields) => {
  expect(parse(fileWith({ notes: [{ ...NOTE, ...fields }] })).notes).toMatchObject([fields]);
});

describe('a target', () => {
  const MONTH = {
    from: '2026-09-01',
    type: 'days',
    value: 8,
    unit: 'month',
    length: 1,
    rolling: false,
  };
  const parseTarget = (fields) =>
    parseBackup(bytesOf(fileWith({ targets: [{ ...MONTH, ...fields }] }))).targets[0];

  test('needs none of its optional fields', () => {
    expect(parseTarget({})).toEqual({ ...MONTH, best: null, timeOffCounts: false, oneOff: false });
  });

  test.each([
    [{ length: 13 }, 'is longer than 12 months'],
    [{ from: '2026-09-02' }, 'counts months, but doesn’t start on the 1st'],
    [{ best: 1 }, 'has a best, but is not a rolling days target'],
    [{ rolling: true, length: 3, best: 4 }, 'has a best above its length'],
    [{ type: 'percent', timeOffCounts: true }, 'counts time off, but is not a days target'],
    [{ unit: 'week' }, 'asks for more than 7 days'],
    [{ value: 2.5 }, 'asks for part of a day'],
  ])('with %j is refused', (fields, cause) => {
    expect(() => parseTarget(fields)).toThrow(`File not recognized: targets, record 1 ${cause}.`);
  });
});

test.each([
  [{ otherHalf: 'office' }, 'has the same status for both halves'],
  [{ kind: 'sick' }, 'has a kind that does not fit its status'],
  [{ homeHours: 7.6 }, 'has home hours but no WFH'],
  [{ otherHalf: 'wfh', homeHours: 25 }, 'is not a number from 0 to 24'],
])('an office day with %j is refused', (details, cause) => {
  const file = fileWith({ entries: [entryOn('2026-09-01', 'office', details)] });

  expect(() => parseBackup(bytesOf(file))).toThrow(cause);
});

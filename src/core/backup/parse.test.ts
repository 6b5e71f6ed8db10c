import { parseBackup } from './parse';
import { bytesOf, fileWith } from '../../../test/helpers/backupFile';
import { entryOn } from '../../../test/helpers/records';

const ENTRY = entryOn('2026-09-01', 'office', { note: 'Café' });
const CLEAN = fileWith({ entries: [ENTRY] });
const NOT_JSON = 'it is not JSON in UTF-8, or it was cut short';
const parse = (text) => parseBackup(bytesOf(text));

test.each([
  ['an empty file', '', 'it is empty'],
  ['a truncated file', CLEAN.slice(0, -20), NOT_JSON],
  ['a PDF', '%PDF-1.7\n1 0 obj', NOT_JSON],
  ['another app’s JSON', '{"todos": []}', 'it is another app’s file'],
  ['JSON that is only null', 'null', 'it is another app’s file'],
  ['a newer version', fileWith({ schemaVersion: 2 }), 'it was made by a newer version of Lanyard'],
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
    fileWith({ targets: [{ month: '2026-09', type: 'percent', value: 140 }] }),
    'targets, record 1, value “140” is not a number from 1 to 100',
  ],
  [
    'a faulty secret, without quoting it',
    fileWith({ secrets: [{ id: 'a', label: 'Door', value: 4821 }] }),
    'secrets, record 1, value is not text',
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

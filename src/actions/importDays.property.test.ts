import * as fc from 'fast-check';

import { buildBackup } from './backup';
import { importDays } from './importDays';
import { regularSheet } from '../../dev/sample/files';
import { calendarOf, readFile } from '../../test/helpers/dayFiles';
import { phoneWith, rowsOf } from '../../test/helpers/phone';
import { entryOn, planOn, weekdaysOf } from '../../test/helpers/records';
import { withFittingDetails } from '../core/attendance/details';
import { ENTRY_KINDS, STATUSES } from '../core/attendance/types';
import { parseBackup } from '../core/backup/parse';
import { DEFAULT_IMPORT_CHOICES } from '../core/files/preview';
import { Refusal } from '../core/files/refusals';
import { csvText } from '../core/files/write/csv';
import { monthRange } from '../core/time/ranges';
import { readDays } from '../db/days';

const OVERWRITE = { ...DEFAULT_IMPORT_CHOICES, overwrites: true };

const oneOf = (list: string) => fc.constantFrom(...list.split('|'));

const anyDate = oneOf('2026-09-14|2026-09-15|16/9/26|9/17/2026|03/04/26|19 Sep 2026|31/02/2026|');
const anyCell = fc.oneof(
  {
    weight: 6,
    arbitrary: oneOf(
      'Office|WFH|sick|Holiday|Bank holiday|Planned office|Rejected|x|0|7.5|25|__proto__|',
    ),
  },
  anyDate,
  fc.string({ unit: 'grapheme' }),
);
const anyHeading = oneOf(
  'Date|From|To|Status|Other half|Kind|Office|Home hours|Leave|Note|AM|PM|Days|',
);
const anyTable = fc
  .tuple(
    fc.array(anyHeading, { maxLength: 5 }),
    fc.array(fc.tuple(anyDate, fc.array(anyCell, { maxLength: 4 }))),
    oneOf(',|;|\t'),
  )
  .map(([header, rows, separator]) =>
    [header, ...rows].map((row) => row.flat().join(separator)).join('\n'),
  );

const anyTime = oneOf(
  '20260914|20260917|20260915T000000|20260914T230000Z|20260914T256100Z|20260230|00000000|soon',
);
const anyRule = fc
  .tuple(
    oneOf('SECONDLY|HOURLY|DAILY|WEEKLY|MONTHLY|YEARLY'),
    fc.subarray(
      'BYMONTH=2 BYMONTHDAY=30 BYDAY=5MO BYDAY=TU BYSETPOS=366 BYYEARDAY=366 INTERVAL=48 INTERVAL=0 COUNT=-1 UNTIL=99991231'.split(
        ' ',
      ),
      { maxLength: 3 },
    ),
  )
  .map(([frequency, parts]) => [`RRULE:FREQ=${frequency}`, ...parts].join(';'));
const anyProperty = fc.oneof(
  anyRule,
  fc.tuple(oneOf('DTEND|EXDATE|RDATE|RECURRENCE-ID'), anyTime).map((pair) => pair.join(':')),
  oneOf('DURATION:P3D|DURATION:-P1D|DURATION:P9999999999W|DURATION:x|RRULE:|SUMMARY:Closed'),
);
const anyCalendar = fc
  .array(fc.tuple(anyTime, fc.array(anyProperty, { maxLength: 3 })), { maxLength: 3 })
  .map((events) =>
    calendarOf(...events.map(([start, rest]) => [`DTSTART:${start}`, ...rest].join(' '))),
  );

const anyFile = fc.oneof(anyTable, anyCalendar);
const anyDamagedFile = fc.tuple(anyFile, fc.nat(), fc.nat(255)).map(([text, at, byte]) => {
  const bytes = new TextEncoder().encode(text);
  bytes[at % bytes.length] = byte;
  return bytes;
});

/** Gives every question its option of that number. Null if the file is refused. */
function answerAll(content, choice: number, answers = {}) {
  try {
    const { file, open } = readFile(content, answers);
    if (open.length === 0) return file;
    const given = open.map(({ id, options }) => [id, options[choice % options.length].value]);
    return answerAll(content, choice, { ...answers, ...Object.fromEntries(given) });
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

const daysOn = (phone) =>
  ['entries', 'plans', 'holidays'].map((name) =>
    rowsOf(phone, name).sort((a, b) => a.date.localeCompare(b.date)),
  );

function forAnyImport(check) {
  return fc.assert(
    fc.asyncProperty(anyFile, fc.nat(5), async (content, choice) => {
      const file = answerAll(content, choice);
      fc.pre(file?.days.length > 0);
      const phone = await phoneWith({
        entries: [entryOn('2026-09-14', 'office')],
        plans: [planOn('2026-09-15', 'leave'), planOn('2026-09-17', 'wfh')],
      });
      await check(phone, file);
    }),
    { numRuns: 60 },
  );
}

test('any bytes give days, questions or a refusal', () =>
  fc.assert(
    fc.property(
      fc.oneof(fc.uint8Array(), anyFile, anyDamagedFile),
      fc.nat(5),
      (content, choice) => {
        expect(() => answerAll(content, choice)).not.toThrow();
      },
    ),
    { numRuns: 2000 },
  ));

test('every row with a date of its own is either read or listed as skipped', () =>
  fc.assert(
    fc.property(
      fc.array(anyHeading, { maxLength: 3 }),
      fc.array(fc.array(oneOf('Office|WFH|Course|x|0|8|?|'), { maxLength: 3 }), { minLength: 1 }),
      fc.nat(5),
      (headings, rows, choice) => {
        const dated = rows.map((cells, index) => [weekdaysOf('2026-03')[index], ...cells]);
        const { days, skipped } = answerAll([['Date', ...headings], ...dated].join('\n'), choice);

        expect(new Set([...days, ...skipped].map(({ line }) => line))).toEqual(
          new Set(rows.map((_, index) => index + 2)),
        );
      },
    ),
    { numRuns: 500 },
  ));

test('whatever is imported can be backed up and restored', () =>
  forAnyImport(async (phone, file) => {
    importDays(phone, file, OVERWRITE);

    const backup = new TextEncoder().encode(await buildBackup(phone, false));
    expect(() => parseBackup(backup)).not.toThrow();
  }));

test('a second import changes nothing', () =>
  forAnyImport((phone, file) => {
    importDays(phone, file, OVERWRITE);

    expect(importDays(phone, file, OVERWRITE).imported.before).toEqual([]);
  }));

test('undo leaves the days as they were', () =>
  forAnyImport((phone, file) => {
    const before = daysOn(phone);

    importDays(phone, file, OVERWRITE).undo();

    expect(daysOn(phone)).toEqual(before);
  }));

test('Lanyard’s own CSV comes back with every status, kind, half, hour and note', () => {
  const anyNote = fc
    .string({ unit: oneOf(`=|+|-|@|'|"|,|;|\t|\n| |é|🙂|Office|2026-01-05`) })
    .map((note) => note.trim() || null);
  const anyDetails = fc
    .record({
      status: fc.constantFrom(...STATUSES),
      otherHalf: fc.constantFrom(null, ...STATUSES),
      kind: fc.constantFrom(null, ...ENTRY_KINDS),
      homeHours: fc.constantFrom(null, 0, 0.5, 1, 3.625, 24),
      note: anyNote,
    })
    .map(withFittingDetails);

  return fc.assert(
    fc.asyncProperty(
      fc.array(anyDetails, { minLength: 1 }),
      oneOf('HQ|Home|1|x|Approved'),
      async (details, officeName) => {
        const entries = details.map((fields, index) => ({
          ...entryOn(weekdaysOf('2026-03')[index], 'office'),
          ...fields,
          officeName,
        }));
        const days = readDays(
          (await phoneWith({ entries })).db,
          monthRange('2026-03'),
          '2026-09-16',
        );
        const choices = { noteDates: weekdaysOf('2026-03'), showsLeaveKinds: true };
        const phone = await phoneWith();

        importDays(
          phone,
          readFile(csvText(days, choices, phone.readLocale())).file,
          DEFAULT_IMPORT_CHOICES,
        );

        expect(rowsOf(phone, 'entries')).toMatchObject(details);
      },
    ),
  );
});

test('more days than SQLite can bind in one statement are stored, and undone', async () => {
  const phone = await phoneWith();
  const { file } = readFile(regularSheet({ first: '1900-01-01', last: '2026-08-31' }));

  const { undo } = importDays(phone, file, DEFAULT_IMPORT_CHOICES);
  expect(rowsOf(phone, 'entries').length).toBeGreaterThan(32_766);

  undo();
  expect(rowsOf(phone, 'entries')).toEqual([]);
});

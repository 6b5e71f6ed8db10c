import * as fc from 'fast-check';
import ICAL from 'ical.js';

import {
  calendarOf,
  daysIn,
  questionsOn,
  readFile,
  skippedIn,
} from '../../../../test/helpers/dayFiles';
import { shiftDay } from '../../time/days';

const AS_LEAVE = { status: 'leave' };
const datesOf = (...events) =>
  daysIn(calendarOf(...events), AS_LEAVE).map((day) => day.slice(0, 10));

test('it asks what the events are', () => {
  expect(questionsOn(calendarOf('DTSTART:20261005'))).toEqual(['What are these events?']);
});

test.each([
  'DTSTART;VALUE=DATE:20261005',
  'DTSTART;VALUE=DATE:20261005 DTEND;VALUE=DATE:20261006',
  'DTSTART:20261005 DTEND:20261005 RRULE:',
  'DTSTART;TZID=Asia/Tokyo:20261005T000000 DTEND;TZID=Asia/Tokyo:20261006T000000',
  'DTSTART:20261004T230000Z DTEND:20261005T230000Z',
])('%s is one day', (event) => {
  expect(datesOf(event)).toEqual(['2026-10-05']);
});

test.each(['DTEND:20261007', 'DURATION:P2D'])('an event with %s has two days', (end) => {
  expect(datesOf(`DTSTART:20261005 ${end}`)).toEqual(['2026-10-05', '2026-10-06']);
});

test.each([
  ['DTSTART:20261005T090000 DTEND:20261005T170000', 'timed'],
  ['DTSTART:20261005T000000 DURATION:PT1H', 'timed'],
  ['DTSTART:20261005 STATUS:CANCELLED', 'cancelled'],
  ['DTSTART:20260230', 'notADate'],
  ['SUMMARY:Sometime', 'notADate'],
  ['DTSTART:20261005 DTEND:20261001', 'endsBeforeStart'],
  ['DTSTART:20261005 RRULE:FREQ=SECONDLY', 'unknownRepeat'],
  ['DTSTART:20261005 RRULE:FREQ=YEARLY;BYWEEKNO=41', 'unknownRepeat'],
])('%s is skipped as %s', (event, cause) => {
  expect(skippedIn(calendarOf('DTSTART:20260105', event), AS_LEAVE)).toEqual([`5 ${cause}`]);
});

test('only the latest version of an event counts', () => {
  expect(datesOf('UID:a SEQUENCE:1 DTSTART:20261006', 'UID:a DTSTART:20261005')).toEqual([
    '2026-10-06',
  ]);
});

test('an unticked title is left out', () => {
  const text = calendarOf('SUMMARY:Closed DTSTART:20261005', 'SUMMARY:Quiz DTSTART:20261006');

  expect(readFile(text, { status: 'holiday' }, ['Quiz']).file.days).toMatchObject([
    { date: '2026-10-05', content: { status: 'holiday', note: 'Closed' } },
  ]);
});

describe('repeats', () => {
  test.each([
    ['20251006', 'FREQ=YEARLY', ['2025-10-06', '2026-10-06', '2027-10-06']],
    ['20200229', 'FREQ=YEARLY', ['2020-02-29', '2024-02-29']],
    ['20260525', 'FREQ=YEARLY;BYMONTH=5;BYDAY=-1MO', ['2026-05-25', '2027-05-31']],
    ['20261005', 'FREQ=WEEKLY;BYDAY=MO,TH;COUNT=3', ['2026-10-05', '2026-10-08', '2026-10-12']],
    ['20261005', 'FREQ=WEEKLY;INTERVAL=2;UNTIL=20261019', ['2026-10-05', '2026-10-19']],
    ['20270831', 'FREQ=MONTHLY', ['2027-08-31', '2027-10-31', '2027-12-31']],
    ['20261005', 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', ['2026-10-05']],
    ['20261005', 'FREQ=DAILY;INTERVAL=7;BYDAY=TU', ['2026-10-05']],
    ['20261005', 'FREQ=DAILY;INTERVAL=999999999999', ['2026-10-05']],
  ])('from %s, %s', (start, rule, dates) => {
    expect(datesOf(`DTSTART:${start} RRULE:${rule}`)).toEqual(dates);
  });

  const WEEKLY = 'UID:a DTSTART:20261005 RRULE:FREQ=WEEKLY;COUNT=3';

  test('exceptions are left out', () => {
    expect(datesOf(`${WEEKLY} EXDATE;VALUE=DATE:20261005,20261019`)).toEqual(['2026-10-12']);
  });

  test('extra dates are added', () => {
    expect(datesOf('DTSTART:20261005 RDATE;VALUE=DATE:20261102')).toEqual([
      '2026-10-05',
      '2026-11-02',
    ]);
  });

  test('a moved occurrence counts on its new day only', () => {
    expect(datesOf(WEEKLY, 'UID:a RECURRENCE-ID:20261012 DTSTART:20261013')).toEqual([
      '2026-10-05',
      '2026-10-13',
      '2026-10-19',
    ]);
  });

  test('a cancelled occurrence is left out', () => {
    const cancelled = 'UID:a RECURRENCE-ID:20261012 DTSTART:20261012 STATUS:CANCELLED';

    expect(datesOf(WEEKLY, cancelled)).toEqual(['2026-10-05', '2026-10-19']);
  });

  test('a series whose later occurrences were all moved is skipped', () => {
    const moved = 'UID:a RECURRENCE-ID;RANGE=THISANDFUTURE:20261012 DTSTART:20261013';

    expect(skippedIn(calendarOf(WEEKLY, moved))).toEqual(['2 unknownRepeat', '7 unknownRepeat']);
  });

  test('everyday rules give the same days as ical.js’s iterator', () => {
    const rules = fc.constantFrom(
      'FREQ=DAILY',
      'FREQ=WEEKLY',
      'FREQ=WEEKLY;BYDAY=SU,TU,FR',
      'FREQ=WEEKLY;WKST=SU;BYDAY=SU,TU,FR',
      'FREQ=MONTHLY',
      'FREQ=MONTHLY;BYDAY=2WE',
      'FREQ=MONTHLY;BYDAY=-1FR',
      'FREQ=MONTHLY;BYMONTHDAY=-1',
      'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1',
    );
    function iterate(rule, start) {
      const iterator = ICAL.Recur.fromString(rule).iterator(ICAL.Time.fromDateString(start));
      return Array.from({ length: 8 }, () => String(iterator.next()));
    }

    return fc.assert(
      fc.property(rules, fc.integer({ min: 1, max: 3 }), fc.nat(800), (base, interval, offset) => {
        const rule = `${base};INTERVAL=${interval}`;
        const start = iterate(rule, shiftDay('2020-01-01', offset))[1];

        expect(datesOf(`DTSTART:${start.replaceAll('-', '')} RRULE:${rule};COUNT=8`)).toEqual(
          iterate(rule, start),
        );
      }),
    );
  });
});

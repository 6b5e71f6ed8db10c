import * as fc from 'fast-check';

import { syncNotifications } from './notifications';
import { reminderAt } from '../../dev/sample/tools';
import { syncedPhone, firedBy, phoneWith } from '../../test/helpers/phone';
import { consecutiveDays, shiftDay, weekdayOf } from '../core/time/days';
import { upsertReminder } from '../db/reminders';

const LONDON = 'Europe/London';
const PARIS = 'Europe/Paris';
const NEW_YORK = 'America/New_York';
const TONIGHT = '2026-09-16T23:00Z';
const DAILY = { reminders: [reminderAt('2026-09-01T12:30', 'Call', 'daily')] };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setTimeout'] }));

const paydayOn = (payday, time) => [{ payday, time, shiftWeekend: false, enabled: true }];

function land(phone, zone: string, instant: string) {
  firedBy(phone, instant);
  phone.clock.setZone(zone);
}

async function openIn(phone, zone: string, instant: string) {
  land(phone, zone, instant);
  await syncNotifications(phone, 'renew');
}

async function emptyTray({ notifier }) {
  for (const { notification } of await notifier.tray()) await notifier.dismiss(notification.id);
}

describe.each([
  ['a one-off reminder', { reminders: [reminderAt('2026-09-16T12:30', 'Call')] }],
  ['a daily reminder', DAILY],
  ['a Weekdays reminder', { reminders: [reminderAt('2026-09-01T12:30', 'Call', 'weekdays')] }],
  ['a monthly reminder', { reminders: [reminderAt('2026-08-16T12:30', 'Call', 'monthly')] }],
  ['payday', { salaryReminders: paydayOn(16, '12:30') }],
  ['the check-in', { settings: { checkIn: true, checkInTime: '12:30' } }],
])('%s at 12:30, set in London,', (_, stored) => {
  test('comes at once when the app is opened at 12:45 in Paris', async () => {
    const phone = await syncedPhone(stored);

    await openIn(phone, PARIS, '2026-09-16T12:45+02:00');

    expect(firedBy(phone, TONIGHT)).toEqual([expect.stringContaining('2026-09-16 12:45')]);
  });

  test('doesn’t come again in New York, though it was swiped away', async () => {
    const phone = await syncedPhone(stored);
    phone.clock.setTime('2026-09-16T13:00+01:00');
    await emptyTray(phone);

    await openIn(phone, NEW_YORK, '2026-09-16T11:00-04:00');
    await openIn(phone, NEW_YORK, '2026-09-16T12:00-04:00');

    expect(firedBy(phone, TONIGHT)).toHaveLength(1);
  });
});

test('a reminder added after a flight west comes, though its time has passed at home', async () => {
  const phone = await syncedPhone(DAILY);
  land(phone, NEW_YORK, '2026-09-16T11:00-04:00');

  upsertReminder(phone.db, reminderAt('2026-09-16T12:00', 'Taxi'));
  await syncNotifications(phone);

  expect(firedBy(phone, TONIGHT)).toContain('2026-09-16 12:00 Taxi');
});

describe('a daily reminder that iOS has moved to the new zone', () => {
  test.each([
    ['is not repeated', PARIS, '2026-09-16T12:45+02:00'],
    ['is not cancelled', NEW_YORK, '2026-09-16T11:00-04:00'],
  ])('%s by opening the app in %s', async (_, zone, openedAt) => {
    const phone = await syncedPhone(DAILY);
    phone.notifier.repeatsFollowZone = true;
    land(phone, zone, '2026-09-16T10:00+01:00');

    await openIn(phone, zone, openedAt);

    expect(firedBy(phone, TONIGHT)).toEqual(['2026-09-16 12:30 Call']);
  });
});

describe.each([
  ['iOS', true],
  ['Android', false],
])('on %s, a daily reminder that has left the tray is not repeated', (_, repeatsFollowZone) => {
  let phone;

  beforeEach(async () => {
    phone = await syncedPhone(DAILY, { now: '2026-09-13T18:00+01:00' });
    phone.notifier.repeatsFollowZone = repeatsFollowZone;
  });

  const firedToday = () => firedBy(phone, TONIGHT).filter((line) => line.startsWith('2026-09-16'));

  test('in New York, if the app was opened after it in London', async () => {
    await openIn(phone, LONDON, '2026-09-16T12:31+01:00');
    await emptyTray(phone);

    await openIn(phone, NEW_YORK, '2026-09-16T11:00-04:00');

    expect(firedToday()).toHaveLength(1);
  });

  test.each([
    [PARIS, '2026-09-14T20:00Z', '2026-09-16T12:31+02:00'],
    [NEW_YORK, '2026-09-16T14:00Z', '2026-09-16T11:00-04:00'],
  ])('if a tap on it opens the app in %s', async (zone, landedAt, tappedAt) => {
    land(phone, zone, landedAt);
    phone.clock.setTime(tappedAt);
    const [{ notification }] = await phone.notifier.tray();

    phone.notifier.respond(notification);
    await syncNotifications(phone, 'renew');

    expect(firedToday()).toHaveLength(1);
  });
});

test('a daily reminder that Android rang at London’s hour in New York is not repeated once the app is opened', async () => {
  const phone = await syncedPhone(DAILY);
  land(phone, NEW_YORK, '2026-09-16T06:00-04:00');

  await openIn(phone, NEW_YORK, '2026-09-16T11:00-04:00');

  expect(firedBy(phone, TONIGHT)).toEqual(['2026-09-16 07:30 Call']);
});

test.each(['none', 'daily'] as const)(
  'a reminder in the skipped spring hour outlasts opening the app at 02:10 (repeat: %s)',
  async (repeat) => {
    const phone = await syncedPhone(
      { reminders: [reminderAt('2027-03-28T01:30', 'Clocks', repeat)] },
      { now: '2027-03-27T12:00Z' },
    );

    await openIn(phone, LONDON, '2027-03-28T02:10+01:00');

    expect(firedBy(phone, '2027-03-28T12:00Z')).toEqual(['2027-03-28 02:30 Clocks']);
  },
);

test.each([
  ['none', '2026-09-16T12:30', { trigger: { type: 'date', at: Date.parse('2026-09-16T11:30Z') } }],
  ['daily', 'daily', { trigger: { type: 'daily', time: '12:30' }, zone: LONDON }],
] as const)(
  'what version 1 left pending comes once after a flight (repeat: %s)',
  async (repeat, slot, timing) => {
    const phone = await phoneWith({ reminders: [reminderAt('2026-09-16T12:30', 'Call', repeat)] });
    await phone.notifier.schedule({
      id: `reminder:Call:${slot}`,
      owner: 'reminder:Call',
      title: 'Call',
      body: 'Reminder',
      opens: 'Reminders',
      ...timing,
    });

    await openIn(phone, PARIS, '2026-09-16T12:45+02:00');

    expect(firedBy(phone, TONIGHT)).toEqual(['2026-09-16 12:45 Call']);
  },
);

test('each firing comes exactly once, wherever and whenever the app is opened', () => {
  const zones = [LONDON, PARIS, NEW_YORK, 'Asia/Kolkata', 'Pacific/Auckland', 'Pacific/Honolulu'];
  const anyOpening = fc.record({
    minutesLater: fc.oneof(fc.integer({ min: 0, max: 90 }), fc.integer({ min: 0, max: 900 })),
    zone: fc.oneof(fc.constant(LONDON), fc.constantFrom(...zones)),
  });

  return fc.assert(
    fc.asyncProperty(
      // An ordinary day, and the days on which Europe's clocks go back and forward.
      fc.constantFrom('2026-09-16', '2026-10-25', '2027-03-28'),
      fc.constantFrom('00:00', '01:30', '02:30', '09:00', '12:30', '23:45'),
      fc.array(anyOpening, { minLength: 1, maxLength: 6 }),
      fc.boolean(),
      async (day, time, openings, repeatsFollowZone) => {
        const repeats = ['none', 'daily', 'weekdays', 'weekly', 'monthly'] as const;
        const phone = await syncedPhone(
          {
            settings: { checkIn: true, checkInTime: time, weekendDays: [2] },
            salaryReminders: paydayOn(Number(day.slice(8)), time),
            reminders: repeats.map((repeat) => reminderAt(`${day}T${time}`, repeat, repeat)),
            // So that the check-in starts on the same day in every zone.
            holidays: [-2, -1].map((back) => ({ date: shiftDay(day, back), name: 'Closed' })),
          },
          { now: `${shiftDay(day, -1)}T22:50Z` },
        );
        phone.notifier.repeatsFollowZone = repeatsFollowZone;

        for (const { minutesLater, zone } of openings) {
          const instant = new Date(phone.clock.now().getTime() + minutesLater * 60_000);
          await openIn(phone, zone, instant.toISOString());
        }
        const days = consecutiveDays(day, 6);
        await openIn(phone, 'UTC', `${days[4]}T06:00Z`);
        const titles = firedBy(phone, `${days[5]}T23:59Z`).map((line) => line.slice(17));

        const workingDays = days.filter((each) => weekdayOf(each) !== 2);
        const owed = [
          ...['none', 'weekly', 'monthly', 'Payday'],
          ...days.map(() => 'daily'),
          ...workingDays.flatMap(() => ['weekdays', 'Where did you work?']),
        ];
        expect(titles.sort()).toEqual(owed.sort());
      },
    ),
    { numRuns: 100 },
  );
});

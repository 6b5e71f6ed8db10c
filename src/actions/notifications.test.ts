import { syncNotifications } from './notifications';
import { focusAt, reminderAt } from '../../dev/sample/tools';
import { firedBy, phoneWith, rowsOf, syncedPhone } from '../../test/helpers/phone';
import { consecutiveDays } from '../core/time/days';
import { deleteReminder } from '../db/reminders';

describe('09:00 daily stays 09:00', () => {
  const daily = () =>
    syncedPhone(
      { reminders: [reminderAt('2026-10-01T09:00', 'Plan', 'daily')] },
      { now: '2026-10-23T12:00Z' },
    );

  test('across daylight saving', async () => {
    expect(firedBy(await daily(), '2026-10-25T12:00Z')).toEqual([
      '2026-10-24 09:00 Plan',
      '2026-10-25 09:00 Plan',
    ]);
  });

  test('across a change of zone, once the app is opened', async () => {
    const phone = await daily();

    phone.clock.setZone('Asia/Kolkata');
    await syncNotifications(phone, 'renew');

    expect(firedBy(phone, '2026-10-24T12:00Z')).toEqual(['2026-10-24 09:00 Plan']);
  });
});

test('a dated reminder follows a change of zone once the app is opened', async () => {
  const phone = await syncedPhone({ reminders: [reminderAt('2026-09-20T09:00', 'Call')] });

  phone.clock.setZone('America/New_York');
  await syncNotifications(phone);

  expect(firedBy(phone, '2026-09-21T00:00Z')).toEqual(['2026-09-20 09:00 Call']);
});

test('monthly from 31 January gives 28 February, then 31 March', async () => {
  const phone = await syncedPhone({
    reminders: [reminderAt('2027-01-31T09:00', 'Rent', 'monthly')],
  });

  expect(firedBy(phone, '2027-04-01T00:00Z')).toEqual([
    '2027-01-31 09:00 Rent',
    '2027-02-28 09:00 Rent',
    '2027-03-31 09:00 Rent',
  ]);
});

test('a weekly reminder that starts in three weeks is silent until then', async () => {
  const phone = await syncedPhone({
    reminders: [reminderAt('2026-10-07T10:00', 'Review', 'weekly')],
  });

  expect(firedBy(phone, '2026-10-15T00:00Z')).toEqual([
    '2026-10-07 10:00 Review',
    '2026-10-14 10:00 Review',
  ]);
});

test('“Weekdays” follows the weekend setting', async () => {
  const phone = await syncedPhone({
    settings: { weekendDays: [5, 6] },
    reminders: [reminderAt('2026-09-01T08:00', 'Desk', 'weekdays')],
  });

  expect(firedBy(phone, '2026-09-21T00:00Z')).toEqual([
    '2026-09-17 08:00 Desk',
    '2026-09-20 08:00 Desk',
  ]);
});

test('a daily reminder never runs out', async () => {
  const phone = await syncedPhone({ reminders: [reminderAt('2026-09-17T08:00', 'Desk', 'daily')] });

  expect(firedBy(phone, '2026-12-26T00:00Z')).toHaveLength(100);
});

test('more reminders than iOS holds lose neither the focus timer nor the soonest', async () => {
  const days = consecutiveDays('2026-09-17', 80);
  const phone = await syncedPhone({
    reminders: days.map((day) => reminderAt(`${day}T09:00`, day, 'monthly')).reverse(),
    focusSessions: [focusAt('2026-09-16T08:40Z', { state: 'running' })],
  });

  const titles = (await phone.notifier.pending()).map(({ title }) => title);

  expect(titles).toEqual(['Focus session finished', ...days.slice(0, 59)]);
});

describe('with 13 monthly reminders, payday and the check-in', () => {
  const crowded = () =>
    syncedPhone({
      settings: { checkIn: true },
      salaryReminders: [{ payday: 25, time: '09:00', shiftWeekend: false, enabled: true }],
      reminders: [
        ...consecutiveDays('2026-10-01', 13).map((day) =>
          reminderAt(`${day}T09:00`, day, 'monthly'),
        ),
        reminderAt('2026-09-01T08:00', 'Desk', 'weekdays'),
      ],
    });

  test('a Weekdays reminder keeps all five days', async () => {
    const pending = await (await crowded()).notifier.pending();

    expect(pending.filter(({ title }) => title === 'Desk')).toHaveLength(5);
  });

  test('no check-in gives way to a date months later', async () => {
    const pending = await (await crowded()).notifier.pending();

    expect(pending.filter(({ asksAbout }) => asksAbout)).toHaveLength(30);
  });
});

describe('a Weekdays reminder with a slot for only some of its days', () => {
  const crowded = () =>
    syncedPhone({
      reminders: [
        ...Array.from({ length: 56 }, (_, index) => reminderAt('2026-09-16T12:00', `${index}`)),
        reminderAt('2026-09-01T08:00', 'Desk', 'weekdays'),
      ],
    });

  test('is marked as not scheduled', async () => {
    expect(rowsOf(await crowded(), 'reminders').at(-1).notificationId).toBeNull();
  });

  test('is scheduled once there is room', async () => {
    const phone = await crowded();

    deleteReminder(phone.db, '0');

    expect((await syncNotifications(phone)).unscheduled).toEqual([]);
  });
});

test('a check-in with no slot is reported as not scheduled', async () => {
  const phone = await phoneWith({
    settings: { checkIn: true },
    reminders: Array.from({ length: 60 }, (_, index) => reminderAt('2026-09-16T12:00', `${index}`)),
  });

  expect((await syncNotifications(phone)).unscheduled).toEqual(['checkIn']);
});

describe('an alarm that Android is late to deliver', () => {
  async function runningLate() {
    const phone = await syncedPhone({ reminders: [reminderAt('2026-09-16T10:00', 'Call')] });
    const stuck = await phone.notifier.pending();
    jest.spyOn(phone.notifier, 'pending').mockResolvedValue(stuck);
    phone.clock.setTime('2026-09-16T10:05+01:00');
    return { phone, cancel: jest.spyOn(phone.notifier, 'cancel') };
  }

  test('is left alone', async () => {
    const { phone, cancel } = await runningLate();

    await syncNotifications(phone);

    expect(cancel).not.toHaveBeenCalled();
  });

  test('is cancelled if its reminder is deleted', async () => {
    const { phone, cancel } = await runningLate();

    deleteReminder(phone.db, 'Call');
    await syncNotifications(phone);

    expect(cancel).toHaveBeenCalledTimes(1);
  });
});

test('a reminder in the hour that the clocks repeat fires once', async () => {
  const phone = await syncedPhone({ reminders: [reminderAt('2026-10-25T01:30', 'Clocks')] });

  phone.clock.setTime('2026-10-25T01:10Z');
  await syncNotifications(phone, 'renew');

  expect(firedBy(phone, '2026-10-26T00:00Z')).toHaveLength(1);
});

test('a repeating alarm is not set again just after its time, when it may still be on its way', async () => {
  const phone = await syncedPhone({ reminders: [reminderAt('2026-09-01T09:30', 'Plan', 'daily')] });
  const schedule = jest.spyOn(phone.notifier, 'schedule');

  await syncNotifications(phone, 'renew');

  expect(schedule).not.toHaveBeenCalled();
});

test('a change of zone sets a repeating alarm again even just after its time', async () => {
  const phone = await syncedPhone({ reminders: [reminderAt('2026-09-01T04:30', 'Plan', 'daily')] });

  phone.clock.setZone('America/New_York');
  await syncNotifications(phone, 'renew');

  expect(firedBy(phone, '2026-09-18T00:00Z')).toEqual(['2026-09-17 04:30 Plan']);
});

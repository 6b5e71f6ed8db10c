import { OFFICE } from '../../dev/sample';
import { simulateEnter } from '../../dev/standIns/location';
import { awayUntil, launch, openApp, relaunch, wait } from '../helpers/app';
import { AT_HOME, AT_THE_OFFICE, AUTO, enter, HELD, northOfTheOffice } from '../helpers/auto';
import {
  breakStatements,
  databaseHolds,
  mendStatements,
  phoneWith,
  rowsOf,
} from '../helpers/phone';
import { planOn } from '../helpers/records';
import { tap, text } from '../helpers/user';

const entriesOf = (phone) => rowsOf(phone, 'entries');

test('an Enter removes that day’s plan', async () => {
  const phone = await openApp({ ...AUTO, plans: [planOn('2026-09-16')] });

  await enter(phone);

  expect(rowsOf(phone, 'plans')).toEqual([]);
});

describe('an Enter on booked leave', () => {
  const leave = planOn('2026-09-16', 'leave');

  async function arriveOnLeave() {
    const phone = await openApp({ ...AUTO, plans: [leave] });
    await enter(phone);
    return phone;
  }

  test('lets the leave stand', async () => {
    const phone = await arriveOnLeave();

    expect([entriesOf(phone), rowsOf(phone, 'plans')]).toEqual([[], [leave]]);
  });

  test('offers to log Office instead', async () => {
    const phone = await arriveOnLeave();

    await tap('Log Office instead');

    expect(entriesOf(phone)).toMatchObject([{ status: 'office', source: 'manual' }]);
    expect(text('Log Office instead')).toBeNull();
  });

  test('keeps that offer once the user is home', async () => {
    const phone = await arriveOnLeave();
    phone.locator.fix = AT_HOME;

    await awayUntil(phone, '2026-09-16T19:00+01:00');

    expect(text('Log Office instead')).toBeOnTheScreen();
  });
});

test('booked leave spent at home brings no offer to log Office', async () => {
  const phone = await openApp({ ...AUTO, plans: [planOn('2026-09-16', 'leave')] });
  phone.locator.fix = AT_HOME;

  await awayUntil(phone, '2026-09-16T11:00+01:00');

  expect(text('Log Office instead')).toBeNull();
});

test('an Enter repeated at every launch leaves the first entry as it was', async () => {
  const phone = await openApp(AUTO);
  await enter(phone);
  const [first] = entriesOf(phone);

  await relaunch(phone);
  await enter(phone);

  expect(entriesOf(phone)).toEqual([first]);
});

test.each([
  ['weekend', {}, { now: '2026-09-19T09:41+01:00' }],
  ['holiday', { holidays: [{ date: '2026-09-16', name: 'Founders’ Day' }] }, {}],
])('an Enter on a %s logs nothing', async (kind, stored, options) => {
  const phone = await openApp({ ...AUTO, ...stored }, options);

  await enter(phone);

  expect(text(`Last check 09:41: ${kind}, not logged.`)).toBeOnTheScreen();
  expect(entriesOf(phone)).toEqual([]);
});

test('an Enter delivered late, when the phone is at home, logs nothing', async () => {
  const phone = await openApp(AUTO);
  phone.locator.fix = AT_HOME;

  await enter(phone);

  expect(text('Last check 09:41: outside the office.')).toBeOnTheScreen();
  expect(entriesOf(phone)).toEqual([]);
});

test('an Enter that iOS held until launch logs nothing without a position', async () => {
  const phone = await openApp(AUTO);

  await enter(phone, HELD);

  expect(text(/an arrival could not be confirmed/)).toBeOnTheScreen();
  expect(entriesOf(phone)).toEqual([]);
});

test('a deleted automatic entry stays deleted', async () => {
  const phone = await openApp(AUTO);
  phone.locator.fix = AT_THE_OFFICE;
  await enter(phone);

  await tap(/^Wednesday 16 September/, 'Delete entry');
  await relaunch(phone);
  await enter(phone);

  expect(entriesOf(phone)).toEqual([]);
});

test('the banner stops saying “logged Office” once the entry is deleted', async () => {
  await enter(await openApp(AUTO));

  await tap(/^Wednesday 16 September/, 'Delete entry');

  expect(text('Last check 09:41: at the office.')).toBeOnTheScreen();
});

test.each([
  [190, 1],
  [395, 0],
])('a held Enter %i m from a 200 m office logs %i days', async (metres, days) => {
  const phone = await openApp(AUTO);
  phone.locator.fix = northOfTheOffice(metres);

  await enter(phone, HELD);

  expect(entriesOf(phone)).toHaveLength(days);
});

test('opening the app at the desk waits for a position that takes 12 s', async () => {
  const phone = await phoneWith(AUTO);
  phone.locator.fix = AT_THE_OFFICE;
  phone.locator.delayMs = 12_000;

  await launch(phone);
  await wait(12_000);

  expect(text('Office today')).toBeOnTheScreen();
});

test('with no position, the task ends well inside the 15 s that Android allows', async () => {
  const phone = await openApp(AUTO);
  const onEnd = jest.fn();

  simulateEnter(phone).then(onEnd);
  await wait(9000);

  expect(onEnd).toHaveBeenCalled();
});

test('an Enter suspended overnight logs the day on which it came', async () => {
  const phone = await openApp(AUTO);

  simulateEnter(phone);
  phone.clock.setTime('2026-09-17T07:00+01:00');
  await wait(9000);

  expect(entriesOf(phone)).toMatchObject([{ date: '2026-09-16', arrivedAt: '09:41' }]);
});

describe('a coarse position', () => {
  test('overrules an Enter when it is 7 km away', async () => {
    const phone = await openApp(AUTO);
    phone.locator.fix = northOfTheOffice(7000, 300);

    await enter(phone);

    expect(entriesOf(phone)).toEqual([]);
  });

  test('does not overrule an Enter when its error reaches the office', async () => {
    const phone = await openApp(AUTO);
    phone.locator.fix = northOfTheOffice(1800, 2000);

    await enter(phone);

    expect(text('Office today')).toBeOnTheScreen();
  });

  test('does not log a day by itself', async () => {
    const phone = await openApp(AUTO);
    phone.locator.fix = { ...AT_THE_OFFICE, accuracyM: 2000 };

    await awayUntil(phone, '2026-09-16T11:00+01:00');

    expect(entriesOf(phone)).toEqual([]);
  });
});

test('the task logs the day before the app’s first screen', async () => {
  const phone = await phoneWith(AUTO);
  phone.geofence.region = OFFICE;

  await enter(phone);
  await launch(phone);

  expect(text('Office today')).toBeOnTheScreen();
});

describe('when the task fails to write', () => {
  async function arriveOnAFailingDisk() {
    const phone = await openApp(AUTO);
    phone.locator.fix = AT_THE_OFFICE;
    breakStatements(phone, /^insert into "entries"/);
    await enter(phone);
    return phone;
  }

  test('the banner says so', async () => {
    await arriveOnAFailingDisk();

    expect(text(/you arrived, but it could not be saved/)).toBeOnTheScreen();
  });

  test('the next return to the app logs the day', async () => {
    const phone = await arriveOnAFailingDisk();

    mendStatements(phone);
    await awayUntil(phone, '2026-09-16T11:00+01:00');

    expect(text('Detected at 11:00.')).toBeOnTheScreen();
  });
});

test('the user’s own position is never stored', async () => {
  const phone = await openApp(AUTO);
  phone.locator.fix = AT_HOME;

  await enter(phone);

  expect(rowsOf(phone, 'offices')).toEqual([OFFICE]);
  expect(databaseHolds(phone, String(AT_HOME.lat))).toBe(false);
});

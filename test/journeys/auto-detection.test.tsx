import { OFFICE } from '../../dev/sample';
import { awayUntil, launch, openApp, relaunch } from '../helpers/app';
import { AT_HOME, AT_THE_OFFICE, AUTO, enter } from '../helpers/auto';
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

test('an Enter on booked leave logs Office and keeps saying that the booking went', async () => {
  const phone = await openApp({ ...AUTO, plans: [planOn('2026-09-16', 'leave')] });

  await enter(phone);
  await enter(phone);

  expect(text('Detected at 09:41. Your booked leave was removed.')).toBeOnTheScreen();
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

  await enter(phone, { mayBeOld: true });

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

describe('a position too coarse to trust', () => {
  test('does not overrule an Enter', async () => {
    const phone = await openApp(AUTO);
    phone.locator.fix = { ...AT_HOME, accuracyM: 2000 };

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

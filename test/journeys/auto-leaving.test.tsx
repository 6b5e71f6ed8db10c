import { OFFICE } from '../../dev/sample';
import { simulateEnter, simulateExit } from '../../dev/standIns/location';
import { awayUntil, openApp } from '../helpers/app';
import {
  AT_HOME,
  AT_THE_OFFICE,
  AUTO,
  enter,
  exit,
  northOfTheOffice,
  REPEATED,
  runTask,
} from '../helpers/auto';
import { firedBy, rowsOf } from '../helpers/phone';
import { entryOn, planOn } from '../helpers/records';
import { tap, text } from '../helpers/user';

const TODAY = /^Wednesday 16 September/;
const entriesOf = (phone) => rowsOf(phone, 'entries');

async function arriveAt(phone, time, event?) {
  phone.clock.setTime(`2026-09-16T${time}+01:00`);
  phone.locator.fix = AT_THE_OFFICE;
  await enter(phone, event);
  return phone;
}

async function leaveAt(phone, time, { fix = AT_HOME, event = undefined } = {}) {
  phone.clock.setTime(`2026-09-16T${time}+01:00`);
  phone.locator.fix = fix;
  await exit(phone, event);
  return phone;
}

const arriveAtTen = async (stored = {}) => arriveAt(await openApp({ ...AUTO, ...stored }), '10:00');

describe('a day at the office', () => {
  const workADay = async () => leaveAt(await arriveAtTen(), '17:30');

  test('shows its place and times on the day sheet', async () => {
    await workADay();

    await tap(TODAY);

    expect(text(`${OFFICE.name} · arrived 10:00 · left 17:30`)).toBeOnTheScreen();
  });

  test('loses them when it is changed to WFH', async () => {
    const phone = await workADay();

    await tap('WFH');

    expect(entriesOf(phone)).toMatchObject([
      { status: 'wfh', officeName: null, arrivedAt: null, leftAt: null },
    ]);
  });

  test('gets them back with Undo', async () => {
    const phone = await workADay();
    const before = entriesOf(phone);

    await tap('WFH', 'Undo');

    expect(entriesOf(phone)).toEqual(before);
  });

  test('has no time of leaving once the user is back from lunch', async () => {
    const phone = await leaveAt(await arriveAtTen(), '12:30');

    await arriveAt(phone, '13:15');

    expect(entriesOf(phone)).toMatchObject([{ arrivedAt: '10:00', leftAt: null }]);
  });

  test('is not withdrawn by a short second visit', async () => {
    const phone = await arriveAt(await workADay(), '18:00');

    await leaveAt(phone, '18:02');

    expect(entriesOf(phone)).toMatchObject([{ arrivedAt: '10:00', leftAt: '18:02' }]);
  });
});

describe('passing by', () => {
  test('withdraws the entry and restores its plan', async () => {
    const plan = planOn('2026-09-16');

    const phone = await leaveAt(await arriveAtTen({ plans: [plan] }), '10:10');

    expect([entriesOf(phone), rowsOf(phone, 'plans')]).toEqual([[], [plan]]);
  });

  test('leaves a repeated usual day planned, with nothing stored', async () => {
    const settings = { mode: 'auto', usualDays: [3], repeatUsualDays: true };

    const phone = await leaveAt(await arriveAtTen({ settings }), '10:03');

    expect(text('Office planned · not logged yet')).toBeOnTheScreen();
    expect(rowsOf(phone, 'plans')).toEqual([]);
  });

  test('is named on the banner', async () => {
    await leaveAt(await arriveAtTen(), '10:03');

    expect(text('Last check 10:03: only passing the office.')).toBeOnTheScreen();
  });

  test('lets a later Enter log the day', async () => {
    const phone = await leaveAt(await arriveAtTen(), '10:03');

    await arriveAt(phone, '13:00');

    expect(entriesOf(phone)).toMatchObject([{ arrivedAt: '13:00' }]);
  });

  test('brings the day’s check-in back', async () => {
    const phone = await arriveAtTen({ settings: { mode: 'auto', checkIn: true } });

    await leaveAt(phone, '10:03');

    expect(firedBy(phone, '2026-09-16T18:00+01:00')).toHaveLength(1);
  });

  test('is seen across midnight', async () => {
    const phone = await arriveAt(await openApp(AUTO), '23:58');
    phone.clock.setTime('2026-09-17T00:02+01:00');
    phone.locator.fix = AT_HOME;

    await exit(phone);

    expect(entriesOf(phone)).toEqual([]);
  });

  test('is seen when the Exit gets its position before the Enter does', async () => {
    const phone = await openApp(AUTO);
    phone.locator.fix = AT_HOME;
    jest.spyOn(phone.locator, 'position').mockReturnValueOnce(new Promise(() => {}));

    await runTask(() => Promise.all([simulateEnter(phone), simulateExit(phone)]));

    expect(entriesOf(phone)).toEqual([]);
  });
});

describe('an Exit keeps the entry and stores its time', () => {
  test.each([
    ['after 11 minutes', '10:11', AT_HOME],
    ['with no position', '10:03', null],
    ['with a position just outside the radius', '10:03', northOfTheOffice(300)],
  ])('%s', async (_case, time, fix) => {
    const phone = await leaveAt(await arriveAtTen(), time, { fix });

    expect(entriesOf(phone)).toMatchObject([{ leftAt: time }]);
  });

  test('once the user has confirmed the day', async () => {
    const phone = await arriveAtTen();
    await tap('Office');

    await leaveAt(phone, '10:03');

    expect(entriesOf(phone)).toMatchObject([{ leftAt: '10:03' }]);
  });

  test('on a day logged by a repeated Enter, which has no time of arriving', async () => {
    const phone = await arriveAt(await openApp(AUTO), '10:00', REPEATED);

    await leaveAt(phone, '10:03');

    expect(entriesOf(phone)).toMatchObject([{ arrivedAt: null, leftAt: '10:03' }]);
  });

  test('on a day logged by opening the app, which has no time of arriving', async () => {
    const phone = await openApp(AUTO);
    phone.locator.fix = AT_THE_OFFICE;
    await awayUntil(phone, '2026-09-16T17:28+01:00');

    await leaveAt(phone, '17:30');

    expect(entriesOf(phone)).toMatchObject([{ arrivedAt: null, leftAt: '17:30' }]);
  });
});

test('a repeated Exit changes nothing', async () => {
  const phone = await arriveAtTen();
  const before = entriesOf(phone);

  await leaveAt(phone, '10:03', { event: REPEATED });

  expect(entriesOf(phone)).toEqual(before);
});

test('a second Exit with no Enter between keeps the time of leaving', async () => {
  const phone = await leaveAt(await arriveAtTen(), '17:30');

  await leaveAt(phone, '21:00');

  expect(entriesOf(phone)).toMatchObject([{ leftAt: '17:30' }]);
});

test('an Exit leaves a manual entry as it was', async () => {
  const entry = entryOn('2026-09-16', 'office');

  const phone = await leaveAt(await arriveAtTen({ entries: [entry] }), '10:03');

  expect(entriesOf(phone)).toEqual([entry]);
});

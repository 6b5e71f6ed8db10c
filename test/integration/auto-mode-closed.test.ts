import { Platform } from 'react-native';

import { killApp, launchApp, startProcess, usedPhone } from './phone';
import { AT_HOME, AT_THE_OFFICE, AUTO, runTask } from '../helpers/auto';

let phone;

const setTime = (time: string) => jest.setSystemTime(new Date(`2026-09-16T${time}+01:00`));
const visits = () => phone.sqlite.rows('entries').map((row) => [row.arrivedAt, row.leftAt]);

/** The phone answers the launch's registration with the side that it is on. */
async function openAndClose(place) {
  phone.location.place = place;
  await launchApp();
  await runTask(phone.location.sendEvents);
  await killApp();
}

/** Starts the closed app for an event. Starting registers the fence again, so the event comes twice. */
async function wakeAt(time: string, place) {
  setTime(time);
  phone.location.place = place;
  startProcess();
  await runTask(phone.location.sendEvents);
  await runTask(phone.location.sendEvents);
  await killApp();
}

beforeEach(async () => {
  phone = await usedPhone(AUTO);
  await openAndClose(AT_HOME);
});

test('a day at the office has its times on Android, and none on iOS', async () => {
  await wakeAt('10:00', AT_THE_OFFICE);

  await wakeAt('17:30', AT_HOME);

  expect(visits()).toEqual([Platform.select({ android: ['10:00', '17:30'], ios: [null, null] })]);
});

test('passing by is withdrawn only on Android', async () => {
  await wakeAt('10:00', AT_THE_OFFICE);

  await wakeAt('10:04', AT_HOME);

  expect(visits()).toHaveLength(Platform.select({ android: 0, ios: 1 }));
});

describe.each([
  ['a restart of the phone', 'bootedAt'],
  ['an update of the app', 'appUpdatedAt'],
])('%s', (_cause, field) => {
  async function repeatAt(time: string, place) {
    setTime(time);
    phone.system[field] = Date.now();
    await wakeAt(time, place);
  }

  test('at the desk gives no time of arriving', async () => {
    await repeatAt('11:00', AT_THE_OFFICE);

    expect(visits()).toEqual([[null, null]]);
  });

  test('at home gives no time of leaving', async () => {
    await wakeAt('10:00', AT_THE_OFFICE);

    await repeatAt('21:00', AT_HOME);

    expect(phone.sqlite.rows('entries')).toMatchObject([{ leftAt: null }]);
  });

  test('minutes before leaving does not withdraw the day', async () => {
    await repeatAt('17:25', AT_THE_OFFICE);

    await wakeAt('17:30', AT_HOME);

    expect(visits()).toHaveLength(1);
  });
});

test('opening the app at home after a missed Exit gives no time of leaving', async () => {
  await wakeAt('10:00', AT_THE_OFFICE);

  setTime('21:00');
  await openAndClose(AT_HOME);

  expect(phone.sqlite.rows('entries')).toMatchObject([{ leftAt: null }]);
});

test('a registration that is answered after the app has closed gives no time of leaving', async () => {
  await wakeAt('10:00', AT_THE_OFFICE);
  setTime('21:00');
  phone.location.place = AT_HOME;
  await launchApp();
  await killApp();

  await wakeAt('21:02', AT_HOME);

  expect(phone.sqlite.rows('entries')).toMatchObject([{ leftAt: null }]);
});

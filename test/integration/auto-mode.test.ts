import { readFileSync } from 'node:fs';

import { killApp, launchApp, startProcess, usedPhone } from './phone';
import { wait } from '../helpers/app';
import { AT_HOME, AT_THE_OFFICE, AUTO, runTask } from '../helpers/auto';
import { tap, text } from '../helpers/user';

const DETECTED_DAY = { date: '2026-09-16', status: 'office', source: 'auto' };
const MINUTE_MS = 60_000;

let phone;

beforeEach(async () => {
  phone = await usedPhone(AUTO);
  phone.location.place = AT_HOME;
});

function goTo(place) {
  phone.location.place = place;
  return runTask(phone.location.sendEvents);
}

/** Waits until an event can't be taken for one that the launch itself caused. */
async function launchAndSettle() {
  await launchApp();
  await wait(MINUTE_MS);
}

test('arriving with the app open logs the day', async () => {
  await launchAndSettle();

  await goTo(AT_THE_OFFICE);

  expect(text('Office today')).toBeOnTheScreen();
});

test('opening the app at the desk logs the day', async () => {
  phone.location.place = AT_THE_OFFICE;
  phone.location.fixTakesMs = 10_000;

  await launchAndSettle();

  expect(text('Office today')).toBeOnTheScreen();
});

test('passing by leaves no entry', async () => {
  await launchAndSettle();
  await goTo(AT_THE_OFFICE);
  expect(phone.sqlite.rows('entries')).toHaveLength(1);

  await goTo(AT_HOME);

  expect(phone.sqlite.rows('entries')).toEqual([]);
});

test('an arrival that wakes the app with no screen logs the day', async () => {
  await launchApp();
  await killApp();

  startProcess();
  await goTo(AT_THE_OFFICE);

  expect(phone.sqlite.rows('entries')).toMatchObject([DETECTED_DAY]);
});

test('an arrival is logged after an update, before the new version was ever opened', async () => {
  await launchApp();
  await killApp();
  phone.sqlite.replaceFile(readFileSync('test/fixtures/version-1.db'));
  phone.sqlite.run(`update settings set mode = 'auto'; delete from entries`);

  startProcess();
  await goTo(AT_THE_OFFICE);

  expect(phone.sqlite.rows('entries')).toMatchObject([DETECTED_DAY]);
});

describe('choosing Manual', () => {
  async function chooseManual() {
    await tap('Settings', /^Mode/, 'Manual');
    await wait(MINUTE_MS);
  }

  test('while an arrival waits for a position logs nothing', async () => {
    await launchAndSettle();
    phone.location.place = AT_THE_OFFICE;
    phone.location.fixTakesMs = 4000;

    await Promise.all([phone.location.sendEvents(), chooseManual()]);

    expect(phone.sqlite.rows('entries')).toEqual([]);
  });

  test('while the launch waits for a position logs nothing', async () => {
    phone.location.place = AT_THE_OFFICE;
    phone.location.fixTakesMs = 4000;
    await launchApp();

    await chooseManual();

    expect(phone.sqlite.rows('entries')).toEqual([]);
  });

  test('while the fence is still being registered leaves no fence', async () => {
    phone.location.registeringTakesMs = 4000;
    await launchApp();

    await chooseManual();

    expect(phone.location.regions()).toEqual([]);
  });
});

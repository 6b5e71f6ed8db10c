import { Platform } from 'react-native';

import { OFFICE } from '../../dev/sample';
import { install, openApp, relaunch } from '../helpers/app';
import { firedBy, rowsOf } from '../helpers/phone';
import { pressMap, control, tap, text, type } from '../helpers/user';

const UNFINISHED = 'Auto mode isn’t set up yet.';

async function openSetup() {
  const phone = await openApp({ offices: [OFFICE] });
  await tap('Settings', /^Mode/, 'Auto');
  return phone;
}

test.each(['Not now', /^Choose “/])('only Android shows %s before the prompt', async (words) => {
  await openSetup();

  expect(text(words) !== null).toBe(Platform.OS === 'android');
});

test('the daily check-in can be turned on as a safety net', async () => {
  const phone = await openSetup();

  await tap('Daily check-in', 'Continue');

  expect(firedBy(phone, '2026-09-16T18:00+01:00')).toEqual([
    expect.stringMatching(/^2026-09-16 17:00/),
  ]);
});

describe('leaving set-up halfway', () => {
  async function leaveAtTheMap() {
    const phone = await install();
    await tap('Auto', 'Get started', 'Back');
    return phone;
  }

  test('is said on Today, also after a restart', async () => {
    await relaunch(await leaveAtTheMap());

    expect(text(UNFINISHED)).toBeOnTheScreen();
  });

  test('is said in Settings when it began there', async () => {
    await openSetup();

    await tap('Back');

    expect(control(`Mode, Manual, ${UNFINISHED}`)).toBeOnTheScreen();
  });

  test('can be finished from Today', async () => {
    const phone = await leaveAtTheMap();

    await tap('Finish');
    await pressMap();
    await tap('Save office', 'Continue');

    expect(rowsOf(phone, 'settings')).toMatchObject([{ mode: 'auto' }]);
    expect(text(UNFINISHED)).toBeNull();
  });
});

test('going back a step and saving again carries on with set-up', async () => {
  await openApp();
  await tap('Settings', /^Office location/);
  await pressMap();

  await tap('Save office', 'Back', 'Save office');

  expect(control('Continue')).toBeOnTheScreen();
});

test('renaming the office in Manual saves it and returns to Settings', async () => {
  const phone = await openApp({ offices: [OFFICE] });
  await tap('Settings', /^Office location/);

  await type('Name', 'Annex');
  await tap('Save office');

  expect(rowsOf(phone, 'offices')).toMatchObject([{ name: 'Annex' }]);
  expect(control('Mode, Manual')).toBeOnTheScreen();
});

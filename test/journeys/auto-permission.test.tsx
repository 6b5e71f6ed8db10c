import { userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { OFFICE } from '../../dev/sample';
import { awayUntil, openApp, relaunch } from '../helpers/app';
import { AUTO, enter } from '../helpers/auto';
import { expectLoggedErrors, rowsOf } from '../helpers/phone';
import { controls, tap, text } from '../helpers/user';

const LATER = '2026-09-16T11:00+01:00';
const modeOf = (phone) => rowsOf(phone, 'settings')[0].mode;

test('Auto with no saved office leads to Office Location, and stays off', async () => {
  const phone = await openApp();

  await tap('Settings', /^Mode/, 'Auto');

  expect(text('Office Location')).toBeOnTheScreen();
  expect(modeOf(phone)).toBe('manual');
});

test('the reason for background location comes before the system asks', async () => {
  const phone = await openApp({ offices: [OFFICE] });
  const request = jest.spyOn(phone.locator, 'requestAccess');

  await tap('Settings', /^Mode/, 'Auto');

  const when = Platform.OS === 'ios' ? 'in the background' : 'even when the app is closed';
  expect(text(new RegExp(`needs your location ${when}`))).toBeOnTheScreen();
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['whileInUse', 'Location is allowed only while Lanyard is open.'],
  ['approximate', 'Precise location is off.'],
  ['unsupported', 'Expo Go can’t detect arrivals.'],
])('%s access falls back to Manual and names the cause', async (answer, cause) => {
  const phone = await openApp({ offices: [OFFICE] });
  phone.locator.answer = answer;

  await tap('Settings', /^Mode/, 'Auto', 'Continue');

  expect(text(cause)).toBeOnTheScreen();
  expect(modeOf(phone)).toBe('manual');
});

describe('permission revoked while the app was closed', () => {
  async function revoke() {
    const phone = await openApp(AUTO);
    phone.locator.permission = 'denied';
    await relaunch(phone);
    return phone;
  }

  test('switches to Manual and stops the geofence', async () => {
    const phone = await revoke();

    expect(text('Lanyard switched to Manual.')).toBeOnTheScreen();
    expect([modeOf(phone), phone.geofence.region]).toEqual(['manual', null]);
  });

  test('links to the phone’s settings', async () => {
    const open = jest.spyOn((await revoke()).systemUi, 'openSettings');

    const [inTheBanner] = controls('Settings');
    await userEvent.press(inTheBanner);

    expect(open).toHaveBeenCalled();
  });

  test('offers Auto again once it is given back', async () => {
    const phone = await revoke();
    phone.locator.permission = 'granted';
    await awayUntil(phone, LATER);

    await tap('Use Auto');

    expect(phone.geofence.region).toEqual(OFFICE);
  });

  test('can be dismissed for good', async () => {
    const phone = await revoke();

    await tap(/^Dismiss/);
    await relaunch(phone);

    expect(text('Lanyard switched to Manual.')).toBeNull();
  });
});

test('location switched off gets a banner, and Auto stays chosen', async () => {
  const phone = await openApp(AUTO);
  phone.locator.switchedOn = false;

  await awayUntil(phone, LATER);

  expect(text('Location is off.')).toBeOnTheScreen();
  expect(modeOf(phone)).toBe('auto');
});

test('a geofence that the phone refuses gets a banner', async () => {
  const phone = await openApp(AUTO);
  jest.spyOn(phone.geofence, 'start').mockRejectedValue(new Error('Too many regions'));
  expectLoggedErrors();

  await awayUntil(phone, LATER);

  expect(text('The phone refused to watch for the office.')).toBeOnTheScreen();
});

test('Manual mode stops the geofence', async () => {
  const phone = await openApp(AUTO);

  await tap('Settings', /^Mode/, 'Manual');

  expect(phone.geofence.region).toBeNull();
});

test('in Manual mode no position is read, even for a stray Enter', async () => {
  const phone = await openApp({ offices: [OFFICE] });
  const position = jest.spyOn(phone.locator, 'position');

  await awayUntil(phone, LATER);
  phone.geofence.region = OFFICE;
  await enter(phone);

  expect(position).not.toHaveBeenCalled();
  expect(rowsOf(phone, 'entries')).toEqual([]);
});

test('turning Auto on with location off names that as the cause', async () => {
  const phone = await openApp({ offices: [OFFICE] });
  phone.locator.switchedOn = false;

  await tap('Settings', /^Mode/, 'Auto', 'Continue');

  expect(text('Location is off.')).toBeOnTheScreen();
});

import { act, fireEvent } from '@testing-library/react-native';

import { launch, openApp, wait } from '../helpers/app';
import { AT_THE_OFFICE, AUTO } from '../helpers/auto';
import { phoneWith, rowsOf } from '../helpers/phone';
import { fakePlaceSearch } from '../helpers/placeSearch';
import { pressMap, control, labelled, tap, text, type } from '../helpers/user';

const PRESSED = 'Pin at 53.47940, -2.24530';

async function openOffice({ stored = {}, views = {}, online = true } = {}) {
  const phone = await phoneWith(stored);
  phone.places = fakePlaceSearch;
  phone.network.isOnline = async () => online;
  await launch(phone, views);
  await tap('Settings', /^Office location/);
  return phone;
}

test('a search result places the pin and asks for it to be adjusted', async () => {
  await openOffice();

  await type('Search', 'lon');
  await tap('London, Canada');

  expect(text('Pin at 42.98300, -81.23300')).toBeOnTheScreen();
  expect(
    text('This is the centre of London. Long-press the map on your office.'),
  ).toBeOnTheScreen();
});

test('offline, search says so and still lists the stored places', async () => {
  await openOffice({ online: false });

  await type('Search', 'lon');

  expect(text('Search unavailable offline')).toBeOnTheScreen();
  expect(control('London, Canada')).toBeOnTheScreen();
});

test('with no map, pasted coordinates are enough to save an office', async () => {
  const phone = await openOffice({ views: { OfficeMap: null } });

  await type('Search', '48.137, 11.575');
  await tap(/^48.13700, 11.57500/, 'Save office');

  expect(rowsOf(phone, 'offices')).toMatchObject([
    { name: 'Office', lat: 48.137, lon: 11.575, radiusM: 200 },
  ]);
});

test('offline, a long-press still places the pin', async () => {
  await openOffice({ online: false });

  await pressMap();

  expect(text(PRESSED)).toBeOnTheScreen();
});

test('going back with an unsaved pin asks first', async () => {
  await openOffice();
  await pressMap();

  await tap('Back');

  expect(text('Discard your changes?')).toBeOnTheScreen();
});

test('a slow position doesn’t move a pin that was placed meanwhile', async () => {
  const phone = await openOffice();
  const slow = Promise.withResolvers();
  jest.spyOn(phone.locator, 'position').mockReturnValue(slow.promise);
  await tap('Use my current location');

  await pressMap();
  await act(async () => slow.resolve(AT_THE_OFFICE));

  expect(text(PRESSED)).toBeOnTheScreen();
});

test('the radius stops at 100 m', async () => {
  await openOffice();

  await tap('Smaller radius', 'Smaller radius', 'Smaller radius');

  expect(text('100 m')).toBeOnTheScreen();
});

test('saving with no pin says what is missing', async () => {
  await openOffice();

  await tap('Save office');

  expect(text('Place the pin first.')).toBeOnTheScreen();
});

test('an office saved while sitting in it logs today', async () => {
  const phone = await openOffice();
  phone.locator.fix = AT_THE_OFFICE;

  await tap('Use my current location', 'Save office', 'Continue');

  expect(text('Office today')).toBeOnTheScreen();
});

test('a position that never comes ends in a message', async () => {
  await openOffice();

  await tap('Use my current location');
  await wait(20_000);

  expect(text('Couldn’t find your position. Check that location is on.')).toBeOnTheScreen();
});

test('moving the office moves the geofence', async () => {
  const phone = await openOffice({ stored: AUTO });

  await pressMap();
  await fireEvent(labelled('Radius in metres'), 'valueChange', 450);
  await tap('Save office');

  expect(phone.geofence.region).toMatchObject({ lat: 53.4794, radiusM: 450 });
});

test('removing the office stops the geofence and returns to Manual', async () => {
  const phone = await openOffice({ stored: AUTO });

  await tap('Remove office', 'Remove');

  expect(phone.geofence.region).toBeNull();
  expect(control('Mode, Manual')).toBeOnTheScreen();
});

test('typing an address that starts like coordinates leaves the pin where it is', async () => {
  await openOffice();
  await pressMap();

  for (const typed of ['55', '55 2', '55 2nd Street']) await type('Search', typed);

  expect(text(PRESSED)).toBeOnTheScreen();
});

test('an address is told that addresses aren’t searched', async () => {
  await openApp();
  await tap('Settings', /^Office location/);

  await type('Search', '55 2nd Street');

  expect(text(/^No match. Addresses aren’t searched: type your city/)).toBeOnTheScreen();
});

test('a pasted Maps link is a result that places the pin', async () => {
  await openOffice();

  await type('Search', 'https://maps.apple.com/?ll=48.137,11.575&q=Marienplatz');
  await tap(/^48.13700, 11.57500/);

  expect(text('Pin at 48.13700, 11.57500')).toBeOnTheScreen();
});

test('a short link is told how to get the coordinates', async () => {
  await openOffice();

  await type('Search', 'https://maps.app.goo.gl/Ab12Cd34');

  expect(text(/^That link holds no coordinates/)).toBeOnTheScreen();
});

describe('an abandoned request for the position', () => {
  test.each([[['Back', 'Discard']], [['Save office']]])('shows no error after %j', async (taps) => {
    await openOffice();
    await pressMap();

    await tap('Use my current location', ...taps);
    await wait(20_000);

    expect(text(/^Couldn’t find your position/)).toBeNull();
  });

  test('doesn’t end the one that follows it', async () => {
    const phone = await openOffice();
    await tap('Use my current location');
    await pressMap();
    await wait(15_000);
    phone.locator.fix = AT_THE_OFFICE;
    phone.locator.delayMs = 10_000;

    await tap('Use my current location');
    await wait(10_000);

    expect(text('Pin at 53.48100, -2.23700')).toBeOnTheScreen();
  });
});

test('with permission refused, “Use my current location” says how to allow it', async () => {
  const phone = await openOffice();
  phone.locator.answer = 'denied';

  await tap('Use my current location');

  expect(text('Allow location for Lanyard in the phone’s settings.')).toBeOnTheScreen();
});

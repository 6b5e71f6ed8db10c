import { act, render, screen } from '@testing-library/react-native';

import { emptyPhone, phoneWith } from './phone';
import { tap } from './user';
import App from '../../App';
import type { Stored } from '../../dev/sample/store';
import type { Phone, PhoneOptions } from '../../dev/standIns';
import { STAND_IN_VIEWS } from '../../dev/standIns/views';
import { createChanges } from '../../src/actions/changes';

let mounted;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

export async function launch(phone: Phone, views = {}) {
  // A copy of the services, as each new process builds its own.
  mounted = <App services={{ ...phone }} views={{ ...STAND_IN_VIEWS, ...views }} />;
  await render(mounted);
  await wait(0);
  return phone;
}

/** The app's very first launch. */
export async function install(options?: PhoneOptions) {
  return launch(await emptyPhone(options));
}

/** Opens the app on a phone that is past onboarding and holds the given rows. */
export async function openApp(stored: Stored = {}, options?: PhoneOptions) {
  return launch(await phoneWith(stored, options));
}

/** Ends the app's process. What the phone stores stays. */
export async function kill(phone: Phone) {
  await screen.unmount();
  jest.clearAllTimers();
  phone.lifecycle.kill();
  phone.changes = createChanges();
}

export async function relaunch(phone: Phone) {
  await kill(phone);
  await launch(phone);
}

/** As when Android destroys the activity while the process lives on. */
export async function remount(meanwhile: () => void) {
  await screen.unmount();
  meanwhile();
  await render(mounted);
  await wait(0);
}

export async function wait(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Puts the app in the background, where timers stand still, and returns at the given time. */
export async function awayUntil(phone: Phone, instant: string) {
  await act(() => phone.lifecycle.leave());
  phone.clock.setTime(instant);
  await act(() => phone.lifecycle.comeBack());
  await wait(0);
}

export async function openCalendar(stored = {}) {
  const phone = await openApp(stored);
  await tap('Calendar');
  return phone;
}

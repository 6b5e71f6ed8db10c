// Runs the shipped index.ts over fakes of the Expo modules, so that src/device is under test too.
import { act, cleanup, render } from '@testing-library/react-native';
import { createElement } from 'react';

import { fakeClipboard } from './fakes/clipboard';
import { fakeCrypto } from './fakes/crypto';
import { fakeFiles } from './fakes/files';
import { fakeLocation } from './fakes/location';
import { fakeNotifications } from './fakes/notifications';
import { fakeSecureStore } from './fakes/secureStore';
import { fakeSqlite } from './fakes/sqlite';
import { fakeSystem } from './fakes/system';
import type { Stored } from '../../dev/sample/store';
import { wait } from '../helpers/app';
import { phoneWith } from '../helpers/phone';

// Each process loads the app afresh. The renderer must keep its React, and the rest load slowly.
const SHARED_LIBRARIES = [
  'react',
  'react-native',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-svg',
];

for (const name of SHARED_LIBRARIES) {
  const library = jest.requireActual(name);
  jest.doMock(name, () => library);
}

// Jest can't run the import() that loads the map, the picker and the editor.
jest.doMock('../../src/device/views', () => ({
  phoneViews: () => jest.requireActual('../../dev/standIns/views').STAND_IN_VIEWS,
}));

const expo = jest.requireActual('expo');

let phone;
let RootComponent;

afterEach(async () => {
  await killApp();
  phone.sqlite.deleteFolder();
});

/** The app is installed and not running. It is 09:41 on Wednesday 16 September 2026 in London. */
export function newPhone() {
  jest.setSystemTime(new Date('2026-09-16T09:41+01:00'));
  const system = fakeSystem();
  phone = {
    system,
    clipboard: fakeClipboard(system),
    crypto: fakeCrypto(),
    files: fakeFiles(),
    location: fakeLocation(),
    notifications: fakeNotifications(system),
    secureStore: fakeSecureStore(),
    sqlite: fakeSqlite(),
  };
  return phone;
}

/** A phone that is past onboarding and holds the given rows. */
export async function usedPhone(stored: Stored = {}) {
  const database = (await phoneWith(stored)).sqlite.bytes();
  newPhone().sqlite.replaceFile(database);
  return phone;
}

/** Runs index.ts and shows no screen, as when the system wakes the app for a task. */
export function startProcess() {
  jest.resetModules();
  phone.system.connectAppState();
  for (const { modules } of Object.values(phone)) {
    for (const [name, module] of Object.entries(modules)) jest.doMock(name, () => module);
  }
  jest.doMock('expo', () => ({
    ...expo,
    isRunningInExpoGo: () => phone.system.isExpoGo,
    registerRootComponent: (component) => void (RootComponent = component),
  }));
  jest.requireActual('../../index');
}

export async function launchApp() {
  startProcess();
  phone.system.setAppState('active');
  await render(createElement(RootComponent));
  await wait(0);
}

/** Ends the process. What the phone stores stays. */
export async function killApp() {
  await cleanup();
  // Clearing the timers also winds the fake clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  phone.system.forgetListeners();
  phone.system.setAppState('background');
  phone.location.forgetTasks();
  phone.sqlite.close();
}

export async function restartApp() {
  await killApp();
  await launchApp();
}

export async function leaveApp() {
  await act(() => phone.system.setAppState('background'));
}

export async function returnToApp() {
  await act(() => phone.system.setAppState('active'));
  await wait(0);
}

import { startGeofencingAsync } from 'expo-location';
import { defineTask, isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { Platform } from 'react-native';

import { defineArrivalTask, phoneGeofence } from './geofence';
import { OFFICE } from '../../dev/sample';

jest.mock('expo-location', () => ({
  GeofencingEventType: { Enter: 1, Exit: 2 },
  startGeofencingAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const ENTER = { data: { eventType: 1 }, error: null };
const EXIT = { data: { eventType: 2 }, error: null };

beforeEach(() => jest.useFakeTimers());

function launchTask() {
  const handlers = { onEnter: jest.fn(), onExit: jest.fn() };
  defineArrivalTask(handlers);
  return { ...handlers, deliver: jest.mocked(defineTask).mock.lastCall[1] };
}

test('an Exit reaches its own handler', async () => {
  const { onEnter, onExit, deliver } = launchTask();

  await deliver(EXIT);

  expect(onExit).toHaveBeenCalled();
  expect(onEnter).not.toHaveBeenCalled();
});

test('an Enter at launch may be a repeat, and on iOS may be old', async () => {
  const { onEnter, deliver } = launchTask();

  await deliver(ENTER);

  expect(onEnter).toHaveBeenCalledWith({ mayBeRepeat: true, mayBeOld: Platform.OS === 'ios' });
});

test('an Enter 10 s after launch is fresh', async () => {
  const { onEnter, deliver } = launchTask();
  jest.advanceTimersByTime(10_000);

  await deliver(ENTER);

  expect(onEnter).toHaveBeenCalledWith({ mayBeRepeat: false, mayBeOld: false });
});

test('an Exit just after a later registration may be a repeat', async () => {
  const { onExit, deliver } = launchTask();
  jest.advanceTimersByTime(60_000);
  await phoneGeofence.start(OFFICE);
  jest.advanceTimersByTime(9000);

  await deliver(EXIT);

  expect(onExit).toHaveBeenCalledWith({ mayBeRepeat: true, mayBeOld: false });
});

test('an error from the phone is thrown for the task manager to log', async () => {
  const event = { data: null, error: { message: 'denied' } };

  await expect(launchTask().deliver(event)).rejects.toThrow('The geofence failed: denied');
});

test('the fence asks for Exits too, which iOS needs to send the next Enter', async () => {
  await phoneGeofence.start(OFFICE);

  expect(startGeofencingAsync).toHaveBeenCalledWith('office-arrival', [
    expect.objectContaining({
      latitude: 53.481,
      longitude: -2.237,
      radius: 200,
      notifyOnExit: true,
    }),
  ]);
});

test.each([
  [false, 0],
  [true, 1],
])('stopping a fence whose registration is %s unregisters %i times', async (registered, times) => {
  jest.mocked(unregisterTaskAsync).mockClear();
  jest.mocked(isTaskRegisteredAsync).mockResolvedValue(registered);

  await phoneGeofence.stop();

  expect(unregisterTaskAsync).toHaveBeenCalledTimes(times);
});

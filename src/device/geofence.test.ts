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

function launchTask() {
  const onEnter = jest.fn();
  defineArrivalTask(onEnter);
  return { onEnter, deliver: jest.mocked(defineTask).mock.lastCall[1] };
}

test('the Exit that follows a registration is ignored', async () => {
  const { onEnter, deliver } = launchTask();

  await deliver(EXIT);

  expect(onEnter).not.toHaveBeenCalled();
});

test('an Enter at launch may be old on iOS only', async () => {
  const { onEnter, deliver } = launchTask();

  await deliver(ENTER);

  expect(onEnter).toHaveBeenCalledWith({ mayBeOld: Platform.OS === 'ios' });
});

test('an Enter well after launch is fresh', async () => {
  const { onEnter, deliver } = launchTask();
  const minuteLater = Date.now() + 60_000;
  jest.spyOn(Date, 'now').mockReturnValue(minuteLater);

  await deliver(ENTER);

  expect(onEnter).toHaveBeenCalledWith({ mayBeOld: false });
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

import {
  launchApp,
  leaveApp,
  newPhone,
  restartApp,
  returnToApp,
  startProcess,
  usedPhone,
} from './phone';
import { control, openTool, tap, text } from '../helpers/user';

test('the splash is held while the app loads', () => {
  const phone = newPhone();

  startProcess();

  expect(phone.system.splash).toBe('held');
});

test('the splash goes once the first screen is ready', async () => {
  const phone = newPhone();

  await launchApp();

  expect(phone.system.splash).toBe('hidden');
});

test('a day logged on a new install is still there after a restart', async () => {
  newPhone();
  await launchApp();
  await tap('Skip', 'WFH');

  await restartApp();

  expect(text('Working from home today')).toBeOnTheScreen();
});

test('returning the next morning shows the new day', async () => {
  await usedPhone();
  await launchApp();
  await tap('WFH');
  await leaveApp();

  jest.setSystemTime(new Date('2026-09-17T08:00+01:00'));
  await returnToApp();

  expect(control('WFH')).not.toBeSelected();
});

test.each([
  ['its own build', false],
  ['Expo Go', true],
])('the daily check-in is scheduled in %s', async (_host, isExpoGo) => {
  const phone = await usedPhone();
  phone.system.isExpoGo = isExpoGo;
  await launchApp();

  await tap('Settings', 'Daily check-in');

  expect(phone.notifications.scheduledTitles()).toContain('Where did you work?');
});

test('closed screens and trips to the background leave no listener behind', async () => {
  const phone = await usedPhone();
  await launchApp();
  const atLaunch = phone.system.listenerCount();

  await openTool('Secrets');
  await leaveApp();
  await returnToApp();
  await tap('Back', 'Settings', /^Export data/, 'Back');

  expect(phone.system.listenerCount()).toBe(atLaunch);
});

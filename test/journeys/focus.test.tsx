import * as focus from '../../src/core/tools/focus';
import { awayUntil, kill, launch, openApp, wait } from '../helpers/app';
import { firedBy, rowsOf } from '../helpers/phone';
import { control, openTool, tap, text, type } from '../helpers/user';

async function startSession() {
  const phone = await openApp();
  await openTool('Focus Timer');
  await tap('Start');
  return phone;
}

test('a session that ends on another screen is done, and counts for today', async () => {
  const phone = await startSession();
  await tap('Back');

  await wait(25 * 60_000);

  expect(control('Focus Timer, 25 min today')).toBeOnTheScreen();
  expect(rowsOf(phone, 'focusSessions')).toMatchObject([{ state: 'done', actualSec: 1500 }]);
});

test('a pause doesn’t count as focus, and moves the end notification', async () => {
  const phone = await startSession();

  await tap('Pause');
  await awayUntil(phone, '2026-09-16T10:41:01+01:00');
  await tap('Resume');

  expect(text('25:00')).toBeOnTheScreen();
  expect(firedBy(phone, '2026-09-16T12:00+01:00')).toEqual([
    '2026-09-16 11:06 Focus session finished',
  ]);
});

test('stopping cancels the notification and keeps the time spent', async () => {
  const phone = await startSession();
  await awayUntil(phone, '2026-09-16T09:53:30+01:00');

  await tap('Stop');

  expect(text('12 min of 25 min')).toBeOnTheScreen();
  expect(firedBy(phone, '2026-09-16T12:00+01:00')).toEqual([]);
});

test('a session of a killed app is closed as stopped, with no more than its planned time', async () => {
  const phone = await startSession();
  await kill(phone);

  phone.clock.setTime('2026-09-16T15:00+01:00');
  await launch(phone);

  expect(rowsOf(phone, 'focusSessions')).toMatchObject([{ state: 'stopped', actualSec: 1500 }]);
});

test.each(['0', '181'])('%s minutes gets an error at the field', async (minutes) => {
  await openApp();
  await openTool('Focus Timer');
  await tap('Custom');

  await type('Minutes', minutes);

  expect(text('Enter 1 to 180 minutes.')).toBeOnTheScreen();
  expect(control('Start')).toBeDisabled();
});

test('a running timer renders only its own clock again', async () => {
  await startSession();
  const usedByTheRestOfTheScreen = jest.spyOn(focus, 'durationText');

  await wait(3000);

  expect(text('24:57')).toBeOnTheScreen();
  expect(usedByTheRestOfTheScreen).not.toHaveBeenCalled();
});

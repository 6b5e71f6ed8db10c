import { act } from '@testing-library/react-native';

import * as focus from '../../src/core/tools/focus';
import { awayUntil, kill, launch, openApp, remount, wait } from '../helpers/app';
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

const NOON = '2026-09-16T12:00+01:00';

test('a pause doesn’t count as focus', async () => {
  const phone = await startSession();

  await tap('Pause');
  await awayUntil(phone, NOON);
  await tap('Stop');

  expect(text('0 min of 25 min')).toBeOnTheScreen();
});

test.each(['Pause', 'Stop'])('%s cancels the end notification', async (button) => {
  const phone = await startSession();

  await tap(button);

  expect(firedBy(phone, NOON)).toEqual([]);
});

test('resuming schedules the end notification again, later by the pause', async () => {
  const phone = await startSession();

  await tap('Pause');
  await awayUntil(phone, '2026-09-16T10:41:01+01:00');
  await tap('Resume');

  expect(firedBy(phone, NOON)).toEqual(['2026-09-16 11:06 Focus session finished']);
});

test('stopping keeps the time spent', async () => {
  const phone = await startSession();
  await awayUntil(phone, '2026-09-16T09:53:30+01:00');

  await tap('Stop');

  expect(text('12 min of 25 min')).toBeOnTheScreen();
});

test('a session that ends in the background is done', async () => {
  await awayUntil(await startSession(), NOON);

  expect(text('Done')).toBeOnTheScreen();
});

test('a refused end notification reads “not scheduled”', async () => {
  const phone = await startSession();
  phone.notifier.permission = 'denied';

  await tap('Pause', 'Resume');

  expect(text('Notification not scheduled')).toBeOnTheScreen();
});

test('a custom length can be started', async () => {
  await openApp();
  await openTool('Focus Timer');
  await tap('Custom');

  await type('Minutes', '180');
  await tap('Start');

  expect(text('left of 180 min')).toBeOnTheScreen();
});

describe('a session of a killed app', () => {
  async function killAndReopen(phone) {
    await kill(phone);
    phone.clock.setTime('2026-09-16T15:00+01:00');
    await launch(phone);
    await openTool('Focus Timer');
  }

  test('is closed as stopped', async () => {
    const phone = await startSession();

    await killAndReopen(phone);

    expect(rowsOf(phone, 'focusSessions')).toMatchObject([{ state: 'stopped', actualSec: 0 }]);
  });

  test('says that it ended while Lanyard was closed', async () => {
    await killAndReopen(await startSession());

    expect(text('today 09:41 · Ended while Lanyard was closed')).toBeOnTheScreen();
  });

  test('keeps the minutes that it ran with the app open', async () => {
    const phone = await startSession();
    await wait(3 * 60_000 + 5000);

    await killAndReopen(phone);

    expect(text('2 min of 25 min')).toBeOnTheScreen();
  });

  test('keeps the time up to when the app was left', async () => {
    const phone = await startSession();
    await wait(140_000);
    await act(() => phone.lifecycle.leave());

    await killAndReopen(phone);

    expect(rowsOf(phone, 'focusSessions')).toMatchObject([{ actualSec: 140 }]);
  });

  test('keeps the time from before a pause that had ended', async () => {
    const phone = await startSession();
    await wait(40_000);
    await tap('Pause', 'Resume');

    await killAndReopen(phone);

    expect(rowsOf(phone, 'focusSessions')).toMatchObject([{ actualSec: 40 }]);
  });

  test('claims no time that the app didn’t see', async () => {
    await killAndReopen(await startSession());

    expect(text('25 min planned')).toBeOnTheScreen();
    expect(text('0 min today')).toBeOnTheScreen();
  });

  test('keeps its time if it was paused', async () => {
    const phone = await startSession();
    await awayUntil(phone, '2026-09-16T09:53:30+01:00');
    await tap('Pause');

    await killAndReopen(phone);

    expect(text('12 min of 25 min')).toBeOnTheScreen();
  });
});

test('a running session is not yet in today’s total', async () => {
  const phone = await startSession();
  await wait(5 * 60_000);

  await awayUntil(phone, '2026-09-16T09:50+01:00');

  expect(text('0 min today')).toBeOnTheScreen();
});

test('a deleted session leaves the history and today’s total', async () => {
  await awayUntil(await startSession(), NOON);

  await tap('Delete the session of today 09:41', 'Delete');

  expect(text('Your sessions will be listed here.')).toBeOnTheScreen();
  expect(text('0 min today')).toBeOnTheScreen();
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

test('a remount, as after a change of text size, leaves the session running', async () => {
  const phone = await startSession();

  await remount(() => {});

  expect(rowsOf(phone, 'focusSessions')).toMatchObject([{ state: 'running' }]);
});

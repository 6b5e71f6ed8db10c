import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { install, openApp } from '../helpers/app';
import { rowsOf } from '../helpers/phone';
import { entryOn } from '../helpers/records';
import { control, labelled, openTool, tap, tapSameSpot, text } from '../helpers/user';

const HOLIDAYS = [
  { date: '2026-12-24', name: 'Closed' },
  { date: '2026-12-31', name: 'Stocktaking' },
];

describe.each([150, 250])('a second tap on the same spot, %i ms later,', (gap) => {
  const landsOn = (name) => tapSameSpot(control(name), gap);

  test('doesn’t log today through a sheet that has closed', async () => {
    const phone = await openApp();

    await tap(/^Friday 18 September/, 'Plan office day');
    await landsOn('WFH');

    expect(rowsOf(phone, 'entries')).toEqual([]);
  });

  test('doesn’t press an uncovered control of the same name', async () => {
    const phone = await openApp();

    await tap(/^Monday 14 September/, 'Office');
    await landsOn('Office');

    expect(rowsOf(phone, 'entries')).toMatchObject([{ date: '2026-09-14' }]);
  });

  test('doesn’t close the sheet that the first one opened', async () => {
    await openApp();

    await tap(/^Friday 18 September/);
    await tapSameSpot(screen.getByTestId('scrim', { includeHiddenElements: true }), gap);

    expect(control('Plan office day')).toBeOnTheScreen();
  });

  test('doesn’t remove the holiday that moved up the list', async () => {
    const phone = await openApp({ holidays: HOLIDAYS });

    await tap('Settings', /^Public holidays/, 'Remove Closed');
    await landsOn('Remove Stocktaking');

    expect(rowsOf(phone, 'holidays')).toMatchObject([{ name: 'Stocktaking' }]);
  });

  test('doesn’t make today a holiday', async () => {
    const phone = await openApp();

    await tap('Settings', /^Public holidays/, 'Add a holiday');
    await landsOn('Save holiday');

    expect(rowsOf(phone, 'holidays')).toEqual([]);
  });

  test.each([
    [['Start'], 'Stop', 'Focusing'],
    [['Start', 'Stop'], 'Start', 'Ready'],
    [['Start', 'Pause'], 'Resume', 'Paused'],
  ])('after %j doesn’t %s the timer', async (taps, newcomer, state) => {
    await openApp();
    await openTool('Focus Timer');

    await tap(...taps);
    await landsOn(newcomer);

    expect(text(state)).toBeOnTheScreen();
  });

  test('doesn’t undo a Clear', async () => {
    const phone = await openApp({ entries: [entryOn('2026-09-15', 'office')] });

    await tap('Calendar', 'Select', /^Tuesday 15 September/, 'Clear');
    await landsOn('Undo');

    expect(rowsOf(phone, 'entries')).toEqual([]);
  });

  test('doesn’t open Insights after “Get started”', async () => {
    await install();

    await tap('Get started');
    await landsOn('Insights');

    expect(control('Today')).toBeSelected();
  });

  test('doesn’t leave the screen that “Save office” opened', async () => {
    await install();
    await tap(/^Auto/, 'Get started');
    await userEvent.longPress(screen.getByTestId('map'));

    await tap('Save office');
    await landsOn('Back');

    expect(text('Auto mode')).toBeOnTheScreen();
  });

  test('adds a second cup', async () => {
    await openApp();
    await openTool('Coffee');

    await tap('Add a cup');
    await landsOn('Add a cup');

    expect(labelled('2 cups today')).toBeOnTheScreen();
  });

  test.each([[['Calendar']], [['Insights']], [['Insights', 'Export PDF']], [[/^September: /]]])(
    'steps a second month in %p',
    async (path) => {
      await openApp({ entries: [entryOn('2026-06-01', 'office'), entryOn('2026-09-01', 'wfh')] });

      await tap(...path, 'Previous month');
      await landsOn('Previous month');

      expect(screen.getAllByRole('heading', { name: 'July 2026' })).not.toEqual([]);
    },
  );
});

test('a tap on the same spot counts once there was time to see what is there', async () => {
  const phone = await openApp({ holidays: HOLIDAYS });

  await tap('Settings', /^Public holidays/, 'Remove Closed');
  await tapSameSpot(control('Remove Stocktaking'), 400);

  expect(rowsOf(phone, 'holidays')).toEqual([]);
});

test('quick taps on two neighbouring controls both count', async () => {
  const phone = await openApp({ holidays: HOLIDAYS });

  await tap('Settings', /^Public holidays/, 'Remove Stocktaking', 'Remove Closed');

  expect(rowsOf(phone, 'holidays')).toEqual([]);
});

test('TalkBack’s presses, which have no position, all count', async () => {
  const phone = await openApp({ holidays: HOLIDAYS });
  await tap('Settings', /^Public holidays/);
  const click = { timeStamp: performance.now(), nativeEvent: {} };

  await fireEvent(control('Remove Closed'), 'click', click);
  await fireEvent(control('Remove Stocktaking'), 'click', click);

  expect(rowsOf(phone, 'holidays')).toEqual([]);
});

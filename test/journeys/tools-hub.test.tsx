import { SAMPLE } from '../../dev/sample';
import { launch, openApp } from '../helpers/app';
import { phoneWith } from '../helpers/phone';
import { control, tap } from '../helpers/user';

test('each tile has a live line', async () => {
  await openApp(SAMPLE);

  await tap('Tools');

  for (const tile of [
    'Notes, 2 notes',
    'Reminders, Next: Fri 16:00',
    'Secrets, None stored',
    'Coffee, 2 of 4 today',
    'Focus Timer, 25 min today',
    'Salary Reminder, Payday in 9 days',
  ]) {
    expect(control(tile)).toBeOnTheScreen();
  }
});

test('a cup can be added from the hub', async () => {
  await openApp();

  await tap('Tools', 'Add a cup');

  expect(control('Coffee, 1 today')).toBeOnTheScreen();
});

test('times follow a 12-hour phone', async () => {
  await openApp(SAMPLE, { locale: { uses24HourClock: false } });

  await tap('Tools');

  expect(control('Reminders, Next: Fri 4:00 PM')).toBeOnTheScreen();
});

test('the Coffee tile warns once the cups pass the limit', async () => {
  await openApp({ settings: { coffeeLimit: 1 } });

  await tap('Tools', 'Add a cup', 'Add a cup');

  expect(control('Coffee, 2 of 1 today, over your limit')).toBeOnTheScreen();
});

describe('with notifications denied', () => {
  beforeEach(async () => {
    const phone = await phoneWith(SAMPLE);
    phone.notifier.permission = 'denied';
    await launch(phone);
    await tap('Tools');
  });

  test.each(['Reminders, Next: Fri 16:00', 'Salary Reminder, Payday in 9 days'])(
    '“%s” is marked “not scheduled”',
    (tile) => {
      expect(control(`${tile}, not scheduled`)).toBeOnTheScreen();
    },
  );

  test('a running timer is marked “not scheduled”', async () => {
    await tap(/^Focus Timer, /, 'Start', 'Back');

    expect(control('Focus Timer, Running until 10:06, not scheduled')).toBeOnTheScreen();
  });
});

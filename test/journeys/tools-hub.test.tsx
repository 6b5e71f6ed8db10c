import { SAMPLE } from '../../dev/sample';
import { openApp } from '../helpers/app';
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

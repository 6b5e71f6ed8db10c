import { SAMPLE } from '../../dev/sample';
import { awayUntil, openApp } from '../helpers/app';
import { labelled, openTool, tap, text, type } from '../helpers/user';

async function openCoffee(stored = {}) {
  const phone = await openApp(stored);
  await openTool('Coffee');
  return phone;
}

test('a cup can be taken back', async () => {
  await openCoffee();

  await tap('Add a cup', 'Remove a cup');

  expect(labelled('0 cups today')).toBeOnTheScreen();
});

test('the warning comes only once the limit is passed', async () => {
  await openCoffee();
  await type('Daily limit', '1');

  await tap('Add a cup');
  expect(text('Over your limit of 1')).toBeNull();

  await tap('Add a cup');
  expect(text('Over your limit of 1')).toBeOnTheScreen();
});

test('the chart covers the last seven days', async () => {
  await openCoffee(SAMPLE);

  expect(
    labelled(
      'Cups a day: Thursday 3, Friday 5, Saturday 1, Sunday 0, Monday 2, Tuesday 3, Wednesday 2',
    ),
  ).toBeOnTheScreen();
});

test('a new day starts at 0', async () => {
  const phone = await openCoffee(SAMPLE);

  await awayUntil(phone, '2026-09-17T08:00+01:00');

  expect(labelled('0 cups today')).toBeOnTheScreen();
});

test('emptying the limit removes it', async () => {
  await openCoffee({ ...SAMPLE, settings: { coffeeLimit: 1 } });

  await type('Daily limit', '');

  expect(text(/^Over your limit/)).toBeNull();
});

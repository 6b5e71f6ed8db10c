import { openApp, wait } from '../helpers/app';
import { rowsOf } from '../helpers/phone';
import { controls, tap } from '../helpers/user';

test('a tap on a weekend doesn’t cut an Undo short', async () => {
  const phone = await openApp();

  await tap('Office', /^Saturday 19 September/, 'Undo');

  expect(rowsOf(phone, 'entries')).toEqual([]);
});

test('a tap on a weekend doesn’t keep an Undo for longer', async () => {
  await openApp();
  await tap('Office');
  await wait(3000);

  await tap(/^Saturday 19 September/);
  await wait(2000);

  expect(controls('Undo')).toEqual([]);
});

import { awayUntil, openApp } from '../helpers/app';
import { openTool, tap, text } from '../helpers/user';

test('a 25-minute session has about 23 left after 2 minutes in the background', async () => {
  const phone = await openApp();
  await openTool('Focus Timer');
  await tap('25 min', 'Start');

  await awayUntil(phone, '2026-09-16T09:43+01:00');

  expect(text(/^23:0[01]$/)).toBeOnTheScreen();
});

import { openApp } from '../helpers/app';
import { AUTO, enter } from '../helpers/auto';
import { rowsOf } from '../helpers/phone';
import { entryOn } from '../helpers/records';
import { text } from '../helpers/user';

test('entering the geofence logs today as office with source auto', async () => {
  const phone = await openApp(AUTO);

  await enter(phone);

  expect(text('Office today')).toBeOnTheScreen();
  expect(text('Detected at 09:41.')).toBeOnTheScreen();
  expect(rowsOf(phone, 'entries')).toMatchObject([
    { date: '2026-09-16', status: 'office', source: 'auto' },
  ]);
});

test('a prior manual WFH entry is unchanged', async () => {
  const entry = entryOn('2026-09-16', 'wfh');
  const phone = await openApp({ ...AUTO, entries: [entry] });

  await enter(phone);

  expect(text('Last check 09:41: already logged.')).toBeOnTheScreen();
  expect(rowsOf(phone, 'entries')).toEqual([entry]);
});

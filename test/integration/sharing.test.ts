import { Platform } from 'react-native';

import { launchApp, usedPhone } from './phone';
import { chooseFile, eraseAllData, exportData, tapAndFinish } from '../helpers/backup';
import { entryOn } from '../helpers/records';
import { sharedReport } from '../helpers/report';
import { tap } from '../helpers/user';

const ENTRY = entryOn('2026-09-15', 'office', { note: 'Café on the 3rd floor ☕' });

let phone;

beforeEach(async () => {
  phone = await usedPhone({ entries: [ENTRY] });
  await launchApp();
});

test('the month’s report reaches the share sheet', async () => {
  await tapAndFinish('Insights', 'Export PDF', 'Export');

  expect(sharedReport(phone)).toContain('15 Sep 2026 Tuesday Office');
});

test('only Android’s report takes its margins from CSS', async () => {
  await tapAndFinish('Insights', 'Export PDF', 'Export');

  expect(phone.files.shared[0].content.includes('@page')).toBe(Platform.OS === 'android');
});

test('an exported backup brings a day back after an erase', async () => {
  const backup = await exportData(phone);
  await eraseAllData();

  await tap('Skip', 'Settings', 'Import data');
  await chooseFile(phone, backup);
  await tapAndFinish('Replace', 'Replace');

  expect(phone.sqlite.rows('entries')).toEqual([ENTRY]);
});

import { act } from '@testing-library/react-native';

import { logDays } from '../../src/actions/logDays';
import { eachMonth } from '../../src/core/time/days';
import { awayUntil, openApp, relaunch, wait } from '../helpers/app';
import { chooseFile, exportData, tapAndFinish } from '../helpers/backup';
import { fileWith } from '../helpers/backupFile';
import { expectLoggedErrors } from '../helpers/phone';
import { entryOn, weekdaysOf } from '../helpers/records';
import { control, controls, tap, text } from '../helpers/user';

const OFFER = 'Recent days have no backup.';

/** The offer comes last, so this first dismisses the prompts before it. */
async function offer() {
  const earlier = /^(Stop asking|Dismiss: (?!Recent days))/;
  while (controls(earlier).length > 0) await tap(earlier);
  return text(OFFER);
}

function openWithLoggedDays(count: number) {
  const dates = weekdaysOf('2026-08').slice(0, count);
  return openApp({
    entries: dates.map((date) => entryOn(date, 'office')),
    settings: { catchUpDismissedAt: '2026-09-15' },
    metadata: [{ key: 'holidayHintSeen', value: true }],
  });
}

describe('Settings', () => {
  test('says when the last backup was started', async () => {
    await exportData(await openApp());

    expect(text('Last backup started today 09:41')).toBeOnTheScreen();
  });

  test('doesn’t count a failed export as a backup', async () => {
    const phone = await openApp();
    jest.spyOn(phone.files, 'share').mockRejectedValue(new Error('No share sheet'));
    expectLoggedErrors();

    await tapAndFinish('Settings', /^Export data/, 'Export');
    await tap('Back');

    expect(text('No backup recorded')).toBeOnTheScreen();
  });
});

test('19 logged days bring no offer', async () => {
  await openWithLoggedDays(19);

  expect(await offer()).toBeNull();
});

test('20 logged days bring an offer, which leads to the export', async () => {
  await openWithLoggedDays(20);

  await tap('Back up');

  expect(control('Export')).toBeOnTheScreen();
});

test('a backup ends the offer', async () => {
  await exportData(await openWithLoggedDays(20));

  await tap('Today');

  expect(await offer()).toBeNull();
});

test('past days that were filled in after the backup count', async () => {
  const phone = await openApp();
  await exportData(phone);
  phone.clock.setTime('2026-09-17T09:00+01:00');

  await act(() => logDays(phone, weekdaysOf('2026-07'), 'wfh'));
  await relaunch(phone);

  expect(await offer()).toBeOnTheScreen();
});

test('a merge of many old days doesn’t hide those logged since the backup', async () => {
  const phone = await openApp();
  await exportData(phone);
  await wait(60_000);
  await act(() => logDays(phone, weekdaysOf('2026-08'), 'office'));
  const lastYear = eachMonth('2025-01', '2025-12').flatMap(weekdaysOf);
  await tap('Import data');
  await chooseFile(phone, fileWith({ entries: lastYear.map((date) => entryOn(date, 'wfh')) }));

  await tapAndFinish('Merge');
  await tap('Today');

  expect(await offer()).toBeOnTheScreen();
});

describe('a dismissed offer', () => {
  async function dismissAndReturnOn(day: string) {
    const phone = await openWithLoggedDays(20);
    await tap(`Dismiss: ${OFFER}`);
    await awayUntil(phone, `${day}T09:00+01:00`);
  }

  test('stays away for a month', async () => {
    await dismissAndReturnOn('2026-10-16');

    expect(await offer()).toBeNull();
  });

  test('returns after that', async () => {
    await dismissAndReturnOn('2026-10-17');

    expect(await offer()).toBeOnTheScreen();
  });

  test('returns if the clock was ahead at the time', async () => {
    await dismissAndReturnOn('2026-09-01');

    expect(await offer()).toBeOnTheScreen();
  });
});

test('a log tap doesn’t count the days again', async () => {
  const phone = await openWithLoggedDays(19);

  await tap('Office');

  expect(phone.sqlite.statements.filter((source) => source.includes('rowid'))).toHaveLength(1);
});
